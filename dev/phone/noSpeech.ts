import type { Speech } from '@evcek/frontend/src/services/device/speech.types';

export const noSpeech: Speech = { listen: () => Promise.resolve('unavailable') };
