import type { StoreBillingModule, StoreOffer, StorePurchase } from '../../../modules/store-billing';
import { StoreBilling } from './storeBilling';

const monthlyPrice = { displayPrice: '$4.99', priceMicros: 4_990_000 };
const yearlyPrice = { displayPrice: '$39.99', priceMicros: 39_990_000 };
const examPrice = { displayPrice: '$9.99', priceMicros: 9_990_000 };
const discountPhase = { displayPrice: '$0.99', priceMicros: 990_000, period: 'P1M' };
const trialPhase = { displayPrice: 'Free', priceMicros: 0, period: 'P1W' };

function buildPlayOffer(basePlanId: string, offerToken: string, phases: StoreOffer['phases']) {
  return { storeProductId: 'pro', basePlanId, offerToken, phases };
}

const offersByStore = {
  appStore: [
    { storeProductId: 'monthly', phases: [monthlyPrice] },
    { storeProductId: 'yearly', phases: [trialPhase, yearlyPrice] },
    { storeProductId: 'examUnlock', phases: [examPrice] },
  ],
  googlePlay: [
    buildPlayOffer('monthly', 'monthly-discount', [discountPhase, monthlyPrice]),
    buildPlayOffer('monthly', 'monthly-trial-discount', [trialPhase, discountPhase, monthlyPrice]),
    buildPlayOffer('monthly', 'monthly-regular', [monthlyPrice]),
    buildPlayOffer('yearly', 'yearly-regular', [yearlyPrice]),
    buildPlayOffer('yearly', 'yearly-trial', [trialPhase, yearlyPrice]),
    { storeProductId: 'exam_unlock', offerToken: null, phases: [examPrice] },
  ],
};

function createNativeModule(overrides: Partial<StoreBillingModule> = {}): StoreBillingModule {
  return {
    getOffers: () => Promise.resolve(offersByStore.googlePlay),
    purchaseProduct: () => Promise.resolve('purchased'),
    getPurchases: () => Promise.resolve([]),
    addListener: () => ({ remove() {} }),
    ...overrides,
  };
}

function createPlayAccount(purchase: Partial<StorePurchase>) {
  const acknowledgePurchase = jest.fn(() => Promise.resolve());
  const defaults = {
    storeProductId: 'pro',
    token: 'token-1',
    isPending: false,
    isAcknowledged: false,
  };
  const getPurchases = () => Promise.resolve([{ ...defaults, ...purchase }]);
  const nativeModule = createNativeModule({ acknowledgePurchase, getPurchases });
  return { acknowledgePurchase, billing: new StoreBilling(nativeModule, 'googlePlay') };
}

test.each(['appStore', 'googlePlay'] as const)(
  '%s offers give regular prices and trials',
  async (store) => {
    const getOffers = () => Promise.resolve(offersByStore[store]);

    expect(await new StoreBilling(createNativeModule({ getOffers }), store).getProducts()).toEqual({
      monthly: { ...monthlyPrice, trial: null },
      yearly: { ...yearlyPrice, trial: { count: 7, unit: 'day' } },
      examUnlock: { ...examPrice, trial: null },
    });
  },
);

test.each([
  ['monthly', 'pro', 'monthly-regular'],
  ['yearly', 'pro', 'yearly-trial'],
  ['examUnlock', 'exam_unlock', null],
] as const)(
  '%s buys the Play product %s with offer %s',
  async (productId, storeProductId, offerToken) => {
    const purchaseProduct = jest.fn();

    await new StoreBilling(createNativeModule({ purchaseProduct }), 'googlePlay').purchase(
      productId,
    );

    expect(purchaseProduct).toHaveBeenCalledWith(storeProductId, offerToken);
  },
);

test('a product that the store does not offer cannot be bought', async () => {
  const nativeModule = createNativeModule({ getOffers: () => Promise.resolve([]) });

  await expect(new StoreBilling(nativeModule, 'appStore').purchase('yearly')).rejects.toThrow(
    'yearly',
  );
});

test('an owned purchase becomes evidence for its feature', async () => {
  const { billing } = createPlayAccount({ storeProductId: 'exam_unlock' });

  expect((await billing.getEntitlements()).evidence).toEqual([
    { store: 'googlePlay', entitlement: 'examUnlock', token: 'token-1' },
  ]);
});

test.each([
  ['new', {}, 1],
  ['acknowledged', { isAcknowledged: true }, 0],
  ['pending', { isPending: true }, 0],
  ['unknown', { storeProductId: 'coins' }, 0],
])(
  'only a completed new purchase is acknowledged: %s',
  async (_description, purchase, expectedCount) => {
    const { acknowledgePurchase, billing } = createPlayAccount(purchase);

    await billing.getEntitlements();

    expect(acknowledgePurchase).toHaveBeenCalledTimes(expectedCount);
  },
);

test('a failed acknowledgement does not hide the purchase', async () => {
  const { acknowledgePurchase, billing } = createPlayAccount({});
  acknowledgePurchase.mockRejectedValue(new Error('NETWORK_ERROR'));

  expect((await billing.getEntitlements()).ownedFeatures).toEqual(['monitorPro']);
});

test('a pending purchase is neither owned nor evidence', async () => {
  expect(await createPlayAccount({ isPending: true }).billing.getEntitlements()).toEqual({
    ownedFeatures: [],
    pendingFeatures: ['monitorPro'],
    evidence: [],
  });
});

test('a dismissed App Store sign-in cancels the restore', async () => {
  const nativeModule = createNativeModule({ syncPurchases: () => Promise.resolve('cancelled') });

  expect(await new StoreBilling(nativeModule, 'appStore').restore()).toBe('cancelled');
});

test('a Play restore needs no sign-in', async () => {
  expect(await new StoreBilling(createNativeModule(), 'googlePlay').restore()).toBe('synced');
});
