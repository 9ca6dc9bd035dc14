import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import type { Action } from '../../components/Button';
import type { PaidFeature } from '../../domain/billing/entitlements';
import { useOwnedDescription, useStoreName } from '../../hooks/billing/useBillingText';
import { useOpenSubscriptionSettings } from '../../hooks/billing/useStore';
import { useAnnouncement } from '../../hooks/useAnnouncement';

const statusAppearances = {
  offline: { tone: 'neutral', icon: 'cloud-offline-outline' },
  unavailable: { tone: 'warning', icon: 'storefront-outline' },
  pending: { tone: 'warning', icon: 'time-outline' },
  failed: { tone: 'error' },
  rejected: { tone: 'error' },
} as const;

interface StatusBannerProps {
  status: keyof typeof statusAppearances;
  action?: Action;
}

export function StatusBanner({ status, action }: StatusBannerProps): ReactElement {
  const { t } = useTranslation();
  const store = useStoreName();
  const title = t(`billing.${status}.title`);
  useAnnouncement(title);
  return (
    <Banner
      {...statusAppearances[status]}
      title={title}
      message={t(`billing.${status}.message`, { store })}
      action={action}
    />
  );
}

export function OwnedBanner({ feature }: { feature: PaidFeature }): ReactElement {
  const { t } = useTranslation();
  const openSubscriptionSettings = useOpenSubscriptionSettings();
  const message = useOwnedDescription(feature);
  const manageAction = { label: t('billing.manage'), onPress: openSubscriptionSettings };
  return (
    <Banner
      tone="success"
      title={t(`billing.${feature}.owned`)}
      message={message}
      action={feature === 'monitorPro' ? manageAction : undefined}
    />
  );
}
