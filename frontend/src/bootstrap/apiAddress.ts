import Constants from 'expo-constants';

/** A release names its API. In development it is on whichever computer served the app. */
export function apiAddress(): string {
  if (process.env.EXPO_PUBLIC_API_URL) return process.env.EXPO_PUBLIC_API_URL;
  const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? '127.0.0.1';
  return `http://${host}:${process.env.EXPO_PUBLIC_API_PORT ?? '3000'}`;
}
