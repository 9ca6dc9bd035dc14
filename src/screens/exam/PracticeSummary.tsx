import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { questionsById } from '../../content/questionBank';
import type { Category } from '../../domain/exam/question';
import { calculateScore, isPassingScore, type GradedAnswer } from '../../domain/exam/score';
import { useQuestionLanguage } from '../../hooks/exam/useQuestionLanguage';
import { CategoryBreakdown } from './CategoryBreakdown';
import { PreviewPrompt } from './ExamLock';
import { ScoreFooter } from './ScoreFooter';
import { ScoreHeadline } from './ScoreHeadline';

function MissedQuestions({ answers }: { answers: GradedAnswer[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [language] = useQuestionLanguage();
  return (
    <>
      <Column>
        <SectionTitle>{t('exam.summary.missed')}</SectionTitle>
        <Text variant="caption" color="onSurfaceVariant">
          {t('exam.summary.missedHint')}
        </Text>
      </Column>
      {answers.map(({ questionId }, initialIndex) => (
        <Card
          key={questionId}
          onPress={() => navigation.navigate('AnswerReview', { answers, initialIndex })}
        >
          <Row gap="md">
            <Icon name="close-circle" color="error" />
            <Column fill>
              <Text>{questionsById.get(questionId)?.[language].text}</Text>
            </Column>
            <Icon name="chevron-forward" size={18} color="onSurfaceVariant" />
          </Row>
        </Card>
      ))}
    </>
  );
}

interface PracticeSummaryProps {
  answers: GradedAnswer[];
  /** Null for today's set. */
  category: Category | null;
  onStartSet: (category: Category | null) => void;
}

export function PracticeSummary({
  answers,
  category,
  onStartSet,
}: PracticeSummaryProps): ReactElement {
  const { t } = useTranslation();
  const score = calculateScore(answers);
  const categoryCount = new Set(answers.map((answer) => answer.category)).size;
  const wrongAnswers = answers.filter((answer) => !answer.isCorrect);
  return (
    <Screen
      kind="modal"
      title={t('exam.summary.title')}
      footer={
        <ScoreFooter
          action={{ label: t('exam.practice.more'), onPress: () => onStartSet(category) }}
        />
      }
    >
      <ScoreHeadline
        score={score}
        title={t(isPassingScore(score) ? 'exam.summary.passing' : 'exam.summary.failing')}
        caption={t('exam.summary.score', { part: score.correctCount, total: score.totalCount })}
      />
      {wrongAnswers.length > 0 && <MissedQuestions answers={wrongAnswers} />}
      {categoryCount > 1 && <CategoryBreakdown answers={answers} onSelect={onStartSet} />}
      <PreviewPrompt />
    </Screen>
  );
}
