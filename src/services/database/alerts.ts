import type { Alert, SavedAlert } from '../../domain/alerts/alert';
import type { SqlExecutor, SqlValue } from './database';

/** Selects one alert, the alerts of one deadline, or with neither field every alert. */
export interface AlertFilter {
  alertId?: string;
  deadlineId?: string;
}

async function selectAlerts(
  database: SqlExecutor,
  clauses: string,
  parameters: SqlValue[],
): Promise<SavedAlert[]> {
  const rows = await database.getAllAsync<{ rawJson: string; readStatus: string }>(
    `SELECT raw_json AS rawJson, read_status AS readStatus FROM alerts ${clauses}`,
    parameters,
  );
  return rows.map(({ rawJson, readStatus }) => ({
    ...(JSON.parse(rawJson) as Alert),
    isRead: readStatus !== 'unread',
  }));
}

/** Returns the newest alerts. Those of one check keep the server's order. */
export function listAlerts(database: SqlExecutor, limit: number): Promise<SavedAlert[]> {
  return selectAlerts(database, 'ORDER BY created_at_ms DESC, rowid LIMIT ?', [limit]);
}

export async function findAlert(database: SqlExecutor, id: string): Promise<SavedAlert | null> {
  const [alert] = await selectAlerts(database, 'WHERE id = ?', [id]);
  return alert ?? null;
}

export async function countUnreadAlerts(database: SqlExecutor): Promise<number> {
  const [row] = await database.getAllAsync<{ unreadCount: number }>(
    "SELECT count(*) AS unreadCount FROM alerts WHERE read_status = 'unread'",
    [],
  );
  return row!.unreadCount;
}

/** Returns the number of new rows. An alert that is already saved keeps its read status. */
export async function insertAlerts(
  database: SqlExecutor,
  alerts: readonly Alert[],
): Promise<number> {
  const { changes } = await database.runAsync(
    `INSERT OR IGNORE INTO alerts (id, created_at_ms, deadline_id, read_status, raw_json)
     SELECT value ->> 'id', round(unixepoch(value ->> 'createdAt', 'subsec') * 1000),
       value ->> 'deadlineId', iif(value ->> 'readAt' IS NULL, 'unread', 'read'), value
     FROM json_each(?)`,
    [JSON.stringify(alerts)],
  );
  return changes;
}

/** Deletes the alerts of deleted, completed and rescheduled deadlines, and returns their number. */
export async function deleteObsoleteDeadlineAlerts(database: SqlExecutor): Promise<number> {
  const { changes } = await database.runAsync(
    `DELETE FROM alerts WHERE deadline_id IS NOT NULL AND NOT EXISTS (
       SELECT 1 FROM deadlines
       WHERE deadlines.id = deadline_id AND completed_at IS NULL
         AND due_date = alerts.raw_json ->> 'dueDate')`,
    [],
  );
  return changes;
}

export async function markAlertsRead(
  database: SqlExecutor,
  { alertId, deadlineId }: AlertFilter,
): Promise<void> {
  await database.runAsync(
    `UPDATE alerts SET read_status = iif(deadline_id IS NULL, 'pendingUpload', 'read')
     WHERE read_status = 'unread' AND (?1 IS NULL OR id = ?1) AND (?2 IS NULL OR deadline_id = ?2)`,
    [alertId ?? null, deadlineId ?? null],
  );
}

/** Returns the ids of alerts that are read on this phone and still unread on the server. */
export async function listPendingReadIds(database: SqlExecutor, limit: number): Promise<string[]> {
  const rows = await database.getAllAsync<{ id: string }>(
    "SELECT id FROM alerts WHERE read_status = 'pendingUpload' LIMIT ?",
    [limit],
  );
  return rows.map(({ id }) => id);
}

export async function markReadUploaded(database: SqlExecutor, alertId: string): Promise<void> {
  await database.runAsync("UPDATE alerts SET read_status = 'read' WHERE id = ?", [alertId]);
}
