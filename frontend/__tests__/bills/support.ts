import { type BillLink, nextDueOf } from '@evcek/core';
import { openPhone, type Phone, type PhoneOptions } from '@evcek/dev/phone/nodePhone';
import { expectedOccurrence } from '../../src/services/bills/expected';
import type { Payment } from '../../src/services/bills/payments';
import type { ReminderValues, TemplateValues } from '../../src/services/bills/billWrites';
import { BILL, RENT } from '../ledger/support';

export const IN_HOUSEHOLD = { user: { householdId: 'household' } };

/** A phone whose date can move, with the steps that the tests of bills share. */
export async function billsPhone(start = '2027-03-10', options?: PhoneOptions) {
  let today = start;
  const phone: Phone = await openPhone({ now: () => Date.parse(`${today}T08:00`), ...options });
  const find = async (link: BillLink = { reminderId: BILL.id, templateId: RENT.id }) =>
    (await phone.bills.find(link))!;
  const next = async (link?: BillLink) => nextDueOf(await find(link), today);

  return {
    ...phone,
    find,
    next,
    moveTo: (day: string) => void (today = day),
    payNext: async (payment?: Payment, link?: BillLink) =>
      phone.bills.pay(expectedOccurrence((await next(link))!), payment),
    editTemplate: async (values: TemplateValues, id: string = RENT.id) =>
      phone.templates.update((await phone.templates.find(id))!, values),
    editReminder: async (values: ReminderValues, id: string = BILL.id) =>
      phone.reminders.update((await find({ reminderId: id })).reminder!, values),
    estimate: async (period = today.slice(0, 7)) =>
      (await phone.outlook.estimate(period, 'all'))!.totalMinor,
    remaining: async () =>
      (await phone.outlook.estimate(today.slice(0, 7), 'all'))!.lines.remaining,
    due: async () =>
      (await phone.outlook.duePayments(today.slice(0, 7), 'all', 99)).map(
        ({ date, amountMinor }) => `${date} ${amountMinor}`
      ),
    async scheduled() {
      await phone.notices.reschedule();
      return phone.hardware.ports.notifier.scheduled();
    },
  };
}
