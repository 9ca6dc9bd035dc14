export const checksMigration = `
  CREATE TABLE check_results (
    query_key TEXT PRIMARY KEY,
    ticket_plate TEXT,
    checked_at_ms INTEGER NOT NULL,
    first_checked_at TEXT NOT NULL,
    raw_json TEXT NOT NULL
  );
  CREATE TABLE tickets (
    query_key TEXT NOT NULL REFERENCES check_results,
    plate TEXT NOT NULL,
    summons_number TEXT NOT NULL,
    first_seen_at TEXT NOT NULL,
    last_seen_at TEXT NOT NULL,
    raw_json TEXT NOT NULL,
    PRIMARY KEY (query_key, plate, summons_number)
  );
  CREATE TABLE check_cooldowns (
    kind TEXT PRIMARY KEY,
    query_key TEXT NOT NULL,
    started_at_ms INTEGER NOT NULL
  )
`;
