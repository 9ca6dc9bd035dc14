import { useNavigation } from '@react-navigation/native';
import compact from 'lodash/compact';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { MetricStrip } from '../../components/MetricStrip';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { toWholeMinutes } from '../../domain/exam/duration';
import { MOCK_DURATION_MS, type MockResult } from '../../domain/exam/mockSession';
import {
  calculateScore,
  getPassingCount,
  isPassingScore,
  PASSING_PERCENTAGE,
} from '../../domain/exam/score';
import { useMockResult } from '../../hooks/exam/useMockResults';
import type { ScreenProps } from '../../navigation/routes';
import { CategoryBreakdown } from './CategoryBreakdown';
import { ScoreFooter } from './ScoreFooter';
import { ScoreHeadline } from './ScoreHeadline';

function ResultDetails({ result }: { result: MockResult }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const score = calculateScore(result.answers);
  const isPassing = isPassingScore(score);
  const missingAnswerCount = getPassingCount(score.totalCount) - score.correctCount;
  return (
    <>
      <ScoreHeadline
        score={score}
        title={t(isPassing ? 'exam.results.passing' : 'exam.belowMark')}
        caption={compact([
          !isPassing && t('exam.results.shortfall', { count: missingAnswerCount }),
          t('exam.practiceOnly'),
        ]).join('\n')}
      />
      {result.elapsedMs >= MOCK_DURATION_MS && (
        <Banner tone="warning" icon="timer-outline" message={t('exam.results.timedOut')} />
      )}
      <MetricStrip
        metrics={[
          { value: `${score.correctCount}/${score.totalCount}`, label: t('exam.results.correct') },
          { value: `${PASSING_PERCENTAGE}%`, label: t('exam.passingMark') },
          {
            value: t('exam.minutes', { minutes: toWholeMinutes(result.elapsedMs) }),
            label: t('exam.results.time'),
          },
        ]}
      />
      <CategoryBreakdown
        answers={result.answers}
        onSelect={(category) => navigation.navigate('Practice', { category })}
      />
    </>
  );
}

export function MockResultScreen({ route, navigation }: ScreenProps<'MockResult'>): ReactElement {
  const { t } = useTranslation();
  const resultQuery = useMockResult(route.params.sessionId);
  const result = resultQuery.data;
  const wrongAnswers = result?.answers.filter((answer) => !answer.isCorrect) ?? [];
  const reviewAction = {
    label: t('exam.results.review', { count: wrongAnswers.length }),
    onPress: () => navigation.navigate('AnswerReview', { answers: wrongAnswers, initialIndex: 0 }),
  };
  return (
    <Screen
      kind="modal"
      title={t('exam.results.title')}
      footer={<ScoreFooter action={wrongAnswers.length > 0 ? reviewAction : undefined} />}
    >
      {result ? <ResultDetails result={result} /> : <QueryFallback queries={[resultQuery]} />}
    </Screen>
  );
}
