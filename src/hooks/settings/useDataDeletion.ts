import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { deleteLocalData, storedDeletionRequest } from '../../services/deleteLocalData';
import { useStoredValue, useUpdateStoredValue } from '../useStoredValue';
import { pendingDeletionsQueryKey } from './usePendingDeletionSync';

// Clears the accept button of the disclaimer, which is the next screen.
const TOAST_EXTRA_OFFSET = 80;

/** While the data is true, `DataDeletionScreen` replaces every other screen and background task. */
export function useDeletionRequest(): UseQueryResult<boolean> {
  return useStoredValue(storedDeletionRequest);
}

export function useRequestDeletion(): UseMutationResult<boolean, Error, void> {
  return useUpdateStoredValue<boolean, void>(storedDeletionRequest, () => true);
}

export function useDeleteLocalData(): UseMutationResult<void, Error, void> {
  const { t } = useTranslation();
  const services = useServices();
  const queryClient = useQueryClient();
  const showToast = useToast();
  return useMutation({
    meta: { handlesError: true },
    mutationFn: async () => {
      await queryClient.cancelQueries();
      await deleteLocalData(services);
    },
    // Neither refetch is awaited, because the pending deletions wait for the network.
    onSuccess: () => {
      queryClient.getMutationCache().clear();
      void queryClient.resetQueries();
      showToast({ message: t('settings.deletion.done'), extraBottomOffset: TOAST_EXTRA_OFFSET });
    },
    onError: () => void queryClient.invalidateQueries({ queryKey: pendingDeletionsQueryKey }),
  });
}

/** Ends the suspension of requests and writes that a deletion began, once the next profile exists. */
export function useServiceResumption(profileId: string | undefined): void {
  const { api, database } = useServices();
  // A layout effect precedes the effects in which the new profile's screens send requests.
  useLayoutEffect(() => {
    if (!profileId) return;
    api.resumeRequests();
    database.resumeWrites();
  }, [api, database, profileId]);
}
