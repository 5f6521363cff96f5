import type { Account } from '../../repository/accountRepository';
import type { Deletion } from '../../repository/deletionRepository';
import type { Repositories } from '../../repository/store';
import type { StoreContext } from '../context';
import { NO_INVITE } from '../invites';

/**
 * Ends an account and hands its household to the heir, or ends that too. It only queues the rows
 * for the eraser, so it takes no longer for a large account.
 */
export async function deleteAccount(
  repositories: Repositories,
  account: Account,
  deletion: Deletion
) {
  const { accounts, credentials, deletions, households, spaces } = repositories;
  const { userId, at, householdId: owned, heirId } = deletion;
  if (owned && heirId) await households.update(owned, { ownerId: heirId, ...NO_INVITE });
  else if (owned) await households.drop(owned);

  const touched = [userId, account.householdId ?? userId, ...(await spaces.sharedInBy(userId))];
  for (const space of new Set(touched)) {
    await deletions.queueErasure({ space, userId, at, doneSeq: 0 });
  }
  await credentials.dropMailedTo(account.email);
  await accounts.drop(userId);
  await deletions.add(deletion);
}

/** Copies the database's deletions, from a time on, to the log that outlives a restore. */
export async function logDeletions({ store, deletionLog }: StoreContext, since = new Date(0)) {
  await deletionLog.add(await store.deletions.since(since));
}
