import compact from 'lodash/compact';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';

import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import {
  COMPACT_MAX_FONT_SCALE,
  radii,
  spacing,
  TOUCH_TARGET_SIZE,
  type Colors,
} from '../../constants/theme';
import { countAnswered, type MockSession } from '../../domain/exam/mockSession';
import { useColors } from '../../hooks/useColors';

const MAX_COLUMN_COUNT = 8;
const CELL_PADDING = 3;

interface GridCellProps {
  questionNumber: number;
  width: number;
  isAnswered: boolean;
  isFlagged: boolean;
  isCurrent: boolean;
  onPress: () => void;
}

function getCellColors(colors: Colors, isAnswered: boolean): ViewStyle {
  return isAnswered
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.outline };
}

function FlagBadge({ style }: { style?: ViewStyle }): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: colors.accent }, style]}>
      <Icon name="flag" size={10} color="onAccent" />
    </View>
  );
}

function GridCell({
  questionNumber,
  width,
  isAnswered,
  isFlagged,
  isCurrent,
  onPress,
}: GridCellProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const label = compact([
    t('exam.mock.grid.question', { number: questionNumber }),
    t(isAnswered ? 'exam.mock.grid.answered' : 'exam.mock.grid.unanswered'),
    isFlagged && t('exam.mock.grid.flagged'),
  ]).join(', ');
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.cell, { width }]}>
      <View
        style={[
          styles.cellContent,
          getCellColors(colors, isAnswered),
          isCurrent && { borderWidth: 2, borderColor: colors.onSurface },
        ]}
      >
        <Text
          aria-hidden
          variant="bodyStrong"
          color={isAnswered ? 'onPrimary' : 'onSurfaceVariant'}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {questionNumber}
        </Text>
      </View>
      {isFlagged && <FlagBadge style={styles.cellBadge} />}
    </Touchable>
  );
}

interface QuestionGridProps {
  session: MockSession;
  onOpenQuestion: (questionIndex: number) => void;
}

export function QuestionGrid({ session, onOpenQuestion }: QuestionGridProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const availableWidth = useWindowDimensions().width - 2 * (spacing.screen - CELL_PADDING);
  const columnCount = Math.min(Math.floor(availableWidth / TOUCH_TARGET_SIZE), MAX_COLUMN_COUNT);
  const cellWidth = Math.floor(availableWidth / columnCount);
  const { questionIds, answers, flaggedIds, currentIndex } = session;
  const answeredCount = countAnswered(session);
  return (
    <>
      <Row wrap gap="lg" justify="center" style={styles.legend}>
        <Row gap="xs">
          <View style={[styles.swatch, getCellColors(colors, true)]} />
          <Text variant="caption">
            {t('exam.mock.grid.answeredCount', { count: answeredCount })}
          </Text>
        </Row>
        <Row gap="xs">
          <View style={[styles.swatch, { borderColor: colors.controlOutline }]} />
          <Text variant="caption">
            {t('exam.mock.grid.unansweredCount', { count: questionIds.length - answeredCount })}
          </Text>
        </Row>
        <Row gap="xs">
          <FlagBadge />
          <Text variant="caption">
            {t('exam.mock.grid.flaggedCount', { count: flaggedIds.length })}
          </Text>
        </Row>
      </Row>
      <Row wrap gap="none" style={[styles.grid, { width: cellWidth * columnCount }]}>
        {questionIds.map((questionId, questionIndex) => (
          <GridCell
            key={questionId}
            questionNumber={questionIndex + 1}
            width={cellWidth}
            isAnswered={questionId in answers}
            isFlagged={flaggedIds.includes(questionId)}
            isCurrent={questionIndex === currentIndex}
            onPress={() => onOpenQuestion(questionIndex)}
          />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  legend: { rowGap: spacing.xs },
  grid: { alignSelf: 'center' },
  cell: { height: 48, padding: CELL_PADDING },
  cellContent: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.control,
  },
  cellBadge: { position: 'absolute', top: 0, right: 0 },
  badge: {
    width: 16,
    height: 16,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  swatch: { width: 14, height: 14, borderWidth: 1, borderRadius: 4 },
});
