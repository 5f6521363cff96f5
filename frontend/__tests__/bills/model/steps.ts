/** What people do to bills. Each step acts on a real phone and on the simple model. */
import type { Phone } from '@evcek/dev/phone/nodePhone';
import type { seededRandom } from '@evcek/dev/seededRandom';
import type { TemplateValues } from '../../../src/services/bills/billWrites';
import type { Undo } from '../../../src/services/database/database';
import { BILL, RENT } from '../../ledger/support';
import {
  dateIn,
  freshMonths,
  link,
  monthOf,
  MONTHS,
  pay,
  restOf,
  type SimpleBill,
  skip,
  unpaidMonths,
} from './simpleBills';

export interface Scene {
  phone: Phone;
  /** It has not heard of what `phone` does in this step. */
  other: Phone;
  bills: SimpleBill[];
  bill?: SimpleBill;
  today: string;
  random: ReturnType<typeof seededRandom>;
}

type Step = (scene: Scene) => Promise<Undo | void>;

const MOST_BILLS = 4;
const scope = 'household';
const anyAmount = ({ random }: Scene) => 1000 + random.below(9000);
const anyDay = ({ random }: Scene) => 1 + random.below(28);
const nearMonth = ({ random, today }: Scene) =>
  MONTHS[MONTHS.indexOf(monthOf(today)) + random.below(3) - 1];

const onBill =
  (step: (scene: Scene, bill: SimpleBill) => ReturnType<Step>): Step =>
  async scene =>
    scene.bill && step(scene, scene.bill);

type Unpaid = ReturnType<typeof unpaidMonths>[number];

/** The oldest unpaid month, or now and then the one after it. */
const onUnpaid = (step: (scene: Scene, bill: SimpleBill, unpaid: Unpaid) => ReturnType<Step>) =>
  onBill(async (scene, bill) => {
    if (!bill.pausedOn)
      return step(scene, bill, unpaidMonths(bill, scene.today)[scene.random.pick([0, 0, 1])]);
  });

const target = ({ templateId, reminderId }: SimpleBill, billPeriod: string) => ({
  id: '',
  templateId,
  reminderId,
  billPeriod,
});

async function change({ phone }: Scene, bill: SimpleBill, values: TemplateValues) {
  const { template, reminder } = (await phone.bills.find(bill))!;
  await (template
    ? phone.templates.update(template, values)
    : phone.reminders.update(reminder!, values));
}

