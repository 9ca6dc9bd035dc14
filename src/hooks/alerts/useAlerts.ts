import {
  keepPreviousData,
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import type { SavedAlert } from '../../domain/alerts/alert';
import { reconcileDeadlineAlerts } from '../../services/alertSync';
import {
  countUnreadAlerts,
  findAlert,
  listAlerts,
  markAlertsRead,
  type AlertFilter,
} from '../../services/database/alerts';
import { useEntitlements } from '../billing/useEntitlements';
import { alertQueryKeys, enqueueRefetch } from './alertQueries';

const INITIAL_ALERT_LIMIT = 100;

/** Reads the newest alerts. Each `loadMore` doubles their number. */
export function useAlerts(): { alertsQuery: UseQueryResult<SavedAlert[]>; loadMore: () => void } {
  const { database } = useServices();
  const [limit, setLimit] = useState(INITIAL_ALERT_LIMIT);
  const alertsQuery = useQuery({
    queryKey: [...alertQueryKeys.savedAlerts, 'list', limit],
    queryFn: () => listAlerts(database, limit),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const loadMore = (): void => {
    if (alertsQuery.data?.length === limit) setLimit(limit * 2);
  };
  return { alertsQuery, loadMore };
}

/** Returns null until the alert is saved on this phone. */
export function useSavedAlert(alertId: string | undefined): SavedAlert | null {
  const { database } = useServices();
  const { data = null } = useQuery({
    queryKey: [...alertQueryKeys.savedAlerts, 'detail', alertId],
    queryFn: alertId ? () => findAlert(database, alertId) : skipToken,
    gcTime: 0,
  });
  return data;
}

/** Returns 0 without Pro, since the inbox is then locked. */
export function useUnreadAlertCount(): number {
  const { database } = useServices();
  const { monitorPro } = useEntitlements();
  const { data = 0 } = useQuery({
    queryKey: [...alertQueryKeys.savedAlerts, 'unreadCount'],
    queryFn: () => countUnreadAlerts(database),
    enabled: monitorPro,
  });
  return monitorPro ? data : 0;
}

export function useMarkAlertsRead(): UseMutationResult<void, Error, AlertFilter> {
  const services = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (filter) => {
      // A reminder that launches the app has no alert yet.
      if (filter.deadlineId) await reconcileDeadlineAlerts(services, new Date());
      await markAlertsRead(services.database, filter);
    },
    onSuccess: () => {
      void enqueueRefetch(queryClient, alertQueryKeys.readUpload);
      return queryClient.invalidateQueries({ queryKey: alertQueryKeys.savedAlerts });
    },
  });
}
