import { type Migration, sql } from 'kysely';
import { accounts } from './001-accounts';
import { spaces } from './002-spaces';
import { format2 } from './003-format-2';
import { priceIndex } from './004-price-index';
import { limits } from './005-limits';
import { deletions } from './006-deletions';
import { notices } from './007-notices';

const running = (statements: string[]): Migration => ({
  async up(db) {
    for (const statement of statements) await sql.raw(statement).execute(db);
  },
});

/** A released migration never changes. */
export const MIGRATIONS = {
  '001-accounts': accounts,
  '002-spaces': spaces,
  '003-format-2': format2,
  '004-price-index': priceIndex,
  '005-limits': running(limits),
  '006-deletions': running(deletions),
  '007-notices': running(notices),
};
