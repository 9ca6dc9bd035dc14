import type { QuestionStatistics, StatisticsByQuestionId } from '../../domain/exam/progress';
import type { GradedAnswer } from '../../domain/exam/score';
import type { SqlExecutor } from './database';

interface AttemptBatch {
  answers: readonly GradedAnswer[];
  /** The id of the mock exam, or null for practice. */
  sessionId: string | null;
  attemptedAt: string;
}

interface StatisticsRow extends Omit<QuestionStatistics, 'isLastAttemptCorrect'> {
  questionId: string;
  isLastAttemptCorrect: number;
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

export async function readStatistics(database: SqlExecutor): Promise<StatisticsByQuestionId> {
  // SQLite takes the non-aggregate columns from the row that max() selects: the latest attempt.
  const rows = await database.getAllAsync<StatisticsRow>(
    `SELECT question_id AS questionId, count(*) AS totalCount, sum(is_correct) AS correctCount,
            max(sequence_number), category, attempted_at AS lastAttemptedAt,
            is_correct AS isLastAttemptCorrect
     FROM attempts GROUP BY question_id`,
    [],
  );
  return new Map(
    rows.map((row) => [
      row.questionId,
      {
        category: row.category,
        totalCount: row.totalCount,
        correctCount: row.correctCount,
        lastAttemptedAt: row.lastAttemptedAt,
        isLastAttemptCorrect: row.isLastAttemptCorrect === 1,
      },
    ]),
  );
}
