import { act, screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { createFakePurchase, type FakeStoreState } from '../../../dev/FakeBilling';
import { openTab, pressButton, selectOption } from '../../../test/actions/controls';
import { createTestServices, type TestServices } from '../../../test/createTestServices';
import { readCachedFeatures, seedStoreState } from '../../../test/factories/purchases';
import { launchApp } from '../../../test/renderApp';
import { seedStoredValue } from '../../../test/storageSeed';
import { storedEntitlements } from '../../services/storage/storedEntitlements';

jest.mock('expo-linking', () => ({ openURL: jest.fn().mockResolvedValue(true) }));

const TRIAL_BUTTON = 'Start 7-day free trial';
const EXAM_BUTTON = 'Unlock for $9.99';
const examPurchases = [createFakePurchase('examUnlock', false)];

function createServices(storeState: Partial<FakeStoreState> = {}) {
  return createTestServices({ storage: seedStoreState(storeState) });
}

async function openPaywall(productName: string, services: TestServices = createServices()) {
  await launchApp(services);
  await openTab('Settings');
  await pressButton(new RegExp(productName));
  await screen.findByRole('heading', { name: 'Upgrade' });
  return services;
}

function waitForPaywallToClose() {
  return waitFor(() => expect(screen.queryAllByText('Upgrade')).toHaveLength(0));
}

describe('offers', () => {
  test.each(['Rooflight Pro', 'Exam unlock'])('%s leads when it was requested', async (name) => {
    await openPaywall(name);

    expect(await screen.findByRole('heading', { name })).toBeVisible();
  });

  test('the exam unlock states the size of the question bank', async () => {
    await openPaywall('Exam unlock');

    expect(await screen.findByText(/^\d+ questions with explanations$/)).toBeVisible();
  });

  test('a trial states the later price and how to cancel', async () => {
    await openPaywall('Rooflight Pro');

    expect(
      await screen.findByText('Then $39.99 a year. Auto-renews until you cancel.'),
    ).toBeVisible();
    expect(screen.getByText(/cancel in the App Store at least 24 hours before/)).toBeVisible();
  });

  test('an account that is not eligible sees no trial', async () => {
    await openPaywall('Rooflight Pro', createServices({ isTrialEligible: false }));

    expect(await screen.findByText('Subscribe for $39.99 a year')).toBeVisible();
    expect(screen.queryByText(/trial/)).toBeNull();
  });

  test('a loading state shows until the store answers', async () => {
    await openPaywall('Rooflight Pro', createServices({ availability: 'unresponsive' }));

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeVisible();
  });

  test('an unavailable store can be retried', async () => {
    const services = createServices({ availability: 'unavailable' });
    await openPaywall('Rooflight Pro', services);
    await screen.findByText('The store is unavailable');
    await act(() => services.billing.updateState({ availability: 'available' }));

    await pressButton('Try again');

    expect(await screen.findByText(TRIAL_BUTTON)).toBeVisible();
  });

  test('prices replace the offline message on reconnection', async () => {
    const services = createServices();
    services.networkStatus.setOnline(false);
    await openPaywall('Rooflight Pro', services);
    await screen.findByText('You are offline');

    act(() => services.networkStatus.setOnline(true));

    expect(await screen.findByText(TRIAL_BUTTON)).toBeVisible();
  });

  test.each([
    [[], [TRIAL_BUTTON, EXAM_BUTTON]],
    [['monitorPro'], [EXAM_BUTTON]],
    [['examUnlock'], [TRIAL_BUTTON]],
    [['monitorPro', 'examUnlock'], []],
  ] as const)('an owner of %j is offered %j', async (purchases, expectedLabels) => {
    await openPaywall('Rooflight Pro', createTestServices({ purchases: [...purchases] }));

    await waitFor(() => {
      const labels = [TRIAL_BUTTON, EXAM_BUTTON].filter((label) => screen.queryByText(label));
      expect(labels).toEqual(expectedLabels);
    });
    expect(screen.queryAllByText(/is active$|is unlocked$/)).toHaveLength(purchases.length);
  });

  test('a subscriber can open the store to cancel', async () => {
    await openPaywall('Rooflight Pro', createTestServices({ purchases: ['monitorPro'] }));

    await pressButton('Manage subscription');

    expect(openURL).toHaveBeenCalledWith('https://apps.apple.com/account/subscriptions');
  });
});

describe('a subscription that expired long ago, with the server unreachable', () => {
  function createLapsedServices() {
    const services = createTestServices({
      storage: seedStoredValue('app', storedEntitlements, {
        ...storedEntitlements.defaultValue,
        monitorPro: true,
        expiresAt: new Date(2020, 2, 4, 12).toISOString(),
      }),
    });
    services.memoryApi.fault = 'unreachable';
    return services;
  }

  test('is offered again', async () => {
    await openPaywall('Rooflight Pro', createLapsedServices());

    expect(await screen.findByText(TRIAL_BUTTON)).toBeVisible();
  });

  test('is described as unconfirmed while the phone is offline', async () => {
    const services = createLapsedServices();
    services.networkStatus.setOnline(false);

    await openPaywall('Rooflight Pro', services);

    expect(await screen.findByText(/^The last period ended Mar 4, 2020/)).toBeVisible();
  });
});

describe('purchase', () => {
  test('the selected plan is the one bought', async () => {
    const { billing } = await openPaywall('Rooflight Pro');
    const purchase = jest.spyOn(billing, 'purchase');

    await selectOption(/Monthly/);
    await pressButton(TRIAL_BUTTON);
    await screen.findByText('Not now');

    expect(purchase.mock.calls).toEqual([['monthly']]);
  });

  test('buying the requested product unlocks only it and closes the Paywall', async () => {
    const { storage } = await openPaywall('Exam unlock');

    await pressButton(EXAM_BUTTON);

    await waitForPaywallToClose();
    expect(await readCachedFeatures(storage)).toEqual(['examUnlock']);
  });

  test('buying the other product keeps the requested one on offer', async () => {
    await openPaywall('Rooflight Pro');

    await pressButton(EXAM_BUTTON);

    await screen.findByText('The full exam practice is unlocked');
    expect(
      await screen.findByRole('button', { name: TRIAL_BUTTON, disabled: false }),
    ).toBeVisible();
  });

  test.each([
    ['Turn on reminders and alerts', 1],
    ['Not now', 0],
  ])('"%s" after buying Pro shows %d permission prompts', async (label, expectedCount) => {
    const { push } = await openPaywall('Rooflight Pro');
    await pressButton(TRIAL_BUTTON);

    await pressButton(label);

    await waitForPaywallToClose();
    expect(push.promptCount).toBe(expectedCount);
  });

  test('a purchase unlocks while the server is unreachable', async () => {
    const { memoryApi, storage } = await openPaywall('Exam unlock');
    memoryApi.fault = 'unreachable';

    await pressButton(EXAM_BUTTON);

    await waitForPaywallToClose();
    expect(await readCachedFeatures(storage)).toEqual(['examUnlock']);
  });

  test('a failed purchase shows its error and changes nothing', async () => {
    const services = createServices({ purchaseOutcome: 'refused' });
    await openPaywall('Rooflight Pro', services);

    await pressButton(TRIAL_BUTTON);

    expect(await screen.findByText('The purchase did not go through')).toBeVisible();
    expect(await readCachedFeatures(services.storage)).toEqual([]);
  });

  test('a cancelled purchase returns to the offer without an error', async () => {
    const { billing } = await openPaywall('Rooflight Pro');
    let cancelPurchase = () => {};
    jest
      .spyOn(billing, 'purchase')
      .mockReturnValue(new Promise((resolve) => (cancelPurchase = () => resolve('cancelled'))));
    await pressButton(TRIAL_BUTTON);
    await screen.findByRole('button', { name: EXAM_BUTTON, disabled: true });

    cancelPurchase();

    await screen.findByRole('button', { name: TRIAL_BUTTON, disabled: false });
    expect(screen.queryByText('The purchase did not go through')).toBeNull();
  });

  test('a pending payment unlocks nothing', async () => {
    const services = createServices({ purchaseOutcome: 'pending' });
    await openPaywall('Exam unlock', services);

    await pressButton(EXAM_BUTTON);

    expect(await screen.findByText('Payment pending')).toBeVisible();
    expect(await readCachedFeatures(services.storage)).toEqual([]);
  });

  test('a payment left pending by an earlier launch unlocks when it completes', async () => {
    const services = createServices({ pendingProductIds: ['examUnlock'] });
    await openPaywall('Exam unlock', services);
    await screen.findByText('Payment pending');

    await act(() => services.billing.completePendingPurchases());

    await waitForPaywallToClose();
    expect(await readCachedFeatures(services.storage)).toEqual(['examUnlock']);
  });

  test('a purchase that the server rejects is not offered a second time', async () => {
    const services = createServices({ purchases: examPurchases });
    services.memoryApi.entitlements.acceptsEvidence = false;

    await openPaywall('Exam unlock', services);

    expect(await screen.findByText('We could not confirm your purchase')).toBeVisible();
    expect(screen.queryByText(EXAM_BUTTON)).toBeNull();
  });
});

describe('restore', () => {
  test.each([null, 'unreachable'] as const)(
    'a purchase returns with API fault %s',
    async (fault) => {
      const services = createServices({ purchases: examPurchases, isSignedIn: false });
      services.memoryApi.fault = fault;
      await openPaywall('Exam unlock', services);

      await pressButton('Restore purchases');

      await waitForPaywallToClose();
      expect(await readCachedFeatures(services.storage)).toEqual(['examUnlock']);
    },
  );

  test.each<[string, Partial<FakeStoreState>]>([
    ['Nothing to restore', {}],
    ['Purchases could not be restored', { availability: 'unavailable' }],
    ['A purchase could not be confirmed', { purchases: examPurchases }],
  ])('an unsuccessful restore says "%s"', async (title, storeState) => {
    const services = createServices(storeState);
    services.memoryApi.entitlements.acceptsEvidence = false;
    await openPaywall('Exam unlock', services);

    await pressButton('Restore purchases');

    expect(await screen.findByText(title, { exact: false })).toBeOnTheScreen();
  });
});
