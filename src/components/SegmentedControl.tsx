import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radii, spacing, TOUCH_TARGET_SIZE } from '../constants/theme';
import { useColors } from '../hooks/useColors';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  accessibilityLabel: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const colors = useColors();
  return (
    <Row
      role="radiogroup"
      aria-label={accessibilityLabel}
      gap="none"
      align="stretch"
      style={[styles.track, { backgroundColor: colors.surfaceVariant }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => {
              void selectionAsync();
              onChange(option.value);
            }}
            style={[
              styles.segment,
              isSelected && { backgroundColor: colors.surface, borderColor: colors.controlOutline },
            ]}
          >
            <Text
              variant="bodyStrong"
              align="center"
              color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { padding: 2, borderRadius: radii.button },
  segment: {
    flex: 1,
    justifyContent: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    padding: spacing.xs,
    borderRadius: radii.control,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: 'transparent',
  },
});
