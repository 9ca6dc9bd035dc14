import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import { COMPACT_MAX_FONT_SCALE, type ColorName } from '../../constants/theme';
import { getPercentage, type Score } from '../../domain/exam/score';
import { useColors } from '../../hooks/useColors';

const variants = {
  hero: { size: 84, strokeWidth: 8, text: 'section', textColor: 'onHero', track: 'heroTrack' },
  result: { size: 144, strokeWidth: 11, text: 'display', textColor: 'onSurface', track: 'outline' },
} as const;

interface ScoreRingProps {
  score: Score;
  variant: keyof typeof variants;
  color: ColorName;
  accessibilityLabel: string;
}

export function ScoreRing({
  score,
  variant,
  color,
  accessibilityLabel,
}: ScoreRingProps): ReactElement {
  const colors = useColors();
  const { size, strokeWidth, text, textColor, track } = variants[variant];
  const percentage = getPercentage(score);
  const center = size / 2;
  const circle = { cx: center, cy: center, r: center - strokeWidth / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * circle.r;
  return (
    <Column
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      align="center"
      justify="center"
      style={{ width: size, height: size }}
    >
      <Svg aria-hidden width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...circle} stroke={colors[track]} />
        {percentage > 0 && (
          <Circle
            {...circle}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[(circumference * percentage) / 100, circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      <Text variant={text} color={textColor} maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {percentage}%
      </Text>
    </Column>
  );
}
