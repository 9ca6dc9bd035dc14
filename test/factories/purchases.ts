import {
  createFakePurchase,
  storedFakeStoreState,
  type FakeStoreState,
} from '../../dev/FakeBilling';
import { grantFeatures, type PaidFeature } from '../../src/domain/billing/entitlements';
import type { KeyValueStorage } from '../../src/services/storage/storage';
import { storedEntitlements } from '../../src/services/storage/storedEntitlements';
import { readStoredValue } from '../../src/services/storage/storedValue';
import { seedStoredValue } from '../storageSeed';

/** Seeds the store account only, as on a new phone. */
export function seedStoreState(overrides: Partial<FakeStoreState>) {
  return seedStoredValue('standIn', storedFakeStoreState, {
    ...storedFakeStoreState.defaultValue,
    ...overrides,
  });
}

/** Seeds the store account and the app's cache. The app sends the evidence when it starts. */
export function seedPurchases(features: PaidFeature[]) {
  const purchases = features.map((feature) =>
    createFakePurchase(feature === 'monitorPro' ? 'yearly' : 'examUnlock', false),
  );
  const entitlements = grantFeatures(storedEntitlements.defaultValue, features);
  return {
    ...seedStoreState({ purchases }),
    ...seedStoredValue('app', storedEntitlements, entitlements),
  };
}

export async function readCachedFeatures(storage: KeyValueStorage) {
  const entitlements = await readStoredValue(storage, storedEntitlements);
  return (['monitorPro', 'examUnlock'] as const).filter((feature) => entitlements[feature]);
}
