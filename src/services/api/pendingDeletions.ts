import unionBy from 'lodash/unionBy';

import { hasErrorCode } from '../../domain/apiError';
import type { SecureStorage } from '../storage/storage';
import { readStoredValue, writeStoredValue, type StoredValue } from '../storage/storedValue';
import { TaskQueue } from '../taskQueue';
import { storedCredential, type ApiClient, type DeviceCredential } from './apiClient';

/** The credentials of former device ids whose deletion the server has not confirmed. */
export const storedPendingDeletions: StoredValue<DeviceCredential[]> = {
  key: 'pendingDeletions',
  defaultValue: [],
};

const updateQueue = new TaskQueue();

/** Updates run in order, so a confirmation cannot drop a credential that is added meanwhile. */
function updatePendingDeletions(
  secureStorage: SecureStorage,
  applyChange: (credentials: DeviceCredential[]) => DeviceCredential[],
): Promise<void> {
  return updateQueue.enqueueTask(async () => {
    const credentials = await readStoredValue(secureStorage, storedPendingDeletions);
    await writeStoredValue(secureStorage, storedPendingDeletions, applyChange(credentials));
  });
}

/** Turns the device's credential into a pending deletion, so the next request registers a new id. */
export async function enqueueDeviceDeletion(secureStorage: SecureStorage): Promise<void> {
  const credential = await readStoredValue(secureStorage, storedCredential);
  if (!credential) return;
  await updatePendingDeletions(secureStorage, (credentials) =>
    unionBy(credentials, [credential], 'deviceId'),
  );
  await secureStorage.removeItem(storedCredential.key);
}

async function deleteDevice(api: ApiClient, credential: DeviceCredential): Promise<void> {
  try {
    await api.sendRequestAs(credential, async (client) => {
      const result = await client.DELETE('/targets/{deviceId}', {
        params: { path: { deviceId: credential.deviceId } },
      });
      // A proxy's empty 200 response is no confirmation, and the credential cannot be recovered.
      const { ok, status } = result.response;
      if (ok && status !== 204) throw new Error(`Response has status ${status}, expected 204.`);
      return result;
    });
  } catch (error) {
    // The server rejects the credential of a device that it has already deleted.
    if (!hasErrorCode(error, 'unauthorized')) throw error;
  }
}

/** Rejects if a deletion is still pending afterwards. */
export async function sendPendingDeletions(
  api: ApiClient,
  secureStorage: SecureStorage,
): Promise<void> {
  for (const credential of await readStoredValue(secureStorage, storedPendingDeletions)) {
    await deleteDevice(api, credential);
    await updatePendingDeletions(secureStorage, (credentials) =>
      credentials.filter(({ deviceId }) => deviceId !== credential.deviceId),
    );
  }
}
