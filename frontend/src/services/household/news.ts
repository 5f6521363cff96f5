import type { SyncPage, User } from '@evcek/core';
import { z } from 'zod';
import { defineFact } from '../database/facts';
import type { RecordWriter } from '../database/recordWriter';
import type { Sql } from '../database/sqlDriver';
import { heldHousehold, writeIfChanged } from '../sync/syncFacts';

const changeSchema = z.enum(['removed', 'closed', 'owner', 'premiumEnded']);
export type StandingChange = z.infer<typeof changeSchema>;

const erasureSchema = z.object({
  userId: z.string(),
  /** The server keeps no name, so there is none for someone who had already left. */
  name: z.string().nullable(),
  transactions: z.int(),
  holdings: z.int(),
  read: z.boolean(),
});
export type ErasureNews = z.infer<typeof erasureSchema>;

/** What happened to the user's household without their doing. Each item stays until it is read. */
const news = defineFact(
  'householdNews',
  z.object({ changes: z.array(changeSchema), erasures: z.array(erasureSchema) }),
  { changes: [], erasures: [] }
);

/** Compares a page with what the phone held before it, so it runs before the page is saved. */
export async function gatherNews(writer: RecordWriter, page: SyncPage, user: User) {
  const before = await heldHousehold.read(writer);
  const known = await news.read(writer);
  const after = page.household;
  const owned = before?.ownerId === user.id;
  // A household on hold after a restore of the server has its own line.
  const ended = before !== null && !before.onHold && !page.reset;

  const happened = {
    removed: ended && !owned,
    closed: ended && owned,
    owner: before?.id === after?.id && !owned,
    premiumEnded: user.isPremium,
  };
  const holds = {
    removed: !after,
    closed: !after,
    owner: after?.ownerId === user.id,
    premiumEnded: !page.user.isPremium,
  };
  const changes = changeSchema.options.filter(
    change => holds[change] && (happened[change] || known.changes.includes(change))
  );

  const erasures = (page.erasures ?? []).map(({ userId, counts }) => ({
    userId,
    name: before?.members.find(({ id }) => id === userId)?.name ?? null,
    read: false,
    ...known.erasures.find(erasure => erasure.userId === userId),
    transactions: counts.transaction ?? 0,
    holdings: counts.holding ?? 0,
  }));

  // Parsing puts the fields in their stored order, so that nothing is written if nothing is new.
  const next = { changes, erasures: erasureSchema.array().parse(erasures) };
  if (await writeIfChanged(writer, news, next)) writer.touch('household');
}

export async function selectUnreadNews(sql: Sql) {
  const { changes, erasures } = await news.read(sql);
  return { changes, erasures: erasures.filter(({ read }) => !read) };
}

/** With `only`, the rest stays unread. A deleted member's name is kept no longer than needed. */
export async function markNewsRead(writer: RecordWriter, only?: StandingChange) {
  const { changes, erasures } = await news.read(writer);
  await news.write(
    writer,
    only
      ? { changes: changes.filter(change => change !== only), erasures }
      : { changes: [], erasures: erasures.map(erasure => ({ ...erasure, name: null, read: true })) }
  );
  writer.touch('household');
}
