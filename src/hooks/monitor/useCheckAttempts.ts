import { useMutation, useMutationState, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '../../context/ServicesContext';
import { hasErrorCode } from '../../domain/apiError';
import type { CheckResult } from '../../domain/monitor/checks';
import type { CheckAttempt, CheckFailure } from '../../domain/monitor/checkState';
import { sendCheck } from '../../services/api/checksApi';
import { useProfile } from '../useProfile';
import { useSaveResults } from './useSavedResults';

type CheckVariables = Pick<CheckAttempt, 'request' | 'previousCheckedAt'>;

class UnsavedResultError extends Error {
  constructor(
    readonly result: CheckResult,
    cause: unknown,
  ) {
    super(`The ${result.kind} result could not be written to the database.`, { cause });
  }
}

function getFailure(error: Error): CheckFailure {
  if (error instanceof UnsavedResultError) return 'notSaved';
  return hasErrorCode(error, 'tooManyTickets') ? 'tooManyTickets' : 'unavailable';
}

function useMutationKey(): string[] {
  return ['check', useProfile().id];
}

export function useSendCheck(): UseMutationResult<void, Error, CheckVariables> {
  const { api } = useServices();
  const saveResults = useSaveResults();
  return useMutation({
    mutationKey: useMutationKey(),
    // A failure stays on the card after the screen that sent the check has closed.
    gcTime: Infinity,
    meta: { handlesError: true },
    mutationFn: async ({ request }) => {
      const result = await sendCheck(api, request);
      await saveResults([result]).catch((cause: unknown) => {
        throw new UnsavedResultError(result, cause);
      });
    },
  });
}

/** Returns the checks that any screen has sent since launch, oldest first. */
export function useCheckAttempts(): CheckAttempt[] {
  return useMutationState({
    filters: {
      mutationKey: useMutationKey(),
      predicate: ({ state }) => !hasErrorCode(state.error, 'cooldown'),
    },
    select: ({ state: { variables, status, error } }) => ({
      ...(variables as CheckVariables),
      isPending: status === 'pending',
      failure: error && getFailure(error),
      unsavedResult: error instanceof UnsavedResultError ? error.result : null,
    }),
  });
}
