import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { COMPACT_MAX_FONT_SCALE, radii, spacing } from '../../constants/theme';
import { formatCountdown, toWholeMinutes } from '../../domain/exam/duration';
import { MOCK_DURATION_MS } from '../../domain/exam/mockSession';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useColors } from '../../hooks/useColors';

// Shorter than a second, so that timer drift skips no displayed value.
const POLL_INTERVAL_MS = 250;
const WARNING_MINUTES = 5;

function getRemainingSeconds(elapsedMs: number): number {
  return Math.ceil((MOCK_DURATION_MS - elapsedMs) / 1000);
}

/** The only component that renders each second. */
export function MockTimer({ getElapsedMs }: { getElapsedMs: () => number }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const [remainingSeconds, setRemainingSeconds] = useState(() =>
    getRemainingSeconds(getElapsedMs()),
  );
  const remainingMinutes = toWholeMinutes(remainingSeconds * 1000);
  const isUrgent = remainingMinutes <= WARNING_MINUTES;
  const color = isUrgent ? 'onAccent' : 'onHero';
  const label = t('exam.mock.timeLeft', { count: remainingMinutes });

  useEffect(() => {
    const interval = setInterval(
      () => setRemainingSeconds(getRemainingSeconds(getElapsedMs())),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(interval);
  }, [getElapsedMs]);
  useAnnouncement(isUrgent ? label : null);

  return (
    <Row
      accessible
      role="timer"
      aria-label={label}
      gap="xs"
      style={[styles.pill, { backgroundColor: isUrgent ? colors.accent : colors.heroTrack }]}
    >
      <Icon name={isUrgent ? 'alert-circle' : 'time-outline'} size={16} color={color} />
      <Text variant="bodyStrong" color={color} maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {formatCountdown(remainingSeconds)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  // The minimum width keeps the title still, since the digits of Poppins differ in width.
  pill: {
    minWidth: 92,
    minHeight: 32,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radii.pill,
  },
});
