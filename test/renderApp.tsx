import { act, render, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { App } from '../src/App';
import type { AppSeed } from './appSeed';
import { createTestServices, type TestServices } from './createTestServices';

const appStateListeners = new Set<(state: AppStateStatus) => void>();

/** Starts the whole app on `services` and waits for its first screen. */
export async function launchApp(services: TestServices) {
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  render(<App services={services} />);
  await screen.findAllByRole('heading');
  return services;
}

export function renderApp(seed?: AppSeed) {
  return launchApp(createTestServices(seed));
}

export function restartApp(services: TestServices) {
  screen.unmount();
  return launchApp(services);
}

export function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  act(() => appStateListeners.forEach((listener) => listener(state)));
}

export function returnToForeground() {
  setAppState('background');
  setAppState('active');
}
