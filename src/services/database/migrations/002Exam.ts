export const examMigration = `
  CREATE TABLE mock_sessions (
    id TEXT PRIMARY KEY,
    started_at TEXT NOT NULL,
    submitted_at TEXT,
    elapsed_ms INTEGER NOT NULL,
    current_index INTEGER NOT NULL,
    correct_count INTEGER,
    total_count INTEGER,
    -- JSON values. They are last, so that listing the scores reads no overflow page.
    question_ids TEXT NOT NULL,
    answers TEXT NOT NULL,
    flagged_ids TEXT NOT NULL,
    graded_answers TEXT
  ) STRICT;
  CREATE INDEX mock_sessions_by_submission ON mock_sessions (submitted_at);

  CREATE TABLE attempts (
    sequence_number INTEGER PRIMARY KEY,
    id TEXT NOT NULL,
    question_id TEXT NOT NULL,
    category TEXT NOT NULL,
    chosen_index INTEGER NOT NULL,
    is_correct INTEGER NOT NULL,
    mode TEXT NOT NULL CHECK (mode IN ('practice', 'mock')),
    session_id TEXT,
    attempted_at TEXT NOT NULL
  ) STRICT;
  -- Covers the statistics query.
  CREATE INDEX attempts_by_question ON attempts (question_id, is_correct, attempted_at, category)
`;
