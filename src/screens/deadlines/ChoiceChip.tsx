import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { DISABLED_OPACITY, radii, spacing, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';

/** Four chips of this width and their gaps fill a line. */
const CHIP_WIDTH_PERCENT = 21;

interface ChoiceChipProps {
  role: 'radio' | 'checkbox';
  label: string;
  selected: boolean;
  onPress: () => void;
  icon?: IconName;
  disabled?: boolean;
}

/** One option of a wrapping row: three per line with `icon`, else four, and fewer in large text. */
export function ChoiceChip({
  role,
  label,
  selected,
  onPress,
  icon,
  disabled,
}: ChoiceChipProps): ReactElement {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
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
        icon ? styles.tile : { flexBasis: `${CHIP_WIDTH_PERCENT * Math.max(1, fontScale)}%` },
        selected
          ? { backgroundColor: colors.primary, borderColor: colors.primary }
          : { backgroundColor: colors.surface, borderColor: colors.outline },
        disabled && styles.disabled,
      ]}
    >
      {icon && <Icon name={icon} color={selected ? 'onPrimary' : 'primary'} />}
      <Text
        variant="captionStrong"
        align="center"
        color={selected ? 'onPrimary' : 'onSurface'}
        style={icon && styles.tileLabel}
      >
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
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  tile: { justifyContent: 'flex-start', minWidth: '30%', paddingVertical: spacing.sm },
  // Wider than every label, so that the tiles grow from one size and their columns align.
  tileLabel: { minWidth: 84 },
  disabled: { opacity: DISABLED_OPACITY },
});
