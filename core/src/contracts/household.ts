import { z } from 'zod';
import { idSchema, instantSchema } from '../model/fields';
import { normaliseCode } from '../text';
import type { Route } from './route';

export const INVITE_CODE_LENGTH = 8;
export const INVITE_HOURS = 48;
/** The owner included. */
export const MAX_MEMBERS = 10;

export const inviteCodeSchema = z
  .string()
  .max(64, 'inviteCode')
  .overwrite(code => normaliseCode(code).replaceAll('-', ''))
  .regex(new RegExp(`^[A-Z0-9]{${INVITE_CODE_LENGTH}}$`), 'inviteCode');

export const householdSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  /** Longest-standing first. `name` is the display name, or else the address before its @. */
  members: z.array(z.object({ id: idSchema, name: z.string(), joinedAt: instantSchema })),
  /** Only the owner sees the invite. */
  inviteCode: z.string().nullable(),
  inviteExpiresAt: instantSchema.nullable(),
});
export type Household = z.infer<typeof householdSchema>;

export const householdRoutes = {
  create: {
    method: 'POST',
    path: '/household',
    summary: 'Create a household (premium)',
    answer: householdSchema,
  },
  read: {
    method: 'GET',
    path: '/household',
    summary: "Read the caller's household",
    answer: householdSchema,
  },
  close: {
    method: 'DELETE',
    path: '/household',
    summary: "Close a household with no members; its rows become the owner's",
  },
  renewInvite: {
    method: 'POST',
    path: '/household/invite',
    summary: 'Replace the invite code',
    answer: householdSchema,
  },
  join: {
    method: 'POST',
    path: '/household/join',
    summary: 'Join with an invite code',
    body: z.object({ code: inviteCodeSchema }),
    answer: householdSchema,
  },
  leave: { method: 'POST', path: '/household/leave', summary: 'Leave the household' },
  removeMember: {
    method: 'DELETE',
    path: '/household/members/:id',
    summary: 'Remove a member',
    params: z.object({ id: idSchema }),
  },
} satisfies Record<string, Route>;
