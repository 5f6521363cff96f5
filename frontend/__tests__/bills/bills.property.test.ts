import { anyDatabase } from '@evcek/backend/__tests__/support/databases';
import { startTestServer, type TestServer } from '@evcek/backend/__tests__/support/testServer';
import { addDays, dayAt } from '@evcek/core';
import { openPhone, type Phone } from '@evcek/dev/phone/nodePhone';
import { seededRandom } from '@evcek/dev/seededRandom';
import { createApi } from '../../src/services/api/api';
import { figuresOf, monthOf, payAutomatically, type SimpleBill } from './model/simpleBills';
import { STEPS } from './model/steps';

const SEEDS = Array.from({ length: Number(process.env.BILL_SEEDS ?? 2) }, (_, seed) => seed);
const STEP_COUNT = 70;

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer(await anyDatabase());
});
afterAll(() => server.close());

async function figuresOn(phone: Phone, today: string) {
  const { lines, totalMinor } = (await phone.outlook.estimate(monthOf(today), 'all'))!;
  const due = await phone.outlook.duePayments(monthOf(today), 'all', 999);
  const reminders = (await phone.reminders.list()).filter(({ bill }) => bill.active);
  await phone.notices.reschedule();
  const notices = phone.hardware.ports.notifier.scheduled().sort((a, b) => +b.at - +a.at);
  return {
    paid: 0 - lines.remaining,
    owed: lines.remaining - totalMinor,
    due: {
      first: due[0]?.date,
      count: due.reduce(
        (sum, line) => sum + ('arrears' in line ? line.arrears!.periods.length : 1),
        0
      ),
      amount: due.reduce(
        (sum, line) => sum + ('arrears' in line ? line.arrears! : line).amountMinor!,
        0
      ),
    },
    next: Object.fromEntries(reminders.map(({ id, next }) => [id, next?.date])),
    rings: Object.fromEntries(notices.map(({ title, at }) => [title, dayAt(at)])),
  };
}

test.each(SEEDS)(
  'each occurrence counts once on two phones, seed %i',
  async seed => {
    const random = seededRandom(seed);
    let today = '2027-03-10';
    const { owner, member } = await server.household();
    const phones = await Promise.all(
      [owner, member].map(({ session: { user, token } }) =>
        openPhone({
          user,
          api: createApi({ baseUrl: server.url, token }),
          now: () => Date.parse(`${today}T08:00`),
        })
      )
    );
    async function syncBoth() {
      const [first, second] = random.below(2) ? phones : [...phones].reverse();
      const senders = [];
      for (const phone of [first, second]) if (await phone.sync.waiting()) senders.push(phone);
      if (senders.length === 0) return;
      for (const phone of [...senders, senders.at(-1) === first ? second : first])
        await phone.sync.now();
    }
    for (const phone of phones) await phone.sync.now();

    let bills: SimpleBill[] = [];
    const names = Object.keys(STEPS) as [string];
    for (let step = 0; step < STEP_COUNT; step += 1) {
      const [phone, other] = random.below(2) ? phones : [...phones].reverse();
      const name = step < 2 ? names[step] : random.pick(names);
      const before = structuredClone(bills);
      const bill = bills[random.below(bills.length)];
      const undo = await STEPS[name]({ phone, other, bills, bill, today, random });
      const undone = !!undo && random.below(4) === 0;
      if (undone) {
        if (random.below(2)) await syncBoth();
        await undo();
        bills = before;
      }
      if (random.below(6) === 0) today = addDays(today, random.below(25));
      await syncBoth();

      payAutomatically(bills, today);
      for (const one of phones) await one.autoPay.run();
      await syncBoth();

      const at = { step, name, undone, today };
      for (const one of phones)
        expect({ at, ...(await figuresOn(one, today)) }).toEqual({
          at,
          ...figuresOf(bills, today),
        });
    }
  },
  120_000
);
