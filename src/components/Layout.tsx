import type { ReactElement } from 'react';
import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';

import { spacing } from '../constants/theme';

interface LayoutProps extends ViewProps {
  /** Applies to both axes. `style` overrides one with `rowGap` or `columnGap`. */
  gap?: keyof typeof spacing;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  fill?: boolean;
}

export function Column({
  gap = 'none',
  align,
  justify,
  fill,
  style,
  ...viewProps
}: LayoutProps): ReactElement {
  return (
    <View
      {...viewProps}
      style={[
        {
          rowGap: spacing[gap],
          columnGap: spacing[gap],
          alignItems: align,
          justifyContent: justify,
        },
        fill && styles.fill,
        style,
      ]}
    />
  );
}

export function Row({
  gap = 'sm',
  align = 'center',
  wrap,
  style,
  ...layoutProps
}: LayoutProps & { wrap?: boolean }): ReactElement {
  return (
    <Column
      {...layoutProps}
      gap={gap}
      align={align}
      style={[styles.row, wrap && styles.wrap, style]}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
