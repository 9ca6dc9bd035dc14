import type { RefreshControlProps } from 'react-native';

import { useColors } from './useColors';

/** Returns the spinner colors of a `RefreshControl`: `tintColor` for iOS and `colors` for Android. */
export function useRefreshColors(): Pick<RefreshControlProps, 'tintColor' | 'colors'> {
  const colors = useColors();
  return { tintColor: colors.primary, colors: [colors.hero] };
}
