import type { User } from '@evcek/core';
import { createStore } from 'zustand/vanilla';
import type { ServiceContext } from '../context';
import { createServices } from '../createServices';
import { createDatabase } from '../database/database';
import { fileOwner } from '../database/facts';
import { migrate } from '../database/migrate';
import type { SqlDriver } from '../database/sqlDriver';

export type AccountNeeds = Omit<ServiceContext, 'database' | 'user'>;

/** A file that cannot be read is not new, and `openAccount` reports what is wrong with it. */
export const isNewFile = (driver: SqlDriver) =>
  driver.query('SELECT 1 FROM sqlite_schema LIMIT 1').then(
    tables => tables.length === 0,
    () => false
  );

/** Migrates an account's file and builds its services over it. Nothing runs until `start`. */
export async function openAccount(driver: SqlDriver, record: User, needs: AccountNeeds) {
  let owner: string | null;
  try {
    await migrate(driver);
    owner = await fileOwner.read(driver);
    if (owner === null) await fileOwner.write(driver, record.id);
  } catch (error) {
    await driver.close();
    throw error;
  }
  const user = createStore(() => record);
  const database = createDatabase(driver, needs.clock, user.getState);
  const services = createServices({ ...needs, database, user });

  return {
    services,
    database,
    /** Set if the file was left by an earlier account with the same address. */
    formerOwner: owner === record.id ? null : owner,
  };
}

export type OpenAccount = Awaited<ReturnType<typeof openAccount>>;
