import { householdSchema, KIND_NAMES } from '@evcek/core';
import { z } from 'zod';
import { defineFact } from '../database/facts';
import type { Sql } from '../database/sqlDriver';

export const pullCursor = defineFact('cursor', z.string().nullable(), null);

/** Whether a pull has ever reached its last page, so that the file holds the whole account. */
export const caughtUp = defineFact('caughtUp', z.boolean(), false);

/**
 * The household whose rows the file holds. It is `onHold` when a restore of the server ended the
 * membership: the rows then wait here, since this phone may have their only copy.
 */
export const heldHousehold = defineFact(
  'household',
  householdSchema.extend({ onHold: z.boolean() }).nullable(),
  null
);

/** Kinds in which a pull may have left rows at odds with each other. */
export const kindsToRepair = defineFact('unsettled', z.array(z.enum(KIND_NAMES)), []);

/** Says whether it wrote. A poll that brings nothing new must not touch the disk. */
export async function writeIfChanged<Value>(
  sql: Sql,
  fact: ReturnType<typeof defineFact<Value>>,
  value: Value
) {
  const changed = JSON.stringify(await fact.read(sql)) !== JSON.stringify(value);
  if (changed) await fact.write(sql, value);
  return changed;
}
