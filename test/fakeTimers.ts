import { act } from '@testing-library/react-native';
import initSqlJs from 'sql.js';

/** Installs fake timers for each test of the file. */
export function setUpFakeTimers(config?: Parameters<typeof jest.useFakeTimers>[0]) {
  // SQLite's WebAssembly compiles in real time, which a timeout on fake timers does not cover.
  beforeAll(() => initSqlJs());
  beforeEach(() => jest.useFakeTimers(config));
  afterEach(() => jest.useRealTimers());
}

/** Sets the clock to local noon on Saturday, January 9, 2027 before each test of the file. */
export function setUpFixedDate({ advanceTimers = false } = {}) {
  setUpFakeTimers({ now: new Date(2027, 0, 9, 12), advanceTimers });
}

export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}
