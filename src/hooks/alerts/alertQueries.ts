import type { QueryClient, QueryKey } from '@tanstack/react-query';

export const alertQueryKeys = {
  savedAlerts: ['savedAlerts'],
  monitoringState: ['monitoringState'],
  pushToken: ['pushToken'],
  targetUpload: ['targetUpload'],
  alertDownload: ['alertDownload'],
  readUpload: ['readUpload'],
} as const;

/**
 * Resolves after a fetch that started later than this call, since one in flight may have missed
 * the change. It cancels nothing, and a burst of calls shares one further fetch.
 */
export async function enqueueRefetch(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  const joinOrStartFetch = (): Promise<void> =>
    queryClient.refetchQueries({ queryKey, type: 'active' }, { cancelRefetch: false });
  if (queryClient.isFetching({ queryKey }) > 0) await joinOrStartFetch();
  await joinOrStartFetch();
}
