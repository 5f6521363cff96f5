/** What the phone keeps from one launch to the next: the database and the keychain. */
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getItemAsync, setItemAsync } from 'expo-secure-store';
import { entry } from '../ledger/support';
import { disk } from './standIns/sqlite';
import { FILE, install, start, startAccount } from './support';

const PIN = '135790';

beforeEach(install);

test('a kill before any statement of a save leaves none of it, and the app opens', async () => {
  const outcomes = new Set<string>();
  for (let statements = 0, saved = false; !saved; statements++) {
    const { transactions } = await startAccount();
    await jest.advanceTimersByTimeAsync(5000);
    saved = await Promise.race([
      disk.killAfter(statements).then(() => false),
      transactions.add([entry(), entry()]).then(() => true),
    ]);
    disk.kill();
    const { ledger, sync } = await startAccount();
    outcomes.add(`${(await ledger.totals({})).count} counted, ${await sync.waiting()} queued`);
    disk.kill();
  }
  expect([...outcomes]).toEqual(['0 counted, 0 queued', '2 counted, 2 queued']);
});

test("an update finds 1.0's file and session where they were", async () => {
  disk.wipe();
  const released = readFileSync(join(__dirname, '../fixtures/phone-1.0.db.gz'));
  writeFileSync(disk.pathOf(FILE), gunzipSync(released));
  expect(await (await startAccount()).ledger.totals({})).toMatchObject({ count: 81 });
});

test('the session and a hash of the PIN are in the keychain alone, bound to this phone', async () => {
  await (await start()).lock.setPin(PIN, false);
  const [, stored, options] = jest.mocked(setItemAsync).mock.lastCall!;
  expect(stored).not.toContain(`"${PIN}"`);
  expect(options).toEqual({ keychainAccessible: 'this device only' });
  const plain = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(String(plain)).not.toMatch(/token|pinHash/);
});

test('a kill forgets neither the lock nor a wrong PIN', async () => {
  const { lock } = await start();
  await lock.setPin(PIN, false);
  await lock.tryPin('000000');
  disk.kill();

  const again = (await start()).lock;
  expect(again.state.getState().unlocked).toBe(false);
  expect(await again.tryPin('000000')).toEqual({ right: false, triesLeft: 3 });
  expect(await again.tryPin(PIN)).toMatchObject({ right: true });
});

test('signing out empties the keychain', async () => {
  await (await start()).session.signOut();
  expect(await getItemAsync('credentials')).toBeNull();
});

test('fault, session: a reinstall drops the session and the PIN that the keychain kept', async () => {
  await (await start()).lock.setPin(PIN, true);
  disk.wipe();
  const { session } = await start();
  expect(session.state.getState()).toEqual({ phase: 'signedOut', cause: 'reinstalled' });
  expect(await getItemAsync('credentials')).toBeNull();
});
