import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useServices } from '../context/ServicesContext';
import {
  readStoredValue,
  writeStoredValue,
  type StoredValue,
} from '../services/storage/storedValue';

function getQueryKey({ key }: StoredValue<unknown>): string[] {
  return ['storedValue', key];
}

export function useStoredValue<Value>(storedValue: StoredValue<Value>): UseQueryResult<Value> {
  const { storage } = useServices();
  return useQuery({
    queryKey: getQueryKey(storedValue),
    queryFn: () => readStoredValue(storage, storedValue),
  });
}

/** Saves `applyChange(currentValue, change)`. Updates of one key run in order, so none is lost. */
export function useUpdateStoredValue<Value, Change>(
  storedValue: StoredValue<Value>,
  applyChange: (currentValue: Value, change: Change) => Value,
): UseMutationResult<Value, Error, Change> {
  const { storage } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    scope: { id: storedValue.key },
    mutationFn: async (change) => {
      const value = applyChange(await readStoredValue(storage, storedValue), change);
      await writeStoredValue(storage, storedValue, value);
      return value;
    },
    onSuccess: (value) => queryClient.setQueryData(getQueryKey(storedValue), value),
  });
}
