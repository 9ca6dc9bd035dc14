import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Button } from '../../components/Button';
import { HeroCard } from '../../components/Card';
import { DatePicker } from '../../components/DatePicker';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { spacing, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { countDaysBetween } from '../../domain/calendarDate';
import { countRemainingToday, type StudyState } from '../../domain/exam/practiceSet';
import type { Score } from '../../domain/exam/score';
import { useFormatters } from '../../hooks/useFormatters';
import { useUpdateProfile } from '../../hooks/useProfile';
import { ScoreRing } from './ScoreRing';

const MIN_TEXT_WIDTH = 130;

function describeRemainingDays(t: TFunction, remainingDayCount: number | null): string {
  if (remainingDayCount === null) return t('exam.home.noDate');
  if (remainingDayCount < 0) return t('exam.home.datePassed');
  return remainingDayCount === 0
    ? t('exam.home.examToday')
    : t('exam.home.daysLeft', { count: remainingDayCount });
}

function ExamDateButton({ examDate, today }: Pick<StudyState, 'examDate' | 'today'>): ReactElement {
  const { t } = useTranslation();
  const { formatWeekdayDate } = useFormatters();
  const updateProfile = useUpdateProfile();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const upcomingDate = examDate !== null && examDate >= today ? examDate : null;
  const date = upcomingDate && formatWeekdayDate(upcomingDate);
  return (
    <>
      <Touchable
        aria-label={date ? t('exam.home.changeDate', { date }) : t('exam.home.setDate')}
        onPress={() => setIsPickerOpen(true)}
        style={styles.dateButton}
      >
        <Icon name="calendar-outline" size={16} color="onHero" />
        <Text variant="captionStrong" color="onHero">
          {date ? t('exam.home.examDate', { date }) : t('exam.home.setDate')}
        </Text>
        <Icon name="chevron-down" size={14} color="onHero" />
      </Touchable>
      {isPickerOpen && (
        <DatePicker
          title={t('exam.home.datePickerTitle')}
          value={upcomingDate}
          minimumDate={today}
          onSelect={(selectedDate) => updateProfile.mutate({ examDate: selectedDate })}
          onClear={examDate === null ? undefined : () => updateProfile.mutate({ examDate: null })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

export function ExamHero({
  state,
  accuracy,
}: {
  state: StudyState;
  accuracy: Score;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const { examDate, today } = state;
  const remainingCount = countRemainingToday(state);
  const hasAnswers = accuracy.totalCount > 0;
  return (
    <HeroCard>
      <Column>
        <ExamDateButton examDate={examDate} today={today} />
        <Row wrap gap="md">
          <Column gap="xs" style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
            <Text role="heading" variant="heading" color="onHero">
              {describeRemainingDays(
                t,
                examDate === null ? null : countDaysBetween(today, examDate),
              )}
            </Text>
            <Text color="onHero">
              {hasAnswers
                ? t('exam.home.accuracyBasis', { count: accuracy.totalCount })
                : t('exam.home.noAnswers')}
            </Text>
          </Column>
          {hasAnswers && (
            <ScoreRing
              variant="hero"
              color="accent"
              score={accuracy}
              accessibilityLabel={t('exam.home.accuracy')}
            />
          )}
        </Row>
      </Column>
      {remainingCount === 0 && (
        <Row>
          <Icon name="checkmark-circle" color="accent" />
          <Text variant="bodyStrong" color="onHero">
            {t('exam.home.dailySetDone')}
          </Text>
        </Row>
      )}
      <Button
        variant="accent"
        label={
          remainingCount > 0
            ? t('exam.home.dailySet', { count: remainingCount })
            : t('exam.practice.more')
        }
        onPress={() => navigation.navigate('Practice', { category: null })}
      />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  text: { flexGrow: 1, flexShrink: 1 },
  dateButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: TOUCH_TARGET_SIZE,
    // The touch target is taller than the label and extends into the card's padding.
    marginTop: -spacing.md,
    marginBottom: -spacing.sm,
  },
});
