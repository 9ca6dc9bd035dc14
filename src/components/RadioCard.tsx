import { selectionAsync } from 'expo-haptics';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { radii, spacing } from '../constants/theme';
import { useColors } from '../hooks/useColors';
import { Touchable } from './Touchable';

interface RadioCardProps extends PropsWithChildren {
  selected: boolean;
  onSelect: () => void;
  style?: StyleProp<ViewStyle>;
}

export function RadioCard({ selected, onSelect, style, children }: RadioCardProps): ReactElement {
  const colors = useColors();
  const borderWidth = selected ? 2 : 1;
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      onPress={() => {
        void selectionAsync();
        onSelect();
      }}
      style={[
        styles.card,
        {
          borderWidth,
          padding: spacing.lg - borderWidth,
          borderColor: selected ? colors.primary : colors.outline,
          backgroundColor: selected ? colors.primaryContainer : colors.surface,
        },
        style,
      ]}
    >
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({ card: { borderRadius: radii.card } });
