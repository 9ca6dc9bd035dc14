import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 700;

/** True on a phone that is too short for a typical question and its options at the regular size. */
export function useIsCompactWindow(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
