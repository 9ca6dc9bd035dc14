import type { MutationStatus } from '@tanstack/react-query';
import xor from 'lodash/xor';
import { useRef, useState } from 'react';

import { questionsById } from '../../content/questionBank';
import { MOCK_DURATION_MS, type MockSession } from '../../domain/exam/mockSession';
import type { Question } from '../../domain/exam/question';
import { useSaveMockProgress, useSubmitMock } from './useMockSession';
import { useMockTimer } from './useMockTimer';

interface MockExam {
  session: MockSession;
  question: Question;
  isTimeUp: boolean;
  submissionStatus: MutationStatus;
  getElapsedMs: () => number;
  chooseOption: (optionIndex: number) => Promise<void>;
  toggleFlag: () => Promise<void>;
  openQuestion: (questionIndex: number) => Promise<void>;
  submitExam: () => void;
}

/**
 * Runs a mock exam, and submits it when time is up. A change enters `session` only after its
 * write, so the screen never shows an answer that is still waiting in the database's queue.
 */
export function useMockExam(initialSession: MockSession): MockExam {
  const [session, setSession] = useState(initialSession);
  const [isTimeUp, setIsTimeUp] = useState(initialSession.elapsedMs >= MOCK_DURATION_MS);
  // Includes the changes whose writes are pending.
  const latestSessionRef = useRef(initialSession);
  const saveProgress = useSaveMockProgress();
  const submission = useSubmitMock();
  const getElapsedMs = useMockTimer(initialSession, () => {
    setIsTimeUp(true);
    submission.mutate({ ...latestSessionRef.current, elapsedMs: MOCK_DURATION_MS });
  });

  async function updateSession(changes: Partial<MockSession>): Promise<void> {
    const nextSession = { ...latestSessionRef.current, ...changes, elapsedMs: getElapsedMs() };
    latestSessionRef.current = nextSession;
    // After a failure the change stays in memory, and the next write includes it.
    await saveProgress(nextSession);
    setSession(nextSession);
  }

  // `removeMissingQuestions` leaves a valid index and only ids that are in the bank.
  const question = questionsById.get(session.questionIds[session.currentIndex]!)!;
  return {
    session,
    question,
    isTimeUp,
    submissionStatus: submission.status,
    getElapsedMs,
    chooseOption: (optionIndex) =>
      updateSession({
        answers: { ...latestSessionRef.current.answers, [question.id]: optionIndex },
      }),
    toggleFlag: () =>
      updateSession({ flaggedIds: xor(latestSessionRef.current.flaggedIds, [question.id]) }),
    openQuestion: (currentIndex) => updateSession({ currentIndex }),
    submitExam: () => submission.mutate({ ...latestSessionRef.current, elapsedMs: getElapsedMs() }),
  };
}
