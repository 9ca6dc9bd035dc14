import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, spacing } from '../constants/theme';
import { useColors } from '../hooks/useColors';
import { Touchable } from './Touchable';

interface CardProps extends PropsWithChildren {
  /** A pressable card is one control for screen readers, so it must hold no other control. */
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ onPress, style, ...viewProps }: CardProps): ReactElement {
  const colors = useColors();
  const cardStyle = [
    styles.card,
    { backgroundColor: colors.surface, borderColor: colors.outline },
    style,
  ];
  return onPress ? (
    <Touchable {...viewProps} onPress={() => onPress()} style={cardStyle} />
  ) : (
    <View {...viewProps} style={cardStyle} />
  );
}

/** The blue card that leads a main screen. Its text uses the `onHero` color. */
export function HeroCard({ children }: PropsWithChildren): ReactElement {
  const colors = useColors();
  return <View style={[styles.hero, { backgroundColor: colors.hero }]}>{children}</View>;
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.lg, borderRadius: radii.card, borderWidth: 1 },
  hero: { gap: spacing.md, padding: spacing.screen, borderRadius: radii.card },
});
