import type { KeyValueStorage } from '../device/types';
import type { Billing } from './billing';
import type { Notifier } from './notifier';

export type * from './billing';
export type * from './notifier';

export interface Ports {
  /** `null` in a build that sells nothing. */
  billing: Billing | null;
  notifier: Notifier;
}

export interface PortNeeds {
  storage: KeyValueStorage;
  /** What the phone's own settings call the app's reminders. */
  channelName: string;
}
