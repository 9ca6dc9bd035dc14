import { storedFakePurchases } from '../../dev/FakeBilling';
import type { PaidFeature } from '../../src/domain/billing/entitlements';
import { storedEntitlements } from '../../src/services/storage/storedEntitlements';
import { seedStoredValue } from '../storageSeed';

export function seedPurchases(features: PaidFeature[]) {
  return {
    ...seedStoredValue('standIn', storedFakePurchases, features),
    ...seedStoredValue('app', storedEntitlements, {
      ...storedEntitlements.defaultValue,
      monitorPro: features.includes('monitorPro'),
      examUnlock: features.includes('examUnlock'),
    }),
  };
}
