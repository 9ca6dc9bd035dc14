import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect, Text as SvgText } from 'react-native-svg';

import { fontFamilies } from '../../constants/theme';
import { getPercentage, PASSING_PERCENTAGE, type Score } from '../../domain/exam/score';
import { useColors } from '../../hooks/useColors';

const MAX_POINT_COUNT = 8;
const WIDTH = 280;
const HEIGHT = 150;
const plotArea = { left: 38, right: WIDTH, top: 22, bottom: HEIGHT - 8 };
const labelFont = { fontFamily: fontFamilies.medium, fontSize: 11 };

/** A line of the latest `scores`, which are given newest first, against the passing mark. */
export function ScoreChart({ scores }: { scores: Score[] }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const percentages = scores.slice(0, MAX_POINT_COUNT).map(getPercentage).reverse();
  const axisMinimum = Math.min(...percentages) < 50 ? 0 : 40;
  const columnWidth = (plotArea.right - plotArea.left) / percentages.length;
  const getX = (index: number): number => plotArea.left + (index + 0.5) * columnWidth;
  const getY = (percentage: number): number =>
    plotArea.top + ((100 - percentage) / (100 - axisMinimum)) * (plotArea.bottom - plotArea.top);

  return (
    <View
      accessible
      role="img"
      aria-label={t('exam.history.chartLabel', {
        scores: percentages.map((percentage) => `${percentage}%`).join(', '),
        percentage: PASSING_PERCENTAGE,
      })}
      style={{ aspectRatio: WIDTH / HEIGHT }}
    >
      <Svg aria-hidden width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Rect
          x={plotArea.left}
          y={plotArea.top}
          width={plotArea.right - plotArea.left}
          height={getY(PASSING_PERCENTAGE) - plotArea.top}
          fill={colors.successContainer}
          opacity={0.5}
        />
        {[axisMinimum, PASSING_PERCENTAGE, 100].map((percentage) => {
          const isMark = percentage === PASSING_PERCENTAGE;
          return (
            <G key={percentage}>
              <Path
                d={`M${plotArea.left} ${getY(percentage)}H${plotArea.right}`}
                stroke={isMark ? colors.success : colors.outline}
                strokeDasharray={isMark ? [4, 4] : undefined}
              />
              <SvgText
                {...labelFont}
                x={plotArea.left - 6}
                y={getY(percentage) + 4}
                textAnchor="end"
                fill={isMark ? colors.success : colors.onSurfaceVariant}
              >
                {`${percentage}%`}
              </SvgText>
            </G>
          );
        })}
        <Path
          d={`M${percentages.map((percentage, index) => `${getX(index)} ${getY(percentage)}`).join('L')}`}
          fill="none"
          stroke={colors.primary}
          strokeWidth={2}
        />
        {percentages.map((percentage, index) => {
          const isPassing = percentage >= PASSING_PERCENTAGE;
          // A label above a point that is just below the mark would overlap the line of the mark.
          const isLabelBelow = !isPassing && percentage >= 50;
          return (
            <G key={index}>
              <Circle
                cx={getX(index)}
                cy={getY(percentage)}
                r={5}
                fill={isPassing ? colors.success : colors.warningFill}
                stroke={colors.surface}
                strokeWidth={2}
              />
              <SvgText
                {...labelFont}
                x={getX(index)}
                y={getY(percentage) + (isLabelBelow ? 17 : -10)}
                textAnchor="middle"
                fill={colors.onSurface}
              >
                {String(percentage)}
              </SvgText>
            </G>
          );
        })}
      </Svg>
    </View>
  );
}
