import compact from 'lodash/compact';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import {
  COMPACT_MAX_FONT_SCALE,
  fontFamilies,
  radii,
  spacing,
  tones,
  type Tone,
} from '../../constants/theme';
import type { Language } from '../../domain/profile';
import { useIsCompactWindow } from '../../hooks/exam/useIsCompactWindow';
import { useColors } from '../../hooks/useColors';

export type OptionState = 'idle' | 'selected' | 'correct' | 'wrong';

const optionAppearances: Record<OptionState, { tone: Tone; icon?: IconName }> = {
  idle: { tone: 'neutral' },
  selected: { tone: 'info' },
  correct: { tone: 'success', icon: 'checkmark' },
  wrong: { tone: 'error', icon: 'close' },
};

interface AnswerOptionProps {
  letter: string;
  text: string;
  language: Language;
  state: OptionState;
  isChosen: boolean;
  /** Undefined when the answer is final. */
  onPress?: () => void;
}

export function AnswerOption({
  letter,
  text,
  language,
  state,
  isChosen,
  onPress,
}: AnswerOptionProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const isCompact = useIsCompactWindow();
  const { tone, icon } = optionAppearances[state];
  const { foreground, background } = tones[tone];
  const isIdle = state === 'idle';
  const borderWidth = isIdle ? 1 : 2;
  const verdict =
    (state === 'correct' || state === 'wrong') &&
    t(`exam.question.optionStates.${state}`, { lng: language });
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      aria-label={compact([letter, text, verdict]).join('. ')}
      accessibilityLanguage={language}
      disabled={!onPress}
      onPress={onPress}
      style={[
        styles.option,
        {
          borderWidth,
          paddingHorizontal: (isCompact ? spacing.md : spacing.lg) - borderWidth,
          paddingVertical: (isCompact ? spacing.sm : spacing.md) - borderWidth,
          borderColor: colors[isIdle ? 'outline' : foreground],
          backgroundColor: colors[isIdle ? 'surface' : background],
        },
      ]}
    >
      <View style={[styles.marker, { backgroundColor: colors[isIdle ? background : foreground] }]}>
        {icon ? (
          <Icon name={icon} size={18} color="onPrimary" />
        ) : (
          <Text
            aria-hidden
            variant="bodyStrong"
            color={isIdle ? 'onSurface' : 'onPrimary'}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {letter}
          </Text>
        )}
      </View>
      <Text variant={isCompact ? 'body' : 'cardTitle'} style={styles.text}>
        {text}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    borderRadius: radii.card,
  },
  marker: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  text: { fontFamily: fontFamilies.medium },
});
