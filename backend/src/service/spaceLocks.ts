import type { Account } from '../repository/accountRepository';
import type { Repositories, Store } from '../repository/store';
import { readAccount } from './userRecord';

/**
 * Runs a transaction in which the user's spaces and membership cannot change under it. The
 * user's own space is always locked before the household's, so two of these never deadlock.
 */
export const withSpacesLocked = <Result>(
  store: Store,
  userId: string,
  work: (repositories: Repositories, account: Account) => Promise<Result>
) =>
  store.transaction(async repositories => {
    await repositories.spaces.lock(userId);
    const account = await readAccount(repositories, userId);
    if (!account.householdId) return work(repositories, account);

    await repositories.spaces.lock(account.householdId);
    // The owner may have removed them during the wait.
    return work(repositories, await readAccount(repositories, userId));
  });
