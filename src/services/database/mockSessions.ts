import type { MockResult, MockSession, MockSummary } from '../../domain/exam/mockSession';
import { calculateScore, type GradedAnswer } from '../../domain/exam/score';
import { insertAttempts } from './attempts';
import type { Database, SqlExecutor, SqlValue } from './database';

/** `Value` as a row, in which the `JsonKey` columns are JSON text. */
type JsonRow<Value, JsonKey extends keyof Value> = Omit<Value, JsonKey> & Record<JsonKey, string>;

function serializeProgress(session: MockSession): SqlValue[] {
  return [
    JSON.stringify(session.questionIds),
    JSON.stringify(session.answers),
    JSON.stringify(session.flaggedIds),
    session.currentIndex,
    session.elapsedMs,
  ];
}

/** Replaces the unfinished session, so that at most one exists. */
export function insertMockSession(database: Database, session: MockSession): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.runAsync('DELETE FROM mock_sessions WHERE submitted_at IS NULL', []);
    await transaction.runAsync(
      `INSERT INTO mock_sessions
         (question_ids, answers, flagged_ids, current_index, elapsed_ms, id, started_at)
       VALUES (?, ?, ?, ?, ?, ?, ?)`,
      [...serializeProgress(session), session.id, session.startedAt],
    );
  });
}

/** Writes all answers, so a successful write also recovers those of an earlier failed one. */
export async function updateMockSession(
  database: SqlExecutor,
  session: MockSession,
): Promise<void> {
  await database.runAsync(
    `UPDATE mock_sessions
     SET question_ids = ?, answers = ?, flagged_ids = ?, current_index = ?, elapsed_ms = ?
     WHERE id = ? AND submitted_at IS NULL`,
    [...serializeProgress(session), session.id],
  );
}

export async function updateElapsedTime(
  database: SqlExecutor,
  sessionId: string,
  elapsedMs: number,
): Promise<void> {
  await database.runAsync(
    'UPDATE mock_sessions SET elapsed_ms = ? WHERE id = ? AND submitted_at IS NULL',
    [elapsedMs, sessionId],
  );
}

export async function readUnfinishedSession(database: SqlExecutor): Promise<MockSession | null> {
  const [row] = await database.getAllAsync<
    JsonRow<MockSession, 'questionIds' | 'answers' | 'flaggedIds'>
  >(
    `SELECT id, question_ids AS questionIds, answers, flagged_ids AS flaggedIds,
            current_index AS currentIndex, elapsed_ms AS elapsedMs, started_at AS startedAt
     FROM mock_sessions WHERE submitted_at IS NULL`,
    [],
  );
  if (!row) return null;
  return {
    ...row,
    questionIds: JSON.parse(row.questionIds) as string[],
    answers: JSON.parse(row.answers) as MockSession['answers'],
    flaggedIds: JSON.parse(row.flaggedIds) as string[],
  };
}

/** Saves `result` and its attempts. A repeated submission of the same session changes nothing. */
export function saveMockResult(
  database: Database,
  { id, answers, elapsedMs, submittedAt }: MockResult,
  generateId: () => string,
): Promise<void> {
  const { correctCount, totalCount } = calculateScore(answers);
  return database.runTransaction(async (transaction) => {
    const { changes } = await transaction.runAsync(
      `UPDATE mock_sessions
       SET submitted_at = ?, elapsed_ms = ?, correct_count = ?, total_count = ?, graded_answers = ?
       WHERE id = ? AND submitted_at IS NULL`,
      [submittedAt, elapsedMs, correctCount, totalCount, JSON.stringify(answers), id],
    );
    if (changes === 0) return;
    const batch = { answers, sessionId: id, attemptedAt: submittedAt };
    await insertAttempts(transaction, batch, generateId);
  });
}

export async function readMockResult(
  database: SqlExecutor,
  sessionId: string,
): Promise<MockResult> {
  const [row] = await database.getAllAsync<JsonRow<MockResult, 'answers'>>(
    `SELECT id, graded_answers AS answers, elapsed_ms AS elapsedMs, submitted_at AS submittedAt
     FROM mock_sessions WHERE id = ? AND submitted_at IS NOT NULL`,
    [sessionId],
  );
  if (!row) throw new Error(`No submitted mock exam has sessionId "${sessionId}".`);
  return { ...row, answers: JSON.parse(row.answers) as GradedAnswer[] };
}

/** Returns the submitted mock exams, newest first. */
export function listMockSummaries(database: SqlExecutor): Promise<MockSummary[]> {
  return database.getAllAsync<MockSummary>(
    `SELECT id, correct_count AS correctCount, total_count AS totalCount,
            elapsed_ms AS elapsedMs, submitted_at AS submittedAt
     FROM mock_sessions WHERE submitted_at IS NOT NULL ORDER BY submitted_at DESC`,
    [],
  );
}
