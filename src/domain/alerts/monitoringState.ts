import { differenceInHours } from 'date-fns/differenceInHours';

import type { ApiSchemas } from '../apiSchemas';

const WARNING_AGE_HOURS = 48;

export type Target = ApiSchemas['TargetUpdate'];

export interface ConfirmedTarget extends Pick<Target, 'push'> {
  deviceId: string;
  queryKeys: string[];
}

/** What the server last confirmed to this phone. */
export interface MonitoringState {
  target?: ConfirmedTarget;
  /** Null when the server has answered that it does not monitor this device. */
  dailyRun?: { lastRunAt: string | null; monitoredSince: string; receivedAt: string } | null;
  alertCursor?: { deviceId: string; value: number };
}

/**
 * `notStarted`: the server lacks one of the profile's checks. `overdue`: it reported no successful
 * run in the 48 hours after `since`. `unconfirmed`: its last answer is too old to tell.
 */
export type DailyRunStatus =
  | { state: 'notStarted' }
  | { state: 'active'; lastRunAt: string | null }
  | { state: 'overdue' | 'unconfirmed'; since: string };

export function getDailyRunStatus(
  { target, dailyRun }: MonitoringState,
  queryKeys: readonly string[],
  now: Date,
): DailyRunStatus {
  if (!dailyRun || !queryKeys.every((queryKey) => target?.queryKeys.includes(queryKey))) {
    return { state: 'notStarted' };
  }
  const { lastRunAt, monitoredSince, receivedAt } = dailyRun;
  const since = lastRunAt ?? monitoredSince;
  if (differenceInHours(now, since) < WARNING_AGE_HOURS) return { state: 'active', lastRunAt };
  const isConfirmed = differenceInHours(receivedAt, since) >= WARNING_AGE_HOURS;
  return { state: isConfirmed ? 'overdue' : 'unconfirmed', since };
}
