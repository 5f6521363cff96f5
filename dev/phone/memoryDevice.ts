import { createI18n } from '@evcek/frontend/src/i18n';
import { createClock } from '@evcek/frontend/src/services/clock';
import type { KeyValueStorage, Presence } from '@evcek/frontend/src/services/device/types';
import { createStore } from 'zustand/vanilla';
import { createLocalBilling } from '../ports/localBilling';
import { createLocalNotifier } from '../ports/localNotifier';
import { createMemoryDocuments } from './memoryDocuments';
import { noSpeech } from './noSpeech';

export function memoryStorage(): KeyValueStorage {
  const items = new Map<string, string>();
  return {
    getItem: key => Promise.resolve(items.get(key) ?? null),
    setItem: (key, value) => Promise.resolve(void items.set(key, value)),
    removeItem: key => Promise.resolve(void items.delete(key)),
  };
}

/** All that a phone lends the app, apart from its files and its network. */
export function memoryHardware(now?: () => number) {
  const clock = createClock(now);
  const storage = memoryStorage();
  const presence = createStore<Presence>(() => ({
    inFront: true,
    connected: true,
    today: clock.today(),
  }));
  return {
    clock,
    i18n: createI18n('tr'),
    device: { storage, presence, documents: createMemoryDocuments(), speech: noSpeech },
    ports: { billing: createLocalBilling({ storage }), notifier: createLocalNotifier({ storage }) },
  };
}
