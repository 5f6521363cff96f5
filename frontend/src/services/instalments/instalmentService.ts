import { addMonthsToDay, comparePlain, type PlanTerms, respread } from '@evcek/core';
import type { ServiceContext } from '../context';
import type { Patch, RecordWriter } from '../database/recordWriter';
import type { Entry } from '../ledger/transactionService';
import { Problem } from '../problem';
import { selectPlan, selectRecentPlans, type StoredPlan } from './instalmentQueries';
import { addPlan, partId } from './instalmentWrites';

/** How long a plan stays in the list after its last payment. */
const LISTED_MONTHS = 12;

async function correct(
  writer: RecordWriter,
  plan: StoredPlan,
  wanted: Pick<StoredPlan, 'totalMinor' | 'count'>
) {
  const { value: open, problem } = respread(plan, wanted);
  if (problem) throw new Problem(problem);
  const { count } = wanted;
  const patches: Patch<'transaction'>[] = [];
  for (const part of plan.parts) {
    const { number } = part.instalment;
    const { amountMinor } = open.find(one => one.number === number) ?? part;
    if (number > count) await writer.remove('transaction', part);
    else patches.push([part, { amountMinor, instalment: { ...part.instalment, count } }]);
  }
  await writer.patchMany('transaction', patches);
  await writer.putMany(
    'transaction',
    open
      .filter(({ number }) => !plan.parts.some(part => part.instalment.number === number))
      .map(({ number, ...part }) => ({
        ...plan.current,
        ...part,
        id: partId(plan.id, number),
        status: 'planned' as const,
        instalment: { ...plan.current.instalment, number, count },
      }))
  );
}

/** Taksit: purchases that are paid in monthly parts. */
export function createInstalmentService({ database, clock, newId }: ServiceContext) {
  const change = (id: string, work: (writer: RecordWriter, plan: StoredPlan) => Promise<unknown>) =>
    database.writeUndoable(async writer => {
      const plan = await selectPlan(writer, id);
      if (!plan) throw new Problem('recordGone');
      await work(writer, plan);
    });

  return {
    /** Those still running come first, by their next payment. */
    async list() {
      const since = addMonthsToDay(clock.today(), -LISTED_MONTHS);
      const plans = await database.read(sql => selectRecentPlans(sql, since));
      const running = (plan: StoredPlan) => plan.unpaid.length > 0;
      plans.sort((a, b) => comparePlain(a.current.date, b.current.date));
      return [...plans.filter(running), ...plans.filter(plan => !running(plan)).reverse()];
    },

    find: (id: string) => database.read(sql => selectPlan(sql, id)),

    add: (purchase: Entry, terms: PlanTerms) =>
      database.write(writer =>
        addPlan(writer, purchase, { ...terms, planId: newId() }, clock.today())
      ),

    /** Takes only what differs from the plan as it was opened. Paid parts stay as they are. */
    correct: (opened: StoredPlan, typed: Pick<StoredPlan, 'totalMinor' | 'count'>) =>
      change(opened.id, async (writer, plan) => {
        const wanted = (field: keyof typeof typed) =>
          (typed[field] === opened[field] ? plan : typed)[field];
        if (typed.totalMinor !== opened.totalMinor || typed.count !== opened.count)
          await correct(writer, plan, { totalMinor: wanted('totalMinor'), count: wanted('count') });
      }),

    /** Parts that are already overdue still wait for the user. */
    setAutoPay: (id: string, on: boolean) =>
      change(id, (writer, { unpaid }) =>
        writer.patchMany(
          'transaction',
          unpaid.map(part => [part, { autoPay: (on && part.date >= clock.today()) || undefined }])
        )
      ),

    payOff: (id: string) =>
      change(id, (writer, { unpaid }) =>
        writer.patchMany(
          'transaction',
          unpaid.map(part => [part, { status: 'realised', date: clock.today() }])
        )
      ),

    cancel: (id: string) =>
      change(id, (writer, { unpaid }) => writer.removeMany('transaction', unpaid)),
  };
}
