import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radii, spacing, tones, type Tone } from '../constants/theme';
import { useColors } from '../hooks/useColors';
import { Button, type Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { toneIcons } from './toneIcons';

interface BannerProps {
  tone: Tone;
  message: string;
  title?: string;
  icon?: IconName;
  action?: Action;
}

export function Banner({
  tone,
  message,
  title,
  icon = toneIcons[tone],
  action,
}: BannerProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = tones[tone];
  return (
    <Row align="flex-start" style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon name={icon} color={foreground} />
      <Column fill gap="xs" align="flex-start">
        {title !== undefined && (
          <Text variant="bodyStrong" color={foreground}>
            {title}
          </Text>
        )}
        <Text>{message}</Text>
        {action && <Button variant="secondary" {...action} style={styles.action} />}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { padding: spacing.md, borderRadius: radii.button },
  action: { minHeight: 44, marginTop: spacing.xs },
});
