import { randomUUID } from 'node:crypto';

import { seedMockResult } from '../../../dev/sampleExamProgress';
import { buildQuestions } from '../../../test/factories/exam';
import { createTestDatabase } from '../../../test/testDatabase';
import { createMockSession, gradeMockSession } from '../../domain/exam/mockSession';
import { sumScores } from '../../domain/exam/progress';
import { readStatistics } from './attempts';
import type { Database } from './database';
import {
  insertMockSession,
  listMockSummaries,
  readMockResult,
  readUnfinishedSession,
  saveMockResult,
  updateElapsedTime,
  updateMockSession,
} from './mockSessions';

const questions = buildQuestions(3);
const bank = new Map(questions.map((question) => [question.id, question]));
const newSession = createMockSession('first', questions, new Date('2027-01-09T12:00:00.000Z'));
const session = {
  ...newSession,
  answers: { 'geography-0': 0, 'geography-1': 3 },
  flaggedIds: ['geography-1'],
  currentIndex: 2,
  elapsedMs: 90_000,
};
const result = gradeMockSession(session, bank, new Date('2027-01-09T13:00:00.000Z'));
let database: Database;

beforeEach(async () => {
  database = createTestDatabase();
  await insertMockSession(database, newSession);
  await updateMockSession(database, session);
});

test('an unfinished session is read back with its progress', async () => {
  expect(await readUnfinishedSession(database)).toEqual(session);
});

test('the answers of an unfinished session are absent from statistics and history', async () => {
  expect((await readStatistics(database)).size).toBe(0);
  expect(await listMockSummaries(database)).toEqual([]);
});

test('a new session replaces the unfinished one', async () => {
  await insertMockSession(database, { ...newSession, id: 'second' });
  expect(await database.getAllAsync('SELECT id FROM mock_sessions', [])).toEqual([
    { id: 'second' },
  ]);
});

test('a result is read back without the bank', async () => {
  await saveMockResult(database, result, randomUUID);
  expect(await readMockResult(database, session.id)).toEqual(result);
});

test('a submitted session is no longer unfinished', async () => {
  await saveMockResult(database, result, randomUUID);
  expect(await readUnfinishedSession(database)).toBeNull();
});

test('a repeated submission records each answer once', async () => {
  await Promise.all([
    saveMockResult(database, result, randomUUID),
    saveMockResult(database, result, randomUUID),
  ]);
  expect(sumScores([...(await readStatistics(database)).values()])).toEqual({
    correctCount: 1,
    totalCount: 2,
  });
});

test('writes that arrive after submission leave the result unchanged', async () => {
  await saveMockResult(database, result, randomUUID);
  await updateElapsedTime(database, session.id, 95_000);
  await updateMockSession(database, newSession);
  expect(await readMockResult(database, session.id)).toEqual(result);
});

test('a failed submission leaves the session resumable', async () => {
  const failToGenerateId = () => {
    throw new Error('generateId failed.');
  };
  await expect(saveMockResult(database, result, failToGenerateId)).rejects.toThrow('generateId');
  expect(await readUnfinishedSession(database)).toEqual(session);
});

test('history lists scores newest first', async () => {
  await saveMockResult(database, result, randomUUID);
  await seedMockResult(
    { database, generateId: randomUUID },
    questions,
    3,
    new Date('2027-01-10T12:00:00.000Z'),
  );
  expect(await listMockSummaries(database)).toMatchObject([
    { correctCount: 3, totalCount: 3 },
    { correctCount: 1, totalCount: 3 },
  ]);
});
