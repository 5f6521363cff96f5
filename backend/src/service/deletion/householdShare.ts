/** Which of a deleted account's rows a household keeps. */
import {
  deletedAt,
  type Kind,
  type KindData,
  placedOver,
  stampsOfEdit,
  type Transaction,
  upgraded,
} from '@evcek/core';
import { keyOf, type SpaceRepository, type StoredRow } from '../../repository/spaceRepository';

/** The household's, whoever made them. */
const JOINT_KINDS: Kind[] = [
  'category',
  'template',
  'reminder',
  'skip',
  'goal',
  'contribution',
  'budget',
];

interface Erasing {
  space: string;
  userId: string;
  /** The cards and plans on which another member has entered or paid a row. */
  usedByOthers: Set<string>;
  now: Date;
}

/** A statement and a card payment name their card as a transaction does. */
const fieldsOf = (row: StoredRow) => (row.data ?? {}) as Partial<Transaction>;

function billKeysOf(row: StoredRow) {
  const { templateId, reminderId } = fieldsOf(row);
  const key = (kind: Kind, id?: string | null) => (id ? [{ space: row.space, kind, id }] : []);
  return [...key('template', templateId), ...key('reminder', reminderId)];
}

/** What is to replace the row, if anything. */
function replacementOf(row: StoredRow, bill: StoredRow | undefined, erasing: Erasing) {
  const { userId, usedByOthers, now } = erasing;
  const { realisedBy = userId, cardId, instalment, note } = fieldsOf(row);
  // What another member paid becomes theirs.
  if (realisedBy !== userId) return placedOver({ ...row, createdBy: realisedBy }, row);

  const joint = bill ?? [row.id, cardId, instalment?.planId].some(id => id && usedByOthers.has(id));
  // With no creator the tombstone is final: a phone that still holds the row cannot write over it.
  if (!joint) return { ...deletedAt(row, now.getTime()), createdBy: null };

  // Without this row a paid month would fall due again, or a debt would be wrong. Only its words go.
  const title = (bill?.data as KindData['template' | 'reminder'] | null | undefined)?.title ?? '';
  if (!note || note === title) return undefined;
  const stamps = stampsOfEdit({ by: 'person', clock: now.getTime() }, ['note'], row);
  return { ...row, ...stamps, data: { ...fieldsOf(row), note: title } };
}

/** Decides on some of the user's rows in a household, and returns the live ones that it erased. */
export async function eraseAmong(spaces: SpaceRepository, stored: StoredRow[], erasing: Erasing) {
  const rows = stored.filter(row => !JOINT_KINDS.includes(row.kind)).map(upgraded);
  const bills = await spaces.find(rows.flatMap(billKeysOf));
  const replacements = rows.map(row => {
    const [bill] = billKeysOf(row).flatMap(key => bills.get(keyOf(key)) ?? []);
    return replacementOf(row, bill, erasing);
  });
  await spaces.append(
    erasing.space,
    replacements.filter(row => row !== undefined)
  );
  return rows.filter((row, index) => row.data && replacements[index]?.data === null);
}
