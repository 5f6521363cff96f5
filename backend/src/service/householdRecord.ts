import type { Household } from '@evcek/core';
import type { Overview } from '../repository/overviewRepository';
import type { Repositories } from '../repository/store';
import { inviteWorks, NO_INVITE } from './invites';
import { Refusal } from './refusal';

/** The household as one member sees it. */
export function householdRecordOf(viewer: Overview, now: Date): Household | null {
  const { householdId: id, ownerId, members } = viewer;
  if (!id || !ownerId) return null;
  const invites = ownerId === viewer.id && inviteWorks(viewer, viewer, now);
  const { inviteCode, inviteExpiresAt } = invites ? viewer : NO_INVITE;
  return {
    id,
    ownerId,
    members: members.map(member => ({
      id: member.id,
      name: member.displayName || member.email.replace(/@.*/, ''),
      joinedAt: new Date(member.joinedAt).toISOString(),
    })),
    inviteCode,
    inviteExpiresAt: inviteExpiresAt?.toISOString() ?? null,
  };
}

export async function readHouseholdRecord({ overviews }: Repositories, userId: string, now: Date) {
  const viewer = await overviews.of(userId);
  const household = viewer && householdRecordOf(viewer, now);
  if (!household) throw new Refusal('noHousehold');
  return household;
}
