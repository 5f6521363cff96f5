import {
  authenticateAsync,
  AuthenticationType,
  getEnrolledLevelAsync,
  isEnrolledAsync,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';
import type { Biometrics } from './types';

const CANCELLATIONS = ['user_cancel', 'system_cancel', 'app_cancel', 'user_fallback'];

export const biometrics: Biometrics = {
  async enrolled() {
    if (!(await isEnrolledAsync())) return null;
    // Such as the camera's face unlock on many Android phones, which a photograph can pass.
    if ((await getEnrolledLevelAsync()) === SecurityLevel.BIOMETRIC_WEAK) return null;
    const kinds = await supportedAuthenticationTypesAsync();
    return kinds.includes(AuthenticationType.FINGERPRINT) ? 'fingerprint' : 'face';
  },

  async prompt({ title, cancel }) {
    // The fallback is the app's own PIN, never the phone's passcode, which the family may know.
    const result = await authenticateAsync({
      promptMessage: title,
      cancelLabel: cancel,
      fallbackLabel: '',
      disableDeviceFallback: true,
      biometricsSecurityLevel: 'strong',
    });
    if (result.success) return 'passed';
    return CANCELLATIONS.includes(result.error) ? 'cancelled' : 'failed';
  },
};
