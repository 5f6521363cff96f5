import type { AppServices } from '../../src/services/createAppServices';
import { device, rowCount } from './support';

const isUnlocked = (app: AppServices) => app.lock.state.getState().unlocked;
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
