import { type Insertable, sql, type Updateable } from 'kysely';
import type { Db, Tables } from './tables';

export const selectAccounts = (db: Db) =>
  db
    .selectFrom('users')
    .leftJoin('memberships', 'memberships.userId', 'users.id')
    .leftJoin('households', 'households.id', 'memberships.householdId')
    .leftJoin('users as owner', 'owner.id', 'households.ownerId')
    .selectAll('users')
    .select(['memberships.householdId', 'memberships.id as membershipId'])
    .select(['households.ownerId', 'owner.premiumUntil as ownerPremiumUntil']);

export function createAccountRepository(db: Db) {
  return {
    byId: (id: string) => selectAccounts(db).where('users.id', '=', id).executeTakeFirst(),

    byEmail: (email: string) =>
      selectAccounts(db).where('users.email', '=', email).executeTakeFirst(),

    async anyOf(ids: string[]): Promise<boolean> {
      const named = db
        .selectFrom('users')
        .select('id')
        .where('id', '=', sql<string>`ANY(${ids})`);
      return !!(await named.executeTakeFirst());
    },

    /** Gives a receipt to the user, unless it is already someone's. Returns whose it is. */
    async claimReceipt(receipt: Tables['receipts']): Promise<string> {
      const { userId } = await db
        .insertInto('receipts')
        .values(receipt)
        .onConflict(conflict => conflict.column('hash').doUpdateSet({ hash: receipt.hash }))
        .returning('userId')
        .executeTakeFirstOrThrow();
      return userId;
    },

    /** Adds the account, unless the address has one. Returns the account's id. */
    async ensure(account: Insertable<Tables['users']>): Promise<string> {
      const { id } = await db
        .insertInto('users')
        .values(account)
        .onConflict(conflict => conflict.column('email').doUpdateSet({ email: account.email }))
        .returning('id')
        .executeTakeFirstOrThrow();
      return id;
    },

    async update(id: string, changes: Updateable<Tables['users']>) {
      await db.updateTable('users').set(changes).where('id', '=', id).execute();
    },

    async drop(id: string) {
      await db.deleteFrom('users').where('id', '=', id).execute();
    },
  };
}

export type Account = NonNullable<
  Awaited<ReturnType<ReturnType<typeof createAccountRepository>['byId']>>
>;
