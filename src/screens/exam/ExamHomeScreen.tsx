import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Footnote } from '../../components/Footnote';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import type { StudyState } from '../../domain/exam/practiceSet';
import { calculateTopicProgress, recommendNextStep, sumScores } from '../../domain/exam/progress';
import { getPercentage } from '../../domain/exam/score';
import { useEntitlements } from '../../hooks/billing/useEntitlements';
import { useStudyState } from '../../hooks/exam/useAttempts';
import { useMockHistory } from '../../hooks/exam/useMockResults';
import { useUnfinishedMock } from '../../hooks/exam/useMockSession';
import { ExamHero } from './ExamHero';
import { PreviewPrompt } from './ExamLock';
import { ExamShortcuts } from './ExamShortcuts';
import { RecommendationCard } from './RecommendationCard';
import { ScoreBar, ScoreBarGroup } from './ScoreBar';
import { UnfinishedMockBanner } from './UnfinishedMockBanner';

/** Separate from the screen, so that the saves of a running mock exam render only this banner. */
function ResumePrompt(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: session } = useUnfinishedMock();
  if (!session) return null;
  return (
    <UnfinishedMockBanner
      session={session}
      action={{ label: t('exam.mock.resume'), onPress: () => navigation.navigate('MockExam') }}
    />
  );
}

function MockHistoryRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const latestMock = useMockHistory().data?.[0];
  return (
    <ListRow
      icon="stats-chart-outline"
      title={t('exam.history.title')}
      description={
        latestMock
          ? t('exam.home.lastScore', { percentage: getPercentage(latestMock) })
          : t('exam.home.noMocks')
      }
      onPress={() => navigation.navigate('MockHistory')}
    />
  );
}

function ExamHomeContent({ state }: { state: StudyState }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { examUnlock } = useEntitlements();
  const topics = calculateTopicProgress(state.questions, state.statistics);
  return (
    <>
      {examUnlock && <ResumePrompt />}
      <ExamHero state={state} accuracy={sumScores(topics)} />
      <ExamShortcuts topics={topics} />
      {examUnlock && <RecommendationCard recommendation={recommendNextStep(topics)} />}
      <PreviewPrompt />
      <SectionTitle>{t('exam.home.progress')}</SectionTitle>
      <ScoreBarGroup>
        {topics.map((topic) => (
          <ScoreBar
            key={topic.category}
            label={t(`exam.categories.${topic.category}`)}
            value={topic.totalCount > 0 ? `${getPercentage(topic)}%` : t('exam.home.notStarted')}
            score={topic}
            onPress={() => navigation.navigate('Practice', { category: topic.category })}
          />
        ))}
      </ScoreBarGroup>
      <ListGroup>
        <ListRow
          icon="albums-outline"
          title={t('exam.home.byTopic')}
          description={t('exam.home.byTopicHint', { count: topics.length })}
          onPress={() => navigation.navigate('PracticeTopics')}
        />
        {examUnlock && <MockHistoryRow />}
      </ListGroup>
      <Footnote>{t('exam.practiceOnly')}</Footnote>
    </>
  );
}

export function ExamHomeScreen(): ReactElement {
  const { t } = useTranslation();
  const studyQuery = useStudyState();
  return (
    <Screen title={t('common.tabs.Exam')} kind="tab">
      {studyQuery.data ? (
        <ExamHomeContent state={studyQuery.data} />
      ) : (
        <QueryFallback queries={[studyQuery]} />
      )}
    </Screen>
  );
}
