import { act, screen, waitFor } from '@testing-library/react-native';

import { openTab, pressButton } from '../../../test/actions/controls';
import { confirmDeletion, deleteAllData, skipOnboarding } from '../../../test/actions/settings';
import { createTestServices, type TestServices } from '../../../test/createTestServices';
import { buildDeadline, seedEnabledNotifications } from '../../../test/factories/deadlines';
import { launchApp, restartApp } from '../../../test/renderApp';
import { addCalendarDays, toCalendarDate } from '../../domain/calendarDate';
import { storedCredential } from '../../services/api/apiClient';
import { saveDeadline } from '../../services/database/deadlines';

const profile = { mode: 'driver', tlcLicenseNumber: '5800001' } as const;
const deadline = buildDeadline({
  title: 'Meter seal',
  dueDate: addCalendarDays(toCalendarDate(new Date()), 30),
});
const emptyDevice = { rows: [], storageKeys: [], reminders: [], credential: null };

async function renderSubscriber() {
  const services = createTestServices({
    profile,
    purchases: ['monitorPro'],
    storage: seedEnabledNotifications(),
  });
  await saveDeadline(services.database, deadline);
  const { deviceId } = await services.api.getCredential();
  await launchApp(services);
  await waitFor(async () => expect(await services.push.getScheduledReminders()).toHaveLength(2));
  await waitFor(() => expect(services.memoryApi.monitoring.targets.has(deviceId)).toBe(true));
  return { services, deviceId };
}

async function readDeviceData({ database, push, secureStorage, storage }: TestServices) {
  const tables = await database.getAllAsync<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
    [],
  );
  const rowsByTable = await Promise.all(
    tables.map(({ name }) => database.getAllAsync(`SELECT * FROM ${name}`, [])),
  );
  return {
    rows: rowsByTable.flat(),
    storageKeys: await storage.getAllKeys(),
    reminders: await push.getScheduledReminders(),
    credential: await secureStorage.getItem(storedCredential.key),
  };
}

function waitForServerDeletion({ memoryApi }: TestServices, deviceId: string) {
  return waitFor(() =>
    expect(memoryApi.getRequests('DELETE /targets/{deviceId}')).toMatchObject([{ deviceId }]),
  );
}

/** Blocks each check until `releaseChecks`, even when its request is aborted. */
function blockChecks({ memoryApi }: TestServices) {
  const fetch = memoryApi.fetch.bind(memoryApi);
  const blockedChecks: (() => void)[] = [];
  jest.spyOn(memoryApi, 'fetch').mockImplementation(async (request, signal) => {
    if (request.url.endsWith('/checks'))
      await new Promise<void>((resolve) => blockedChecks.push(resolve));
    return fetch(request, signal);
  });
  return { blockedChecks, releaseChecks: () => blockedChecks.forEach((resolve) => resolve()) };
}

test('an offline deletion empties the device', async () => {
  const { services } = await renderSubscriber();
  act(() => services.networkStatus.setOnline(false));
  await deleteAllData();
  expect(await readDeviceData(services)).toEqual(emptyDevice);
});

test('an offline deletion reaches the server after a restart and a reconnection', async () => {
  const { services, deviceId } = await renderSubscriber();
  act(() => services.networkStatus.setOnline(false));
  await deleteAllData();
  await restartApp(services);
  expect(services.memoryApi.getRequests('DELETE /targets/{deviceId}')).toEqual([]);
  act(() => services.networkStatus.setOnline(true));
  await waitForServerDeletion(services, deviceId);
});

test('a deletion that the server fails is sent again', async () => {
  const { services, deviceId } = await renderSubscriber();
  const fetch = jest.spyOn(services.memoryApi, 'fetch');
  services.memoryApi.fault = 'serverError';
  await deleteAllData();
  await waitFor(() => expect(fetch.mock.lastCall?.[0].method).toBe('DELETE'));
  services.memoryApi.fault = null;
  await waitForServerDeletion(services, deviceId);
});

test.each([
  ['the credential', (services: TestServices) => jest.spyOn(services.secureStorage, 'removeItem')],
  ['the database', (services: TestServices) => jest.spyOn(services.database, 'deleteAllRows')],
  ['its last step', (services: TestServices) => jest.spyOn(services.storage, 'removeItem')],
])(
  'a deletion that stopped at %s completes at the next launch',
  async (_description, spyOnStep) => {
    const { services, deviceId } = await renderSubscriber();
    spyOnStep(services).mockRejectedValueOnce(new Error('Interrupted.'));
    await confirmDeletion();
    await screen.findByText('Some data is not deleted yet');
    await restartApp(services);
    await screen.findByText('Before you start');
    expect(await readDeviceData(services)).toEqual(emptyDevice);
    await waitFor(() => expect(services.memoryApi.monitoring.targets.has(deviceId)).toBe(false));
  },
);

test('a failed deletion completes on retry', async () => {
  const { services } = await renderSubscriber();
  jest.spyOn(services.storage, 'multiRemove').mockRejectedValueOnce(new Error('Disk full.'));
  await confirmDeletion();
  await screen.findByText('Some data is not deleted yet');
  await pressButton('Try again');
  await screen.findByText('Before you start');
  expect(await readDeviceData(services)).toEqual(emptyDevice);
});

test.each([
  ['a result', false],
  ['401', true],
])(
  'a slow check that gets %s after a deletion stores nothing',
  async (_description, isRejected) => {
    const services = createTestServices({ profile });
    const { deviceId } = await services.api.getCredential();
    const { blockedChecks, releaseChecks } = blockChecks(services);
    const sendRequest = jest.spyOn(services.api, 'sendRequest');
    await launchApp(services);
    await pressButton('Check all');
    await waitFor(() => expect(blockedChecks).toHaveLength(1));
    await deleteAllData();
    await waitForServerDeletion(services, deviceId);

    if (isRejected) services.memoryApi.rejectedDeviceIds.add(deviceId);
    releaseChecks();
    await act(() =>
      Promise.allSettled(sendRequest.mock.results.map(({ value }): unknown => value)),
    );

    expect(await readDeviceData(services)).toEqual(emptyDevice);
    expect(services.memoryApi.getRequests('POST /devices')).toHaveLength(1);
  },
);

test('the next profile is monitored under a new device id', async () => {
  const { services, deviceId } = await renderSubscriber();
  await deleteAllData();
  await skipOnboarding();
  await waitFor(() => {
    const requests = services.memoryApi.getRequests('POST /targets');
    expect(requests.some((request) => request.deviceId !== deviceId)).toBe(true);
  });
});

test('the next profile sees nothing that the previous one had loaded', async () => {
  await renderSubscriber();
  await openTab('Deadlines');
  await screen.findByText(deadline.title);
  await deleteAllData();
  await skipOnboarding();
  await openTab('Deadlines');
  await screen.findAllByRole('button', { name: /Add/ });
  expect(screen.queryByText(deadline.title)).toBeNull();
});
