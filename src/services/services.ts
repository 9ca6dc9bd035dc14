import type { ApiClient } from './api/apiClient';
import type { Billing } from './billing/billing';
import type { Database } from './database/database';
import type { NetworkStatus } from './networkStatus';
import type { Push } from './push/push';
import type { KeyValueStorage, SecureStorage } from './storage/storage';

/** The app's I/O dependencies. The entry point builds them and passes them to `App`. */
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
