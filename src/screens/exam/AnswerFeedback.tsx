import { useNavigation } from '@react-navigation/native';
import compact from 'lodash/compact';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/theme';
import { formatQuestion, type Question } from '../../domain/exam/question';
import type { Language } from '../../domain/profile';
import { useAnnouncement } from '../../hooks/useAnnouncement';

const verdictColors = { correct: 'success', wrong: 'error', unanswered: 'warning' } as const;

function getVerdict(question: Question, chosenIndex: number | null): keyof typeof verdictColors {
  if (chosenIndex === null) return 'unanswered';
  return chosenIndex === question.correctIndex ? 'correct' : 'wrong';
}

/** The user can read a report's details, so they never hold the explanation, which is paid. */
function formatReportDetails(question: Question, language: Language): string {
  return [
    `${question.id} (${language})`,
    formatQuestion(question, language),
    question.citation,
  ].join('\n');
}

interface AnswerFeedbackProps {
  question: Question;
  language: Language;
  chosenIndex: number | null;
  /** Null without the exam unlock. */
  explanation: string | null;
}

export function AnswerFeedback({
  question,
  language,
  chosenIndex,
  explanation,
}: AnswerFeedbackProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const verdict = getVerdict(question, chosenIndex);
  const title = t(`exam.question.verdicts.${verdict}`);
  const correction =
    verdict !== 'correct' &&
    t('exam.question.correctAnswer', {
      lng: language,
      option: question[language].options[question.correctIndex]!,
    });
  useAnnouncement(compact([title, correction]).join('. '));

  return (
    <Card style={styles.card}>
      <Column gap="xs">
        <Text variant="cardTitle" color={verdictColors[verdict]}>
          {title}
        </Text>
        {correction && (
          <Text variant="bodyStrong" accessibilityLanguage={language}>
            {correction}
          </Text>
        )}
        {explanation !== null && <Text accessibilityLanguage={language}>{explanation}</Text>}
      </Column>
      {explanation === null && (
        <Button
          variant="secondary"
          icon="lock-closed-outline"
          label={t('exam.locked.explanation')}
          onPress={() => navigation.navigate('Paywall', { feature: 'examUnlock' })}
        />
      )}
      <Divider />
      <Column align="flex-start">
        <Text variant="caption" color="onSurfaceVariant">
          {t('exam.question.source', { citation: question.citation })}
        </Text>
        <Button
          variant="text"
          icon="chatbubble-ellipses-outline"
          label={t('exam.question.report')}
          onPress={() =>
            navigation.navigate('SupportReport', {
              topic: 'question',
              details: formatReportDetails(question, language),
            })
          }
        />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md, paddingBottom: spacing.xs } });
