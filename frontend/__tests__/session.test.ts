import { createHash, randomUUID } from 'node:crypto';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { accountRoutes } from '@evcek/core';
import { memoryHardware, memoryStorage } from '@evcek/dev/phone/memoryDevice';
import { nodeDriver } from '@evcek/dev/phone/nodeDriver';
import { signInPhone } from '@evcek/dev/phone/nodePhone';
import { type LocalServer, startLocalServer } from '@evcek/dev/server/localServer';
import Sqlite from 'better-sqlite3';
import { type AppServices, createAppServices } from '../src/services/createAppServices';
import { BILL, entry } from './ledger/support';

const folder = mkdtempSync(join(tmpdir(), 'evcek-'));
const running: AppServices[] = [];
let server: LocalServer;

beforeAll(async () => {
  server = await startLocalServer({ quiet: true });
});
afterEach(() => Promise.all(running.splice(0).map(app => app.session.signOut())));
afterAll(async () => {
  await server.close();
  rmSync(folder, { recursive: true });
});

function servicesOf({ session }: AppServices) {
  const state = session.state.getState();
  if (state.phase !== 'open') throw new Error(`The session is ${state.phase}.`);
  return state.services;
}

/** A device, signed in with a PIN and one expense. `launch` is a cold start. */
async function device() {
  const email = `${randomUUID()}@example.com`;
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
  async function launch() {
    const app = createAppServices(needs);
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
  return { ...needs, app, email, launch, signIn, leaveFor, fileNames: () => readdirSync(files) };
}

const isUnlocked = (app: AppServices) => app.lock.state.getState().unlocked;
const rowCount = async (app: AppServices) => (await servicesOf(app).ledger.totals({})).count;
const WORDS = { title: '', cancel: '' };

test.each([
  [59_000, true],
  [60_000, false],
  [-3_600_000, false],
])('after %d ms away, unlocked is %s', async (ms, unlocked) => {
  const { app, leaveFor } = await device();
  leaveFor(ms);
  expect(isUnlocked(app)).toBe(unlocked);
});

test('fault, lock: a cancelled prompt or a lockout leaves it locked, and the lock stays on after the PIN', async () => {
  const { app, leaveFor, biometrics } = await device();
  leaveFor(60_000);
  for (const outcome of ['cancelled', 'failed']) {
    biometrics.prompt.mockResolvedValue(outcome);
    await app.lock.tryBiometrics(WORDS);
    expect(isUnlocked(app)).toBe(false);
  }
  await app.lock.tryPin('123456');
  expect(isUnlocked(app)).toBe(true);
  expect(app.credentials.getState().current?.lock).toMatchObject({
    biometric: true,
    wrongTries: 0,
  });
});

test('wrong tries outlive a restart, and the fifth signs out but loses no row', async () => {
  const phone = await device();
  expect(await phone.secrets.getItem('credentials')).not.toContain('"123456"');
  for (const triesLeft of [4, 3, 2])
    expect(await phone.app.lock.tryPin('000000')).toEqual({ right: false, triesLeft });
  phone.hashing.sha256.mockRejectedValueOnce(new Error('killed before the comparison'));
  await expect(phone.app.lock.tryPin('000000')).rejects.toThrow('killed');

  const app = await phone.launch();
  expect(isUnlocked(app)).toBe(false);
  await app.lock.tryPin('000000');
  expect(app.session.state.getState()).toMatchObject({ phase: 'signedOut', cause: 'wrongPins' });
  await phone.signIn(app);
  expect(await rowCount(app)).toBe(1);
  expect(app.credentials.getState().current).toMatchObject({ lock: null, lockOffered: false });
});

test('damaged credentials ask for a sign-in, and never open the app', async () => {
  const phone = await device();
  const stored = JSON.parse((await phone.secrets.getItem('credentials'))!);
  await phone.secrets.setItem('credentials', JSON.stringify({ ...stored, lock: { salt: 1 } }));
  expect((await phone.launch()).session.state.getState().phase).toBe('signedOut');
});

test('signing out cancels the notifications', async () => {
  const { app, ports } = await device();
  await servicesOf(app).reminders.save(BILL);
  await servicesOf(app).notices.reschedule();
  expect(ports.notifier.scheduled()).not.toEqual([]);
  await app.session.signOut();
  expect(ports.notifier.scheduled()).toEqual([]);
});

test('deleting the account erases the file and the rows on the server', async () => {
  const { app, signIn, fileNames } = await device();
  await servicesOf(app).sync.now();
  await app.session.deleteAccount();
  expect(fileNames()).toEqual([]);
  await signIn(app);
  await servicesOf(app).sync.now();
  expect(await rowCount(app)).toBe(0);
});

test.each([
  [true, 1],
  [false, 0],
])('a new account over an old file is asked, and keep = %s leaves %d rows', async (keep, count) => {
  const { app, email, signIn } = await device();
  await app.session.signOut();
  await (await signInPhone(server, email)).api.call(accountRoutes.deleteMe, {});
  await signIn(app);
  expect(app.session.state.getState().phase).toBe('inherited');
  await app.session.keepInherited(keep);
  await servicesOf(app).sync.now();

  const other = await signInPhone(server, email);
  await other.sync.now();
  expect([await rowCount(app), (await other.ledger.totals({})).count]).toEqual([count, count]);
});

test('a purchase that the server did not hear of is recorded on the next start', async () => {
  const phone = await signInPhone(server, `${randomUUID()}@example.com`);
  server.faults.set({ answer: 'error' });
  await expect(phone.premium.purchase('yearly')).rejects.toThrow();
  server.faults.clear();
  const recorded = new Promise(resolve => phone.user.subscribe(resolve));
  phone.premium.start();
  expect(await recorded).toMatchObject({ isPremium: true });
});
