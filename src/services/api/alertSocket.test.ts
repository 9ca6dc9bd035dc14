import { createTestServices } from '../../../test/createTestServices';
import { setUpFakeTimers } from '../../../test/fakeTimers';
import { subscribeToAlertSignals } from './alertSocket';

// Each reconnection then waits for the upper bound of its jitter.
jest.mock('lodash/random', () => (_lowerBound: number, upperBound: number) => upperBound);

setUpFakeTimers();

async function createSubscription(services = createTestServices()) {
  const listener = jest.fn();
  const unsubscribe = subscribeToAlertSignals(services.api, listener);
  await jest.advanceTimersByTimeAsync(0);
  const { monitoring } = services.memoryApi;
  return { api: services.api, monitoring, sockets: monitoring.sockets, listener, unsubscribe };
}

test('the only message to the server is the credential', async () => {
  const { api, sockets } = await createSubscription();
  expect(sockets[0]?.sentMessages).toEqual([JSON.stringify(await api.getCredential())]);
});

test('the listener runs after the connection and after each signal', async () => {
  const { sockets, listener } = await createSubscription();
  sockets[0]!.emitSignal('alertsChanged');
  expect(listener).toHaveBeenCalledTimes(2);
});

test('the delay between failed connections doubles up to a minute', async () => {
  const { monitoring, sockets } = await createSubscription();
  monitoring.acceptsSockets = false;
  sockets[0]!.close(1012);

  const delaysSeconds = [];
  while (sockets.length < 9) {
    const startTimeMs = Date.now();
    await jest.advanceTimersToNextTimerAsync();
    delaysSeconds.push((Date.now() - startTimeMs) / 1000);
  }
  expect(delaysSeconds).toEqual([1, 2, 4, 8, 16, 32, 60, 60]);
});

test('a successful connection resets the delay', async () => {
  const { sockets } = await createSubscription();
  sockets[0]!.close(1012);
  await jest.advanceTimersByTimeAsync(1000);
  sockets[1]!.close(1012);
  await jest.advanceTimersByTimeAsync(1000);
  expect(sockets).toHaveLength(3);
});

test('a rejected credential is replaced for the next connection', async () => {
  const { sockets } = await createSubscription();
  sockets[0]!.close(4401);
  await jest.advanceTimersByTimeAsync(1000);
  expect(new Set(sockets.flatMap(({ sentMessages }) => sentMessages)).size).toBe(2);
});

test('a failed registration is retried', async () => {
  const services = createTestServices();
  services.memoryApi.fault = 'unreachable';
  const { listener } = await createSubscription(services);
  services.memoryApi.fault = null;
  await jest.advanceTimersByTimeAsync(1000);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('unsubscribing closes the socket without a reconnection', async () => {
  const { sockets, unsubscribe } = await createSubscription();
  unsubscribe();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(sockets).toMatchObject([{ isClosed: true }]);
});

test('unsubscribing cancels a scheduled reconnection', async () => {
  const { sockets, unsubscribe } = await createSubscription();
  sockets[0]!.close(1006);
  unsubscribe();
  expect(jest.getTimerCount()).toBe(0);
});

test('unsubscribing while the credential is read opens no socket', async () => {
  const { api, memoryApi } = createTestServices();
  subscribeToAlertSignals(api, jest.fn())();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(memoryApi.monitoring.sockets).toEqual([]);
});
