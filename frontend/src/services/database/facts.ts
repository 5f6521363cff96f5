import { z } from 'zod';
import type { Sql } from './sqlDriver';

/** A small value kept in the account's file, so that it changes in one transaction with the rows. */
export function defineFact<Value>(name: string, schema: z.ZodType<Value>, initial: Value) {
  return {
    async read(sql: Sql): Promise<Value> {
      const [row] = await sql.query<{ value: string }>('SELECT value FROM facts WHERE name = ?', [
        name,
      ]);
      return row ? schema.catch(initial).parse(JSON.parse(row.value)) : initial;
    },
    async write(sql: Sql, value: Value): Promise<void> {
      await sql.query('INSERT OR REPLACE INTO facts VALUES (?, ?)', [name, JSON.stringify(value)]);
    },
  };
}

/** Milliseconds to add to the phone's clock to get the server's. */
export const clockOffset = defineFact('clockOffset', z.int(), 0);

/** The id of the account whose rows the file holds. */
export const fileOwner = defineFact('owner', z.string().nullable(), null);
