/** What the users typed, dropped on purpose and were told, kept apart from the code under test. */
import { cellsOf, type Kind, rulesOf } from '@evcek/core';
import type { RawRecord } from '../../../src/services/database/records';
import type { SyncPhone } from '../support/syncPhone';

/** Every typed amount and text holds a number of its own from here up, by which it is traced. */
export const FIRST_MARK = 7_770_000;
const MARKS = /(?<![\w-])777\d{4}(?![\w-])/g;

interface Named {
  kind: Kind;
  id: string;
  data?: unknown;
}
export const nameOf = ({ kind, id }: Named) => `${kind} ${id}`;

/** Each traced value in a row, and that it is paid. Amounts that the app notes beside them are left out. */
export function valuesIn(row: Named): string[] {
  const text = JSON.stringify({
    ...(row.data as object),
    earlierAmounts: undefined,
    partOf: undefined,
  });
  const marks = [...(text.match(MARKS) ?? []), ...(text.includes('"realised"') ? ['paid'] : [])];
  return marks.map(mark => `${nameOf(row)} ${mark}`);
}

/**
 * No one types into a computed row, though its sum can look like a mark. Linking a reminder replaces
 * its amount with the template's, though the field keeps it.
 */
export function valuesInUse(row: RawRecord) {
  if (row.data && rulesOf(row.kind).isComputed?.(row.data)) return [];
  const isLinked = row.data && 'linkedTemplateId' in row.data && row.data.linkedTemplateId;
  return valuesIn(isLinked ? { ...row, data: { ...row.data, amountMinor: undefined } } : row);
}

/** The household's copy of a holding is no place to get a value back from. */
export const originalsOn = (phone: SyncPhone) =>
  phone.rows("data IS NOT NULL AND (kind <> 'holding' OR scope = 'personal')");

export interface Action {
  name: string;
  typed: string[];
  /** Values that the user had in sight and meant to replace or delete. */
  dropped: string[];
  /** The rows and tombstones that it wrote. */
  wrote: RawRecord[];
  /** How many changes of membership and restores its phone had heard of. */
  era: number;
  phone: SyncPhone;
}

export function createHistory() {
  const actions: Action[] = [];
  /** Values that a list offered back, and the rows of deletes that it said had lost. */
  const listed = new Set<string>();

  return {
    actions,
    listed,

    async noteLists(phone: SyncPhone) {
      const shown: Named[] = await phone.unsent.list();
      for (const { kind, id, data, cells, current } of await phone.clashes.list()) {
        const lost = cellsOf(kind, data);
        if (!data) listed.add(nameOf({ kind, id }));
        // A row that a part payment replaced is listed under that payment, and carries its own id.
        const typedInto = (data as { id?: string } | null)?.id ?? id;
        shown.push({
          kind,
          id: typedInto,
          data: current ? cells.map(cell => lost.get(cell)) : data,
        });
        // An amount typed into a reminder that was linked meanwhile is listed under its template.
        if (kind !== 'template' || !cells.includes('amountMinor')) continue;
        for (const reminder of await phone.rows(`data ->> 'linkedTemplateId' = '${id}'`))
          shown.push({ ...reminder, data: lost.get('amountMinor') });
      }
      for (const value of shown.flatMap(valuesIn)) listed.add(value);
    },
  };
}
