import type { User } from '@evcek/core';
import type { Account } from '../repository/accountRepository';
import type { Repositories } from '../repository/store';
import { Refusal } from './refusal';
import { isRunning } from './time';

/** Premium is the user's own, or reaches them through their household's owner. */
export const userRecordOf = (account: Account, now: Date): User => ({
  id: account.id,
  email: account.email,
  displayName: account.displayName,
  householdId: account.householdId,
  isPremium: isRunning(account.premiumUntil, now) || isRunning(account.ownerPremiumUntil, now),
  createdAt: account.createdAt.toISOString(),
});

/** An account can be erased between the check of its session and this read. */
export async function readAccount({ accounts }: Repositories, id: string) {
  const account = await accounts.byId(id);
  if (!account) throw new Refusal('unauthorised');
  return account;
}

export const readUserRecord = async (repositories: Repositories, id: string, now: Date) =>
  userRecordOf(await readAccount(repositories, id), now);
