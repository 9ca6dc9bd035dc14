import type { Deadline } from '../../domain/deadlines/deadline';
import type { Database, SqlExecutor } from './database';

type DeadlineRow = Omit<Deadline, 'reminderOffsetsDays'> & { reminderOffsetsJson: string };

export async function listDeadlines(database: SqlExecutor): Promise<Deadline[]> {
  const rows = await database.getAllAsync<DeadlineRow>(
    `SELECT id, type, title, due_date AS dueDate, notes,
       reminder_offsets_json AS reminderOffsetsJson, suggestion_key AS suggestionKey,
       completed_at AS completedAt, created_at AS createdAt, updated_at AS updatedAt
     FROM deadlines`,
    [],
  );
  return rows.map(({ reminderOffsetsJson, ...fields }) => ({
    ...fields,
    reminderOffsetsDays: JSON.parse(reminderOffsetsJson) as number[],
  }));
}

/** Inserts `deadline`, or replaces the row that has its id or its suggestion key. */
export function saveDeadline(database: Database, deadline: Deadline): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.runAsync(
      `INSERT OR REPLACE INTO deadlines (id, type, title, due_date, notes, reminder_offsets_json,
         suggestion_key, completed_at, created_at, updated_at)
       VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
      [
        deadline.id,
        deadline.type,
        deadline.title,
        deadline.dueDate,
        deadline.notes,
        JSON.stringify(deadline.reminderOffsetsDays),
        deadline.suggestionKey,
        deadline.completedAt,
        deadline.createdAt,
        deadline.updatedAt,
      ],
    );
    if (deadline.suggestionKey) await markSuggestionHandled(transaction, deadline.suggestionKey);
  });
}

export async function deleteDeadline(database: SqlExecutor, deadlineId: string): Promise<void> {
  await database.runAsync('DELETE FROM deadlines WHERE id = ?', [deadlineId]);
}

/** Returns the keys of the suggestions that the user has added or dismissed. */
export async function listHandledSuggestionKeys(database: SqlExecutor): Promise<string[]> {
  const rows = await database.getAllAsync<{ suggestionKey: string }>(
    'SELECT suggestion_key AS suggestionKey FROM handled_suggestions',
    [],
  );
  return rows.map(({ suggestionKey }) => suggestionKey);
}

export async function markSuggestionHandled(
  database: SqlExecutor,
  suggestionKey: string,
): Promise<void> {
  await database.runAsync('INSERT OR IGNORE INTO handled_suggestions VALUES (?)', [suggestionKey]);
}

export async function markSuggestionUnhandled(
  database: SqlExecutor,
  suggestionKey: string,
): Promise<void> {
  await database.runAsync('DELETE FROM handled_suggestions WHERE suggestion_key = ?', [
    suggestionKey,
  ]);
}
