import type { Store, StoreEntitlements } from '../../domain/billing/entitlements';
import type { Catalog, ProductId, PurchaseOutcome } from '../../domain/billing/products';
import type { Unsubscribe } from '../emitter';

/** The phone's app store. Each method rejects when the store is unavailable or refuses. */
export interface Billing {
  readonly store: Store;
  getProducts(): Promise<Catalog>;
  purchase(productId: ProductId): Promise<PurchaseOutcome>;
  /** Reloads the account's purchases. It may ask for a password, so only a tap may start it. */
  restore(): Promise<'synced' | 'cancelled'>;
  getEntitlements(): Promise<StoreEntitlements>;
  /** Reports a renewal, a refund or a pending payment that has completed. */
  onChange(listener: () => void): Unsubscribe;
}
