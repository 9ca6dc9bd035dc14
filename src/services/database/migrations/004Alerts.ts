export const alertsMigration = `
  CREATE TABLE alerts (
    id TEXT PRIMARY KEY,
    created_at_ms INTEGER NOT NULL,
    deadline_id TEXT,
    read_status TEXT NOT NULL CHECK (read_status IN ('unread', 'pendingUpload', 'read')),
    raw_json TEXT NOT NULL
  );
  CREATE INDEX alerts_by_creation_time ON alerts (created_at_ms DESC);
  CREATE INDEX alerts_by_read_status ON alerts (read_status);
  CREATE TABLE monitoring_state (
    key TEXT PRIMARY KEY,
    value_json TEXT
  )
`;
