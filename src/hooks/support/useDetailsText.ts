import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { getAppVersion } from '../../config/appConfig';
import { buildDetailsText, type ReportSubject } from '../../domain/support/supportReport';
import { useEntitlements } from '../billing/useEntitlements';
import { useProfile } from '../useProfile';

/** Returns the content of the details file, in the language of the user who has to read it. */
export function useDetailsText(subject: ReportSubject): string {
  const { t } = useTranslation();
  const { mode } = useProfile();
  const entitlements = useEntitlements();
  const purchaseLines = (['monitorPro', 'examUnlock'] as const).map((feature) =>
    t(`support.details.${feature}`, {
      answer: t(entitlements[feature] ? 'support.details.yes' : 'support.details.no'),
    }),
  );
  return buildDetailsText(
    [
      t('support.details.version', { version: getAppVersion() }),
      t('support.details.system', { system: `${Platform.OS} ${Platform.Version}` }),
      t('support.details.language'),
      t('support.details.mode', { mode: t(`profile.modes.${mode}.name`) }),
      ...purchaseLines,
    ],
    subject,
  );
}
