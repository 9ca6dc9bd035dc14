import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useServices } from '../../context/ServicesContext';
import { listQueryKeys } from '../../domain/monitor/checkRequests';
import type { CheckResult, SavedResults, TicketsResult } from '../../domain/monitor/checks';
import { mergeTicketHistory, type TrackedTicket } from '../../domain/monitor/ticketHistory';
import {
  readCheckResults,
  readTicketHistory,
  writeCheckResult,
} from '../../services/database/checkResults';
import { useProfile } from '../useProfile';

const QUERY_KEY_PREFIX = 'checkResults';

/** Reads the saved results for the profile's current identifiers, whatever its mode. */
export function useSavedResults(): UseQueryResult<SavedResults> {
  const { database } = useServices();
  const queryKeys = listQueryKeys(useProfile());
  return useQuery({
    queryKey: [QUERY_KEY_PREFIX, queryKeys],
    queryFn: () => readCheckResults(database, queryKeys),
  });
}

export function useTrackedTickets(result: TicketsResult): UseQueryResult<TrackedTicket[]> {
  const { database } = useServices();
  const historyKey = `${result.queryKey}:${result.plate}`;
  return useQuery({
    queryKey: ['trackedTickets', historyKey, result.checkedAt],
    queryFn: async () => mergeTicketHistory(result, await readTicketHistory(database, result)),
    // The rows stay on screen during a refresh, but never appear under another plate.
    placeholderData: (previousTickets, previousQuery) =>
      previousQuery?.queryKey.includes(historyKey) ? previousTickets : undefined,
    gcTime: 0,
  });
}

/** The returned function never replaces a newer result, and resolves once the screens have the data. */
export function useSaveResults(): (results: readonly CheckResult[]) => Promise<void> {
  const { database } = useServices();
  const queryClient = useQueryClient();
  return useCallback(
    async (results) => {
      await database.runTransaction(async (transaction) => {
        for (const result of results) await writeCheckResult(transaction, result);
      });
      await queryClient.invalidateQueries({ queryKey: [QUERY_KEY_PREFIX] });
    },
    [database, queryClient],
  );
}
