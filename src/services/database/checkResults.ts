import keyBy from 'lodash/keyBy';

import type { CheckResult, SavedResults, Ticket, TicketsResult } from '../../domain/monitor/checks';
import type { SavedTicket } from '../../domain/monitor/ticketHistory';
import type { SqlExecutor } from './database';

export async function readCheckResults(
  database: SqlExecutor,
  queryKeys: readonly string[],
): Promise<SavedResults> {
  const rows = await database.getAllAsync<{ rawJson: string }>(
    `SELECT raw_json AS rawJson FROM check_results
     WHERE query_key IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(queryKeys)],
  );
  const results = rows.map(({ rawJson }) => JSON.parse(rawJson) as CheckResult);
  return keyBy(results, 'kind');
}

/** Saves `result` and its tickets, unless the saved result for its query key is as recent. */
export async function writeCheckResult(
  transaction: SqlExecutor,
  result: CheckResult,
): Promise<void> {
  const { changes } = await transaction.runAsync(
    `INSERT INTO check_results (query_key, checked_at_ms, first_checked_at, raw_json)
     VALUES (?, ?, ?, ?)
     ON CONFLICT DO UPDATE SET checked_at_ms = excluded.checked_at_ms, raw_json = excluded.raw_json
     WHERE excluded.checked_at_ms > checked_at_ms`,
    [result.queryKey, Date.parse(result.checkedAt), result.checkedAt, JSON.stringify(result)],
  );
  if (changes > 0 && result.kind === 'tickets') await writeTickets(transaction, result);
}

async function writeTickets(transaction: SqlExecutor, result: TicketsResult): Promise<void> {
  await transaction.runAsync(
    `INSERT INTO tickets (query_key, plate, summons_number, first_seen_at, last_seen_at, raw_json)
     SELECT query_key, ?, ticket.value ->> 'summonsNumber', ?, ?, ticket.value
     FROM check_results, json_each(raw_json, '$.tickets') AS ticket
     WHERE query_key = ?
     ON CONFLICT DO UPDATE SET last_seen_at = excluded.last_seen_at, raw_json = excluded.raw_json`,
    [result.plate, result.checkedAt, result.checkedAt, result.queryKey],
  );
}

/** A medallion keeps its query key when it moves to another car, so `plate` is matched too. */
export async function readTickets(
  database: SqlExecutor,
  { queryKey, plate }: Pick<TicketsResult, 'queryKey' | 'plate'>,
): Promise<SavedTicket[]> {
  const rows = await database.getAllAsync<{
    rawJson: string;
    firstSeenAt: string;
    lastSeenAt: string;
    firstCheckedAt: string;
  }>(
    `SELECT tickets.raw_json AS rawJson, first_seen_at AS firstSeenAt, last_seen_at AS lastSeenAt,
       first_checked_at AS firstCheckedAt
     FROM tickets JOIN check_results USING (query_key)
     WHERE query_key = ? AND plate = ?`,
    [queryKey, plate],
  );
  return rows.map(({ rawJson, firstSeenAt, lastSeenAt, firstCheckedAt }) => ({
    ...(JSON.parse(rawJson) as Ticket),
    firstSeenAt,
    lastSeenAt,
    isBaseline: firstSeenAt === firstCheckedAt,
  }));
}
