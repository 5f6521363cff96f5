import { addDays, changeOver, type Day, FIRST_DAY } from '@evcek/core';
import { openPhone } from '@evcek/dev/phone/nodePhone';
import type { Api } from '../../src/services/api/api';
import { caughtUp } from '../../src/services/sync/syncFacts';

/** A phone that is used day after day, under lira prices that the test sets. */
export async function openDiary(first: Day = '2027-03-01') {
  let today = first;
  let minutes = 0;
  const now = () => Date.parse(`${today}T00:00:00`) + minutes * 60_000;
  const prices: Record<string, number> = {};
  const quotes = () =>
    Object.entries(prices).map(([symbol, price]) => ({
      symbol,
      priceInQuote: String(price),
      quoteCurrency: 'TRY',
      fetchedAt: new Date(now()).toISOString(),
    }));
  const phone = await openPhone({ now, api: { call: () => Promise.resolve(quotes()) } as Api });
  await phone.database.write(writer => caughtUp.write(writer, true));

  /** What the app does by itself after every change. */
  async function record() {
    minutes += 1;
    await phone.rates.refresh();
    await phone.portfolio.keepCurrent();
  }
  const points = (from = FIRST_DAY) => phone.portfolio.history({ from, today, withProperty: true });

  return {
    phone,
    holdings: phone.holdings,
    prices,
    record,
    points,
    today: () => today,
    async nextDay(days = 1) {
      await record();
      today = addDays(today, days);
    },
    chart: async () => (await points()).map(({ valueMinor }) => Number(valueMinor) / 100),
    /** Değer değişimi, then Eklenen ve çıkan, in lira. */
    async parts(from?: Day) {
      const parts = changeOver(await points(from))?.parts;
      return parts && [Number(parts.valueMinor) / 100, Number(parts.addedMinor) / 100];
    },
  };
}

export type Diary = Awaited<ReturnType<typeof openDiary>>;
