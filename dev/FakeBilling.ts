import { addDays } from 'date-fns/addDays';

import type { Evidence, PaidFeature, StoreEntitlements } from '../src/domain/billing/entitlements';
import {
  getProductFeature,
  type Catalog,
  type ProductId,
  type PurchaseOutcome,
} from '../src/domain/billing/products';
import type { Billing } from '../src/services/billing/billing';
import { Emitter } from '../src/services/emitter';
import type { SecureStorage } from '../src/services/storage/storage';
import {
  readStoredValue,
  writeStoredValue,
  type StoredValue,
} from '../src/services/storage/storedValue';

const TRIAL_DAY_COUNT = 7;
const planDayCounts = { monthly: 30, yearly: 365 };

/** Sent as JSON in place of a signed transaction. Only the development server accepts it. */
export interface FakePurchase {
  fakePurchaseId: string;
  feature: PaidFeature;
  expiresAt: string | null;
  isTrial: boolean;
  isRevoked: boolean;
}

export interface FakeStoreState {
  availability: 'available' | 'unavailable' | 'unresponsive';
  purchaseOutcome: PurchaseOutcome | 'refused';
  isTrialEligible: boolean;
  /** A signed-out account shows no purchases until `restore` signs it in. */
  isSignedIn: boolean;
  purchases: FakePurchase[];
  pendingProductIds: ProductId[];
}

export const storedFakeStoreState: StoredValue<FakeStoreState> = {
  key: 'fakeBilling',
  defaultValue: {
    availability: 'available',
    purchaseOutcome: 'purchased',
    isTrialEligible: true,
    isSignedIn: true,
    purchases: [],
    pendingProductIds: [],
  },
};

export function createFakePurchase(productId: ProductId, isTrialEligible: boolean): FakePurchase {
  const purchase = {
    fakePurchaseId: Math.random().toString(36).slice(2),
    feature: getProductFeature(productId),
    isRevoked: false,
  };
  if (productId === 'examUnlock') return { ...purchase, expiresAt: null, isTrial: false };
  const dayCount = isTrialEligible ? TRIAL_DAY_COUNT : planDayCounts[productId];
  const expiresAt = addDays(new Date(), dayCount).toISOString();
  return { ...purchase, expiresAt, isTrial: isTrialEligible };
}

/** Keeps its state outside the app's storage, as a store account does. */
export class FakeBilling implements Billing {
  private readonly changes = new Emitter();
  readonly store = 'appStore';
  readonly onChange = this.changes.subscribe;

  constructor(private readonly storage: SecureStorage) {}

  async getProducts(): Promise<Catalog> {
    const { isTrialEligible } = await this.connectToStore();
    const trial = isTrialEligible ? ({ count: TRIAL_DAY_COUNT, unit: 'day' } as const) : null;
    return {
      yearly: { displayPrice: '$39.99', priceMicros: 39_990_000, trial },
      monthly: { displayPrice: '$4.99', priceMicros: 4_990_000, trial },
      examUnlock: { displayPrice: '$9.99', priceMicros: 9_990_000, trial: null },
    };
  }

  async purchase(productId: ProductId): Promise<PurchaseOutcome> {
    const { purchaseOutcome, pendingProductIds } = await this.connectToStore();
    if (purchaseOutcome === 'refused') throw new Error('purchaseOutcome is "refused".');
    if (purchaseOutcome === 'purchased') await this.grantProduct(productId);
    if (purchaseOutcome === 'pending') {
      await this.updateState({ pendingProductIds: [...pendingProductIds, productId] });
    }
    return purchaseOutcome;
  }

  async restore(): Promise<'synced' | 'cancelled'> {
    await this.connectToStore();
    await this.updateState({ isSignedIn: true });
    return 'synced';
  }

  async getEntitlements(): Promise<StoreEntitlements> {
    const state = await this.connectToStore();
    const purchases = state.isSignedIn ? state.purchases : [];
    const isOwned = ({ isRevoked, expiresAt }: FakePurchase): boolean =>
      !isRevoked && (expiresAt === null || new Date(expiresAt) > new Date());
    return {
      ownedFeatures: purchases.filter(isOwned).map(({ feature }) => feature),
      pendingFeatures: state.pendingProductIds.map(getProductFeature),
      // The development server has no store to ask, so it learns of a revocation from the evidence.
      evidence: purchases.map((purchase): Evidence => ({
        store: this.store,
        entitlement: purchase.feature,
        token: JSON.stringify(purchase),
      })),
    };
  }

  async grantProduct(productId: ProductId): Promise<void> {
    const { purchases, pendingProductIds, isTrialEligible } = await this.readState();
    const purchase = createFakePurchase(productId, isTrialEligible);
    // A repeated purchase keeps its id, so that the server replaces its record too.
    const replacedPurchase = purchases.find(({ feature }) => feature === purchase.feature);
    if (replacedPurchase) purchase.fakePurchaseId = replacedPurchase.fakePurchaseId;
    await this.updateState({
      purchases: [...purchases.filter((other) => other !== replacedPurchase), purchase],
      pendingProductIds: pendingProductIds.filter((pendingId) => pendingId !== productId),
      isTrialEligible: isTrialEligible && !purchase.isTrial,
      isSignedIn: true,
    });
  }

  async completePendingPurchases(): Promise<void> {
    const { pendingProductIds } = await this.readState();
    for (const productId of pendingProductIds) await this.grantProduct(productId);
  }

  /** Expires the subscription or refunds the exam unlock. */
  async revokeFeature(feature: PaidFeature): Promise<void> {
    const { purchases } = await this.readState();
    await this.updateState({
      purchases: purchases.map((purchase) =>
        purchase.feature === feature ? { ...purchase, isRevoked: true } : purchase,
      ),
    });
  }

  async updateState(changes: Partial<FakeStoreState>): Promise<void> {
    const state = { ...(await this.readState()), ...changes };
    await writeStoredValue(this.storage, storedFakeStoreState, state);
    this.changes.emit();
  }

  private readState(): Promise<FakeStoreState> {
    return readStoredValue(this.storage, storedFakeStoreState);
  }

  private async connectToStore(): Promise<FakeStoreState> {
    const state = await this.readState();
    if (state.availability === 'unavailable') throw new Error('availability is "unavailable".');
    return state.availability === 'unresponsive' ? new Promise(() => {}) : state;
  }
}
