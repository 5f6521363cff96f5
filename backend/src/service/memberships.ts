import { randomUUID } from 'node:crypto';
import type { Account } from '../repository/accountRepository';
import type { Repositories } from '../repository/store';
import { handRowsTo, type Membership, unpublishRowsOf } from './householdRows';
import { Refusal } from './refusal';

export function householdOf({ householdId }: Account) {
  if (!householdId) throw new Refusal('noHousehold');
  return householdId;
}

export function householdOwnedBy(account: Account) {
  const householdId = householdOf(account);
  if (account.ownerId !== account.id) throw new Refusal('forbidden');
  return householdId;
}

export const admit = ({ households }: Repositories, member: Membership, joinedAt: Date) =>
  households.addMember({ id: randomUUID(), ...member, joinedAt });

export async function endMembership(repositories: Repositories, member: Membership, now: Date) {
  if (!(await repositories.households.dropMember(member))) throw new Refusal('notFound');
  await unpublishRowsOf(repositories.spaces, member, now);
}

/** The rows become the owner's, and the household's copies are queued for the eraser. */
export async function closeHousehold(repositories: Repositories, owner: Account, at: Date) {
  const { deletions, households, spaces } = repositories;
  const householdId = householdOwnedBy(owner);
  const members = await households.memberIds(householdId);
  if (members.length > 1) throw new Refusal('householdHasMembers');
  await handRowsTo(spaces, { householdId, userId: owner.id });
  await households.drop(householdId);
  await deletions.queueErasure({ space: householdId, userId: owner.id, at, doneSeq: 0 });
  return householdId;
}
