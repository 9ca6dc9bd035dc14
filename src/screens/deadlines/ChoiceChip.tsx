import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { DISABLED_OPACITY, radii, spacing, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';

interface ChoiceChipProps {
  role: 'radio' | 'checkbox';
  label: string;
  selected: boolean;
  onPress: () => void;
  icon?: IconName;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** One option of a wrapping row. The chips of each line grow to fill it. */
export function ChoiceChip({
  role,
  label,
  selected,
  onPress,
  icon,
  disabled,
  style,
}: ChoiceChipProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      role={role}
      aria-checked={selected}
      disabled={disabled}
      onPress={() => {
        void selectionAsync();
        onPress();
      }}
      style={[
        styles.chip,
        selected
          ? { backgroundColor: colors.primary, borderColor: colors.primary }
          : { backgroundColor: colors.surface, borderColor: colors.outline },
        disabled && styles.disabled,
        style,
      ]}
    >
      {icon && <Icon name={icon} color={selected ? 'onPrimary' : 'primary'} />}
      <Text variant="captionStrong" align="center" color={selected ? 'onPrimary' : 'onSurface'}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET_SIZE,
    padding: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  disabled: { opacity: DISABLED_OPACITY },
});
