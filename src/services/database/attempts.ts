import type { QuestionStatistics, StatisticsByQuestionId } from '../../domain/exam/progress';
import type { GradedAnswer } from '../../domain/exam/score';
import type { SqlExecutor } from './database';

interface AttemptBatch {
  answers: readonly GradedAnswer[];
  /** The id of the mock exam, or null for practice. */
  sessionId: string | null;
  attemptedAt: string;
}

/** Inserts one attempt for each answer that has a `chosenIndex`. */
export async function insertAttempts(
  database: SqlExecutor,
  { answers, sessionId, attemptedAt }: AttemptBatch,
  generateId: () => string,
): Promise<void> {
  const attempts = answers
    .filter((answer) => answer.chosenIndex !== null)
    .map((answer) => ({ ...answer, id: generateId() }));
  await database.runAsync(
    `INSERT INTO attempts
       (id, question_id, category, chosen_index, is_correct, mode, session_id, attempted_at)
     SELECT value ->> 'id', value ->> 'questionId', value ->> 'category',
            value ->> 'chosenIndex', value ->> 'isCorrect', ?, ?, ?
     FROM json_each(?)`,
    [sessionId === null ? 'practice' : 'mock', sessionId, attemptedAt, JSON.stringify(attempts)],
  );
}

/** The query returns one JSON value, which is faster to read than a row for each question. */
export async function readStatistics(database: SqlExecutor): Promise<StatisticsByQuestionId> {
  // SQLite takes the non-aggregate columns from the row that max() selects: the latest attempt.
  const [row] = await database.getAllAsync<{ entries: string }>(
    `SELECT json_group_array(json_array(question_id, json_object(
              'category', category,
              'totalCount', total_count,
              'correctCount', correct_count,
              'lastAttemptedAt', attempted_at,
              'isLastAttemptCorrect', json(iif(is_correct, 'true', 'false'))
            ))) AS entries
     FROM (SELECT question_id, count(*) AS total_count, sum(is_correct) AS correct_count,
                  max(sequence_number), category, attempted_at, is_correct
           FROM attempts GROUP BY question_id)`,
    [],
  );
  return new Map(JSON.parse(row!.entries) as [string, QuestionStatistics][]);
}
