import { subDays } from 'date-fns/subDays';
import shuffle from 'lodash/shuffle';

import { questionBank } from '../src/content/questionBank';
import { drawMockQuestions } from '../src/domain/exam/mockDraw';
import { createMockSession, type MockSession } from '../src/domain/exam/mockSession';
import type { Question } from '../src/domain/exam/question';
import { gradeAnswer } from '../src/domain/exam/score';
import { insertMockSession, saveMockResult } from '../src/services/database/mockSessions';
import type { Services } from '../src/services/services';

type ExamServices = Pick<Services, 'database' | 'generateId'>;

const SAMPLE_CORRECT_COUNTS = [46, 53, 58, 55, 66];
const SAMPLE_ELAPSED_MS = 52 * 60_000;

export function getWrongIndex({ correctIndex, en }: Question): number {
  return (correctIndex + 1) % en.options.length;
}

/** Saves an unfinished mock exam of `questions`. */
export async function seedMockSession(
  { database, generateId }: ExamServices,
  questions: readonly Question[],
  overrides: Partial<MockSession> = {},
): Promise<MockSession> {
  const session = { ...createMockSession(generateId(), questions, new Date()), ...overrides };
  await insertMockSession(database, session);
  return session;
}

/** Saves a submitted mock exam in which the first `correctCount` of `questions` are correct. */
export async function seedMockResult(
  services: ExamServices,
  questions: readonly Question[],
  correctCount: number,
  submissionTime = new Date(),
): Promise<void> {
  const submittedAt = submissionTime.toISOString();
  const { id } = await seedMockSession(services, questions, { startedAt: submittedAt });
  const answers = questions.map((question, index) =>
    gradeAnswer(question, index < correctCount ? question.correctIndex : getWrongIndex(question)),
  );
  const result = { id, answers, elapsedMs: SAMPLE_ELAPSED_MS, submittedAt };
  await saveMockResult(services.database, result, services.generateId);
}

/** Saves one mock exam for each of the previous five days, with a rising trend. */
export async function seedMockHistory(services: ExamServices): Promise<void> {
  for (const [index, correctCount] of SAMPLE_CORRECT_COUNTS.entries()) {
    const questions = drawMockQuestions(questionBank, new Map(), shuffle);
    const submissionTime = subDays(new Date(), SAMPLE_CORRECT_COUNTS.length - index);
    await seedMockResult(services, questions, correctCount, submissionTime);
  }
}
