import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radii, spacing, tones, type Tone } from '../constants/theme';
import { useColors } from '../hooks/useColors';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { toneIcons } from './toneIcons';

interface StatusChipProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function StatusChip({
  label,
  tone,
  icon = tone === 'neutral' ? undefined : toneIcons[tone],
}: StatusChipProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = tones[tone];
  return (
    <Row style={styles.container}>
      <Row gap="xs" style={[styles.chip, { backgroundColor: colors[background] }]}>
        {icon && <Icon name={icon} size={14} color={foreground} />}
        <Text variant="captionStrong" color={foreground}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: '100%' },
  chip: {
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
});
