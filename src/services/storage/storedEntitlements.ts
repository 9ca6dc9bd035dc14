import type { Entitlements } from '../../domain/billing/entitlements';
import type { StoredValue } from './storedValue';

export const storedEntitlements: StoredValue<Entitlements> = {
  key: 'entitlements',
  defaultValue: {
    monitorPro: false,
    examUnlock: false,
    trialActive: false,
    expiresAt: null,
    refreshedAt: null,
  },
};
