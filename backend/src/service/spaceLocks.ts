import type { Account } from '../repository/accountRepository';
import type { SpaceHead } from '../repository/spaceRepository';
import type { Repositories, Store } from '../repository/store';
import { readAccount } from './userRecord';

/**
 * Runs a transaction in which the user's spaces and membership cannot change under it. The
 * user's own space is always locked before the household's, so two of these never deadlock.
 */
export const withSpacesLocked = <Result>(
  store: Store,
  userId: string,
  work: (repositories: Repositories, account: Account, heads: SpaceHead[]) => Promise<Result>
) =>
  store.transaction(async repositories => {
    const own = await repositories.spaces.lock(userId);
    const before = await readAccount(repositories, userId);
    if (!before.householdId) return work(repositories, before, own);

    const shared = await repositories.spaces.lock(before.householdId);
    // The owner may have removed them during the wait.
    const account = await readAccount(repositories, userId);
    return work(repositories, account, account.householdId ? [...own, ...shared] : own);
  });
