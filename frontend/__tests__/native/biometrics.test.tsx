import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { biometrics } from '../../src/services/device/biometrics';

test("fault, lock: a camera's face unlock is not offered", async () => {
  expect(await biometrics.enrolled()).toBe('fingerprint');
  jest.mocked(getEnrolledLevelAsync).mockResolvedValueOnce(SecurityLevel.BIOMETRIC_WEAK);
  expect(await biometrics.enrolled()).toBeNull();
});

test.each([
  [{ success: true }, 'passed'],
  [{ success: false, error: 'user_cancel' }, 'cancelled'],
  [{ success: false, error: 'lockout' }, 'failed'],
  [{ success: false, error: 'not_enrolled' }, 'failed'],
] as const)('the prompt takes only strong biometrics, and %j is %s', async (result, outcome) => {
  jest.mocked(authenticateAsync).mockResolvedValueOnce(result);
  expect(await biometrics.prompt({ title: 'Kilidi aç', cancel: 'PIN' })).toBe(outcome);
  expect(jest.mocked(authenticateAsync).mock.lastCall).toMatchObject([
    { biometricsSecurityLevel: 'strong', disableDeviceFallback: true },
  ]);
});
