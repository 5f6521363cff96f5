/** What becomes of a household's rows when a member goes or the household closes. */
import { type Kind, KINDS, kindsShared } from '@evcek/core';
import { keyOf, type SpaceRepository, type StoredRow } from '../repository/spaceRepository';

export interface Membership {
  householdId: string;
  userId: string;
}

const HANDOVER_BATCH = 2000;

async function tombstonesFor(
  spaces: SpaceRepository,
  { householdId, userId }: Membership,
  kinds: readonly Kind[],
  now: Date
) {
  const rows = await spaces.createdBy(householdId, userId, kinds);
  return rows.map(row => ({ ...row, stamp: Math.max(now.getTime(), row.stamp + 1), data: null }));
}

/** Takes back the copies that a member had published. */
export async function unpublishRowsOf(spaces: SpaceRepository, member: Membership, now: Date) {
  const tombstones = await tombstonesFor(spaces, member, kindsShared('published'), now);
  await spaces.append(member.householdId, tombstones);
}

/** The template or reminder that a row's id is derived from, or else the row itself. */
function sourceOf(row: StoredRow) {
  const [, prefix, id = ''] = /^(\w+):(.+):[\d-]+$/.exec(row.id) ?? [];
  return prefix === 'template' || prefix === 'reminder'
    ? ({ ...row, kind: prefix, id } as const)
    : row;
}

/**
 * Leaves final tombstones, which a phone that still holds the rows cannot write over. A payment of
 * another member's template or reminder is the household's, whoever happened to enter it.
 */
export async function eraseRowsOf(spaces: SpaceRepository, member: Membership, now: Date) {
  const kinds: Kind[] = ['transaction', ...kindsShared('published')];
  const tombstones = await tombstonesFor(spaces, member, kinds, now);
  const sources = await spaces.find(tombstones.map(sourceOf));
  const own = tombstones.filter(row => {
    const source = sources.get(keyOf(sourceOf(row))) ?? row;
    return source.createdBy === member.userId;
  });
  await spaces.append(
    member.householdId,
    own.map(row => ({ ...row, createdBy: null }))
  );
}

function replacesOwn(shared: StoredRow, own: StoredRow | undefined) {
  const { sharing } = KINDS[shared.kind];
  if (!shared.data || sharing === 'published') return false;
  return !own?.data || (sharing === 'moved' && shared.stamp > own.stamp);
}

/** Copies the household's rows to its owner, whose own budgets and categories stay as they are. */
export async function handRowsTo(spaces: SpaceRepository, { householdId, userId }: Membership) {
  let after: number | undefined = 0;
  while (after !== undefined) {
    const batch = await spaces.changesAfter(householdId, after, HANDOVER_BATCH);
    const copies = batch.map(row => ({ ...row, space: userId, createdBy: userId }));
    const held = await spaces.find(copies);
    const handed = copies.flatMap(copy => {
      const own = held.get(keyOf(copy));
      const stamp = Math.max(copy.stamp, (own?.stamp ?? 0) + 1);
      return replacesOwn(copy, own) ? [{ ...copy, stamp }] : [];
    });
    await spaces.append(userId, handed);
    after = batch.at(-1)?.seq;
  }
}
