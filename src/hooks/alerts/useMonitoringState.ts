import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../../context/ServicesContext';
import {
  getDailyRunStatus,
  type DailyRunStatus,
  type MonitoringState,
} from '../../domain/alerts/monitoringState';
import { getQueryKey, listCheckRequests } from '../../domain/monitor/checkRequests';
import { readMonitoringState } from '../../services/database/monitoringState';
import { useNow } from '../useClock';
import { useProfile } from '../useProfile';
import { alertQueryKeys } from './alertQueries';

export function useMonitoringState(): UseQueryResult<MonitoringState> {
  const { database } = useServices();
  return useQuery({
    queryKey: alertQueryKeys.monitoringState,
    queryFn: () => readMonitoringState(database),
  });
}

/** Returns undefined until the saved state is read. */
export function useDailyRunStatus(): DailyRunStatus | undefined {
  const state = useMonitoringState().data;
  const queryKeys = listCheckRequests(useProfile()).map(getQueryKey);
  const now = useNow();
  return state && getDailyRunStatus(state, queryKeys, now);
}
