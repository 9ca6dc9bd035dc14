import { createTestServices, type TestServices } from '../../../test/createTestServices';
import { readStoredValue } from '../storage/storedValue';
import {
  enqueueDeviceDeletion,
  sendPendingDeletions,
  storedPendingDeletions,
} from './pendingDeletions';

let services: TestServices;

beforeEach(() => {
  services = createTestServices();
});

async function addPendingDeletion() {
  const credential = await services.api.getCredential();
  await enqueueDeviceDeletion(services.secureStorage);
  return credential;
}

const sendDeletions = () => sendPendingDeletions(services.api, services.secureStorage);
const readPendingDeletions = () => readStoredValue(services.secureStorage, storedPendingDeletions);

test('a second deletion is sent along with an unsent first one', async () => {
  const credentials = [await addPendingDeletion(), await addPendingDeletion()];
  await sendDeletions();
  expect(services.memoryApi.getRequests('DELETE /targets/{deviceId}')).toMatchObject(
    credentials.map(({ deviceId }) => ({ deviceId })),
  );
});

test('status 204 ends a pending deletion', async () => {
  await addPendingDeletion();
  await sendDeletions();
  expect(await readPendingDeletions()).toEqual([]);
});

test('status 401 ends a pending deletion without a new registration', async () => {
  services.memoryApi.rejectedDeviceIds.add((await addPendingDeletion()).deviceId);
  await sendDeletions();
  expect(await readPendingDeletions()).toEqual([]);
  expect(services.memoryApi.getRequests('POST /devices')).toHaveLength(1);
});

test.each([
  [200, ''],
  [200, '<html/>'],
  [401, '<html/>'],
  [503, '{"code":"serviceUnavailable","message":""}'],
])('status %s with the body %j keeps a deletion pending', async (status, body) => {
  const credential = await addPendingDeletion();
  jest.spyOn(services.memoryApi, 'fetch').mockResolvedValueOnce(new Response(body, { status }));
  await expect(sendDeletions()).rejects.toThrow();
  expect(await readPendingDeletions()).toEqual([credential]);
});

test('a deletion that is added while another is being sent stays pending', async () => {
  await addPendingDeletion();
  const credential = await services.api.getCredential();
  jest.spyOn(services.memoryApi, 'fetch').mockImplementationOnce(async () => {
    await enqueueDeviceDeletion(services.secureStorage);
    return new Response(null, { status: 204 });
  });
  await sendDeletions();
  expect(await readPendingDeletions()).toEqual([credential]);
});

test('an interrupted and repeated deletion lists its credential once', async () => {
  jest.spyOn(services.secureStorage, 'removeItem').mockRejectedValueOnce(new Error('Interrupted.'));
  await expect(addPendingDeletion()).rejects.toThrow('Interrupted.');
  const credential = await addPendingDeletion();
  expect(await readPendingDeletions()).toEqual([credential]);
});
