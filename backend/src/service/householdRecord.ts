import type { Household } from '@evcek/core';
import type { Account } from '../repository/accountRepository';
import type { Repositories } from '../repository/store';
import { inviteWorks, NO_INVITE } from './invites';

/** The household as one member sees it. */
export async function readHouseholdRecord(
  { households }: Repositories,
  id: string,
  viewer: Account,
  now: Date
): Promise<Household> {
  const household = await households.byId(id);
  const members = await households.members(id);
  const invites = household.ownerId === viewer.id && inviteWorks(household, viewer, now);
  const { inviteCode, inviteExpiresAt } = invites ? household : NO_INVITE;
  return {
    id,
    ownerId: household.ownerId,
    members: members.map(member => ({
      id: member.id,
      name: member.displayName || member.email.replace(/@.*/, ''),
      joinedAt: member.joinedAt.toISOString(),
    })),
    inviteCode,
    inviteExpiresAt: inviteExpiresAt?.toISOString() ?? null,
  };
}
