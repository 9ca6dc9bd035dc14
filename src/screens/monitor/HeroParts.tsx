import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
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

function PlateBadge({ plate, icon }: { plate: string; icon?: IconName }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Row gap="xs" style={[styles.plate, { backgroundColor: colors.accent }]}>
      <Text
        variant="bodyStrong"
        color="onAccent"
        accessibilityHint={t('monitor.fields.plate')}
        style={styles.plateText}
      >
        {plate}
      </Text>
      {icon && <Icon name={icon} size={16} color="onAccent" />}
    </Row>
  );
}

interface HeroTopRowProps {
  caption: string;
  plate?: string | null;
  onEditPlate?: () => void;
}

/** The first line of a hero card: a caption, and the plate in taxi yellow. */
export function HeroTopRow({ caption, plate, onEditPlate }: HeroTopRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row wrap justify="space-between" gap="xs">
      <HeroCaption>{caption}</HeroCaption>
      {plate &&
        (onEditPlate ? (
          <Touchable
            aria-label={t('monitor.editPlate', { plate })}
            onPress={onEditPlate}
            style={styles.plateButton}
          >
            <PlateBadge plate={plate} icon="create-outline" />
          </Touchable>
        ) : (
          <PlateBadge plate={plate} />
        ))}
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

/** The last line of a hero card, under a divider. Screen readers read it as one element. */
export function HeroFooter({ children }: PropsWithChildren): ReactElement {
  const colors = useColors();
  return (
    <Row
      accessible
      wrap
      justify="space-between"
      gap="none"
      style={[styles.footer, { borderColor: colors.heroTrack }]}
    >
      {children}
    </Row>
  );
}

/** When the check ran and when its source was last updated. */
export function HeroDates({ result }: { result: CheckResult }): ReactElement {
  const wording = useCheckWording();
  return (
    <HeroFooter>
      {listResultDates(wording, result).map((line) => (
        <HeroCaption key={line}>{line}</HeroCaption>
      ))}
    </HeroFooter>
  );
}

const styles = StyleSheet.create({
  plate: { paddingHorizontal: spacing.sm, paddingVertical: 2, borderRadius: 6 },
  // The padding enlarges the touch target, and the margin keeps the row's height.
  plateButton: { paddingVertical: spacing.md, marginVertical: -spacing.md },
  plateText: { letterSpacing: 0.8 },
  footer: { columnGap: spacing.sm, paddingTop: spacing.md, borderTopWidth: 1 },
});
