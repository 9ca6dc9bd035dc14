import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useServices } from '../../context/ServicesContext';
import { listQueryKeys } from '../../domain/monitor/checkRequests';
import type { CheckResult, SavedResults, TicketsResult } from '../../domain/monitor/checks';
import {
  mergeTicketHistory,
  type SavedTicket,
  type TrackedTicket,
} from '../../domain/monitor/ticketHistory';
import {
  readCheckResults,
  readTickets,
  writeCheckResult,
} from '../../services/database/checkResults';
import { useProfile } from '../useProfile';

const QUERY_KEY_PREFIX = 'checkResults';

/** Reads the saved results for the profile's current identifiers, whatever its mode. */
export function useSavedResults(): UseQueryResult<SavedResults> {
  const { database } = useServices();
  const queryKeys = listQueryKeys(useProfile());
  return useQuery({
    queryKey: [QUERY_KEY_PREFIX, 'latest', queryKeys],
    queryFn: () => readCheckResults(database, queryKeys),
  });
}

export function useTrackedTickets(result: TicketsResult): UseQueryResult<TrackedTicket[]> {
  const { database } = useServices();
  const { queryKey, plate } = result;
  return useQuery({
    queryKey: [QUERY_KEY_PREFIX, 'tickets', queryKey, plate],
    queryFn: () => readTickets(database, { queryKey, plate }),
    select: useCallback((saved: SavedTicket[]) => mergeTicketHistory(result, saved), [result]),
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
