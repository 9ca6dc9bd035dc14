import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import type { StatisticsByQuestionId } from './progress';
import type { Question, Shuffle } from './question';

export const MOCK_QUESTION_COUNT = 80;

/**
 * Draws a mock exam in random order. Categories are apportioned by their share of `questions`
 * with the largest remainder method, and each gives its unseen questions first.
 */
export function drawMockQuestions(
  questions: readonly Question[],
  statistics: StatisticsByQuestionId,
  shuffle: Shuffle,
): Question[] {
  const drawCount = Math.min(MOCK_QUESTION_COUNT, questions.length);
  const pools = Object.values(groupBy(shuffle(questions), 'category')).map((candidates) => ({
    candidates: sortBy(candidates, ({ id }) => statistics.has(id)),
    quota: Math.floor((candidates.length * drawCount) / questions.length),
    remainder: (candidates.length * drawCount) % questions.length,
  }));
  const unassignedCount = drawCount - sumBy(pools, 'quota');
  return shuffle(
    sortBy(pools, (pool) => -pool.remainder).flatMap(({ candidates, quota }, rank) =>
      candidates.slice(0, rank < unassignedCount ? quota + 1 : quota),
    ),
  );
}
