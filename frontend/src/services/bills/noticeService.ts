import { addDays, localTimeOn } from '@evcek/core';
import { z } from 'zod';
import { dateWords } from '../../i18n/dateWords';
import type { ServiceContext } from '../context';
import type { ReminderNotice } from '../ports';
import { storedValue } from '../storedValue';
import { createQueue } from '../taskQueue';
import { allUnpaidOccurrences } from './occurrences';

const RING_HOUR = 9;
const DAYS_AHEAD = 400;
/** iOS keeps only the 64 soonest. Each return to the app tops the schedule up. */
const MOST_NOTICES = 60;

const noticeSchema = z.object({
  id: z.string(),
  title: z.string(),
  body: z.string(),
  at: z.coerce.date(),
});

/** Keeps the phone's scheduled notifications equal to the unpaid reminders. */
export function createNoticeService({ database, clock, device, ports, i18n }: ServiceContext) {
  const { notifier } = ports;
  /** What the notifier has been given. */
  const scheduled = storedValue(device.storage, 'notices', z.array(noticeSchema));
  const enqueue = createQueue();
  /** A force-stop on Android drops alarms without a word, so each start schedules all again. */
  let trusted = false;
  const isAhead = (at: Date) => at.getTime() > clock.now();

  async function wantedNotices(before: ReminderNotice[]): Promise<ReminderNotice[]> {
    if ((await notifier.permission()) !== 'granted') return [];
    const today = clock.today();
    const unpaid = await database.read(sql =>
      allUnpaidOccurrences(sql, addDays(today, DAYS_AHEAD))
    );
    return unpaid
      .filter(({ date }) => date >= today)
      .map(({ reminder, date }) => {
        const id = `${reminder.id}:${date}`;
        const onTime = localTimeOn(addDays(date, -reminder.leadDays), RING_HOUR);
        // One whose time has come is left alone, since Android may ring late. One entered too late
        // for its lead time rings on the due date.
        const late = before.find(notice => notice.id === id)?.at ?? localTimeOn(date, RING_HOUR);
        const body = i18n.t('reminders.dueOn', { date: dateWords(i18n.t, today).long(date) });
        return { id, title: reminder.title, body, at: isAhead(onTime) ? onTime : late };
      })
      .sort((a, b) => a.at.getTime() - b.at.getTime())
      .slice(0, MOST_NOTICES);
  }

  const scheduleOnly = (choose: typeof wantedNotices) =>
    enqueue(async () => {
      const before = (await scheduled.read()) ?? [];
      const after = await choose(before);
      for (const { id } of before)
        if (!after.some(notice => notice.id === id)) await notifier.cancel(id);

      const known = new Set(trusted ? before.map(notice => JSON.stringify(notice)) : []);
      // Noted first, so that a kill half-way leaves no notice that we could not cancel later.
      await scheduled.write(after);
      trusted = false;
      for (const notice of after) {
        if (isAhead(notice.at) && !known.has(JSON.stringify(notice)))
          await notifier.schedule(notice);
      }
      trusted = true;
    });

  const reschedule = () => scheduleOnly(wantedNotices);

  return {
    reschedule,
    permission: () => notifier.permission(),
    cancelAll: () => scheduleOnly(() => Promise.resolve([])),

    async askPermission() {
      await notifier.permission({ ask: true });
      await reschedule();
    },

    start() {
      const follow = () => void reschedule().catch(console.warn);
      follow();
      i18n.on('languageChanged', follow);
      const unwatch = database.watch(['reminder', 'transaction'], follow);
      const unsubscribe = device.presence.subscribe(({ inFront }) => {
        if (inFront) follow();
      });
      return () => {
        i18n.off('languageChanged', follow);
        unwatch();
        unsubscribe();
      };
    },
  };
}
