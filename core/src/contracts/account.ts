import { z } from 'zod';
import {
  idSchema,
  instantSchema,
  localeSchema,
  MAX_NAME_LENGTH,
  textSchema,
} from '../model/fields';
import { normaliseEmail } from '../text';
import type { Route } from './route';

export const SIGN_IN_CODE_LENGTH = 8;
/** A session ends when it has not been used for this long. */
export const SESSION_IDLE_DAYS = 180;

export const emailSchema = z
  .string()
  .max(254, 'email')
  .overwrite(normaliseEmail)
  .regex(z.regexes.email, 'email');

export const signInCodeSchema = z
  .string()
  .overwrite(code => code.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), 'signInCode');

export const displayNameSchema = textSchema(MAX_NAME_LENGTH);

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  /** Empty until the user sets one. */
  displayName: z.string(),
  householdId: idSchema.nullable(),
  isPremium: z.boolean(),
  createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;

const tokenSchema = z.string().min(1).max(200);

export const accountRoutes = {
  requestCode: {
    method: 'POST',
    path: '/auth/code',
    summary: 'Mail a sign-in code',
    open: true,
    body: z.object({ email: emailSchema, locale: localeSchema.default('tr') }),
  },
  verifyCode: {
    method: 'POST',
    path: '/auth/verify',
    summary: 'Trade a mailed code for an identity token',
    open: true,
    body: z.object({ email: emailSchema, code: signInCodeSchema }),
    answer: z.object({ identityToken: tokenSchema }),
  },
  openSession: {
    method: 'POST',
    path: '/auth/session',
    summary: 'Trade an identity token for a session',
    open: true,
    body: z.object({ identityToken: tokenSchema }),
    answer: z.object({ token: tokenSchema, user: userSchema }),
  },
  closeSession: { method: 'DELETE', path: '/auth/session', summary: 'Sign out' },
  closeOtherSessions: {
    method: 'DELETE',
    path: '/auth/other-sessions',
    summary: "Sign out the account's other devices",
  },
  readMe: { method: 'GET', path: '/me', summary: 'Read the user record', answer: userSchema },
  updateMe: {
    method: 'PATCH',
    path: '/me',
    summary: 'Set the display name',
    body: z.object({ displayName: displayNameSchema }),
    answer: userSchema,
  },
  deleteMe: { method: 'DELETE', path: '/me', summary: 'Erase the account and its data' },
  readDeletion: {
    method: 'GET',
    path: '/deletions/:id',
    summary: 'Say whether the account with this id was deleted',
    open: true,
    params: z.object({ id: idSchema }),
    answer: z.object({ deleted: z.boolean() }),
  },
  purchase: {
    method: 'POST',
    path: '/me/purchase',
    summary: "Record premium from a store's receipt",
    body: z.object({ receipt: z.string().min(1).max(100_000) }),
    answer: userSchema,
  },
} satisfies Record<string, Route>;
