import { addDays, localTimeOn } from '@evcek/core';
import { z } from 'zod';
import { dateWords } from '../../i18n/dateWords';
import type { ServiceContext } from '../context';
import type { ReminderNotice } from '../ports';
import { storedValue } from '../storedValue';
import { createTurns } from '../turns';
import { allUnpaidOccurrences } from './occurrences';

const RING_HOUR = 9;
const DAYS_AHEAD = 400;
/** iOS keeps only the 64 soonest. Each return to the app tops the schedule up. */
const MOST_NOTICES = 60;

/** Keeps the phone's scheduled notifications equal to the unpaid reminders. */
export function createNoticeService({ database, clock, device, ports, i18n }: ServiceContext) {
  const { notifier } = ports;
  /** What the notifier has been given: each notice's id, and its content as text. */
  const scheduled = storedValue(device.storage, 'notices', z.record(z.string(), z.string()));
  const inTurn = createTurns();
  /** A force-stop on Android drops alarms without a word, so each start schedules all again. */
  let trusted = false;

  async function wantedNotices(): Promise<ReminderNotice[]> {
    if ((await notifier.permission()) !== 'granted') return [];
    const unpaid = await database.read(sql =>
      allUnpaidOccurrences(sql, addDays(clock.today(), DAYS_AHEAD))
    );
    return unpaid
      .map(({ reminder, date }) => ({
        id: `${reminder.id}:${date}`,
        title: reminder.title,
        body: i18n.t('reminders.dueOn', { date: dateWords(i18n.t, clock.today()).long(date) }),
        at: localTimeOn(addDays(date, -reminder.leadDays), RING_HOUR),
      }))
      .filter(notice => notice.at.getTime() > clock.now())
      .sort((a, b) => a.at.getTime() - b.at.getTime())
      .slice(0, MOST_NOTICES);
  }

  async function scheduleOnly(notices: ReminderNotice[]) {
    const before = (await scheduled.read()) ?? {};
    const after = Object.fromEntries(notices.map(notice => [notice.id, JSON.stringify(notice)]));
    for (const id of Object.keys(before)) if (!after[id]) await notifier.cancel(id);
    const changed = notices.filter(({ id }) => !trusted || before[id] !== after[id]);
    // Noted first, so that a kill half-way leaves no notice that we could not cancel later.
    await scheduled.write(after);
    trusted = false;
    for (const notice of changed) await notifier.schedule(notice);
    trusted = true;
  }

  const reschedule = () => inTurn(async () => scheduleOnly(await wantedNotices()));

  return {
    reschedule,
    permission: () => notifier.permission(),
    cancelAll: () => inTurn(() => scheduleOnly([])),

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
