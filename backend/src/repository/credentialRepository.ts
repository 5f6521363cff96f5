import type { Db, Tables } from './tables';

/** Mailed codes, identity tokens and sessions. Only their hashes are stored. */
export function createCredentialRepository(db: Db) {
  return {
    async replaceCode(code: Omit<Tables['signInCodes'], 'tries'>) {
      const fresh = { ...code, tries: 0 };
      await db
        .insertInto('signInCodes')
        .values(fresh)
        .onConflict(conflict => conflict.column('email').doUpdateSet(fresh))
        .execute();
    },

    /** The try is counted before any comparison, so guesses made at once are all counted. */
    countTry: (email: string) =>
      db
        .updateTable('signInCodes')
        .set(eb => ({ tries: eb('tries', '+', 1) }))
        .where('email', '=', email)
        .returning(['tries', 'expiresAt'])
        .executeTakeFirst(),

    spendCode: (email: string, codeHash: string) =>
      db
        .deleteFrom('signInCodes')
        .where(eb => eb.and({ email, codeHash }))
        .returning('email')
        .executeTakeFirst(),

    async addIdentityToken(token: Tables['identityTokens']) {
      await db.insertInto('identityTokens').values(token).execute();
    },

    spendIdentityToken: (tokenHash: string) =>
      db
        .deleteFrom('identityTokens')
        .where('tokenHash', '=', tokenHash)
        .returning(['email', 'expiresAt'])
        .executeTakeFirst(),

    async addSession(session: Tables['sessions']) {
      await db.insertInto('sessions').values(session).execute();
    },

    async noteUse(tokenHash: string, usedAt: Date) {
      await db.updateTable('sessions').set({ usedAt }).where('tokenHash', '=', tokenHash).execute();
    },

    async dropSession(tokenHash: string) {
      await db.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
    },

    async dropOtherSessions(userId: string, keptHash: string) {
      await db
        .deleteFrom('sessions')
        .where('userId', '=', userId)
        .where('tokenHash', '<>', keptHash)
        .execute();
    },

    async dropMailedTo(email: string) {
      await db.deleteFrom('signInCodes').where('email', '=', email).execute();
      await db.deleteFrom('identityTokens').where('email', '=', email).execute();
    },

    async dropAll() {
      for (const table of ['signInCodes', 'identityTokens', 'sessions'] as const) {
        await db.deleteFrom(table).execute();
      }
    },

    async dropExpired(before: Date) {
      await db.deleteFrom('signInCodes').where('expiresAt', '<', before).execute();
      await db.deleteFrom('identityTokens').where('expiresAt', '<', before).execute();
    },
  };
}
