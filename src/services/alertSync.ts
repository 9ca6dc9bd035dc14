import { listDeadlineAlerts } from '../domain/alerts/deadlineAlerts';
import type { CheckResult } from '../domain/monitor/checks';
import { fetchAlerts, fetchLatestChecks, sendAlertRead } from './api/monitoringApi';
import {
  deleteObsoleteDeadlineAlerts,
  insertAlerts,
  listPendingReadIds,
  markReadUploaded,
} from './database/alerts';
import { listDeadlines } from './database/deadlines';
import { readMonitoringState, updateMonitoringState } from './database/monitoringState';
import type { Services } from './services';
import { storedReminderPreferences } from './storage/storedReminderPreferences';
import { readStoredValue } from './storage/storedValue';

// Each read is one request, and the server allows a device 240 a minute.
const READ_BATCH_SIZE = 40;

/**
 * Saves the new alerts and the daily results. Alerts are fetched first and saved last, so a saved
 * alert always has its result. `isTargetLost` says that the server stopped monitoring this device.
 */
export async function downloadAlerts(
  { api, database }: Services,
  saveResults: (results: CheckResult[]) => Promise<void>,
): Promise<{ isTargetLost: boolean }> {
  const { deviceId } = await api.getCredential();
  const { alertCursor, dailyRun } = await readMonitoringState(database);
  const since = alertCursor?.deviceId === deviceId ? alertCursor.value : 0;
  const { alerts, cursor } = await fetchAlerts(api, since);
  const latestChecks = await fetchLatestChecks(api);

  if (latestChecks) await saveResults(latestChecks.results);
  await database.runTransaction(async (transaction) => {
    await insertAlerts(transaction, alerts);
    await updateMonitoringState(transaction, {
      alertCursor: { deviceId, value: cursor },
      dailyRun: latestChecks && {
        lastRunAt: latestChecks.lastRunAt,
        monitoredSince: latestChecks.monitoredSince,
        receivedAt: new Date().toISOString(),
      },
    });
  });
  return { isTargetLost: Boolean(dailyRun) && !latestChecks };
}

/** Sends one batch of the reads that the server has not confirmed. */
export async function uploadReads({ api, database }: Services): Promise<{ hasMore: boolean }> {
  const alertIds = await listPendingReadIds(database, READ_BATCH_SIZE);
  for (const alertId of alertIds) {
    await sendAlertRead(api, alertId);
    await markReadUploaded(database, alertId);
  }
  return { hasMore: alertIds.length === READ_BATCH_SIZE };
}

/** Inserts and deletes deadline alerts to match the saved deadlines at `now`. */
export async function reconcileDeadlineAlerts(
  { database, storage }: Services,
  now: Date,
): Promise<{ hasChanges: boolean }> {
  const preferences = await readStoredValue(storage, storedReminderPreferences);
  const alerts = listDeadlineAlerts(await listDeadlines(database), preferences, now);
  const insertedCount = await insertAlerts(database, alerts);
  const deletedCount = await deleteObsoleteDeadlineAlerts(database);
  return { hasChanges: insertedCount + deletedCount > 0 };
}
