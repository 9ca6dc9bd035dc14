import { useQuery } from '@tanstack/react-query';

import { useServices } from '../../context/ServicesContext';
import { sendPendingDeletions } from '../../services/api/pendingDeletions';

export const pendingDeletionsQueryKey = ['pendingDeletions'];

/** Sends the pending deletions at launch and after an invalidation, and retries without a limit. */
export function usePendingDeletionSync(): void {
  const { api, secureStorage } = useServices();
  useQuery({
    queryKey: pendingDeletionsQueryKey,
    queryFn: () => sendPendingDeletions(api, secureStorage).then(() => null),
    networkMode: 'online',
    retry: true,
    notifyOnChangeProps: [],
  });
}
