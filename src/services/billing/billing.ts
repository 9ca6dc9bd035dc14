import type { PaidFeature } from '../../domain/billing/entitlements';

export interface Billing {
  getEntitlements(): Promise<PaidFeature[]>;
}
