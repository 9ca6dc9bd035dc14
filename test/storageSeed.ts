import { getPrefixedKey, type StorageNamespace } from '../dev/createPrefixedStorage';
import { serializeStoredValue, type StoredValue } from '../src/services/storage/storedValue';

/** Storage entries that exist before the app starts, for Jest and Playwright alike. */
export type StorageSeed = Record<string, string>;

export function seedStoredValue<Value>(
  namespace: StorageNamespace,
  { key }: StoredValue<Value>,
  value: Value,
): StorageSeed {
  return { [getPrefixedKey(namespace, key)]: serializeStoredValue(value) };
}
