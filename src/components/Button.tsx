import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import {
  DISABLED_OPACITY,
  radii,
  spacing,
  TOUCH_TARGET_SIZE,
  type ColorName,
} from '../constants/theme';
import { useColors } from '../hooks/useColors';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ButtonColors {
  foreground: ColorName;
  background?: ColorName;
  border?: ColorName;
}

const variants = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'primary', background: 'surface', border: 'outline' },
  accent: { foreground: 'onAccent', background: 'accent' },
  destructive: { foreground: 'onPrimary', background: 'error' },
  text: { foreground: 'primary' },
} satisfies Record<string, ButtonColors>;

/** A labelled action that a banner or state view renders as a button. */
export interface Action {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends Action {
  variant?: keyof typeof variants;
  icon?: IconName;
  trailingIcon?: IconName;
  disabled?: boolean;
  loading?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** Its label wraps, whereas Paper's button truncates long Spanish labels and large text. */
export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  trailingIcon,
  disabled,
  loading,
  accessibilityLabel,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { foreground, background, border }: ButtonColors = variants[variant];
  const isText = variant === 'text';
  const iconSize = isText ? 16 : 18;
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled || loading}
      aria-label={accessibilityLabel ?? label}
      aria-busy={loading}
      style={[
        styles.button,
        !isText && styles.contained,
        background && { backgroundColor: colors[background] },
        border && { borderWidth: 1, borderColor: colors[border] },
        disabled && styles.disabled,
        style,
      ]}
    >
      {loading && <ActivityIndicator aria-hidden size="small" color={colors[foreground]} />}
      {icon && !loading && <Icon name={icon} size={iconSize} color={foreground} />}
      <Text variant={isText ? 'bodyStrong' : 'cardTitle'} color={foreground} align="center">
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={iconSize} color={foreground} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    maxWidth: '100%',
  },
  contained: {
    gap: spacing.sm,
    minHeight: 50,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  disabled: { opacity: DISABLED_OPACITY },
});
