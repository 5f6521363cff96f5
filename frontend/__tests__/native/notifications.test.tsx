import { Platform } from 'react-native';
import { BILL } from '../ledger/support';
import {
  requestPermissionsAsync,
  setNotificationChannelAsync,
  system,
} from './standIns/notifications';
import { disk } from './standIns/sqlite';
import { install, moveApp, start, startAccount } from './support';

const RINGS = ['2027-01-29T09:00', '2027-01-31T09:00'].map(time => ({
  content: { title: 'Su', body: 'Son ödeme: 31 Ocak 2027' },
  trigger: { type: 'date', date: new Date(time), channelId: 'reminders' },
}));
const pending = () => [...system.pending.values()];
const letJobsRun = () => jest.advanceTimersByTimeAsync(5000);

beforeEach(async () => (await install()).reminders.save({ ...BILL, repeat: 'none' }));

test('a launch asks nothing, and makes the channel where there are channels', async () => {
  const { notices } = await startAccount();
  await letJobsRun();
  expect(await notices.permission()).toBe('undecided');
  expect(pending()).toEqual([]);
  expect(setNotificationChannelAsync.mock.calls).toMatchObject(
    Platform.OS === 'android' ? [['reminders', { name: 'Hatırlatıcılar' }]] : []
  );
});

test('fault, notifications: once allowed, a reminder rings ahead and on the due day too', async () => {
  const { notices, reminders } = await startAccount();
  await notices.askPermission();
  expect(pending()).toMatchObject(RINGS);

  await reminders.remove(BILL);
  await letJobsRun();
  expect(pending()).toEqual([]);
});

test("a refusal is not asked about again, and the phone's settings can undo it", async () => {
  system.userAllows = false;
  const { notices } = await startAccount();
  await notices.askPermission();
  await notices.askPermission();
  expect(requestPermissionsAsync).toHaveBeenCalledTimes(1);
  expect([await notices.permission(), pending()]).toEqual(['denied', []]);

  moveApp('background');
  system.permission.granted = true;
  moveApp('active');
  await letJobsRun();
  expect(pending()).toMatchObject(RINGS);
});

test('alarms lost to a force-stop come back at the next launch, and signing out ends them', async () => {
  await (await startAccount()).notices.askPermission();
  disk.kill();
  system.pending.clear();

  const { session } = await start();
  await letJobsRun();
  expect(pending()).toMatchObject(RINGS);
  await session.signOut();
  expect(pending()).toEqual([]);
});
