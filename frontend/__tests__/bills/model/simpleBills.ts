/** The rules of bills, written plainly and apart from the app: one object a bill, one a month. */
export const MONTHS = Array.from({ length: 36 }, (_, index) =>
  new Date(Date.UTC(2027, index)).toISOString().slice(0, 7)
);

export interface SimpleMonth {
  amount: number;
  payments: { date: string; amount: number; whole?: number }[];
  hasRow?: boolean;
  skipped?: boolean;
  /** A payment was deleted while auto-pay was on, or in a month before the reminder's first. */
  byHand?: boolean;
}

export interface SimpleBill {
  templateId?: string;
  reminderId?: string;
  /** The reminder's first month. */
  first?: string;
  day: number;
  pausedOn?: string;
  autoFrom?: string;
  months: Record<string, SimpleMonth>;
}

export const monthOf = (day: string) => day.slice(0, 7);
export const dateIn = (month: string, day: number) => `${month}-${String(day).padStart(2, '0')}`;
export const total = (items: { amount: number }[]) =>
  items.reduce((sum, item) => sum + item.amount, 0);

export const freshMonths = (amount: number): SimpleBill['months'] =>
  Object.fromEntries(MONTHS.map(month => [month, { amount, payments: [] }]));

export const restOf = ({ amount, payments }: SimpleMonth) =>
  payments.length === 0
    ? amount
    : Math.max(0, Math.min(...payments.map(({ whole = 0 }) => whole)) - total(payments));

/** Every month that is not paid, oldest first. One that is not `listed` is only in the estimate. */
export function unpaidMonths(bill: SimpleBill, today: string) {
  return MONTHS.flatMap(month => {
    const state = bill.months[month];
    const date = dateIn(month, bill.day);
    const automatic = !!bill.autoFrom && date >= bill.autoFrom;
    const reminded = !!bill.first && (month >= bill.first || !!state.byHand);
    const listed = !!state.hasRow || state.payments.length > 0 || reminded || automatic;
    const expected = listed || (!!bill.templateId && month >= monthOf(today));
    const amount = restOf(state);
    const skipped = state.skipped && !state.hasRow && !state.byHand;
    return expected && amount > 0 && !skipped
      ? { month, date, amount, listed, automatic, state }
      : [];
  });
}

export const skip = (state: SimpleMonth) =>
  Object.assign(state, { skipped: true, hasRow: false, byHand: false });

export function pay(state: SimpleMonth, date: string, amount: number, restLater = false) {
  const before = total(state.payments);
  const whole = before + (restLater ? restOf(state) : amount);
  state.payments.push({ date, amount, whole: restLater || before > 0 ? whole : undefined });
  state.hasRow = false;
}

export function payAutomatically(bills: SimpleBill[], today: string) {
  for (const bill of bills.filter(({ pausedOn }) => !pausedOn))
    for (const { automatic, date, amount, state } of unpaidMonths(bill, today))
      if (
        automatic &&
        date <= today &&
        !state.byHand &&
        state.payments.every(one => one.date < date)
      )
        pay(state, date, amount);
}

/** Joins a reminder to a template, month by month. */
export function link(template: SimpleBill, reminder: SimpleBill) {
  const { reminderId, first, day } = reminder;
  Object.assign(template, {
    reminderId,
    first,
    day,
    autoFrom: template.autoFrom ?? reminder.autoFrom,
  });
  for (const month of MONTHS) {
    const [into, from] = [template.months[month], reminder.months[month]];
    into.payments.push(...from.payments);
    into.hasRow = (into.hasRow || from.hasRow) && into.payments.length === 0;
    into.skipped ||= from.skipped;
    into.byHand ||= from.byHand;
  }
}

/** What Home, the lists and the notifications should show. */
export function figuresOf(bills: SimpleBill[], today: string) {
  const payments = bills.flatMap(bill => MONTHS.flatMap(month => bill.months[month].payments));
  const paid = total(payments.filter(({ date }) => monthOf(date) === monthOf(today)));
  const running = bills
    .filter(({ pausedOn }) => !pausedOn)
    .map(bill => {
      const unpaid = unpaidMonths(bill, today);
      return {
        id: bill.reminderId,
        first: bill.first ?? '',
        unpaid,
        listed: unpaid.filter(({ listed }) => listed),
      };
    });
  const isDue = ({ month }: { month: string }) => month <= monthOf(today);
  const due = running.flatMap(({ listed, first }) =>
    listed.filter(
      one => one === listed.find(({ month }) => month >= first) || isDue(one) || one.state.hasRow
    )
  );
  const reminded = running.filter(({ id }) => id);
  return {
    paid,
    owed: total(running.flatMap(({ unpaid }) => unpaid.filter(isDue))),
    due: { first: due.map(({ date }) => date).sort()[0], count: due.length, amount: total(due) },
    next: Object.fromEntries(reminded.map(({ id, listed }) => [id, listed[0].date])),
    rings: Object.fromEntries(
      reminded.map(({ id, listed }) => [id, listed.find(({ date }) => date >= today)!.date])
    ),
  };
}
