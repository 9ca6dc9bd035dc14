import { useTranslation } from 'react-i18next';

import type { PaidFeature } from '../../domain/billing/entitlements';
import { useNow } from '../useClock';
import { useFormatters } from '../useFormatters';
import { useEntitlements } from './useEntitlements';
import { useStore } from './useStore';

export function useStoreName(): string {
  return useTranslation().t(`billing.stores.${useStore()}`);
}

/** Describes the billing state of a `feature` that the user owns. */
export function useOwnedDescription(feature: PaidFeature): string {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { trialActive, expiresAt } = useEntitlements();
  const store = useStoreName();
  const now = useNow();

  if (feature === 'examUnlock') return t('billing.status.paidOnce');
  // The date is unknown until the server has verified the purchase.
  if (!expiresAt) return t('billing.status.billedBy', { store });
  const date = formatDate(expiresAt);
  if (new Date(expiresAt) <= now) return t('billing.status.renewalUnconfirmed', { date });
  return t(trialActive ? 'billing.status.trialEnds' : 'billing.status.periodEnds', { date });
}
