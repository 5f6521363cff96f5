import { isDeepStrictEqual } from 'node:util';
import type { ChangeRange, PushedRow } from '@evcek/core';
import { keyOf, type SpaceHead, type StoredRow } from '../../repository/spaceRepository';
import type { Repositories } from '../../repository/store';
import type { Caller, ServerContext } from '../context';
import { Refusal } from '../refusal';
import { withSpacesLocked } from '../spaceLocks';
import { requireFormat, syncRowOf } from './page';
import { judge } from './verdicts';

const bytesOf = (heads: readonly SpaceHead[]) => heads.reduce((sum, head) => sum + head.bytes, 0);

/** A full account can still push what makes it no larger, so that deleting makes room. */
async function requireRoom({ spaces }: Repositories, before: SpaceHead[], limit: number) {
  if (bytesOf(before) < limit) return;
  const after = await spaces.heads(before.map(head => head.id));
  if (bytesOf(after) > bytesOf(before)) throw new Refusal('accountFull');
}

/**
 * After a restore, a member's phone can bring back rows whose creator has been deleted. They are
 * queued to be erased like the rest. Returns those creators.
 */
async function eraseAgain({ deletions }: Repositories, head: SpaceHead, returned: StoredRow[]) {
  const deleted: string[] = [];
  for (const userId of new Set(returned.flatMap(row => row.createdBy ?? []))) {
    const at = (await deletions.of(userId))?.at;
    if (!at) continue;
    await deletions.queueErasure({ space: head.id, userId, at, doneSeq: head.lastSeq });
    deleted.push(userId);
  }
  return deleted;
}

const isAsOffered = (stored: StoredRow, offer: PushedRow | undefined) =>
  stored.createdBy === offer?.createdBy &&
  stored.stamp === Date.parse(offer.updatedAt) &&
  isDeepStrictEqual(stored.stamps ?? null, offer.stamps ?? null) &&
  isDeepStrictEqual(stored.data, offer.data ?? null);

export const storePush = (
  { store, now, accountLimitBytes }: ServerContext,
  caller: Caller,
  rows: (PushedRow | null)[]
) =>
  withSpacesLocked(store, caller.user.id, async (repositories, account, heads) => {
    requireFormat(caller, heads);
    const { spaces } = repositories;
    const { id: userId, householdId } = account;
    const offers = rows
      .filter(row => row !== null)
      .filter(row => heads.some(({ id }) => id === row.space));
    const offered = new Map(offers.map(row => [keyOf(row), row]));
    const held = await spaces.find(offers);
    const known = new Set(held.keys());
    const restoredAt = (await spaces.epoch()).startedAt.getTime();
    const pusher = { userId, householdId, restoredAt, now: now().getTime() };
    const { verdicts, accepted } = judge(rows, held, pusher);

    const deletedCreators: string[] = [];
    const unaltered: ChangeRange[] = [];
    for (const head of heads) {
      const changes = accepted.filter(row => row.space === head.id);
      if (changes.length === 0) continue;
      await spaces.append(head.id, changes, caller.format);
      if (changes.every(row => isAsOffered(row, offered.get(keyOf(row))))) {
        unaltered.push({
          space: head.id,
          after: head.lastSeq,
          upTo: head.lastSeq + changes.length,
        });
      }
      const returned = changes.filter(row => row.createdBy !== userId && !known.has(keyOf(row)));
      deletedCreators.push(...(await eraseAgain(repositories, head, returned)));
    }
    await requireRoom(repositories, heads, accountLimitBytes);

    const results = verdicts.map(({ status, winner }) => ({
      status,
      winner: winner && syncRowOf(winner),
    }));
    return { results, unaltered, deletedCreators };
  });
