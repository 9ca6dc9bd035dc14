import { randomUUID } from 'node:crypto';

import { buildQuestions } from '../../../test/factories/exam';
import { createTestDatabase } from '../../../test/testDatabase';
import { gradeAnswer } from '../../domain/exam/score';
import { insertAttempts, readStatistics } from './attempts';
import type { Database } from './database';

const question = buildQuestions(1)[0]!;
let database: Database;

beforeEach(() => {
  database = createTestDatabase();
});

function saveAttempt(chosenIndex: number | null, attemptedAt = '2027-01-09T12:00:00.000Z') {
  return insertAttempts(
    database,
    { answers: [gradeAnswer(question, chosenIndex)], sessionId: null, attemptedAt },
    randomUUID,
  );
}

test('statistics count the attempts at a question', async () => {
  for (const chosenIndex of [0, 1, 0]) await saveAttempt(chosenIndex);
  expect((await readStatistics(database)).get(question.id)).toMatchObject({
    category: 'geography',
    correctCount: 2,
    totalCount: 3,
  });
});

test.each([
  [[0, 0, 1], false],
  [[1, 1, 0], true],
])('after choices %j, isLastAttemptCorrect is %s', async (chosenIndexes, expectedIsCorrect) => {
  for (const chosenIndex of chosenIndexes) await saveAttempt(chosenIndex);
  expect((await readStatistics(database)).get(question.id)?.isLastAttemptCorrect).toBe(
    expectedIsCorrect,
  );
});

test('the last attempt is the last one saved, also after the clock was set back', async () => {
  await saveAttempt(0, '2027-01-09T12:00:00.000Z');
  await saveAttempt(1, '2027-01-08T12:00:00.000Z');
  expect((await readStatistics(database)).get(question.id)).toMatchObject({
    isLastAttemptCorrect: false,
    lastAttemptedAt: '2027-01-08T12:00:00.000Z',
  });
});

test('an unanswered question is not an attempt', async () => {
  await saveAttempt(null);
  expect((await readStatistics(database)).size).toBe(0);
});
