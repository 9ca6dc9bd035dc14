import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from 'react-native-paper';

import {
  DISABLED_OPACITY,
  fontFamilies,
  TOUCH_TARGET_SIZE,
  type ColorName,
} from '../constants/theme';
import { useColors } from '../hooks/useColors';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const MAX_BADGE_COUNT = 99;

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  /** The default suits the header. */
  color?: ColorName;
  badgeCount?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  color = 'onHero',
  badgeCount = 0,
  disabled,
}: IconButtonProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.button, disabled && styles.disabled]}
    >
      <Icon name={icon} size={24} color={color} />
      {badgeCount > 0 && (
        <Badge
          aria-hidden
          size={18}
          style={[styles.badge, { backgroundColor: colors.accent, color: colors.onAccent }]}
        >
          {Math.min(badgeCount, MAX_BADGE_COUNT)}
        </Badge>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: DISABLED_OPACITY },
  badge: { position: 'absolute', top: 3, right: 2, fontFamily: fontFamilies.bold, fontSize: 11 },
});
