import type { MonitoringState } from '../../domain/alerts/monitoringState';
import type { SqlExecutor } from './database';

export async function readMonitoringState(database: SqlExecutor): Promise<MonitoringState> {
  const [row] = await database.getAllAsync<{ stateJson: string }>(
    'SELECT json_group_object(key, json(value_json)) AS stateJson FROM monitoring_state',
    [],
  );
  return JSON.parse(row!.stateJson) as MonitoringState;
}

/** Replaces the fields that `changes` holds, and keeps the others. */
export async function updateMonitoringState(
  database: SqlExecutor,
  changes: MonitoringState,
): Promise<void> {
  await database.runAsync(
    'INSERT OR REPLACE INTO monitoring_state SELECT key, value FROM json_each(?)',
    [JSON.stringify(changes)],
  );
}
