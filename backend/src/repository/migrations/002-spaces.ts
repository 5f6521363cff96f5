import { type Migration, sql } from 'kysely';

export const spaces: Migration = {
  async up(db) {
    await db.schema
      .createTable('spaces')
      .addColumn('id', 'text', column => column.primaryKey())
      .addColumn('lastSeq', 'bigint', column => column.notNull().defaultTo(0))
      .execute();

    await db.schema
      .createTable('records')
      .addColumn('space', 'text', column =>
        column.notNull().references('spaces.id').onDelete('cascade')
      )
      .addColumn('kind', 'text', column => column.notNull())
      .addColumn('id', 'text', column => column.notNull())
      .addColumn('seq', 'bigint', column => column.notNull())
      .addColumn('stamp', 'bigint', column => column.notNull())
      .addColumn('createdBy', 'text')
      .addColumn('data', 'json')
      .addPrimaryKeyConstraint('recordsByKey', ['space', 'kind', 'id'])
      .addUniqueConstraint('recordsInOrder', ['space', 'seq'])
      .execute();

    await db.schema
      .createTable('households')
      .addColumn('id', 'text', column =>
        column.primaryKey().references('spaces.id').onDelete('cascade')
      )
      .addColumn('ownerId', 'text', column => column.notNull().unique().references('users.id'))
      .addColumn('inviteCode', 'text', column => column.unique())
      .addColumn('inviteExpiresAt', 'timestamptz')
      .execute();

    await db.schema
      .createTable('memberships')
      .addColumn('id', 'text', column => column.notNull())
      .addColumn('userId', 'text', column =>
        column.primaryKey().references('users.id').onDelete('cascade')
      )
      .addColumn('householdId', 'text', column =>
        column.notNull().references('households.id').onDelete('cascade')
      )
      .addColumn('joinedAt', 'timestamptz', column => column.notNull())
      .addColumn('seniority', 'bigserial')
      .execute();
    await db.schema
      .createIndex('membershipsByHousehold')
      .on('memberships')
      .column('householdId')
      .execute();

    await db.schema
      .createTable('epoch')
      .addColumn('id', 'text', column => column.primaryKey())
      .addColumn('startedAt', 'timestamptz', column => column.notNull())
      .execute();
    await sql`INSERT INTO epoch VALUES (gen_random_uuid(), to_timestamp(0))`.execute(db);
  },
};
