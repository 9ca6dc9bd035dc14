import { buildQuestions, buildStatisticsEntries } from '../../../test/factories/exam';
import {
  calculateTopicProgress,
  listWeakTopics,
  recommendNextStep,
  type TopicProgress,
} from './progress';

function buildTopic(overrides: Partial<TopicProgress> = {}): TopicProgress {
  return {
    category: 'geography',
    correctCount: 10,
    totalCount: 10,
    questionCount: 20,
    seenCount: 10,
    ...overrides,
  };
}

test.each([
  ['accuracy counts every attempt', { correctCount: 2, totalCount: 6 }],
  ['coverage counts each question once', { questionCount: 5, seenCount: 2 }],
])('topic %s', (_description, expectedCounts) => {
  const questions = buildQuestions(5);
  const statistics = new Map(buildStatisticsEntries(questions.slice(0, 2), { totalCount: 3 }));

  expect(calculateTopicProgress(questions, statistics)).toContainEqual(
    expect.objectContaining({ category: 'geography', ...expectedCounts }),
  );
});

test('attempts at a removed question count for accuracy but not for coverage', () => {
  const questions = buildQuestions(3);
  const statistics = new Map(buildStatisticsEntries(questions));
  expect(calculateTopicProgress(questions.slice(1), statistics)).toContainEqual({
    category: 'geography',
    correctCount: 3,
    totalCount: 3,
    questionCount: 2,
    seenCount: 2,
  });
});

test.each([
  [0, 4, false],
  [0, 5, true],
  [3, 5, true],
  [16, 23, true],
  [7, 10, false],
])('with %i of %i correct, weak is %s', (correctCount, totalCount, expectedIsWeak) => {
  expect(listWeakTopics([buildTopic({ correctCount, totalCount })]).length > 0).toBe(
    expectedIsWeak,
  );
});

test('the weakest topic is recommended before an unseen one', () => {
  const topic = buildTopic({ category: 'accessibility', correctCount: 2 });
  const unseenTopic = buildTopic({ correctCount: 0, totalCount: 0, seenCount: 0 });
  expect(recommendNextStep([unseenTopic, buildTopic({ correctCount: 6 }), topic])).toEqual({
    kind: 'weakTopic',
    topic,
  });
});

test('without a weak topic, the least covered topic is recommended', () => {
  const topic = buildTopic({ category: 'accessibility', questionCount: 80, seenCount: 8 });
  expect(recommendNextStep([buildTopic({ seenCount: 5 }), topic])).toEqual({
    kind: 'newTopic',
    topic,
  });
});

test('a mock exam is recommended when half of every topic is seen', () => {
  expect(recommendNextStep([buildTopic()])).toEqual({ kind: 'mockExam' });
});
