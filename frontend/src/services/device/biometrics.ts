import {
  authenticateAsync,
  AuthenticationType,
  isEnrolledAsync,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';
import type { Biometrics } from './types';

const CANCELLATIONS = ['user_cancel', 'system_cancel', 'app_cancel', 'user_fallback'];

export const biometrics: Biometrics = {
  async enrolled() {
    if (!(await isEnrolledAsync())) return null;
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
    });
    if (result.success) return 'passed';
    return CANCELLATIONS.includes(result.error) ? 'cancelled' : 'failed';
  },
};
