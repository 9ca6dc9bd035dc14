import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { createNetworkStatus } from './networkStatus';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), refresh: jest.fn() }));

afterEach(() => jest.clearAllMocks());

test.each([
  ['active', 1],
  ['background', 0],
] as const)('the app state %s refreshes the network state %i times', (state, expectedCallCount) => {
  const addListener = jest.spyOn(AppState, 'addEventListener');
  createNetworkStatus();
  const [, emitAppState] = addListener.mock.lastCall!;

  emitAppState(state);

  expect(NetInfo.refresh).toHaveBeenCalledTimes(expectedCallCount);
});
