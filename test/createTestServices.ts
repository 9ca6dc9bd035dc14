import { randomUUID } from 'node:crypto';

import { createPrefixedStorage } from '../dev/createPrefixedStorage';
import { FakeBilling } from '../dev/FakeBilling';
import { FakePush } from '../dev/FakePush';
import { MemoryApi } from '../dev/memoryApi/MemoryApi';
import { ApiClient } from '../src/services/api/apiClient';
import { Emitter } from '../src/services/emitter';
import type { NetworkStatus } from '../src/services/networkStatus';
import type { KeyValueStorage } from '../src/services/storage/storage';
import { buildStorageSeed, type AppSeed } from './appSeed';
import type { StorageSeed } from './storageSeed';
import { createTestDatabase } from './testDatabase';

function createMemoryStorage(seed: StorageSeed): KeyValueStorage {
  const entries = new Map(Object.entries(seed));
  return {
    getItem: (key) => Promise.resolve(entries.get(key) ?? null),
    setItem: (key, value) => Promise.resolve(void entries.set(key, value)),
    removeItem: (key) => Promise.resolve(void entries.delete(key)),
    getAllKeys: () => Promise.resolve([...entries.keys()]),
    multiRemove: (keys) => Promise.resolve(keys.forEach((key) => entries.delete(key))),
  };
}

class FakeNetworkStatus implements NetworkStatus {
  private readonly changes = new Emitter<boolean>();
  private isOnline = true;

  subscribe(listener: (isOnline: boolean) => void) {
    listener(this.isOnline);
    return this.changes.subscribe(listener);
  }

  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    this.changes.emit(isOnline);
  }
}

export type TestServices = ReturnType<typeof createTestServices>;

export function createTestServices(seed: AppSeed = {}) {
  const memoryStorage = createMemoryStorage(buildStorageSeed(seed));
  const secureStorage = createPrefixedStorage(memoryStorage, 'secure');
  const standInStorage = createPrefixedStorage(memoryStorage, 'standIn');
  const memoryApi = new MemoryApi();
  return {
    memoryApi,
    api: new ApiClient(memoryApi, secureStorage, randomUUID),
    database: createTestDatabase(),
    storage: createPrefixedStorage(memoryStorage, 'app'),
    secureStorage,
    billing: new FakeBilling(standInStorage),
    push: new FakePush(standInStorage),
    networkStatus: new FakeNetworkStatus(),
    generateId: (): string => randomUUID(),
  };
}
