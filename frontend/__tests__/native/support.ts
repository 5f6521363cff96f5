import { createHash } from 'node:crypto';
import { openPhone } from '@evcek/dev/phone/nodePhone';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { setItemAsync } from 'expo-secure-store';
import { AppState } from 'react-native';
import { launch } from '../../src/bootstrap/launch';
import { TODAY } from '../ledger/support';
import { system } from './standIns/notifications';
import { disk } from './standIns/sqlite';

const EMAIL = 'offline@example.com';
/** The name that 1.0 gave this account's file. */
export const FILE = `evcek-${createHash('sha256').update(EMAIL).digest('hex').slice(0, 24)}.db`;

afterAll(disk.remove);

/** A fresh phone that has signed in, with the app closed. Its file can be filled before a launch. */
export async function install() {
  jest.useFakeTimers({ now: Date.parse(`${TODAY}T08:00`), advanceTimers: true });
  disk.wipe();
  system.reset();
  await AsyncStorage.clear();
  const account = { email: EMAIL, householdId: 'household', isPremium: true };
  const phone = await openPhone({ file: disk.pathOf(FILE), user: account });
  const session = { token: 'token', user: phone.user.getState(), lock: null, lockOffered: true };
  await setItemAsync('credentials', JSON.stringify(session));
  jest.clearAllMocks();
  return phone;
}

/** Starts the app's services as the phone does, with no screen. */
export async function start() {
  const { app } = await launch();
  const { state } = app.session;
  while (state.getState().phase === 'opening') await new Promise(state.subscribe);
  return app;
}

export async function startAccount() {
  const state = (await start()).session.state.getState();
  if (state.phase !== 'open') throw new Error(`The session is ${state.phase}.`, { cause: state });
  return state.services;
}

export function moveApp(state: 'background' | 'active') {
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener(state);
}

/** A phone has no `Buffer`. A library that finds one as it loads takes the runtime for Node. */
export async function withoutBuffer<Result>(work: () => Promise<Result>) {
  const { Buffer } = globalThis;
  Reflect.deleteProperty(globalThis, 'Buffer');
  try {
    return await work();
  } finally {
    Object.assign(globalThis, { Buffer });
  }
}
