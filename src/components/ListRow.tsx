import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';

import { spacing, type Tone } from '../constants/theme';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowContentProps {
  title: string;
  description?: string;
  icon?: IconName;
  tone?: Tone;
}

function RowContent({
  title,
  description,
  icon,
  tone,
  children,
}: PropsWithChildren<RowContentProps>): ReactElement {
  return (
    <Row gap="md" style={styles.row}>
      {icon && <IconTile icon={icon} tone={tone} size={40} />}
      <Column fill>
        <Text variant="bodyStrong" color={tone === 'error' ? 'error' : 'onSurface'}>
          {title}
        </Text>
        {description !== undefined && (
          <Text variant="caption" color="onSurfaceVariant">
            {description}
          </Text>
        )}
      </Column>
      {children}
    </Row>
  );
}

interface ListRowProps extends RowContentProps {
  onPress: () => void;
  trailingIcon?: IconName;
}

export function ListRow({
  onPress,
  trailingIcon = 'chevron-forward',
  ...content
}: ListRowProps): ReactElement {
  return (
    <Touchable onPress={() => onPress()}>
      <RowContent {...content}>
        <Icon name={trailingIcon} size={18} color="onSurfaceVariant" />
      </RowContent>
    </Touchable>
  );
}

interface SwitchRowProps extends RowContentProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...content }: SwitchRowProps): ReactElement {
  return (
    <RowContent {...content}>
      <Switch
        // The native switch ignores `aria-label`.
        accessibilityLabel={content.title}
        hitSlop={spacing.md}
        value={value}
        onValueChange={onChange}
        style={styles.switch}
      />
    </RowContent>
  );
}

export function DetailRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Row accessible wrap justify="space-between" style={[styles.row, styles.detail]}>
      <Text color="onSurfaceVariant">{label}</Text>
      <Text variant="bodyStrong">{value}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  // On iOS the default is `flex-start`.
  switch: { alignSelf: 'center' },
  detail: { rowGap: 0, columnGap: spacing.lg },
});
