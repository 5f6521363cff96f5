import { randomUUID } from 'node:crypto';
import type { Person } from '@evcek/backend/__tests__/support/client';
import { memoryHardware } from '@evcek/dev/phone/memoryDevice';
import { nodeDriver } from '@evcek/dev/phone/nodeDriver';
import axios, { type AxiosResponse } from 'axios';
import Sqlite from 'better-sqlite3';
import { createStore } from 'zustand/vanilla';
import { createApi } from '../../../src/services/api/api';
import { createServices } from '../../../src/services/createServices';
import { createDatabase } from '../../../src/services/database/database';
import { fileOwner } from '../../../src/services/database/facts';
import { migrate } from '../../../src/services/database/migrate';
import { selectRaw } from '../../../src/services/database/records';
import type { SqlDriver } from '../../../src/services/database/sqlDriver';

type Network = (send: () => Promise<AxiosResponse>, path: string) => Promise<AxiosResponse>;

interface Mishaps {
  /** Stands between the phone and the server. */
  network?: Network;
  /** Runs before each statement. Throwing rolls the transaction back, as a kill would. */
  beforeStatement?: () => void;
  clockErrorMs?: number;
}

/** The app's real services, with a network, disk and clock that can fail. */
export async function openSyncPhone(
  server: { url: string; now: () => Date },
  { session }: Pick<Person, 'session'>,
  { newId = randomUUID as () => string, file = new Sqlite(':memory:') } = {}
) {
  const mishaps: Mishaps = {};
  const sql = nodeDriver(file);
  const driver: SqlDriver = {
    ...sql,
    async query(statement, values) {
      mishaps.beforeStatement?.();
      return sql.query(statement, values);
    },
  };
  await migrate(sql);
  await fileOwner.write(sql, session.user.id);

  const hardware = memoryHardware(() => server.now().getTime() + (mishaps.clockErrorMs ?? 0));

  function launch({ token, user: record }: Person['session']) {
    const user = createStore(() => record);
    const database = createDatabase(driver, hardware.clock, user.getState);
    const api = createApi({
      baseUrl: server.url,
      token,
      adapter(config) {
        const send = () => axios.getAdapter('http')(config);
        return mishaps.network?.(send, config.url ?? '') ?? send();
      },
    });
    const context = { ...hardware, api, database, user, newId };
    return { token, ...context, ...createServices(context) };
  }

  const phone = {
    ...launch(session),
    mishaps,
    file,
    rows: (condition = 'TRUE') => selectRaw(sql, `${condition} ORDER BY kind, id, scope`),

    /** The count and sum of the paid expenses, from the totals that Home reads. */
    paid: () =>
      file
        .prepare(
          `SELECT total(count) AS count, total(amountMinor) AS amountMinor FROM monthTotals
           WHERE type = 'expense' AND status = 'realised'`
        )
        .get(),

    /** Starts the app again on the same file, with its present session or a new one. */
    restart(next?: Person['session']) {
      Object.assign(phone, launch(next ?? { token: phone.token, user: phone.user.getState() }));
    },
  };
  return phone;
}

export type SyncPhone = Awaited<ReturnType<typeof openSyncPhone>>;

export const noNetwork: Network = () => Promise.reject(new Error('No network'));

/** Runs `meanwhile` once, after the server has done a request and before the phone hears of it. */
export function interrupt(phone: SyncPhone, path: string, meanwhile: () => Promise<unknown>) {
  phone.mishaps.network = async (send, sentTo) => {
    const answer = await send();
    if (sentTo === path) {
      phone.mishaps.network = undefined;
      await meanwhile();
    }
    return answer;
  };
}
