import { createTestServices } from '../../../test/createTestServices';
import type { ApiClient } from './apiClient';

// Registration is a route that the in-memory API answers whatever its canned data.
function sendRequest(api: ApiClient) {
  return api.sendRequest((client) => client.POST('/devices', { body: { deviceId: 'probe' } }));
}

afterEach(() => jest.useRealTimers());

test('concurrent callers share one registration', async () => {
  const { api, memoryApi } = createTestServices();
  await Promise.all([api.getCredential(), api.getCredential(), api.getCredential()]);
  expect(memoryApi.getRequests('POST /devices')).toHaveLength(1);
});

test('a request carries the registered device id', async () => {
  const { api, memoryApi } = createTestServices();
  await sendRequest(api);
  const { deviceId } = await api.getCredential();
  expect(memoryApi.getRequests('POST /devices').at(-1)?.deviceId).toBe(deviceId);
});

test('a request with a rejected credential succeeds under a new device id', async () => {
  const { api, memoryApi } = createTestServices();
  const { deviceId } = await api.getCredential();
  memoryApi.rejectedDeviceIds.add(deviceId);
  await sendRequest(api);
  expect((await api.getCredential()).deviceId).not.toBe(deviceId);
});

test('concurrent rejections register one new device id', async () => {
  const { api, memoryApi } = createTestServices();
  memoryApi.rejectedDeviceIds.add((await api.getCredential()).deviceId);
  const onRegister = jest.fn();
  api.onRegister(onRegister);
  await Promise.all([sendRequest(api), sendRequest(api), sendRequest(api)]);
  expect(onRegister).toHaveBeenCalledTimes(1);
});

test('a rejected credential is replaced while another caller is reading it', async () => {
  const { api } = createTestServices();
  const rejectedCredential = await api.getCredential();
  const [, credential] = await Promise.all([
    api.getCredential(),
    api.getCredential(rejectedCredential),
  ]);
  expect(credential).not.toEqual(rejectedCredential);
});

test("a proxy's 401 page keeps the credential", async () => {
  const { api, memoryApi } = createTestServices();
  const credential = await api.getCredential();
  jest.spyOn(memoryApi, 'fetch').mockResolvedValueOnce(new Response('<html/>', { status: 401 }));
  await expect(sendRequest(api)).rejects.toMatchObject({ code: 'unreachable' });
  expect(await api.getCredential()).toEqual(credential);
});

test.each([
  ['unreachable', 'unreachable'],
  ['htmlPage', 'unreachable'],
  ['serverError', 'internalError'],
] as const)('the %s fault rejects with code %s', async (fault, expectedCode) => {
  const { api, memoryApi } = createTestServices();
  memoryApi.fault = fault;
  await expect(sendRequest(api)).rejects.toMatchObject({ code: expectedCode });
});

test('a request is aborted after 10 seconds', async () => {
  jest.useFakeTimers();
  const { api, memoryApi } = createTestServices();
  memoryApi.fault = 'timeout';
  const outcome = sendRequest(api).catch((error: unknown) => error);
  await jest.advanceTimersByTimeAsync(10_000);
  expect(await outcome).toMatchObject({ code: 'unreachable' });
});

test('a suspension aborts a request in flight', async () => {
  const { api, memoryApi } = createTestServices();
  await api.getCredential();
  const fetch = jest.spyOn(memoryApi, 'fetch').mockImplementationOnce(async () => {
    await api.suspendRequests();
    return new Response('{}');
  });
  await expect(sendRequest(api)).rejects.toMatchObject({ code: 'unreachable' });
  expect(fetch.mock.lastCall?.[1].aborted).toBe(true);
});

test('a registration that is answered during a suspension stores no credential', async () => {
  const { api, memoryApi, secureStorage } = createTestServices();
  jest.spyOn(memoryApi, 'fetch').mockImplementationOnce(() => {
    void api.suspendRequests();
    return Promise.resolve(new Response('{"deviceSecret":"secret"}'));
  });
  await expect(api.getCredential()).rejects.toMatchObject({ code: 'unreachable' });
  expect(await secureStorage.getAllKeys()).toEqual([]);
});

test('a suspended client sends no request', async () => {
  const { api, memoryApi } = createTestServices();
  await api.suspendRequests();
  await expect(sendRequest(api)).rejects.toMatchObject({ code: 'unreachable' });
  expect(memoryApi.getRequests('POST /devices')).toEqual([]);
});
