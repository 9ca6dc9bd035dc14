import type { ApiClient } from './api/apiClient';
import type { Billing } from './billing/billing';
import type { Database } from './database/database';
import type { NetworkStatus } from './networkStatus';
import type { Push } from './push/push';
import type { KeyValueStorage, SecureStorage } from './storage/storage';

/** Everything that reaches outside JavaScript. The entry point builds it and hands it to `App`. */
export interface Services {
  api: ApiClient;
  database: Database;
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  billing: Billing;
  push: Push;
  networkStatus: NetworkStatus;
  generateId: () => string;
}
