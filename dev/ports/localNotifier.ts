import type { Notifier, PortNeeds, ReminderNotice } from '@evcek/frontend/src/services/ports';

/** Store any value under this key to play a user who refused notifications. */
const DENIED = 'local-notifier:denied';

/** Keeps a list, and fires from it on demand. */
export function createLocalNotifier({ storage }: Pick<PortNeeds, 'storage'>) {
  const notices = new Map<string, ReminderNotice>();
  const scheduled = () => [...notices.values()].sort((a, b) => a.at.getTime() - b.at.getTime());

  const notifier: Notifier = {
    schedule: notice => Promise.resolve(void notices.set(notice.id, notice)),
    cancel: id => Promise.resolve(void notices.delete(id)),
    permission: async () => ((await storage.getItem(DENIED)) ? 'denied' : 'granted'),
  };

  return {
    ...notifier,
    scheduled,
    /** Takes out and returns what would have rung by then. */
    fire(until: Date) {
      const due = scheduled().filter(({ at }) => at <= until);
      for (const { id } of due) notices.delete(id);
      return due;
    },
  };
}
