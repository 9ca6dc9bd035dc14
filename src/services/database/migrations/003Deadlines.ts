export const deadlinesMigration = `
  CREATE TABLE deadlines (
    id TEXT PRIMARY KEY NOT NULL,
    type TEXT NOT NULL,
    title TEXT NOT NULL,
    due_date TEXT NOT NULL,
    notes TEXT,
    reminder_offsets_json TEXT NOT NULL,
    suggestion_key TEXT UNIQUE,
    completed_at TEXT,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
  );

  CREATE TABLE handled_suggestions (suggestion_key TEXT PRIMARY KEY NOT NULL)
`;
