import type { UseQueryResult } from '@tanstack/react-query';

import type { SavedResults } from '../../domain/monitor/checks';
import { buildCheckStates, type CheckStates } from '../../domain/monitor/checkState';
import { useNow } from '../useClock';
import { useProfile } from '../useProfile';
import { useCheckAttempts } from './useCheckAttempts';
import { useSavedResults } from './useSavedResults';

/** Every check reads as unchecked until `savedResultsQuery` has data. */
export function useCheckStates(): {
  checkStates: CheckStates;
  savedResultsQuery: UseQueryResult<SavedResults>;
} {
  const profile = useProfile();
  const savedResultsQuery = useSavedResults();
  const attempts = useCheckAttempts();
  const now = useNow();
  return {
    checkStates: buildCheckStates(profile, savedResultsQuery.data ?? {}, attempts, now),
    savedResultsQuery,
  };
}
