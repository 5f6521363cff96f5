import { type ChangeRange, FORMAT, type SyncPage, type SyncRow } from '@evcek/core';
import type { Overview } from '../../repository/overviewRepository';
import type { SpaceHead, StoredRow } from '../../repository/spaceRepository';
import type { Repositories, Store } from '../../repository/store';
import type { Caller } from '../context';
import { householdRecordOf } from '../householdRecord';
import { Refusal } from '../refusal';
import { hashOf } from '../secrets';
import { userRecordOf } from '../userRecord';
import { type Cursor, encodeCursor } from './cursor';

const PAGE = { rows: 2000, bytes: 1024 * 1024 };

export const syncRowOf = (row: StoredRow & { inBackup?: boolean | null }): SyncRow => ({
  space: row.space,
  kind: row.kind,
  id: row.id,
  updatedAt: new Date(row.stamp).toISOString(),
  stamps: row.stamps ?? undefined,
  deleted: row.data === null,
  data: row.data,
  createdBy: row.createdBy,
  inBackup: row.inBackup ? true : undefined,
});

/** An app would drop the fields of a later format, so it gets none of the caller's spaces. */
export function requireFormat({ format }: Caller, heads: readonly Pick<SpaceHead, 'format'>[]) {
  if (heads.some(head => head.format > format)) throw new Refusal('updateRequired');
}

interface Reader {
  caller: Caller;
  since?: Cursor;
  /** Changes that the caller already has. They count only where they follow the cursor at once. */
  skip: ChangeRange[];
}

/** The session may have ended since the request began. */
export async function readAccountAgain({ overviews }: Repositories, { sessionHash }: Caller) {
  const account = await overviews.bySession(sessionHash);
  if (!account) throw new Refusal('unauthorised');
  if (!account.inOriginalDatabase) throw new Refusal('serverPaused');
  return account;
}

/** How far the reader has come in each of the account's spaces, their own first. */
function positionIn(account: Overview, { caller, since, skip }: Reader) {
  requireFormat(caller, account.heads);

  const feeds = account.heads.map(({ id, lastSeq }) => {
    const name = id === account.id ? id : (account.membershipId ?? '');
    const read = since?.read[name] ?? 0;
    const skipped = skip.find(({ space, after }) => space === id && after === read);
    return { space: id, name, read: skipped?.upTo ?? read, last: lastSeq };
  });
  const reset =
    !!since && (since.epoch !== account.epoch || feeds.some(({ read, last }) => read > last));
  return { account, reset, feeds: reset ? feeds.map(feed => ({ ...feed, read: 0 })) : feeds };
}
type Position = ReturnType<typeof positionIn>;

const viewOf = (account: Overview, now: Date) => ({
  user: userRecordOf(account, now),
  household: householdRecordOf(account, now),
  erasures: account.erasures.map(erasure => ({
    ...erasure,
    at: new Date(erasure.at).toISOString(),
  })),
});

async function pageFrom({ spaces }: Repositories, { account, reset, feeds }: Position, now: Date) {
  const rows: SyncRow[] = [];
  const read: Cursor['read'] = {};
  const room = { ...PAGE };
  let remaining = 0;
  for (const feed of feeds) {
    const fits = remaining === 0 && room.rows > 0 && room.bytes > 0;
    const changes =
      feed.read < feed.last && fits ? await spaces.changesAfter(feed.space, feed.read, room) : [];
    const reached = changes.at(-1)?.seq ?? feed.read;
    rows.push(...changes.map(syncRowOf));
    room.rows -= changes.length;
    room.bytes -= changes.at(-1)?.bytesSoFar ?? 0;
    read[feed.name] = reached;
    remaining += feed.last - reached;
  }

  const view = viewOf(account, now);
  const seen = hashOf(JSON.stringify(view)).slice(0, 12);
  const cursor = encodeCursor({ epoch: account.epoch, read, seen });
  return { ...view, rows, cursor, more: remaining > 0, remaining, reset, format: FORMAT };
}

/**
 * The next changes in the caller's spaces. Membership and both spaces are read at one moment, so a
 * page never shows half a move. With no rows to read, one statement is that moment.
 */
export function readPage(
  store: Store,
  account: Overview,
  reader: Reader,
  now: Date
): Promise<Omit<SyncPage, 'serverTime'>> {
  const position = positionIn(account, reader);
  const isCurrent = position.feeds.every(({ read, last }) => read === last);
  if (isCurrent) return pageFrom(store, position, now);
  return store.snapshot(async repositories => {
    const current = await readAccountAgain(repositories, reader.caller);
    return pageFrom(repositories, positionIn(current, reader), now);
  });
}
