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
  saveDeadline,
} from '../../services/database/deadlines';

const QUERY_KEY_PREFIX = 'deadlines';

type DeadlineMutation<Variables> = UseMutationResult<void, Error, Variables>;

function useDeadlineMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<void>,
): DeadlineMutation<Variables> {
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

export function useCreateDeadline(): DeadlineMutation<DeadlineInput & { suggestionKey?: string }> {
  const { database, generateId } = useServices();
  return useDeadlineMutation(({ suggestionKey = null, ...input }) => {
    const createdAt = new Date().toISOString();
    return saveDeadline(database, {
      ...input,
      id: generateId(),
      suggestionKey,
      completedAt: null,
      createdAt,
      updatedAt: createdAt,
    });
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
