import { INVITE_CODE_LENGTH, INVITE_HOURS } from '@evcek/core';
import { randomCode } from './secrets';
import { addMinutes, isRunning } from './time';

/** Without 0, 1, I, L and O, which are misread when a code is copied by eye. */
const ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

export const newInvite = (now: Date) => ({
  inviteCode: randomCode(ALPHABET, INVITE_CODE_LENGTH),
  inviteExpiresAt: addMinutes(now, INVITE_HOURS * 60),
});

export const NO_INVITE = { inviteCode: null, inviteExpiresAt: null };

/** An invite also ends with its owner's premium. */
export const inviteWorks = (
  household: { inviteExpiresAt: Date | null },
  owner: { premiumUntil: Date | null },
  now: Date
) => isRunning(household.inviteExpiresAt, now) && isRunning(owner.premiumUntil, now);
