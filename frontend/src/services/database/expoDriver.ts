import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { claimFiles } from '../device/claimFiles';
import type { SqlFiles } from './sqlDriver';

export const expoFiles: SqlFiles = {
  async open(name) {
    await claimFiles();
    const file = await openDatabaseAsync(name);
    return {
      query: (statement, values = []) => file.getAllAsync(statement, [...values]),
      exec: statements => file.execAsync(statements),
      close: () => file.closeAsync(),
    };
  },
  erase: name => deleteDatabaseAsync(name),
};
