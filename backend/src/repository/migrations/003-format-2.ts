import type { Migration } from 'kysely';

export const format2: Migration = {
  async up({ schema }) {
    await schema.alterTable('records').addColumn('stamps', 'json').execute();
    await schema
      .alterTable('spaces')
      .addColumn('format', 'integer', column => column.notNull().defaultTo(1))
      .addColumn('backupSeq', 'bigint')
      .execute();
  },
};
