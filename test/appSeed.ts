import type { PaidFeature } from '../src/domain/billing/entitlements';
import type { Profile } from '../src/domain/profile';
import { seedProfile } from './factories/profile';
import { seedPurchases } from './factories/purchases';
import type { StorageSeed } from './storageSeed';

export interface AppSeed {
  /** Null is a fresh install. The default is a profile with every field skipped. */
  profile?: Partial<Profile> | null;
  purchases?: PaidFeature[];
  storage?: StorageSeed;
}

export function buildStorageSeed({ profile = {}, purchases = [], storage }: AppSeed): StorageSeed {
  return { ...seedProfile(profile), ...seedPurchases(purchases), ...storage };
}
