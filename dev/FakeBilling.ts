import type { PaidFeature } from '../src/domain/billing/entitlements';
import type { Billing } from '../src/services/billing/billing';
import type { SecureStorage } from '../src/services/storage/storage';
import { readStoredValue, type StoredValue } from '../src/services/storage/storedValue';

export const storedFakePurchases: StoredValue<PaidFeature[]> = {
  key: 'fakeBilling',
  defaultValue: [],
};

export class FakeBilling implements Billing {
  constructor(private readonly storage: SecureStorage) {}

  getEntitlements(): Promise<PaidFeature[]> {
    return readStoredValue(this.storage, storedFakePurchases);
  }
}
