import fc from 'fast-check';

import { buildQuestions } from '../../../test/factories/exam';
import {
  calculateCategoryScores,
  getPassingCount,
  getPercentage,
  gradeAnswer,
  isPassingScore,
} from './score';

test.each([
  [56, 80, 70, true],
  [55, 80, 68, false],
  [16, 23, 69, false],
  [699, 1000, 69, false],
  [29, 100, 29, false],
  [399, 400, 99, true],
  [0, 0, 0, false],
])(
  '%i of %i is %i percent, and passing is %s',
  (correctCount, totalCount, expectedPercentage, expectedIsPassing) => {
    const score = { correctCount, totalCount };
    expect([getPercentage(score), isPassingScore(score)]).toEqual([
      expectedPercentage,
      expectedIsPassing,
    ]);
  },
);

test('a score passes exactly when it reaches the passing count', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 20_000 }), (totalCount) => {
      const correctCount = getPassingCount(totalCount);
      expect(isPassingScore({ correctCount, totalCount })).toBe(true);
      expect(isPassingScore({ correctCount: correctCount - 1, totalCount })).toBe(false);
    }),
    { seed: 70 },
  );
});

test('an unanswered question is graded as wrong', () => {
  expect(gradeAnswer(buildQuestions(1)[0]!, null).isCorrect).toBe(false);
});

test('category scores cover the answered categories, lowest first', () => {
  const answers = [
    ...buildQuestions(2, 'geography').map((question) => gradeAnswer(question, 0)),
    ...buildQuestions(3, 'accessibility').map((question, index) => gradeAnswer(question, index)),
  ];
  expect(calculateCategoryScores(answers)).toEqual([
    { category: 'accessibility', correctCount: 1, totalCount: 3 },
    { category: 'geography', correctCount: 2, totalCount: 2 },
  ]);
});
