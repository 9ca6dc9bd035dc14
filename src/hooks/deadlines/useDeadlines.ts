import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useServices } from '../../context/ServicesContext';
import type { Deadline, DeadlineInput } from '../../domain/deadlines/deadline';
import {
  deleteDeadline,
  listDeadlines,
  listHandledSuggestionKeys,
  markSuggestionHandled,
  markSuggestionUnhandled,
  saveDeadline,
} from '../../services/database/deadlines';

const QUERY_KEY_PREFIX = 'deadlines';

type DeadlineMutation<Variables, Result = void> = UseMutationResult<Result, Error, Variables>;

function useDeadlineMutation<Variables, Result>(
  mutationFn: (variables: Variables) => Promise<Result>,
): DeadlineMutation<Variables, Result> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: [QUERY_KEY_PREFIX] }),
  });
}

export function useDeadlines(): UseQueryResult<Deadline[]> {
  const { database } = useServices();
  return useQuery({ queryKey: [QUERY_KEY_PREFIX, 'list'], queryFn: () => listDeadlines(database) });
}

export function useHandledSuggestionKeys(): UseQueryResult<string[]> {
  const { database } = useServices();
  return useQuery({
    queryKey: [QUERY_KEY_PREFIX, 'handledSuggestionKeys'],
    queryFn: () => listHandledSuggestionKeys(database),
  });
}

/** The mutation resolves with the id of the new deadline. */
export function useCreateDeadline(): DeadlineMutation<
  DeadlineInput & { suggestionKey?: string },
  string
> {
  const { database, generateId } = useServices();
  return useDeadlineMutation(async ({ suggestionKey = null, ...input }) => {
    const id = generateId();
    const createdAt = new Date().toISOString();
    await saveDeadline(database, {
      ...input,
      id,
      suggestionKey,
      completedAt: null,
      createdAt,
      updatedAt: createdAt,
    });
    return id;
  });
}

export function useUpdateDeadline(): DeadlineMutation<Deadline> {
  const { database } = useServices();
  return useDeadlineMutation((deadline) =>
    saveDeadline(database, { ...deadline, updatedAt: new Date().toISOString() }),
  );
}

export function useDeleteDeadline(): DeadlineMutation<string> {
  const { database } = useServices();
  return useDeadlineMutation((deadlineId) => deleteDeadline(database, deadlineId));
}

export function useDismissSuggestion(): DeadlineMutation<string> {
  const { database } = useServices();
  return useDeadlineMutation((suggestionKey) => markSuggestionHandled(database, suggestionKey));
}

export function useRestoreSuggestion(): DeadlineMutation<string> {
  const { database } = useServices();
  return useDeadlineMutation((suggestionKey) => markSuggestionUnhandled(database, suggestionKey));
}
