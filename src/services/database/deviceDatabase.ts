import { openDatabaseAsync } from 'expo-sqlite';

import { Database } from './database';
import { migrations } from './migrations';

export function createDeviceDatabase(): Database {
  return new Database(() => openDatabaseAsync('rooflight.db'), migrations);
}
