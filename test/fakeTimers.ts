import { act } from '@testing-library/react-native';

/** Installs fake timers for each test of the file. */
export function setUpFakeTimers(config?: Parameters<typeof jest.useFakeTimers>[0]) {
  beforeEach(() => jest.useFakeTimers(config));
  afterEach(() => jest.useRealTimers());
}

/** Sets the clock to local noon on Saturday, January 9, 2027 before each test of the file. */
export function setUpFixedDate() {
  setUpFakeTimers({ now: new Date(2027, 0, 9, 12) });
}

export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}
