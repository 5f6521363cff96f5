/** Every synced row of every kind, and the account's own small facts. */
export const records = `
CREATE TABLE records (
  seq INTEGER PRIMARY KEY,
  kind TEXT NOT NULL,
  id TEXT NOT NULL,
  scope TEXT NOT NULL,
  stamp INTEGER NOT NULL,
  confirmedStamp INTEGER,
  queued INTEGER NOT NULL,
  createdBy TEXT,
  data TEXT,
  folded TEXT,
  UNIQUE (kind, id, scope)
);
CREATE INDEX records_queued ON records (kind) WHERE queued;

CREATE TABLE facts (name TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID;
`;
