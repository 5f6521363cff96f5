import { randomUUID } from 'node:crypto';
import { type Locale, SESSION_IDLE_DAYS, SIGN_IN_CODE_LENGTH } from '@evcek/core';
import { AddressRefused } from '../gateway/mailer';
import type { Caller, ServerContext } from './context';
import { throttle } from './rateLimits';
import { Refusal } from './refusal';
import { requireOriginalDatabase } from './restores';
import { hashOf, randomCode, randomToken } from './secrets';
import { SIGN_IN_MAIL } from './signInMail';
import { addMinutes, isRunning } from './time';
import { readUserRecord, userRecordOf } from './userRecord';

const CODE_MINUTES = 10;
const CODE_TRIES = 5;
const IDENTITY_MINUTES = 5;
const DAY_MINUTES = 24 * 60;

const hashOfCode = (email: string, code: string) => hashOf(`${email} ${code}`);

/** The server is its own identity provider: a mailed code buys a token, which buys a session. */
export function createSignInService(context: ServerContext) {
  const { store, mailer, now } = context;
  const { credentials } = store;

  return {
    /** A code is stored only once it is sent, so a failed mail leaves the earlier one working. */
    async mailCode({ email, locale }: { email: string; locale: Locale }, ip: string | undefined) {
      const giveBack = await throttle(context, 'askCode', { person: email, ip });
      await credentials.dropExpired(now());
      await store.counters.dropExpired(now());

      const code = randomCode('0123456789', SIGN_IN_CODE_LENGTH);
      try {
        await mailer.send({ to: email, ...SIGN_IN_MAIL[locale](code, CODE_MINUTES) });
      } catch (cause) {
        if (cause instanceof AddressRefused) throw new Refusal('addressRefused');
        await giveBack();
        throw new Refusal('mailUnavailable', { cause });
      }
      const expiresAt = addMinutes(now(), CODE_MINUTES);
      await credentials.replaceCode({ email, codeHash: hashOfCode(email, code), expiresAt });
    },

    async verifyCode({ email, code }: { email: string; code: string }, ip: string | undefined) {
      await throttle(context, 'tryCode', { person: email, ip });
      const mailed = await credentials.countTry(email);
      if (!mailed || !isRunning(mailed.expiresAt, now())) throw new Refusal('codeExpired');
      if (mailed.tries > CODE_TRIES) throw new Refusal('tooManyTries');
      const spent = await credentials.spendCode(email, hashOfCode(email, code));
      if (!spent) throw new Refusal('wrongCode');

      const identityToken = randomToken();
      const expiresAt = addMinutes(now(), IDENTITY_MINUTES);
      await credentials.addIdentityToken({ tokenHash: hashOf(identityToken), email, expiresAt });
      return { identityToken };
    },

    /** An address's first session also makes its account. */
    openSession: (identityToken: string) =>
      store.transaction(async repositories => {
        const createdAt = now();
        const identity = await repositories.credentials.spendIdentityToken(hashOf(identityToken));
        if (!identity || !isRunning(identity.expiresAt, createdAt)) {
          throw new Refusal('unauthorised');
        }
        const { email } = identity;
        const userId = await repositories.accounts.ensure({ id: randomUUID(), email, createdAt });
        await repositories.spaces.ensure(userId);
        const token = randomToken();
        const session = { tokenHash: hashOf(token), userId, createdAt, usedAt: createdAt };
        await repositories.credentials.addSession(session);
        return { token, user: await readUserRecord(repositories, userId, createdAt) };
      }),

    /** A session's use is noted once a day, so that reading costs no write. */
    async identify(token: string) {
      const sessionHash = hashOf(token);
      const foundAt = performance.now();
      const account = await store.overviews.bySession(sessionHash);
      if (!account?.inOriginalDatabase) await requireOriginalDatabase(context);
      if (!account) throw new Refusal('unauthorised');
      const usedWithin = (days: number) =>
        isRunning(addMinutes(account.usedAt, days * DAY_MINUTES), now());
      if (!usedWithin(SESSION_IDLE_DAYS)) throw new Refusal('sessionLapsed');
      if (!usedWithin(1)) await credentials.noteUse(sessionHash, now());
      return { user: userRecordOf(account, now()), sessionHash, account, foundAt };
    },

    closeSession: ({ sessionHash }: Caller) => credentials.dropSession(sessionHash),

    closeOtherSessions: ({ user, sessionHash }: Caller) =>
      credentials.dropOtherSessions(user.id, sessionHash),
  };
}

export type SignInService = ReturnType<typeof createSignInService>;
