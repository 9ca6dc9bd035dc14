import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './src/App';
import { getApiUrl } from './src/config/appConfig';
import { ApiClient, createNetworkTransport } from './src/services/api/apiClient';
import { createStoreBilling } from './src/services/billing/storeBilling';
import { createDeviceDatabase } from './src/services/database/deviceDatabase';
import { createNetworkStatus } from './src/services/networkStatus';
import { createDevicePush } from './src/services/push/devicePush';
import type { Services } from './src/services/services';
import { deviceSecureStorage } from './src/services/storage/deviceSecureStorage';

const services: Services = {
  api: new ApiClient(createNetworkTransport(getApiUrl()), deviceSecureStorage, randomUUID),
  database: createDeviceDatabase(),
  storage: AsyncStorage,
  secureStorage: deviceSecureStorage,
  billing: createStoreBilling(),
  push: createDevicePush(),
  networkStatus: createNetworkStatus(),
  generateId: randomUUID,
};

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services }));
