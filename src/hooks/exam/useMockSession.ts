import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import shuffle from 'lodash/shuffle';
import { useTranslation } from 'react-i18next';

import { questionBank, questionsById } from '../../content/questionBank';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { drawMockQuestions } from '../../domain/exam/mockDraw';
import {
  createMockSession,
  gradeMockSession,
  isSessionExpired,
  removeMissingQuestions,
  type MockSession,
} from '../../domain/exam/mockSession';
import { readStatistics } from '../../services/database/attempts';
import {
  insertMockSession,
  readUnfinishedSession,
  saveMockResult,
  updateMockSession,
} from '../../services/database/mockSessions';
import { useNow } from '../useClock';
import { examQueryKeys } from './examQueryKeys';

function getResumableSession(session: MockSession | null, now: Date): MockSession | null {
  if (!session || isSessionExpired(session, now)) return null;
  return removeMissingQuestions(session, questionsById);
}

/** The session that can be resumed now, or null. */
export function useUnfinishedMock(): UseQueryResult<MockSession | null> {
  const { database } = useServices();
  const now = useNow();
  return useQuery({
    queryKey: examQueryKeys.unfinishedMock,
    queryFn: () => readUnfinishedSession(database),
    select: (session) => getResumableSession(session, now),
  });
}

/**
 * The session of the exam screen. Expiry is checked only on mount and on return to the foreground,
 * so a session never expires while the user is answering it.
 */
export function useOpenedMock(): UseQueryResult<MockSession | null> {
  const { database } = useServices();
  return useQuery({
    queryKey: examQueryKeys.openedMock,
    queryFn: async () => getResumableSession(await readUnfinishedSession(database), new Date()),
    gcTime: 0,
    refetchOnMount: 'always',
    refetchOnWindowFocus: 'always',
  });
}

export function useStartMock(): UseMutationResult<void, Error, void> {
  const { database, generateId } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async () => {
      const questions = drawMockQuestions(questionBank, await readStatistics(database), shuffle);
      await insertMockSession(database, createMockSession(generateId(), questions, new Date()));
    },
    onSuccess: () => queryClient.invalidateQueries({ queryKey: examQueryKeys.unfinishedMock }),
  });
}

/**
 * Returns a function that saves a session and shows a toast on failure. The screen waits for it,
 * so it avoids a mutation's renders and a query's refetch. `useMockTimer` invalidates on pause.
 */
export function useSaveMockProgress(): (session: MockSession) => Promise<void> {
  const { t } = useTranslation();
  const { database } = useServices();
  const showToast = useToast();
  return (session) =>
    updateMockSession(database, session).catch(() =>
      showToast({ message: t('common.saveFailed') }),
    );
}

export function useSubmitMock(): UseMutationResult<void, Error, MockSession> {
  const { database, generateId } = useServices();
  const queryClient = useQueryClient();
  const { statistics, unfinishedMock, mockResults } = examQueryKeys;
  return useMutation({
    mutationFn: (session) =>
      saveMockResult(database, gradeMockSession(session, questionsById, new Date()), generateId),
    onSuccess: () =>
      Promise.all(
        [statistics, unfinishedMock, mockResults].map((queryKey) =>
          queryClient.invalidateQueries({ queryKey }),
        ),
      ),
  });
}
