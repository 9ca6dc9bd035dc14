import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import { RETRY_INTERVAL_MS } from '../../constants/sync';
import { useServices } from '../../context/ServicesContext';
import { downloadAlerts } from '../../services/alertSync';
import { useEntitlements } from '../billing/useEntitlements';
import { expireVerification } from '../billing/useEntitlementSync';
import { useSaveResults } from '../monitor/useSavedResults';
import { alertQueryKeys, enqueueRefetch } from './alertQueries';

// A daily run that finds no change sends no signal to an app that stays open.
const POLL_INTERVAL_MS = 15 * 60 * 1000;

/**
 * Downloads alerts and daily results at launch, in the foreground and on reconnection. It relies
 * on the cached entitlement, so a tapped push does not wait for the store's verification.
 */
export function useAlertDownload(): UseQueryResult<null> {
  const services = useServices();
  const saveResults = useSaveResults();
  return useQuery({
    queryKey: alertQueryKeys.alertDownload,
    queryFn: async ({ client }) => {
      const { isTargetLost } = await downloadAlerts(services, saveResults);
      if (isTargetLost) {
        // The cause is either a revoked subscription or a target that the server no longer holds.
        void expireVerification(client);
        void enqueueRefetch(client, alertQueryKeys.targetUpload);
      }
      await Promise.all([
        client.invalidateQueries({ queryKey: alertQueryKeys.savedAlerts }),
        client.invalidateQueries({ queryKey: alertQueryKeys.monitoringState }),
      ]);
      return null;
    },
    enabled: useEntitlements().monitorPro,
    networkMode: 'online',
    // A component that mounts to show a failure must not start the next attempt.
    retryOnMount: false,
    refetchOnMount: false,
    refetchOnWindowFocus: 'always',
    refetchOnReconnect: 'always',
    refetchInterval: ({ state }) => (state.error ? RETRY_INTERVAL_MS : POLL_INTERVAL_MS),
  });
}

/** The returned function never rejects, and resolves at once while offline. */
export function useRefreshAlerts(): () => Promise<void> {
  const queryClient = useQueryClient();
  return useCallback(
    () => enqueueRefetch(queryClient, alertQueryKeys.alertDownload),
    [queryClient],
  );
}
