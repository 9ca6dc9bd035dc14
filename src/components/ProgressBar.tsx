import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, type ColorName } from '../constants/theme';
import { useColors } from '../hooks/useColors';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  accessibilityLabel: string;
  color?: ColorName;
  trackColor?: ColorName;
}

export function ProgressBar({
  progress,
  accessibilityLabel,
  color = 'primary',
  trackColor = 'outline',
}: ProgressBarProps): ReactElement {
  const colors = useColors();
  const percentage = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.bar, { backgroundColor: colors[trackColor] }]}
    >
      <View style={[styles.bar, { width: `${percentage}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, overflow: 'hidden', borderRadius: radii.pill },
});
