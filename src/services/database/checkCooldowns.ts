import { getQueryKey } from '../../domain/monitor/checkRequests';
import type { CheckRequest } from '../../domain/monitor/checks';
import type { SqlExecutor } from './database';

const COOLDOWN_MS = 60_000;

/**
 * Starts the cooldown of `request` and returns 0, or returns the seconds left of a running one.
 * Another query key resets it, and so does a clock that was set back.
 */
export async function startCooldown(
  database: SqlExecutor,
  request: CheckRequest,
  nowMs: number,
): Promise<number> {
  const { changes } = await database.runAsync(
    `INSERT INTO check_cooldowns (kind, query_key, started_at_ms) VALUES (?, ?, ?)
     ON CONFLICT DO UPDATE SET query_key = excluded.query_key, started_at_ms = excluded.started_at_ms
     WHERE query_key != excluded.query_key
       OR excluded.started_at_ms < started_at_ms
       OR excluded.started_at_ms >= started_at_ms + ?`,
    [request.kind, getQueryKey(request), nowMs, COOLDOWN_MS],
  );
  if (changes > 0) return 0;
  const [cooldown] = await database.getAllAsync<{ startedAtMs: number }>(
    'SELECT started_at_ms AS startedAtMs FROM check_cooldowns WHERE kind = ?',
    [request.kind],
  );
  return cooldown ? Math.ceil((cooldown.startedAtMs + COOLDOWN_MS - nowMs) / 1000) : 0;
}
