import type { KeyValueStorage } from '../src/services/storage/storage';

/** `standIn` holds what lives outside the app on a phone, which erasing the app's data leaves. */
export type StorageNamespace = 'app' | 'secure' | 'standIn';

export function getPrefixedKey(namespace: StorageNamespace, key: string): string {
  return `${namespace}:${key}`;
}

export function createPrefixedStorage(
  storage: KeyValueStorage,
  namespace: StorageNamespace,
): KeyValueStorage {
  const prefix = getPrefixedKey(namespace, '');
  return {
    getItem: (key) => storage.getItem(prefix + key),
    setItem: (key, value) => storage.setItem(prefix + key, value),
    removeItem: (key) => storage.removeItem(prefix + key),
    multiRemove: (keys) => storage.multiRemove(keys.map((key) => prefix + key)),
    getAllKeys: async () =>
      (await storage.getAllKeys())
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}
