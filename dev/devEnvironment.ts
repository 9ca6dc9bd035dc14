import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';

import {
  ApiClient,
  createNetworkTransport,
  type ApiTransport,
} from '../src/services/api/apiClient';
import { createDeviceDatabase } from '../src/services/database/deviceDatabase';
import { createNetworkStatus } from '../src/services/networkStatus';
import type { Services } from '../src/services/services';
import { createPrefixedStorage } from './createPrefixedStorage';
import { FakeBilling } from './FakeBilling';
import { FakePush } from './FakePush';
import { MemoryApi } from './memoryApi/MemoryApi';

// A phone reaches the API on the computer that served it the bundle.
const apiHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
const apiUrl = `http://${apiHost}:${process.env.EXPO_PUBLIC_API_PORT}`;
const standInStorage = createPrefixedStorage(AsyncStorage, 'standIn');

export const serverTransport = createNetworkTransport(apiUrl);
export const memoryApi = new MemoryApi();
export const fakeBilling = new FakeBilling(standInStorage);
export const fakePush = new FakePush(standInStorage);

export const deviceServices = {
  database: createDeviceDatabase(),
  storage: createPrefixedStorage(AsyncStorage, 'app'),
  secureStorage: createPrefixedStorage(AsyncStorage, 'secure'),
  billing: fakeBilling,
  push: fakePush,
  networkStatus: createNetworkStatus(),
  generateId: randomUUID,
};

export function createDevServices(transport: ApiTransport): Services {
  return {
    ...deviceServices,
    api: new ApiClient(transport, deviceServices.secureStorage, randomUUID),
  };
}

/** Calls a control route of the development server, such as `/dev/source/reset`. */
export async function sendDevRequest(
  method: string,
  path: string,
  body?: object,
): Promise<Response> {
  const response = await fetch(apiUrl + path, {
    method,
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`${method} ${path} returned status ${response.status}.`);
  return response;
}
