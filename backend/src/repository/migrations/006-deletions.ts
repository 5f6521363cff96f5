export const deletions = [
  `CREATE TABLE deletions (
     user_id text PRIMARY KEY,
     at timestamptz NOT NULL,
     household_id text,
     heir_id text
   )`,
  `CREATE INDEX deletions_by_time ON deletions (at)`,

  `CREATE TABLE erasures (
     space text NOT NULL REFERENCES spaces ON DELETE CASCADE,
     user_id text NOT NULL,
     at timestamptz NOT NULL,
     done_seq bigint,
     counts json NOT NULL DEFAULT '{}',
     PRIMARY KEY (space, user_id)
   )`,
  `CREATE INDEX erasures_unfinished ON erasures (user_id) WHERE done_seq IS NOT NULL`,
  `CREATE INDEX records_by_member ON records (created_by, space) WHERE created_by <> space`,

  `CREATE TABLE origin (fingerprint text, claims integer NOT NULL)`,
  `INSERT INTO origin VALUES (NULL, 0)`,
];
