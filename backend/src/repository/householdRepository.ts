import type { Insertable, Updateable } from 'kysely';
import type { Db, Tables } from './tables';

export function createHouseholdRepository(db: Db) {
  const households = db.selectFrom('households').selectAll();

  return {
    all: () => households.execute(),

    exists: async (id: string) => !!(await households.where('id', '=', id).executeTakeFirst()),

    byInvite: (code: string) => households.where('inviteCode', '=', code).executeTakeFirst(),

    /** Longest-standing first. */
    async memberIds(householdId: string) {
      const members = await db
        .selectFrom('memberships')
        .select('userId')
        .where('householdId', '=', householdId)
        .orderBy('seniority')
        .execute();
      return members.map(member => member.userId);
    },

    async add(household: Tables['households']) {
      await db.insertInto('households').values(household).execute();
    },

    async update(id: string, changes: Updateable<Tables['households']>) {
      await db.updateTable('households').set(changes).where('id', '=', id).execute();
    },

    /** Takes its memberships with it, but not its space. */
    async drop(id: string) {
      await db.deleteFrom('households').where('id', '=', id).execute();
    },

    async addMember(membership: Insertable<Tables['memberships']>) {
      await db.insertInto('memberships').values(membership).execute();
    },

    /** Says whether the user was a member. */
    async dropMember(membership: { householdId: string; userId: string }): Promise<boolean> {
      const dropped = await db
        .deleteFrom('memberships')
        .where(eb => eb.and(membership))
        .returning('id')
        .execute();
      return dropped.length > 0;
    },
  };
}
