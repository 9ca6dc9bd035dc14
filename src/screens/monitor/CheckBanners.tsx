import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import type { Action } from '../../components/Button';
import type { CheckFailure, CheckState } from '../../domain/monitor/checkState';
import type { Finding } from '../../domain/monitor/findings';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useOpenLink } from '../../hooks/useOpenLink';
import { profileFieldByKind } from './checkKinds';
import { officialChannels, type ChannelName } from './officialChannels';
import { describeFinding, getFindingTone } from './text/resultText';

const destinationByFinding: Partial<Record<Finding, ChannelName | 'profile'>> = {
  noLongerListed: 'tlcPhone',
  notActive: 'tlcPhone',
  expired: 'tlcPhone',
  permitNotActive: 'tlcPhone',
  permitExpired: 'tlcPhone',
  applicationDenied: 'tlcPhone',
  applicationOverdue: 'tlcPhone',
  applicationStatusUnknown: 'tlcPhone',
  dmvRevoked: 'dmvPhone',
  dmvSuspended: 'dmvPhone',
  dmvExpired: 'dmvPhone',
  dmvScofflaw: 'dmvPhone',
  identifierMismatch: 'profile',
  licenseNotFound: 'profile',
  medallionNotFound: 'profile',
  applicationNotFound: 'profile',
  applicationNotNumeric: 'profile',
  plateUnconfirmed: 'profile',
  lastKnownPlate: 'profile',
};

export function OfflineBanner({ hasResults }: { hasResults: boolean }): ReactElement | null {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <Banner
      tone="info"
      icon="cloud-offline-outline"
      message={t(hasResults ? 'monitor.offline' : 'monitor.offlineUnchecked')}
    />
  );
}

/** A failed check says nothing about the driver, so it never takes a warning color. */
export function FailureBanner({ failure }: { failure: CheckFailure }): ReactElement {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const cityPayAction = {
    label: t('monitor.openCityPay'),
    onPress: () => openLink(officialChannels.cityPay.url),
  };
  return (
    <Banner
      tone="info"
      message={t(`monitor.failures.${failure}`)}
      action={failure === 'tooManyTickets' ? cityPayAction : undefined}
    />
  );
}

/** Shows the offline state and the last failure of `check`. */
export function ConnectionBanners({ check }: { check: CheckState }): ReactElement {
  return (
    <>
      <OfflineBanner hasResults={check.result !== undefined} />
      {check.failure && <FailureBanner failure={check.failure} />}
    </>
  );
}

/** One banner per finding, with its next step. A balance is already the screen's headline. */
export function FindingBanners({
  check: { kind, findings },
}: {
  check: CheckState;
}): ReactElement[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openLink = useOpenLink();

  const getAction = (destination: ChannelName | 'profile'): Action =>
    destination === 'profile'
      ? {
          label: t('monitor.editNumbers'),
          onPress: () =>
            navigation.navigate('EditProfile', { focusField: profileFieldByKind[kind] }),
        }
      : {
          label: t(`monitor.channels.${destination}`),
          onPress: () => openLink(officialChannels[destination].url),
        };

  return findings
    .filter((finding) => finding !== 'balanceDue')
    .map((finding) => {
      const destination = destinationByFinding[finding];
      return (
        <Banner
          key={finding}
          tone={getFindingTone(finding)}
          title={describeFinding(t, kind, finding)}
          message={t(`monitor.findings.${finding}.advice`)}
          action={destination && getAction(destination)}
        />
      );
    });
}
