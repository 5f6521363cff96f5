import { addMonths, localTimeOn, periodOf, unpaidOf } from '@evcek/core';
import { z } from 'zod';
import { dateWords } from '../../i18n/dateWords';
import { selectDueStatements } from '../cards/statements';
import type { ServiceContext } from '../context';
import type { Sql } from '../database/sqlDriver';
import type { ReminderNotice } from '../ports';
import { storedValue } from '../storedValue';
import { createQueue } from '../taskQueue';
import { byDate } from './expected';
import { DUE_TABLES } from './outlookService';
import { type CachedBills, keepRunning } from './watchBills';

const RING_HOUR = 9;
const MONTHS_AHEAD = 12;
const STATEMENTS_AHEAD = 3;
/** iOS keeps only the 64 soonest. Each return to the app tops the schedule up. */
const MOST_NOTICES = 60;

const noticeSchema = z.object({
  id: z.string(),
  title: z.string(),
  body: z.string(),
  at: z.coerce.date(),
});

/** Keeps the phone's scheduled notifications equal to the unpaid reminders. */
export function createNoticeService(context: ServiceContext, bills: CachedBills) {
  const { database, clock, device, ports, i18n } = context;
  const { notifier } = ports;
  /** What the notifier has been given. */
  const scheduled = storedValue(device.storage, 'notices', z.array(noticeSchema));
  const enqueue = createQueue();
  /** A force-stop on Android drops alarms without a word, so each start schedules all again. */
  let trusted = false;
  const isAhead = (at: Date) => at.getTime() > clock.now();

  /** What rings, soonest first. */
  async function selectDue(sql: Sql) {
    const today = clock.today();
    const through = addMonths(periodOf(today), MONTHS_AHEAD);
    const reminded = (await bills(sql)).flatMap(bill => {
      if (!bill.reminder) return [];
      const { id, title, leadDays } = bill.reminder;
      return unpaidOf(bill, today, through)
        .filter(({ notAdded }) => !notAdded)
        .map(({ date }) => ({ id, title, leadDays, date, type: bill.type }));
    });
    const statements = (await selectDueStatements(sql, today, STATEMENTS_AHEAD)).map(one => ({
      ...one,
      type: 'expense' as const,
    }));
    return [...reminded, ...statements]
      .filter(({ date }) => date >= today)
      .sort(byDate)
      .slice(0, MOST_NOTICES);
  }

  async function wantedNotices(before: ReminderNotice[]): Promise<ReminderNotice[]> {
    const due = await database.read(selectDue);
    if (due.length === 0 || (await notifier.permission()) !== 'granted') return [];
    const dates = dateWords(i18n.t, clock.today());
    return (
      due
        .flatMap(({ id, title, leadDays, date, type }) => {
          const body = i18n.t(`reminders.dueOn.${type}`, { date: dates.long(date) });
          // Android drops a notification while the phone is off, so the due day has one too.
          return [...new Set([leadDays, 0])].map(days => {
            const at = localTimeOn(date, RING_HOUR);
            at.setDate(at.getDate() - days);
            return { id: `${id}:${date}:${days}`, title, body, at };
          });
        })
        // One whose time has come is not cancelled, since Android may ring late.
        .filter(({ id, at }) => isAhead(at) || before.some(notice => notice.id === id))
        .sort((a, b) => a.at.getTime() - b.at.getTime())
        .slice(0, MOST_NOTICES)
    );
  }

  const scheduleOnly = (choose: typeof wantedNotices) =>
    enqueue(async () => {
      const before = (await scheduled.read()) ?? [];
      const after = await choose(before);
      if (trusted && JSON.stringify(after) === JSON.stringify(before)) return;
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
      i18n.on('languageChanged', follow);
      const stop = keepRunning(context, DUE_TABLES, reschedule);
      return () => {
        i18n.off('languageChanged', follow);
        stop();
      };
    },
  };
}
