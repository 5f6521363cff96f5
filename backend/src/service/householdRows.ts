/** What becomes of a household's rows when a member goes or the household closes. */
import { deletedAt, KINDS, kindsShared, placedOver, RELATIONS, upgraded } from '@evcek/core';
import { keyOf, type SpaceRepository, type StoredRow } from '../repository/spaceRepository';

export interface Membership {
  householdId: string;
  userId: string;
}

const HANDOVER_BATCH = { rows: 1000, bytes: 1024 * 1024 };
const OWNING_KINDS = RELATIONS.filter(({ tie }) => tie === 'owner').map(({ kind }) => kind);

/** Takes back the copies that a member had published. */
export async function unpublishRowsOf(spaces: SpaceRepository, member: Membership, now: Date) {
  const { householdId, userId } = member;
  const published = await spaces.createdBy(householdId, userId, kindsShared('published'));
  await spaces.append(
    householdId,
    published.map(row => deletedAt(row, now.getTime()))
  );
}

function replacesOwn(shared: StoredRow, own: StoredRow | undefined) {
  const { sharing } = KINDS[shared.kind];
  if (sharing === 'published') return false;
  // By a goal's or card's tombstone, the phone finds what a former member left under it.
  if (!shared.data) return !own && OWNING_KINDS.includes(shared.kind);
  return !own?.data || (sharing === 'moved' && shared.stamp > own.stamp);
}

/** Copies the household's rows to its owner, whose own budgets and categories stay as they are. */
export async function handRowsTo(spaces: SpaceRepository, { householdId, userId }: Membership) {
  const [household] = await spaces.heads([householdId]);
  let after: number | undefined = 0;
  while (after !== undefined) {
    const batch = await spaces.changesAfter(householdId, after, HANDOVER_BATCH);
    const copies = batch.map(row => ({ ...row, space: userId, createdBy: userId }));
    const held = await spaces.find(copies);
    const handed = copies.flatMap(copy => {
      const own = held.get(keyOf(copy));
      return replacesOwn(copy, own) ? [placedOver(upgraded(copy), own)] : [];
    });
    await spaces.append(userId, handed, household?.format);
    after = batch.at(-1)?.seq;
  }
}
