/** One ring for one occurrence of a reminder. It never carries an amount. */
export interface ReminderNotice {
  id: string;
  title: string;
  body: string;
  at: Date;
}

export type NoticePermission = 'granted' | 'denied' | 'undecided' | 'unsupported';

/** Local notifications. */
export interface Notifier {
  /** Replaces any notice with the same id. */
  schedule(reminder: ReminderNotice): Promise<void>;
  cancel(id: string): Promise<void>;
  /** With `ask`, shows the system's prompt if the user has not decided yet. */
  permission(options?: { ask: boolean }): Promise<NoticePermission>;
}
