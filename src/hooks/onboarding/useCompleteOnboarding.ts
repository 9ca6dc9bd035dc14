import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '../../context/ServicesContext';
import type { Profile } from '../../domain/profile';
import { enqueueDeviceDeletion } from '../../services/api/pendingDeletions';
import { pendingDeletionsQueryKey } from '../settings/usePendingDeletionSync';
import { useCreateProfile } from '../useProfile';

export function useCompleteOnboarding(): UseMutationResult<void, Error, Omit<Profile, 'id'>> {
  const { secureStorage } = useServices();
  const queryClient = useQueryClient();
  const createProfile = useCreateProfile();
  return useMutation({
    mutationFn: async (profile) => {
      // The iOS keychain outlives an uninstall. Its credential would give the new profile the
      // alerts and results of the previous installation.
      await enqueueDeviceDeletion(secureStorage);
      void queryClient.resetQueries({ queryKey: pendingDeletionsQueryKey });
      await createProfile.mutateAsync(profile);
    },
  });
}
