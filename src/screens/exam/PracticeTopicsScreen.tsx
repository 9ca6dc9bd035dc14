import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import type { StudyState } from '../../domain/exam/practiceSet';
import { calculateTopicProgress, type TopicProgress } from '../../domain/exam/progress';
import { getPercentage } from '../../domain/exam/score';
import { useEntitlements } from '../../hooks/billing/useEntitlements';
import { useStudyState } from '../../hooks/exam/useAttempts';
import { joinPhrases } from '../../i18n/joinPhrases';
import { categoryIcons } from './categoryIcons';
import { PreviewPrompt } from './ExamLock';

function TopicList({ state }: { state: StudyState }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { examUnlock } = useEntitlements();
  const describeTopic = (topic: TopicProgress): string =>
    joinPhrases(
      examUnlock
        ? t('exam.practice.seen', { part: topic.seenCount, total: topic.questionCount })
        : t('exam.practice.freeCount', { count: topic.questionCount }),
      topic.totalCount > 0 && t('exam.practice.accuracy', { percentage: getPercentage(topic) }),
    );

  return (
    <>
      <ListGroup>
        <ListRow
          icon="shuffle-outline"
          title={t('exam.practice.allTopics')}
          description={t('exam.practice.allTopicsHint')}
          onPress={() => navigation.navigate('Practice', { category: null })}
        />
      </ListGroup>
      <SectionTitle>{t('exam.practice.chooseTopic')}</SectionTitle>
      <ListGroup>
        {calculateTopicProgress(state.questions, state.statistics).map((topic) => (
          <ListRow
            key={topic.category}
            icon={categoryIcons[topic.category]}
            title={t(`exam.categories.${topic.category}`)}
            description={describeTopic(topic)}
            onPress={() => navigation.navigate('Practice', { category: topic.category })}
          />
        ))}
      </ListGroup>
      <PreviewPrompt />
    </>
  );
}

export function PracticeTopicsScreen(): ReactElement {
  const { t } = useTranslation();
  const studyQuery = useStudyState();
  return (
    <Screen title={t('exam.practice.title')}>
      {studyQuery.data ? (
        <TopicList state={studyQuery.data} />
      ) : (
        <QueryFallback queries={[studyQuery]} />
      )}
    </Screen>
  );
}
