/** Triggers keep each space's size, so that no writer can forget to. A row goes only with its space. */
export const limits = [
  `ALTER TABLE sessions ADD COLUMN used_at timestamptz NOT NULL DEFAULT now()`,

  `CREATE TABLE receipts (
     hash text PRIMARY KEY,
     user_id text NOT NULL REFERENCES users ON DELETE CASCADE
   )`,
  `CREATE INDEX receipts_by_user ON receipts (user_id)`,

  // 200 bytes stand for the rest of a row as a pull sends it.
  `CREATE FUNCTION record_bytes(id text, data json, stamps json) RETURNS integer
   LANGUAGE sql IMMUTABLE AS $$
     SELECT 200 + octet_length(id)
       + coalesce(octet_length(data::text), 0) + coalesce(octet_length(stamps::text), 0)
   $$`,
  `ALTER TABLE spaces ADD COLUMN bytes bigint NOT NULL DEFAULT 0`,
  `UPDATE spaces SET bytes = (
     SELECT coalesce(sum(record_bytes(records.id, data, stamps)), 0) FROM records WHERE space = spaces.id
   )`,
  `CREATE FUNCTION count_bytes() RETURNS trigger LANGUAGE plpgsql AS $$
   BEGIN
     UPDATE spaces SET bytes = bytes + TG_ARGV[0]::integer * total
     FROM (SELECT space, sum(record_bytes(id, data, stamps)) AS total FROM counted GROUP BY space) AS sums
     WHERE id = space;
     RETURN NULL;
   END $$`,
  `CREATE TRIGGER count_added AFTER INSERT ON records
   REFERENCING NEW TABLE AS counted EXECUTE FUNCTION count_bytes('1')`,
  `CREATE TRIGGER count_changed AFTER UPDATE ON records
   REFERENCING NEW TABLE AS counted EXECUTE FUNCTION count_bytes('1')`,
  `CREATE TRIGGER count_replaced AFTER UPDATE ON records
   REFERENCING OLD TABLE AS counted EXECUTE FUNCTION count_bytes('-1')`,
];
