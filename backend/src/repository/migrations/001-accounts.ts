import type { Migration } from 'kysely';

export const accounts: Migration = {
  async up({ schema }) {
    await schema
      .createTable('users')
      .addColumn('id', 'text', column => column.primaryKey())
      .addColumn('email', 'text', column => column.notNull().unique())
      .addColumn('displayName', 'text', column => column.notNull().defaultTo(''))
      .addColumn('premiumUntil', 'timestamptz')
      .addColumn('createdAt', 'timestamptz', column => column.notNull())
      .execute();

    await schema
      .createTable('signInCodes')
      .addColumn('email', 'text', column => column.primaryKey())
      .addColumn('codeHash', 'text', column => column.notNull())
      .addColumn('tries', 'integer', column => column.notNull())
      .addColumn('expiresAt', 'timestamptz', column => column.notNull())
      .execute();

    await schema
      .createTable('identityTokens')
      .addColumn('tokenHash', 'text', column => column.primaryKey())
      .addColumn('email', 'text', column => column.notNull())
      .addColumn('expiresAt', 'timestamptz', column => column.notNull())
      .execute();

    await schema
      .createTable('sessions')
      .addColumn('tokenHash', 'text', column => column.primaryKey())
      .addColumn('userId', 'text', column =>
        column.notNull().references('users.id').onDelete('cascade')
      )
      .addColumn('createdAt', 'timestamptz', column => column.notNull())
      .execute();
    await schema.createIndex('sessionsByUser').on('sessions').column('userId').execute();

    await schema
      .createTable('counters')
      .addColumn('key', 'text', column => column.primaryKey())
      .addColumn('used', 'integer', column => column.notNull())
      .addColumn('expiresAt', 'timestamptz', column => column.notNull())
      .execute();
    await schema.createIndex('countersByExpiry').on('counters').column('expiresAt').execute();
  },
};
