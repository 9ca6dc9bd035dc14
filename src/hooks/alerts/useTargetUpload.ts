import { skipToken, useQuery, type QueryFunctionContext } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { RETRY_INTERVAL_MS } from '../../constants/sync';
import { useServices } from '../../context/ServicesContext';
import type { ConfirmedTarget, Target } from '../../domain/alerts/monitoringState';
import { getQueryKey, listCheckRequests } from '../../domain/monitor/checkRequests';
import { sendTarget } from '../../services/api/monitoringApi';
import { updateMonitoringState } from '../../services/database/monitoringState';
import { TaskQueue } from '../../services/taskQueue';
import { useProDeviceId } from '../billing/useEntitlementSync';
import { useNotificationStatus } from '../deadlines/useNotifications';
import { useSavedResults } from '../monitor/useSavedResults';
import { useProfile } from '../useProfile';
import { alertQueryKeys, enqueueRefetch } from './alertQueries';
import { useMonitoringState } from './useMonitoringState';

// The server drops a token that a push service rejects, so an unchanged target is sent again too.
const TARGET_LIFETIME_MS = 12 * 60 * 60 * 1000;

/** Returns null while there is no token to send, and undefined until that is known. */
function usePushRegistration(deviceId: string | null): Target['push'] | undefined {
  const { push } = useServices();
  const status = useNotificationStatus();
  const stateQuery = useMonitoringState();
  const { data: registration, refetch } = useQuery({
    queryKey: alertQueryKeys.pushToken,
    queryFn: async () => {
      const { value: token, ...fields } = await push.getToken();
      return { token, ...fields };
    },
    enabled: status === 'on',
    networkMode: 'online',
    refetchInterval: ({ state }) => (state.error ? RETRY_INTERVAL_MS : false),
  });
  useEffect(() => {
    if (status === 'on') return push.onTokenChange(() => void refetch());
  }, [push, refetch, status]);

  if (!status || stateQuery.isPending) return undefined;
  if (status !== 'on') return null;
  // A slow or failed token request must not remove the working token from the server.
  const target = stateQuery.data?.target;
  return registration ?? (target?.deviceId === deviceId ? target.push : null);
}

/** Sends the target at launch and after each change, until the server confirms it. */
export function useTargetUpload(): void {
  const { api, database } = useServices();
  const profile = useProfile();
  const deviceId = useProDeviceId();
  const savedResultsQuery = useSavedResults();
  const push = usePushRegistration(deviceId);
  const [uploadQueue] = useState(() => new TaskQueue());
  const { language } = profile;
  const checks = listCheckRequests(profile, savedResultsQuery.data);
  const queryKeys = checks.map(getQueryKey);

  // Uploads run in order, so an older target never overwrites a newer one.
  function enqueueUpload(
    target: ConfirmedTarget,
    { client, signal }: QueryFunctionContext,
  ): Promise<null> {
    return uploadQueue.enqueueTask(async () => {
      if (signal.aborted) return null;
      await sendTarget(api, { checks, language, push: target.push });
      await updateMonitoringState(database, { target });
      await client.invalidateQueries({ queryKey: alertQueryKeys.monitoringState });
      // The server has taken the baseline of each new check, which can create an alert.
      void enqueueRefetch(client, alertQueryKeys.alertDownload);
      return null;
    });
  }

  useQuery({
    queryKey: [...alertQueryKeys.targetUpload, deviceId, queryKeys, language, push],
    queryFn:
      deviceId && push !== undefined && !savedResultsQuery.isPending
        ? (context) => enqueueUpload({ deviceId, queryKeys, push }, context)
        : skipToken,
    networkMode: 'online',
    staleTime: TARGET_LIFETIME_MS,
    // A return to an earlier target needs a new upload, so no earlier key stays in the cache.
    gcTime: 0,
    refetchInterval: ({ state }) => (state.error ? RETRY_INTERVAL_MS : false),
    notifyOnChangeProps: [],
  });
}
