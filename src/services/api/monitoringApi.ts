import type { CheckAlert } from '../../domain/alerts/alert';
import type { Target } from '../../domain/alerts/monitoringState';
import { hasErrorCode } from '../../domain/apiError';
import type { ApiSchemas } from '../../domain/apiSchemas';
import type { ApiClient } from './apiClient';

export async function sendTarget(api: ApiClient, target: Target): Promise<void> {
  await api.sendRequest((client) => client.POST('/targets', { body: target }));
}

/** Returns null when the server holds no target or no subscription for this device. */
export async function fetchLatestChecks(
  api: ApiClient,
): Promise<ApiSchemas['LatestChecks'] | null> {
  try {
    return await api.sendRequest((client) => client.GET('/checks/latest'));
  } catch (error) {
    if (hasErrorCode(error, 'notFound') || hasErrorCode(error, 'proRequired')) return null;
    throw error;
  }
}

/** Returns every alert after the cursor `since`, and the cursor for the next call. */
export async function fetchAlerts(
  api: ApiClient,
  since: number,
): Promise<{ alerts: CheckAlert[]; cursor: number }> {
  const { alerts, cursor, hasMore } = await api.sendRequest((client) =>
    client.GET('/alerts', { params: { query: { since } } }),
  );
  if (!hasMore) return { alerts, cursor };
  const remainder = await fetchAlerts(api, cursor);
  return { alerts: [...alerts, ...remainder.alerts], cursor: remainder.cursor };
}

export async function sendAlertRead(api: ApiClient, id: string): Promise<void> {
  try {
    await api.sendRequest((client) =>
      client.POST('/alerts/{id}/read', { params: { path: { id } } }),
    );
  } catch (error) {
    // The alert has passed the server's retention period, or belongs to a former device id.
    if (!hasErrorCode(error, 'notFound')) throw error;
  }
}
