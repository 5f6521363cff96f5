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

export async function readUserRecord({ accounts }: Repositories, id: string, now: Date) {
  const account = await accounts.byId(id);
  if (!account) throw new Refusal('unauthorised');
  return userRecordOf(account, now);
}
