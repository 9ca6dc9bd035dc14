import { Platform } from 'react-native';

import {
  loadStoreBillingModule,
  type StoreBillingModule,
  type StoreOffer,
  type StorePurchase,
} from '../../../modules/store-billing';
import type { PaidFeature, Store, StoreEntitlements } from '../../domain/billing/entitlements';
import {
  getProductFeature,
  parseTrialPeriod,
  planIds,
  type Catalog,
  type ProductId,
  type PurchaseOutcome,
  type TrialPeriod,
} from '../../domain/billing/products';
import type { Unsubscribe } from '../emitter';
import type { Billing } from './billing';

const productIds: ProductId[] = [...planIds, 'examUnlock'];

const storeProductIds: Record<Store, Record<ProductId, string>> = {
  appStore: { monthly: 'monthly', yearly: 'yearly', examUnlock: 'examUnlock' },
  // `monthly` and `yearly` are base plans of one subscription, so nobody can pay for both.
  googlePlay: { monthly: 'pro', yearly: 'pro', examUnlock: 'exam_unlock' },
};

function getTrialPeriod({ phases }: StoreOffer): TrialPeriod | null {
  const [firstPhase] = phases;
  const isFreeTrial = phases.length === 2 && firstPhase?.priceMicros === 0;
  return isFreeTrial && firstPhase.period ? parseTrialPeriod(firstPhase.period) : null;
}

export class StoreBilling implements Billing {
  constructor(
    private readonly nativeModule: StoreBillingModule,
    readonly store: Store,
  ) {}

  async getProducts(): Promise<Catalog> {
    const offers = await this.fetchOffers();
    const catalog: Catalog = {};
    for (const productId of productIds) {
      const offer = this.selectOffer(offers, productId);
      const regularPhase = offer?.phases.at(-1);
      if (!offer || !regularPhase) continue;
      const { displayPrice, priceMicros } = regularPhase;
      catalog[productId] = { displayPrice, priceMicros, trial: getTrialPeriod(offer) };
    }
    return catalog;
  }

  async purchase(productId: ProductId): Promise<PurchaseOutcome> {
    const offer = this.selectOffer(await this.fetchOffers(), productId);
    if (!offer) throw new Error(`The store has no offer for productId "${productId}".`);
    return this.nativeModule.purchaseProduct(offer.storeProductId, offer.offerToken ?? null);
  }

  async restore(): Promise<'synced' | 'cancelled'> {
    return (await this.nativeModule.syncPurchases?.()) ?? 'synced';
  }

  async getEntitlements(): Promise<StoreEntitlements> {
    const result: StoreEntitlements = { ownedFeatures: [], pendingFeatures: [], evidence: [] };
    for (const purchase of await this.nativeModule.getPurchases()) {
      const feature = this.findFeature(purchase);
      if (!feature) continue;
      if (purchase.isPending) {
        result.pendingFeatures.push(feature);
        continue;
      }
      // Google refunds a purchase that is unacknowledged after three days, so this does not wait
      // for the server. After a failure, the next call tries again.
      if (!purchase.isAcknowledged) {
        await this.nativeModule.acknowledgePurchase?.(purchase.token).catch(() => undefined);
      }
      result.ownedFeatures.push(feature);
      result.evidence.push({ store: this.store, entitlement: feature, token: purchase.token });
    }
    return result;
  }

  onChange(listener: () => void): Unsubscribe {
    const subscription = this.nativeModule.addListener('onPurchasesChanged', listener);
    return () => subscription.remove();
  }

  private fetchOffers(): Promise<StoreOffer[]> {
    const { monthly, yearly, examUnlock } = storeProductIds[this.store];
    return this.nativeModule.getOffers([...new Set([monthly, yearly])], [examUnlock]);
  }

  /** Selects the free trial, else the regular price. The Paywall cannot describe other offers. */
  private selectOffer(offers: StoreOffer[], productId: ProductId): StoreOffer | undefined {
    const productOffers = offers.filter(
      ({ storeProductId, basePlanId }) =>
        storeProductId === storeProductIds[this.store][productId] &&
        (basePlanId === undefined || basePlanId === productId),
    );
    return (
      productOffers.find(getTrialPeriod) ?? productOffers.find(({ phases }) => phases.length === 1)
    );
  }

  private findFeature({ storeProductId }: StorePurchase): PaidFeature | undefined {
    const productId = productIds.find((id) => storeProductIds[this.store][id] === storeProductId);
    return productId && getProductFeature(productId);
  }
}

export function createStoreBilling(): Billing {
  const store = Platform.OS === 'ios' ? 'appStore' : 'googlePlay';
  return new StoreBilling(loadStoreBillingModule(), store);
}
