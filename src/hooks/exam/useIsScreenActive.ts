import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribeToAppFocus = (listener: () => void): (() => void) =>
  focusManager.subscribe(listener);

/** True while the screen is on top of the stack and the app is in the foreground. */
export function useIsScreenActive(): boolean {
  const isScreenFocused = useIsFocused();
  const isAppFocused = useSyncExternalStore(subscribeToAppFocus, () => focusManager.isFocused());
  return isScreenFocused && isAppFocused;
}
