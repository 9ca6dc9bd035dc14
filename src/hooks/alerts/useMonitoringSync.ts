import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { RETRY_INTERVAL_MS } from '../../constants/sync';
import { useServices } from '../../context/ServicesContext';
import { reconcileDeadlineAlerts, uploadReads } from '../../services/alertSync';
import { subscribeToAlertSignals } from '../../services/api/alertSocket';
import { useEntitlements } from '../billing/useEntitlements';
import { useProDeviceId } from '../billing/useEntitlementSync';
import { useDeadlines } from '../deadlines/useDeadlines';
import { useCheckAttempts } from '../monitor/useCheckAttempts';
import { useNow } from '../useClock';
import { useIsInForeground } from '../useIsInForeground';
import { useIsOnline } from '../useIsOnline';
import { alertQueryKeys } from './alertQueries';
import { useAlertDownload, useRefreshAlerts } from './useAlertDownload';
import { useTargetUpload } from './useTargetUpload';

/** Downloads alerts after a socket signal, a push and a manual check. */
function useDownloadTriggers(): void {
  const { api, push } = useServices();
  const refreshAlerts = useRefreshAlerts();
  const deviceId = useProDeviceId();
  const isOnline = useIsOnline();
  const isInForeground = useIsInForeground();
  const attempts = useCheckAttempts();
  const settledCheckCount = attempts.some(({ isPending }) => isPending) ? 0 : attempts.length;

  useEffect(() => {
    if (!deviceId || !isOnline || !isInForeground) return;
    return subscribeToAlertSignals(api, () => void refreshAlerts());
  }, [api, deviceId, isInForeground, isOnline, refreshAlerts]);

  useEffect(() => push.onReceive(() => void refreshAlerts()), [push, refreshAlerts]);

  // The socket signals a manual check's alerts too, but some networks block it.
  useEffect(() => {
    if (settledCheckCount > 0) void refreshAlerts();
  }, [refreshAlerts, settledCheckCount]);
}

function useReadUpload(): void {
  const services = useServices();
  useQuery({
    queryKey: alertQueryKeys.readUpload,
    queryFn: () => uploadReads(services),
    enabled: useEntitlements().monitorPro,
    networkMode: 'online',
    refetchOnWindowFocus: 'always',
    refetchOnReconnect: 'always',
    refetchInterval: ({ state }) =>
      state.error || state.data?.hasMore ? RETRY_INTERVAL_MS : false,
    notifyOnChangeProps: [],
  });
}

/** Reconciles each minute, in the foreground, when a reminder arrives and when a deadline changes. */
function useDeadlineAlertSync(): void {
  const services = useServices();
  const queryClient = useQueryClient();
  const { monitorPro } = useEntitlements();
  const deadlines = useDeadlines().data;
  const now = useNow();
  const { mutate: reconcileAlerts } = useMutation({
    meta: { handlesError: true },
    mutationFn: async () => {
      const { hasChanges } = await reconcileDeadlineAlerts(services, new Date());
      if (hasChanges) await queryClient.invalidateQueries({ queryKey: alertQueryKeys.savedAlerts });
    },
  });

  useEffect(() => {
    if (!monitorPro || !deadlines) return;
    reconcileAlerts();
    return services.push.onReceive(() => reconcileAlerts());
  }, [deadlines, monitorPro, now, reconcileAlerts, services]);
}

/** Synchronizes the target, the daily results and the inbox between the server and this phone. */
export function useMonitoringSync(): void {
  useTargetUpload();
  useAlertDownload();
  useDownloadTriggers();
  useReadUpload();
  useDeadlineAlertSync();
}
