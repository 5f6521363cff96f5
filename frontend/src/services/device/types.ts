import type { Day } from '@evcek/core';
import type { StoreApi } from 'zustand/vanilla';
import type { Documents } from './documents.types';
import type { Speech } from './speech.types';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Presence {
  inFront: boolean;
  /** Whether the phone has a network, which does not mean that the server can be reached. */
  connected: boolean;
  /** Moves on at midnight and on return to the app. */
  today: Day;
}

export interface Biometrics {
  /** What is enrolled on this phone, if anything. */
  enrolled(): Promise<'face' | 'fingerprint' | null>;
  prompt(words: { title: string; cancel: string }): Promise<'passed' | 'cancelled' | 'failed'>;
}

export interface Hashing {
  newId(): string;
  sha256(text: string): Promise<string>;
}

/** What an account's services need from the phone. */
export interface Device {
  storage: KeyValueStorage;
  presence: StoreApi<Presence>;
  documents: Documents;
  speech: Speech;
}
