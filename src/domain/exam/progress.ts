import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import { categories, type Question } from './question';
import { getPercentage, isPassingScore, type CategoryScore, type Score } from './score';

export const WEAK_TOPIC_MIN_ATTEMPT_COUNT = 5;
const MIN_COVERAGE_FOR_MOCK = 0.5;

/** The attempts at one question. */
export interface QuestionStatistics extends CategoryScore {
  lastAttemptedAt: string;
  isLastAttemptCorrect: boolean;
}

/** An unseen question has no entry. A question that has left the bank keeps its entry. */
export type StatisticsByQuestionId = ReadonlyMap<string, QuestionStatistics>;

export interface TopicProgress extends CategoryScore {
  questionCount: number;
  seenCount: number;
}

export type Recommendation =
  { kind: 'weakTopic' | 'newTopic'; topic: TopicProgress } | { kind: 'mockExam' };

export function sumScores(scores: readonly Score[]): Score {
  return { correctCount: sumBy(scores, 'correctCount'), totalCount: sumBy(scores, 'totalCount') };
}

/** Accuracy covers every attempt. `questionCount` and `seenCount` cover only `questions`. */
export function calculateTopicProgress(
  questions: readonly Question[],
  statistics: StatisticsByQuestionId,
): TopicProgress[] {
  const entries = [...statistics.values()];
  return categories.map((category) => {
    const topicQuestions = questions.filter((question) => question.category === category);
    return {
      category,
      ...sumScores(entries.filter((entry) => entry.category === category)),
      questionCount: topicQuestions.length,
      seenCount: topicQuestions.filter(({ id }) => statistics.has(id)).length,
    };
  });
}

export function hasEnoughAttempts(topic: TopicProgress): boolean {
  return topic.totalCount >= WEAK_TOPIC_MIN_ATTEMPT_COUNT;
}

/** Returns the weak topics, lowest accuracy first. */
export function listWeakTopics(topics: readonly TopicProgress[]): TopicProgress[] {
  return sortBy(
    topics.filter((topic) => hasEnoughAttempts(topic) && !isPassingScore(topic)),
    getPercentage,
  );
}

export function recommendNextStep(topics: readonly TopicProgress[]): Recommendation {
  const [weakestTopic] = listWeakTopics(topics);
  if (weakestTopic) return { kind: 'weakTopic', topic: weakestTopic };

  const leastCoveredTopic = minBy(
    topics.filter((topic) => topic.seenCount < topic.questionCount * MIN_COVERAGE_FOR_MOCK),
    (topic) => topic.seenCount / topic.questionCount,
  );
  return leastCoveredTopic ? { kind: 'newTopic', topic: leastCoveredTopic } : { kind: 'mockExam' };
}
