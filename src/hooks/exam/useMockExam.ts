import type { MutationStatus } from '@tanstack/react-query';
import xor from 'lodash/xor';
import { useState } from 'react';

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
  chooseOption: (optionIndex: number) => void;
  toggleFlag: () => void;
  openQuestion: (questionIndex: number) => void;
  submitExam: () => void;
}

/** Runs a mock exam. Each change is saved at once, and the exam is submitted when time is up. */
export function useMockExam(initialSession: MockSession): MockExam {
  const [session, setSession] = useState(initialSession);
  const saveProgress = useSaveMockProgress();
  const submission = useSubmitMock();
  const getElapsedMs = useMockTimer(initialSession, () => {
    const timedOutSession = { ...session, elapsedMs: MOCK_DURATION_MS };
    setSession(timedOutSession);
    submission.mutate(timedOutSession);
  });

  function updateSession(changes: Partial<MockSession>): void {
    const nextSession = { ...session, ...changes, elapsedMs: getElapsedMs() };
    setSession(nextSession);
    saveProgress.mutate(nextSession);
  }

  // `removeMissingQuestions` leaves a valid index and only ids that are in the bank.
  const question = questionsById.get(session.questionIds[session.currentIndex]!)!;
  return {
    session,
    question,
    isTimeUp: session.elapsedMs >= MOCK_DURATION_MS,
    submissionStatus: submission.status,
    getElapsedMs,
    chooseOption: (optionIndex) =>
      updateSession({ answers: { ...session.answers, [question.id]: optionIndex } }),
    toggleFlag: () => updateSession({ flaggedIds: xor(session.flaggedIds, [question.id]) }),
    openQuestion: (currentIndex) => updateSession({ currentIndex }),
    submitExam: () => submission.mutate({ ...session, elapsedMs: getElapsedMs() }),
  };
}
