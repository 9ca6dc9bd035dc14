import keyBy from 'lodash/keyBy';

import type { CheckResult, SavedResults, Ticket, TicketsResult } from '../../domain/monitor/checks';
import type { TicketHistory } from '../../domain/monitor/ticketHistory';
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
  const { queryKey, checkedAt } = result;
  // A medallion keeps its query key when it moves to another plate, whose history starts anew.
  const ticketPlate = result.kind === 'tickets' ? result.plate : null;
  const { changes } = await transaction.runAsync(
    `INSERT INTO check_results (query_key, ticket_plate, checked_at_ms, first_checked_at, raw_json)
     VALUES (?, ?, ?, ?, ?)
     ON CONFLICT DO UPDATE SET ticket_plate = excluded.ticket_plate,
       checked_at_ms = excluded.checked_at_ms, raw_json = excluded.raw_json,
       first_checked_at =
         iif(ticket_plate IS excluded.ticket_plate, first_checked_at, excluded.first_checked_at)
     WHERE excluded.checked_at_ms > checked_at_ms`,
    [queryKey, ticketPlate, Date.parse(checkedAt), checkedAt, JSON.stringify(result)],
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

/** Skips the rows that the result already describes, which in a long history is nearly all. */
export async function readTicketHistory(
  database: SqlExecutor,
  { queryKey, plate, checkedAt }: TicketsResult,
): Promise<TicketHistory> {
  const [resultRow] = await database.getAllAsync<{ firstCheckedAt: string }>(
    `SELECT first_checked_at AS firstCheckedAt FROM check_results
     WHERE query_key = ? AND ticket_plate = ?`,
    [queryKey, plate],
  );
  const baselineAt = resultRow?.firstCheckedAt ?? checkedAt;
  const addedRows = await database.getAllAsync<{ summonsNumber: string; firstSeenAt: string }>(
    `SELECT summons_number AS summonsNumber, first_seen_at AS firstSeenAt FROM tickets
     WHERE query_key = ? AND plate = ? AND first_seen_at != ?`,
    [queryKey, plate, baselineAt],
  );
  const previousRows = await database.getAllAsync<{ rawJson: string; lastSeenAt: string }>(
    `SELECT raw_json AS rawJson, last_seen_at AS lastSeenAt FROM tickets
     WHERE query_key = ? AND plate = ? AND last_seen_at != ?`,
    [queryKey, plate, checkedAt],
  );
  return {
    baselineAt,
    firstSeenAtBySummons: new Map(addedRows.map((row) => [row.summonsNumber, row.firstSeenAt])),
    previousTickets: previousRows.map(({ rawJson, lastSeenAt }) => ({
      lastSeenAt,
      ...(JSON.parse(rawJson) as Ticket),
    })),
  };
}
