import { buildQuestions, buildStatisticsEntries } from '../../../test/factories/exam';
import { buildPracticeSet, countRemainingToday, type StudyState } from './practiceSet';
import type { Shuffle } from './question';

const today = '2027-01-09';
const noonToday = new Date(2027, 0, 9, 12).toISOString();
const questions = buildQuestions(400);
const keepOrder: Shuffle = (candidates) => [...candidates];

function buildState(overrides: Partial<StudyState> = {}): StudyState {
  return { questions, statistics: new Map(), examDate: null, today, ...overrides };
}

test.each([
  [null, 20],
  ['2027-01-08', 20],
  ['2027-01-09', 60],
  ['2027-01-12', 60],
  ['2027-01-19', 40],
  ['2027-01-24', 27],
  ['2027-06-01', 10],
])(
  'with exam date %s, the daily set of an unseen bank has %i questions',
  (examDate, expectedCount) => {
    expect(buildPracticeSet(buildState({ examDate }), null, keepOrder)).toHaveLength(expectedCount);
  },
);

test('the daily goal spreads only missed and unseen questions over the days left', () => {
  const statistics = new Map([
    ...buildStatisticsEntries(questions.slice(0, 250)),
    ...buildStatisticsEntries(questions.slice(250, 300), { isLastAttemptCorrect: false }),
  ]);
  expect(countRemainingToday(buildState({ statistics, examDate: '2027-01-19' }))).toBe(15);
});

test.each([
  [1, 39],
  [39, 1],
  [40, 0],
  [80, 0],
])('after %i answers today, %i remain of a goal of 40', (answeredCount, expectedCount) => {
  const statistics = new Map(
    buildStatisticsEntries(questions.slice(0, answeredCount), { lastAttemptedAt: noonToday }),
  );
  expect(countRemainingToday(buildState({ statistics, examDate: '2027-01-19' }))).toBe(
    expectedCount,
  );
});

test('the daily goal restarts at local midnight', () => {
  const lastAttemptedAt = new Date(2027, 0, 8, 23, 59).toISOString();
  const statistics = new Map(buildStatisticsEntries(questions.slice(0, 20), { lastAttemptedAt }));
  expect(countRemainingToday(buildState({ statistics }))).toBe(20);
});

test('the daily goal never exceeds the available questions', () => {
  expect(countRemainingToday(buildState({ questions: buildQuestions(3) }))).toBe(3);
});

test('a set has missed questions first, then unseen ones, then the least recent', () => {
  const [recent, oldest, unseen, missed] = buildQuestions(4);
  const statistics = new Map([
    ...buildStatisticsEntries([recent!], { lastAttemptedAt: '2027-01-05T12:00:00.000Z' }),
    ...buildStatisticsEntries([oldest!], { lastAttemptedAt: '2026-12-01T12:00:00.000Z' }),
    ...buildStatisticsEntries([missed!], { isLastAttemptCorrect: false }),
  ]);
  const state = buildState({ questions: buildQuestions(4), statistics });
  expect(buildPracticeSet(state, null, keepOrder)).toEqual([missed, unseen, oldest, recent]);
});

test('the rest of the daily set repeats no question of today', () => {
  const statistics = new Map(
    buildStatisticsEntries(questions.slice(0, 5), {
      lastAttemptedAt: noonToday,
      isLastAttemptCorrect: false,
    }),
  );
  expect(buildPracticeSet(buildState({ statistics }), null, keepOrder)).toEqual(
    questions.slice(5, 20),
  );
});

test('after the daily set, an extra set starts with the questions missed today', () => {
  const statistics = new Map([
    ...buildStatisticsEntries(questions.slice(0, 18), { lastAttemptedAt: noonToday }),
    ...buildStatisticsEntries(questions.slice(18, 20), {
      lastAttemptedAt: noonToday,
      isLastAttemptCorrect: false,
    }),
  ]);
  expect(buildPracticeSet(buildState({ statistics }), null, keepOrder)).toEqual(
    questions.slice(18, 28),
  );
});

test('a category set has 10 questions of that category', () => {
  const topicQuestions = buildQuestions(30, 'accessibility');
  const state = buildState({ questions: [...questions, ...topicQuestions] });
  expect(buildPracticeSet(state, 'accessibility', keepOrder)).toEqual(topicQuestions.slice(0, 10));
});
