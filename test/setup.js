/* global jest */
require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

require('react-native-reanimated').setUpTests();

const { notifyManager, timeoutManager } = require('@tanstack/react-query');
const { act, configure } = require('@testing-library/react-native');

configure({ asyncUtilTimeout: 15_000 });
// TanStack Query notifies components from a timer, outside any `act` scope of the test.
notifyManager.setNotifyFunction((notify) => act(notify));
// Its garbage collection timers outlive the unmounted app, and must not keep a Jest worker alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timeout) => clearTimeout(timeout),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs),
  clearInterval: (interval) => clearInterval(interval),
});
