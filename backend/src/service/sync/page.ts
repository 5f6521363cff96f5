import type { Account } from '../../repository/accountRepository';
import type { SpaceRepository, StoredRow } from '../../repository/spaceRepository';
import type { Cursor } from './cursor';

const PAGE_ROWS = 2000;

/** The next changes in the account's spaces. `spaces` must read from one snapshot. */
export async function readPage(spaces: SpaceRepository, account: Account, since?: Cursor) {
  const open = async (space: string, name: string) => ({
    space,
    name,
    read: since?.read[name] ?? 0,
    last: await spaces.lastSeq(space),
  });
  const { id, householdId, membershipId } = account;
  const feeds = [await open(id, id)];
  if (householdId && membershipId) feeds.push(await open(householdId, membershipId));

  const epoch = (await spaces.epoch()).id;
  const reset = !!since && (since.epoch !== epoch || feeds.some(({ read, last }) => read > last));

  const rows: StoredRow[] = [];
  const cursor: Cursor = { epoch, read: {} };
  let remaining = 0;
  for (const { space, name, read, last } of feeds) {
    const from = reset ? 0 : read;
    const room = PAGE_ROWS - rows.length;
    const changes = from < last && room > 0 ? await spaces.changesAfter(space, from, room) : [];
    const reached = changes.at(-1)?.seq ?? from;
    rows.push(...changes);
    cursor.read[name] = reached;
    remaining += last - reached;
  }
  return { rows, cursor, remaining, reset };
}
