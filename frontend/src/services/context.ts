import type { User } from '@evcek/core';
import type { i18n } from 'i18next';
import type { StoreApi } from 'zustand/vanilla';
import type { Api } from './api/api';
import type { Clock } from './clock';
import type { Database } from './database/database';
import type { Device } from './device/types';
import type { Ports } from './ports';

/** All that an account's services are built from. They keep no state outside it. */
export interface ServiceContext {
  database: Database;
  api: Api;
  /** The user record as the server last sent it. Setting it also caches it for offline use. */
  user: StoreApi<User>;
  clock: Clock;
  newId: () => string;
  i18n: i18n;
  device: Device;
  ports: Ports;
}

/** Work that runs for as long as the account is open. `start` returns the way to stop it. */
export interface BackgroundJob {
  start(): () => void;
}
