import type { PaidFeature, Store } from './entitlements';

export type PlanId = 'yearly' | 'monthly';
export type ProductId = PlanId | 'examUnlock';
export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled';

export interface TrialPeriod {
  count: number;
  unit: 'day' | 'month';
}

export interface Product {
  /** The regular price, in the store's currency and format. */
  displayPrice: string;
  priceMicros: number;
  /** Null unless this store account is eligible for a free trial. */
  trial: TrialPeriod | null;
}

/** Omits a product that the store does not offer at present. */
export type Catalog = Partial<Record<ProductId, Product>>;

export const planIds: PlanId[] = ['yearly', 'monthly'];

export const subscriptionManagementUrls: Record<Store, string> = {
  appStore: 'https://apps.apple.com/account/subscriptions',
  googlePlay:
    'https://play.google.com/store/account/subscriptions?sku=pro&package=com.rooflight.app',
};

export function getProductFeature(productId: ProductId): PaidFeature {
  return productId === 'examUnlock' ? 'examUnlock' : 'monitorPro';
}

/** Compares a year with twelve months. Rounds down, so that the saving is never overstated. */
export function getYearlySavingPercent({ yearly, monthly }: Catalog): number {
  if (!yearly || !monthly) return 0;
  const twelveMonthsMicros = 12 * monthly.priceMicros;
  const savingMicros = Math.max(0, twelveMonthsMicros - yearly.priceMicros);
  return Math.floor((100 * savingMicros) / twelveMonthsMicros);
}

/** Parses an ISO 8601 duration in weeks and days, or in years and months. */
export function parseTrialPeriod(duration: string): TrialPeriod | null {
  const [, years = 0, months = 0, weeks = 0, days = 0] =
    /^P(?:(\d+)Y)?(?:(\d+)M)?(?:(\d+)W)?(?:(\d+)D)?$/.exec(duration) ?? [];
  const monthCount = 12 * Number(years) + Number(months);
  const dayCount = 7 * Number(weeks) + Number(days);
  if (monthCount > 0) return { count: monthCount, unit: 'month' };
  return dayCount > 0 ? { count: dayCount, unit: 'day' } : null;
}
