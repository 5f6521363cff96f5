import type { Sql } from '../database/sqlDriver';

/** Names the cards and properties that rows point at. One that the user cannot see has no name. */
export async function selectLinkNames(sql: Sql) {
  const found = await sql.query<{ id: string; name: string }>(
    `SELECT id, data ->> 'name' AS name FROM records
     WHERE kind IN ('card', 'holding') AND name IS NOT NULL`
  );
  const names = new Map(found.map(({ id, name }) => [id, name]));
  return (id = '') => names.get(id);
}
