import fc from 'fast-check';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';

import { buildQuestions, buildStatisticsEntries } from '../../../test/factories/exam';
import { questionBank } from '../../content/questionBank';
import { drawMockQuestions } from './mockDraw';
import type { StatisticsByQuestionId } from './progress';
import { categories, type Category, type Question, type Shuffle } from './question';

function createSeededShuffle(seed: number): Shuffle {
  return (questions) => {
    const sortKeys = fc.sample(fc.noBias(fc.integer()), { seed, numRuns: questions.length });
    return sortBy(range(questions.length), (index) => sortKeys[index]).map(
      (index) => questions[index]!,
    );
  };
}

const categoryArbitrary = fc.record({
  size: fc.oneof(fc.nat(12), fc.nat(150)),
  seenCount: fc.nat(150),
});

/** Checks `assertion` on draws from banks with any category sizes and any history. */
function assertForAnyBank(
  assertion: (draw: Question[], bank: Question[], statistics: StatisticsByQuestionId) => void,
) {
  fc.assert(
    fc.property(
      fc.tuple(...categories.map(() => categoryArbitrary)),
      fc.integer(),
      (shapes, seed) => {
        const pools = shapes.map(({ size }, index) => buildQuestions(size, categories[index]));
        const seenQuestions = pools.flatMap((pool, index) =>
          pool.slice(0, shapes[index]!.seenCount),
        );
        const statistics = new Map(buildStatisticsEntries(seenQuestions));
        const bank = pools.flat();
        assertion(drawMockQuestions(bank, statistics, createSeededShuffle(seed)), bank, statistics);
      },
    ),
    { seed: 80, numRuns: 200 },
  );
}

function filterByCategory(questions: Question[], category: Category) {
  return questions.filter((question) => question.category === category);
}

test('a draw has 80 questions, or all of a smaller bank', () => {
  assertForAnyBank((draw, bank) => expect(draw).toHaveLength(Math.min(80, bank.length)));
});

test('a draw repeats no question', () => {
  assertForAnyBank((draw) => expect(new Set(draw.map(({ id }) => id)).size).toBe(draw.length));
});

test('each category is within one question of its share of the bank', () => {
  assertForAnyBank((draw, bank) => {
    for (const category of new Set(bank.map((question) => question.category))) {
      const exactQuota = (filterByCategory(bank, category).length * draw.length) / bank.length;
      expect(Math.abs(filterByCategory(draw, category).length - exactQuota)).toBeLessThan(1);
    }
  });
});

test('a category gives a seen question only after all its unseen ones', () => {
  assertForAnyBank((draw, bank, statistics) => {
    const countUnseen = (questions: Question[]) =>
      questions.filter(({ id }) => !statistics.has(id)).length;
    for (const category of categories) {
      const drawnQuestions = filterByCategory(draw, category);
      expect(countUnseen(drawnQuestions)).toBe(
        Math.min(drawnQuestions.length, countUnseen(filterByCategory(bank, category))),
      );
    }
  });
});

test('different seeds select different questions', () => {
  const drawWithSeed = (seed: number) =>
    new Set(
      drawMockQuestions(questionBank, new Map(), createSeededShuffle(seed)).map(({ id }) => id),
    );
  expect(drawWithSeed(1)).not.toEqual(drawWithSeed(2));
});

test('a draw is not ordered by category', () => {
  const draw = drawMockQuestions(questionBank, new Map(), createSeededShuffle(1));
  const runCount = draw.filter(
    ({ category }, index) => category !== draw[index - 1]?.category,
  ).length;
  expect(runCount).toBeGreaterThan(40);
});
