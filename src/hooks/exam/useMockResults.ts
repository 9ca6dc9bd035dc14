import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../../context/ServicesContext';
import type { MockResult, MockSummary } from '../../domain/exam/mockSession';
import { listMockSummaries, readMockResult } from '../../services/database/mockSessions';
import { examQueryKeys } from './examQueryKeys';

/** The submitted mock exams, newest first. */
export function useMockHistory(): UseQueryResult<MockSummary[]> {
  const { database } = useServices();
  return useQuery({
    queryKey: examQueryKeys.mockResults,
    queryFn: () => listMockSummaries(database),
  });
}

export function useMockResult(sessionId: string): UseQueryResult<MockResult> {
  const { database } = useServices();
  return useQuery({
    queryKey: [...examQueryKeys.mockResults, sessionId],
    queryFn: () => readMockResult(database, sessionId),
  });
}
