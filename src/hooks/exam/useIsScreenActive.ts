import { useIsFocused } from '@react-navigation/native';

import { useIsInForeground } from '../useIsInForeground';

/** True while the screen is on top of the stack and the app is in the foreground. */
export function useIsScreenActive(): boolean {
  const isScreenFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  return isScreenFocused && isInForeground;
}
