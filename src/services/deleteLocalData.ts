import { enqueueDeviceDeletion } from './api/pendingDeletions';
import type { Services } from './services';
import type { StoredValue } from './storage/storedValue';

/** True from the user's confirmation until `deleteLocalData` completes, across restarts too. */
export const storedDeletionRequest: StoredValue<boolean> = {
  key: 'deletionRequest',
  defaultValue: false,
};

/**
 * Deletes everything on the device except the pending deletions. Each step is idempotent. Requests
 * and database writes stay suspended afterwards, so that unfinished work cannot restore any data.
 */
export async function deleteLocalData({
  api,
  database,
  push,
  secureStorage,
  storage,
}: Services): Promise<void> {
  database.suspendWrites();
  await api.suspendRequests();
  await enqueueDeviceDeletion(secureStorage);
  await database.deleteAllRows();
  await push.clearAllNotifications();
  const keys = await storage.getAllKeys();
  await storage.multiRemove(keys.filter((key) => key !== storedDeletionRequest.key));
  await storage.removeItem(storedDeletionRequest.key);
}
