import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import type { Hashing } from './types';

export const hashing: Hashing = {
  newId: randomUUID,
  sha256: text => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
};
