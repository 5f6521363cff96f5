import type { Migration } from 'kysely';

export const priceIndex: Migration = {
  async up({ schema }) {
    await schema
      .createTable('priceIndex')
      .addColumn('period', 'text', column => column.primaryKey())
      .addColumn('index', 'text', column => column.notNull())
      .addColumn('typed', 'boolean', column => column.notNull())
      .execute();
  },
};
