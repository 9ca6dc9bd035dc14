import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { COMPACT_MAX_FONT_SCALE, spacing, type Tone } from '../../constants/theme';
import type { CheckResult } from '../../domain/monitor/checks';
import { useCheckWording } from '../../hooks/monitor/useCheckWording';
import { useColors } from '../../hooks/useColors';
import { listResultDates } from './text/resultText';

const heroIcons: Record<Tone, IconName> = {
  neutral: 'help',
  info: 'hourglass',
  success: 'checkmark-sharp',
  warning: 'alert-sharp',
  error: 'warning',
};

export function HeroCaption({ children }: { children: string }): ReactElement {
  return (
    <Text variant="caption" color="onHero">
      {children}
    </Text>
  );
}

/** The first line of a hero card: a caption, and the plate in taxi yellow. */
export function HeroTopRow({
  plate,
  children,
}: PropsWithChildren<{ plate?: string | null }>): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Row wrap justify="space-between" gap="xs">
      {children}
      {plate ? (
        <Column style={[styles.plate, { backgroundColor: colors.accent }]}>
          <Text
            variant="bodyStrong"
            color="onAccent"
            accessibilityHint={t('monitor.fields.plate')}
            style={styles.plateText}
          >
            {plate}
          </Text>
        </Column>
      ) : null}
    </Row>
  );
}

export function HeroTitle({ title, tone }: { title: string; tone?: Tone }): ReactElement {
  return (
    <Row>
      {tone && <IconTile icon={heroIcons[tone]} tone={tone} size={30} />}
      <Text
        role="heading"
        variant="heading"
        color="onHero"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {title}
      </Text>
    </Row>
  );
}

export function HeroAmount({ children }: { children: string }): ReactElement {
  return (
    <Text variant="display" color="onHero" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
      {children}
    </Text>
  );
}

/** When the check ran and when its source was last updated. */
export function HeroDates({ result }: { result: CheckResult }): ReactElement {
  const wording = useCheckWording();
  const colors = useColors();
  return (
    <Row
      accessible
      wrap
      justify="space-between"
      gap="none"
      style={[styles.dates, { borderColor: colors.heroTrack }]}
    >
      {listResultDates(wording, result).map((line) => (
        <HeroCaption key={line}>{line}</HeroCaption>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  plate: { paddingHorizontal: spacing.sm, paddingVertical: 2, borderRadius: 6 },
  plateText: { letterSpacing: 0.8 },
  dates: { columnGap: spacing.sm, paddingTop: spacing.md, borderTopWidth: 1 },
});
