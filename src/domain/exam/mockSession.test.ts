import { buildQuestions } from '../../../test/factories/exam';
import {
  countAnswered,
  createMockSession,
  gradeMockSession,
  isSessionExpired,
  removeMissingQuestions,
} from './mockSession';
import { calculateScore } from './score';

const startTime = new Date('2027-01-09T15:00:00.000Z');
const questions = buildQuestions(4);
const session = createMockSession('session', questions, startTime);

function buildBankWithout(removedId?: string) {
  return new Map(
    questions.filter(({ id }) => id !== removedId).map((question) => [question.id, question]),
  );
}

test.each([
  ['2027-01-10T14:59:59.999Z', false],
  ['2027-01-10T15:00:00.000Z', true],
])('at %s, expired is %s', (now, expectedIsExpired) => {
  expect(isSessionExpired(session, new Date(now))).toBe(expectedIsExpired);
});

test('grading counts unanswered questions as wrong', () => {
  const answers = { 'geography-0': 0, 'geography-1': 2 };
  const result = gradeMockSession({ ...session, answers }, buildBankWithout(), startTime);
  expect(calculateScore(result.answers)).toEqual({ correctCount: 1, totalCount: 4 });
});

test('grading omits a question that has left the bank', () => {
  expect(
    gradeMockSession(session, buildBankWithout('geography-1'), startTime).answers,
  ).toHaveLength(3);
});

test.each([
  ['geography-0', 2, 'geography-2'],
  ['geography-3', 2, 'geography-2'],
  ['geography-2', 2, 'geography-3'],
  ['geography-3', 3, 'geography-2'],
])('without %s, a session at index %i resumes on %s', (removedId, currentIndex, expectedId) => {
  const resumed = removeMissingQuestions(
    { ...session, currentIndex },
    buildBankWithout(removedId),
  )!;
  expect(resumed.questionIds[resumed.currentIndex]).toBe(expectedId);
});

test('a removed question counts as neither answered nor flagged', () => {
  const resumed = removeMissingQuestions(
    { ...session, answers: { 'geography-1': 0 }, flaggedIds: ['geography-1'] },
    buildBankWithout('geography-1'),
  )!;
  expect([countAnswered(resumed), resumed.flaggedIds.length]).toEqual([0, 0]);
});

test('a session with no question left in the bank cannot be resumed', () => {
  expect(removeMissingQuestions(session, new Map())).toBeNull();
});
