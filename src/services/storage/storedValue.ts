import type { SecureStorage } from './storage';

const FORMAT_VERSION = 1;

/** One JSON entry of a storage, saved as `{ version, value }`. */
export interface StoredValue<Value> {
  key: string;
  defaultValue: Value;
}

export async function readStoredValue<Value>(
  storage: SecureStorage,
  { key, defaultValue }: StoredValue<Value>,
): Promise<Value> {
  const json = await storage.getItem(key);
  if (json === null) return defaultValue;
  const { version, value } = JSON.parse(json) as { version: number; value: Value };
  if (version !== FORMAT_VERSION) {
    throw new Error(
      `Stored value "${key}" has format version ${version}, expected ${FORMAT_VERSION}.`,
    );
  }
  return value;
}

export function writeStoredValue<Value>(
  storage: SecureStorage,
  { key }: StoredValue<Value>,
  value: Value,
): Promise<void> {
  return storage.setItem(key, serializeStoredValue(value));
}

export function serializeStoredValue(value: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, value });
}
