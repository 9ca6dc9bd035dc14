import { addHours } from 'date-fns/addHours';

import type { Question, QuestionsById } from './question';
import { gradeAnswer, type GradedAnswer, type Score } from './score';

export const MOCK_DURATION_MS = 2 * 60 * 60 * 1000;
const RESUME_WINDOW_HOURS = 24;

/** An unsubmitted mock exam. Its answers are graded only on submission. */
export interface MockSession {
  id: string;
  questionIds: string[];
  /** The chosen option index by question id. */
  answers: Record<string, number>;
  flaggedIds: string[];
  currentIndex: number;
  elapsedMs: number;
  startedAt: string;
}

export interface MockResult {
  id: string;
  answers: GradedAnswer[];
  elapsedMs: number;
  submittedAt: string;
}

export type MockSummary = Omit<MockResult, 'answers'> & Score;

export function createMockSession(
  id: string,
  questions: readonly Question[],
  now: Date,
): MockSession {
  return {
    id,
    questionIds: questions.map((question) => question.id),
    answers: {},
    flaggedIds: [],
    currentIndex: 0,
    elapsedMs: 0,
    startedAt: now.toISOString(),
  };
}

export function getExpiryTime(session: MockSession): string {
  return addHours(session.startedAt, RESUME_WINDOW_HOURS).toISOString();
}

export function isSessionExpired(session: MockSession, now: Date): boolean {
  return now.toISOString() >= getExpiryTime(session);
}

export function countAnswered({ questionIds, answers }: MockSession): number {
  return questionIds.filter((id) => id in answers).length;
}

/** Removes the questions that have left the bank. Returns null when none remains. */
export function removeMissingQuestions(
  session: MockSession,
  questionsById: QuestionsById,
): MockSession | null {
  const isInBank = (id: string): boolean => questionsById.has(id);
  const questionIds = session.questionIds.filter(isInBank);
  if (questionIds.length === 0) return null;
  const precedingCount = session.questionIds.slice(0, session.currentIndex).filter(isInBank).length;
  return {
    ...session,
    questionIds,
    flaggedIds: session.flaggedIds.filter(isInBank),
    currentIndex: Math.min(precedingCount, questionIds.length - 1),
  };
}

export function gradeMockSession(
  { id, questionIds, answers, elapsedMs }: MockSession,
  questionsById: QuestionsById,
  now: Date,
): MockResult {
  return {
    id,
    answers: questionIds
      .flatMap((questionId) => questionsById.get(questionId) ?? [])
      .map((question) => gradeAnswer(question, answers[question.id] ?? null)),
    elapsedMs,
    submittedAt: now.toISOString(),
  };
}
