import { accountRoutes } from '@evcek/core';
import { signInPhone } from '@evcek/dev/phone/nodePhone';
import type { AppServices } from '../../src/services/createAppServices';
import { device, reaches, rowCount, server, servicesOf } from './support';

afterEach(() => server.faults.clear());

const deleteElsewhere = async (email: string) =>
  (await signInPhone(server, email)).api.call(accountRoutes.deleteMe, {});

const stalls = ({ session }: AppServices) =>
  reaches(session.state, state => state.phase === 'deleting' && state.stalled);

test('deleting the account erases the file and the rows on the server', async () => {
  const { app, signIn, fileNames } = await device();
  await servicesOf(app).sync.now();
  await app.session.deleteAccount();
  expect(fileNames()).toEqual([]);
  await signIn(app);
  await servicesOf(app).sync.now();
  expect(await rowCount(app)).toBe(0);
});

test.each(['lostAnswer', 'lostRequest'] as const)(
  'fault, account: after a %s the deletion shows progress, and ends the same',
  async answer => {
    const { app, fileNames, leaveFor } = await device();
    server.faults.set({ answer, path: '/me' });
    const deleting = app.session.deleteAccount();
    await stalls(app);
    server.faults.clear();
    leaveFor(0);
    await deleting;
    expect(app.session.state.getState()).toEqual({ phase: 'signedOut', cause: 'deleted' });
    expect(fileNames()).toEqual([]);
  }
);

test('giving up on a deletion that never arrived returns to the whole account', async () => {
  const { app } = await device();
  server.faults.set({ answer: 'error', path: '/me' });
  const deleting = app.session.deleteAccount();
  const state = await stalls(app);
  if (state.phase === 'deleting') state.stop();
  await deleting;
  expect(await rowCount(app)).toBe(1);
});

test('fault, account: a second phone erases its copy when it connects, and says why', async () => {
  const { app, email, fileNames, leaveFor } = await device();
  await deleteElsewhere(email);
  leaveFor(0);
  expect(await reaches(app.session.state, ({ phase }) => phase === 'signedOut')).toEqual({
    phase: 'signedOut',
    cause: 'accountDeleted',
  });
  expect(fileNames()).toEqual([]);
});

test('fault, account: a phone that was signed out never offers a deleted account again', async () => {
  const { app, email, signIn, fileNames } = await device();
  await app.session.signOut();
  await deleteElsewhere(email);
  await signIn(app);
  expect([app.session.state.getState().phase, fileNames()]).toEqual(['erased', []]);
  await app.session.open();
  expect(await rowCount(app)).toBe(0);
});
