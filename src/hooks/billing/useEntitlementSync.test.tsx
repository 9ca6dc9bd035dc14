import { focusManager } from '@tanstack/react-query';
import { renderHook } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';

import { createFakePurchase } from '../../../dev/FakeBilling';
import type { MemoryApiFault } from '../../../dev/memoryApi/MemoryApi';
import type { AppSeed } from '../../../test/appSeed';
import { createTestServices, type TestServices } from '../../../test/createTestServices';
import { readCachedFeatures, seedStoreState } from '../../../test/factories/purchases';
import { advanceTime, setUpFakeTimers } from '../../../test/fakeTimers';
import { QueryProvider } from '../../context/QueryProvider';
import { ServicesContext } from '../../context/ServicesContext';
import { ToastProvider } from '../../context/ToastProvider';
import { createI18n } from '../../i18n/createI18n';
import { useEntitlementSync, useProDeviceId } from './useEntitlementSync';

const SYNC_DURATION_MS = 100;
const i18n = createI18n('en');

setUpFakeTimers();

async function startSync(seed: AppSeed, fault: MemoryApiFault | null = null) {
  const services = createTestServices(seed);
  services.memoryApi.fault = fault;
  const wrapper = ({ children }: PropsWithChildren) => (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <ToastProvider>
          <QueryProvider>{children}</QueryProvider>
        </ToastProvider>
      </I18nextProvider>
    </ServicesContext>
  );
  const { result } = renderHook(
    () => {
      useEntitlementSync();
      return useProDeviceId();
    },
    { wrapper },
  );
  await advanceTime(SYNC_DURATION_MS);
  return { ...services, getProDeviceId: () => result.current };
}

function getRefreshRequests({ memoryApi }: TestServices) {
  return memoryApi.getRequests('PUT /entitlements/refresh');
}

function returnToForeground() {
  focusManager.setFocused(false);
  focusManager.setFocused(true);
  return advanceTime(SYNC_DURATION_MS);
}

function reconnectNetwork({ networkStatus }: TestServices) {
  networkStatus.setOnline(false);
  networkStatus.setOnline(true);
  return advanceTime(SYNC_DURATION_MS);
}

test('a free user sends no request', async () => {
  expect(getRefreshRequests(await startSync({}))).toEqual([]);
});

test.each([null, 'unreachable'] as const)(
  'a new phone gets the purchases of its store account with API fault %s',
  async (fault) => {
    const purchases = [
      createFakePurchase('monthly', false),
      createFakePurchase('examUnlock', false),
    ];

    const { storage } = await startSync({ storage: seedStoreState({ purchases }) }, fault);

    expect(await readCachedFeatures(storage)).toEqual(['monitorPro', 'examUnlock']);
  },
);

test('an expired subscription leaves the exam unlock', async () => {
  const { billing, storage } = await startSync({ purchases: ['monitorPro', 'examUnlock'] });

  await billing.revokeFeature('monitorPro');
  await advanceTime(SYNC_DURATION_MS);

  expect(await readCachedFeatures(storage)).toEqual(['examUnlock']);
});

describe('a cached purchase that the store no longer lists', () => {
  const seed: AppSeed = { purchases: ['examUnlock'], storage: seedStoreState({}) };

  test('ends when the server confirms it', async () => {
    const { storage } = await startSync(seed);

    expect(await readCachedFeatures(storage)).toEqual([]);
  });

  test.each(['unreachable', 'serverError', 'htmlPage', 'timeout'] as const)(
    'stays during the API fault %s',
    async (fault) => {
      const { storage } = await startSync(seed, fault);
      await advanceTime(11_000);

      expect(await readCachedFeatures(storage)).toEqual(['examUnlock']);
    },
  );
});

test('an unavailable store removes nothing', async () => {
  const { storage } = await startSync({
    purchases: ['examUnlock'],
    storage: seedStoreState({ availability: 'unavailable' }),
  });

  expect(await readCachedFeatures(storage)).toEqual(['examUnlock']);
});

test.each<[string, (services: TestServices) => Promise<void>]>([
  ['30 seconds', () => advanceTime(31_000)],
  ['a return to the foreground', returnToForeground],
  ['a reconnection', reconnectNetwork],
])('Pro that an outage left unverified is verified after %s', async (_description, triggerSync) => {
  const services = await startSync({ purchases: ['monitorPro'] }, 'serverError');
  expect(services.getProDeviceId()).toBeNull();
  services.memoryApi.fault = null;

  await triggerSync(services);

  expect(services.getProDeviceId()).toBe((await services.api.getCredential()).deviceId);
});

test('unchanged evidence is not sent again on a return to the foreground', async () => {
  const services = await startSync({ purchases: ['examUnlock'] });
  const requestCount = getRefreshRequests(services).length;

  await returnToForeground();

  expect(getRefreshRequests(services)).toHaveLength(requestCount);
});

test('a new device id gets the evidence again', async () => {
  const services = await startSync({ purchases: ['monitorPro'] });
  const rejectedCredential = await services.api.getCredential();

  const { deviceId } = await services.api.getCredential(rejectedCredential);
  await advanceTime(SYNC_DURATION_MS);

  expect(getRefreshRequests(services).at(-1)?.deviceId).toBe(deviceId);
});