export const STEPS: Record<string, Step> = {
  async addTemplate(scene) {
    if (scene.bills.length >= MOST_BILLS) return;
    const [id, amountMinor, day] = [scene.phone.newId(), anyAmount(scene), anyDay(scene)];
    await scene.phone.templates.save({ ...RENT, id, scope, amountMinor, dayOfMonth: day });
    scene.bills.push({ templateId: id, day, months: freshMonths(amountMinor) });
  },

  async addReminder(scene) {
    if (scene.bills.length >= MOST_BILLS) return;
    const [id, amountMinor, day, first] = [
      scene.phone.newId(),
      anyAmount(scene),
      anyDay(scene),
      nearMonth(scene),
    ];
    const dueDate = dateIn(first, day);
    await scene.phone.reminders.save({
      ...BILL,
      id,
      title: id,
      scope,
      amountMinor,
      dueDate,
      leadDays: 0,
    });
    scene.bills.push({ reminderId: id, first, day, months: freshMonths(amountMinor) });
  },

  async linkWhileTheOtherMayPay({ phone, other, bills, today, random }) {
    const template = bills.find(({ reminderId, pausedOn }) => !reminderId && !pausedOn);
    const reminder = bills.find(({ templateId, pausedOn }) => !templateId && !pausedOn);
    if (!template || !reminder) return;
    const opened = (await phone.bills.find(reminder))!.reminder!;
    await phone.reminders.update(opened, { linkedTemplateId: template.templateId });
    const [{ month, state, amount }] = unpaidMonths(reminder, today);
    if (random.below(2) && !state.hasRow) {
      await other.bills.pay(target(reminder, month));
      pay(state, today, amount);
    }
    link(template, reminder);
    bills.splice(bills.indexOf(reminder), 1);
  },

  deleteHalf: onBill(async ({ phone, random }, bill) => {
    const { templateId, reminderId } = bill;
    if (!templateId || !reminderId) return;
    if (random.below(2)) {
      bill.templateId = undefined;
      return phone.templates.remove({ id: templateId, scope });
    }
    bill.reminderId = bill.first = undefined;
    return phone.reminders.remove({ id: reminderId, scope });
  }),

  async addToMonthOnBoth(scene) {
    const month = nearMonth(scene);
    for (const phone of [scene.phone, scene.other]) await phone.templates.addToMonth(month);
    for (const { templateId, pausedOn, months } of scene.bills) {
      const { payments, skipped, byHand } = months[month];
      if (templateId && !pausedOn && payments.length === 0 && (!skipped || byHand))
        months[month].hasRow = true;
    }
  },

  pay: onUnpaid(async ({ phone, today }, bill, { month, state, amount }) => {
    pay(state, today, amount);
    return (await phone.bills.pay(target(bill, month))).undo;
  }),

  payOnBoth: onUnpaid(async ({ phone, other, today, random }, bill, { month, state, amount }) => {
    if (state.payments.length > 0) return;
    pay(state, today, amount);
    await phone.bills.pay(target(bill, month));
    const { undo } = await other.bills.pay(target(bill, month));
    if (random.below(2)) await undo();
  }),

  payPart: onUnpaid(async ({ phone, today }, bill, { month, state, amount }) => {
    const amountMinor = Math.ceil(amount / 3);
    pay(state, today, amountMinor, true);
    return (await phone.bills.pay(target(bill, month), { amountMinor, restOwed: true })).undo;
  }),

  payAPartOnEach: onUnpaid(async ({ phone, other, today }, bill, { month, state, amount }) => {
    if (amount < 2) return;
    for (const [payer, amountMinor] of [
      [phone, 1],
      [other, amount - 1],
    ] as const) {
      pay(state, today, amountMinor, true);
      await payer.bills.pay(target(bill, month), { amountMinor, restOwed: true });
    }
  }),

  skip: onUnpaid(async ({ phone }, bill, { month, state }) => {
    skip(state);
    const row = (await phone.bills.findExpected(target(bill, month)))?.row;
    return row ? phone.transactions.remove(row) : phone.bills.skip(bill, [month]);
  }),

  payWhileTheOtherSkips: onUnpaid(
    async ({ phone, other, today }, bill, { month, state, amount }) => {
      pay(state, today, amount);
      skip(state);
      await phone.bills.pay(target(bill, month));
      await other.bills.skip(bill, [month]);
    }
  ),

  deletePayment: onBill(async ({ phone, random }, bill) => {
    const rows = (await phone.bills.find(bill))!.rows
      .filter(({ status }) => status === 'realised')
      .sort((a, b) =>
        `${a.billPeriod}${a.amountMinor}` < `${b.billPeriod}${b.amountMinor}` ? -1 : 1
      );
    const row = rows[random.below(rows.length)];
    if (!row) return;
    const state = bill.months[row.billPeriod!];
    const place = state.payments.findIndex(
      one => one.amount === row.amountMinor && one.date === row.date && one.whole === row.partOf
    );
    expect(place).toBeGreaterThanOrEqual(0);
    state.payments.splice(place, 1);
    const beforeFirst = bill.first && row.billPeriod! < bill.first && state.payments.length === 0;
    if (restOf(state) > 0 && (state.skipped || bill.autoFrom || beforeFirst)) state.byHand = true;
    return phone.transactions.remove(row);
  }),

  changeAmount: onBill(async (scene, bill) => {
    const amountMinor = anyAmount(scene);
    for (const month of MONTHS)
      if (month >= monthOf(scene.today)) bill.months[month].amount = amountMinor;
    await change(scene, bill, { amountMinor });
  }),

  changeDay: onBill(async (scene, bill) => {
    const opened = bill.templateId && (await scene.phone.templates.find(bill.templateId));
    if (!opened) return;
    bill.day = anyDay(scene);
    await scene.phone.templates.update(opened, { dayOfMonth: bill.day });
  }),

  switchAutoPay: onBill(async (scene, bill) => {
    bill.autoFrom = bill.autoFrom ? undefined : scene.today;
    await change(scene, bill, { autoPayFrom: bill.autoFrom });
  }),

  pauseOrResume: onBill(async (scene, bill) => {
    const { pausedOn } = bill;
    if (!pausedOn && scene.random.below(2)) return;
    for (const { date, state } of unpaidMonths(bill, scene.today))
      if (pausedOn && date >= pausedOn && date < scene.today) skip(state);
      else if (!pausedOn && date >= scene.today) state.hasRow = false;
    bill.pausedOn = pausedOn ? undefined : scene.today;
    await change(scene, bill, { active: !!pausedOn });
  }),
};
