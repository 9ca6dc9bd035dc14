import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing, tones, TOUCH_TARGET_SIZE, type Tone } from '../constants/theme';
import { useColors } from '../hooks/useColors';
import { Button, type Action } from './Button';
import { Card } from './Card';
import { Column, Row } from './Layout';

interface PromptCardProps extends PropsWithChildren {
  tone: Tone;
  acceptAction: Action & { accessibilityLabel?: string };
  dismissAction: Action;
}

/** A tinted card with a proposal that the user accepts or dismisses. */
export function PromptCard({
  tone,
  acceptAction,
  dismissAction,
  children,
}: PromptCardProps): ReactElement {
  const colors = useColors();
  return (
    <Card style={[styles.card, { backgroundColor: colors[tones[tone].background] }]}>
      <Column accessible>{children}</Column>
      <Row wrap gap="lg">
        <Button {...acceptAction} style={styles.acceptButton} />
        <Button variant="text" {...dismissAction} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, borderWidth: 0 },
  acceptButton: { minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: spacing.xl },
});
