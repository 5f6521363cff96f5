import { INVITE_CODE_LENGTH, INVITE_HOURS } from '@evcek/core';
import { randomCode } from './secrets';
import { addMinutes } from './time';

/** Without 0, 1, I, L and O, which are misread when a code is copied by eye. */
const ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

export const newInvite = (now: Date) => ({
  inviteCode: randomCode(ALPHABET, INVITE_CODE_LENGTH),
  inviteExpiresAt: addMinutes(now, INVITE_HOURS * 60),
});

export const NO_INVITE = { inviteCode: null, inviteExpiresAt: null };
