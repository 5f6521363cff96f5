import { createHash } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { SIGN_IN_MAIL } from '@evcek/backend/src/service/signInMail';
import { codeIn } from '@evcek/core';
import { nodeDriver } from '@evcek/dev/phone/nodeDriver';
import { signInPhone } from '@evcek/dev/phone/nodePhone';
import Sqlite from 'better-sqlite3';
import { createI18n } from '../../src/i18n';
import { BILL, entry } from '../ledger/support';
import { device, reaches, rowCount, server, servicesOf } from './support';

afterEach(() => server.faults.clear());

test('signing out cancels the notifications', async () => {
  const { app, ports } = await device();
  await servicesOf(app).reminders.save(BILL);
  await servicesOf(app).notices.reschedule();
  expect(ports.notifier.scheduled()).not.toEqual([]);
  await app.session.signOut();
  expect(ports.notifier.scheduled()).toEqual([]);
});

test('fault, session: writes are sent before signing out, or else counted', async () => {
  const phone = await signInPhone(server, 'cikan@example.com');
  await phone.transactions.add([entry(), entry()]);
  server.faults.set({ answer: 'error' });
  expect(await phone.lastSync.sendWaiting()).toBe(2);
  server.faults.clear();
  expect(await phone.lastSync.sendWaiting()).toBe(0);
});

test('fault, session: a keychain that outlived the app opens nothing', async () => {
  const phone = await device();
  const files = { open: async () => nodeDriver(new Sqlite(':memory:')), erase: jest.fn() };
  const app = await phone.launch({ files });
  expect(app.session.state.getState()).toEqual({ phase: 'signedOut', cause: 'reinstalled' });
  expect(await phone.secrets.getItem('credentials')).toBeNull();

  await phone.signIn(app);
  expect(app.session.state.getState().phase).toBe('open');
  expect(app.credentials.getState().current?.lock).toBeNull();
});

test('the session and the PIN that 1.0 stored survive the update, with no network', async () => {
  const phone = await device();
  await phone.app.session.signOut();
  const path = join(phone.folder, 'from-1.0.db');
  writeFileSync(path, gunzipSync(readFileSync(join(__dirname, '../fixtures/phone-1.0.db.gz'))));
  const file = new Sqlite(path);
  const id = file.prepare("SELECT value ->> '$' FROM facts WHERE name = 'owner'").pluck().get();
  const pinHash = createHash('sha256').update('tuz135790').digest('hex');
  await phone.secrets.setItem(
    'credentials',
    `{"token":"t","user":{"id":"${id}","email":"eski@example.com","displayName":"","householdId":null,
      "isPremium":false,"createdAt":"2026-01-01T00:00:00.000Z"},"lockOffered":true,
      "lock":{"salt":"tuz","pinHash":"${pinHash}","wrongTries":0,"biometric":false}}`
  );

  server.faults.set({ answer: 'lostRequest' });
  const app = await phone.launch({ files: { ...phone.files, open: async () => nodeDriver(file) } });
  expect(await rowCount(app)).toBeGreaterThan(0);
  expect(app.lock.state.getState().unlocked).toBe(false);
  expect(await app.lock.tryPin('135790')).toMatchObject({ right: true });
});

test('fault, session: a new phone knows that it has not downloaded the account', async () => {
  const phone = await signInPhone(server, 'yeni@example.com');
  const { state, start } = phone.firstDownload;
  start();
  server.faults.set({ answer: 'error', path: '/sync' });
  await expect(phone.sync.now()).rejects.toThrow();
  expect(state.getState()).toEqual({ complete: false, entered: false });

  await phone.transactions.add([entry()]);
  expect(await reaches(state, ({ entered }) => entered)).toMatchObject({ complete: false });
  server.faults.clear();
  await phone.sync.now();
  expect(state.getState().complete).toBe(true);
});

test.each([
  [true, 1],
  [false, 0],
])('a file whose account the server lost is offered: keep = %s leaves %d', async (keep, count) => {
  const { app, email, signIn, folder, fileNames } = await device();
  server.faults.set({ answer: 'error', path: '/sync' });
  await app.session.signOut();
  new Sqlite(join(folder, fileNames()[0]))
    .exec(`UPDATE facts SET value = '"lost-in-a-restore"' WHERE name = 'owner'`)
    .close();
  server.faults.clear();

  await signIn(app);
  expect(app.session.state.getState().phase).toBe('inherited');
  await app.session.keepInherited(keep);
  expect(await rowCount(app)).toBe(count);
  await servicesOf(app).sync.now();
  const other = await signInPhone(server, email);
  await other.sync.now();
  expect((await other.ledger.totals({})).count).toBe(await rowCount(app));
});

describe.each(['tr', 'en'] as const)('fault, text: a message in %s is pasted whole', locale => {
  const invite = createI18n(locale).t('household.inviteMessage', { code: 'KXWMPRTZ' });
  test.each([
    invite,
    `${invite}.\nTAMAMDIR`,
    `[15.01.2027 10:32] BABAANNE: ${invite} `,
    'kod KXWMPRTZ, bekliyorum',
  ])('%s', text => expect(codeIn(text, 8)).toBe('KXWMPRTZ'));

  test('the sign-in mail', () => {
    expect(codeIn(SIGN_IN_MAIL[locale]('01234567', 10).text, 8)).toBe('01234567');
  });
});
