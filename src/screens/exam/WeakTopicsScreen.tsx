import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Layout';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { StateMessage } from '../../components/StateMessage';
import { Text } from '../../components/Text';
import type { StudyState } from '../../domain/exam/practiceSet';
import {
  calculateTopicProgress,
  hasEnoughAttempts,
  listWeakTopics,
  WEAK_TOPIC_MIN_ATTEMPT_COUNT,
  type TopicProgress,
} from '../../domain/exam/progress';
import { getPercentage, PASSING_PERCENTAGE } from '../../domain/exam/score';
import { useStudyState } from '../../hooks/exam/useAttempts';
import { categoryIcons } from './categoryIcons';
import { ScoreBar } from './ScoreBar';

const thresholds = { percentage: PASSING_PERCENTAGE, count: WEAK_TOPIC_MIN_ATTEMPT_COUNT };

function WeakTopicCard({ topic }: { topic: TopicProgress }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const topicName = t(`exam.categories.${topic.category}`);
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={categoryIcons[topic.category]} tone="warning" />
        <Text role="heading" variant="cardTitle">
          {topicName}
        </Text>
      </Row>
      <ScoreBar
        label={t('exam.weakTopics.detail', { part: topic.correctCount, total: topic.totalCount })}
        value={`${getPercentage(topic)}%`}
        score={topic}
      />
      <Button
        variant="secondary"
        label={t('exam.practice.title')}
        accessibilityLabel={t('exam.weakTopics.practice', { topic: topicName })}
        onPress={() => navigation.navigate('Practice', { category: topic.category })}
      />
    </Card>
  );
}

function WeakTopicList({ state }: { state: StudyState }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const topics = calculateTopicProgress(state.questions, state.statistics);
  const weakTopics = listWeakTopics(topics);

  if (weakTopics.length === 0) {
    const isAssessed = topics.some(hasEnoughAttempts);
    const messageName = isAssessed ? 'none' : 'tooFewAnswers';
    return (
      <StateMessage
        icon={isAssessed ? 'checkmark-circle-outline' : 'trending-up-outline'}
        tone={isAssessed ? 'success' : 'info'}
        title={t(`exam.weakTopics.${messageName}.title`)}
        message={t(`exam.weakTopics.${messageName}.message`, thresholds)}
        action={{
          label: t('exam.home.byTopic'),
          onPress: () => navigation.navigate('PracticeTopics'),
        }}
      />
    );
  }
  return (
    <>
      <Text color="onSurfaceVariant">{t('exam.weakTopics.introduction', thresholds)}</Text>
      {weakTopics.map((topic) => (
        <WeakTopicCard key={topic.category} topic={topic} />
      ))}
    </>
  );
}

export function WeakTopicsScreen(): ReactElement {
  const { t } = useTranslation();
  const studyQuery = useStudyState();
  return (
    <Screen title={t('exam.weakTopics.title')}>
      {studyQuery.data ? (
        <WeakTopicList state={studyQuery.data} />
      ) : (
        <QueryFallback queries={[studyQuery]} />
      )}
    </Screen>
  );
}
