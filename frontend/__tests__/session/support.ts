import { createHash, randomUUID } from 'node:crypto';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { memoryHardware, memoryStorage } from '@evcek/dev/phone/memoryDevice';
import { nodeDriver } from '@evcek/dev/phone/nodeDriver';
import { type LocalServer, startLocalServer } from '@evcek/dev/server/localServer';
import Sqlite from 'better-sqlite3';
import type { StoreApi } from 'zustand/vanilla';
import {
  type AppNeeds,
  type AppServices,
  createAppServices,
} from '../../src/services/createAppServices';
import { entry } from '../ledger/support';

const folder = mkdtempSync(join(tmpdir(), 'evcek-'));
const running: AppServices[] = [];
export let server: LocalServer;

beforeAll(async () => {
  server = await startLocalServer({ quiet: true });
});
afterEach(() => Promise.all(running.splice(0).map(app => app.session.signOut())));
afterAll(async () => {
  await server.close();
  rmSync(folder, { recursive: true });
});

export function servicesOf({ session }: AppServices) {
  const state = session.state.getState();
  if (state.phase !== 'open') throw new Error(`The session is ${state.phase}.`);
  return state.services;
}

/** A device, signed in with a PIN and one expense. `launch` is a cold start. */
export async function device(email = `${randomUUID()}@example.com`) {
  const files = mkdtempSync(join(folder, 'phone-'));
  const time = { now: Date.parse('2027-01-15T10:00') };
  const needs = {
    ...memoryHardware(() => time.now),
    apiUrl: server.url,
    secrets: memoryStorage(),
    biometrics: { enrolled: async () => 'fingerprint' as const, prompt: jest.fn() },
    hashing: {
      newId: randomUUID,
      sha256: jest.fn(async (text: string) => createHash('sha256').update(text).digest('hex')),
    },
    files: {
      open: async (name: string) => nodeDriver(new Sqlite(join(files, name))),
      erase: (name: string) => rm(join(files, name)),
    },
  };
  async function launch(changes: Partial<AppNeeds> = {}) {
    const app = createAppServices({ ...needs, ...changes });
    running.push(app);
    await app.session.open();
    return app;
  }
  async function signIn({ session }: AppServices) {
    await session.requestCode(email);
    await session.signIn(email, server.outbox.lastCode(email)!);
  }
  function leaveFor(ms: number) {
    needs.device.presence.setState({ inFront: false });
    time.now += ms;
    needs.device.presence.setState({ inFront: true });
  }
  const app = await launch();
  await signIn(app);
  await app.lock.setPin('123456', true);
  await servicesOf(app).transactions.add([entry()]);
  return {
    ...needs,
    app,
    email,
    launch,
    signIn,
    leaveFor,
    folder: files,
    fileNames: () => readdirSync(files),
  };
}

export const rowCount = async (app: AppServices) => (await servicesOf(app).ledger.totals({})).count;

/** The store's state, as soon as it passes the check. */
export const reaches = <State>(store: StoreApi<State>, check: (state: State) => boolean) =>
  new Promise<State>(resolve => {
    const look = (state: State) => check(state) && resolve(state);
    store.subscribe(look);
    look(store.getState());
  });
