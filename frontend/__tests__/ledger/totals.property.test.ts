import { addDays, flowOf, transactionStatusSchema, transactionTypeSchema } from '@evcek/core';
import type { Phone } from '@evcek/dev/phone/nodePhone';
import fc from 'fast-check';
import type { Undo } from '../../src/services/database/database';
import type { LedgerRow } from '../../src/services/ledger/ledgerQueries';
import { allRows, phoneOn, RENT, TODAY } from './support';

const entries = fc.record({
  type: fc.constantFrom(...transactionTypeSchema.options),
  status: fc.constantFrom(...transactionStatusSchema.options),
  amountMinor: fc.integer({ min: 36, max: 99_999_999_999 }),
  categoryId: fc.constantFrom('rent', 'food', 'salary'),
  date: fc.integer({ min: -50, max: 50 }).map(days => addDays(TODAY, days)),
  note: fc.constantFrom('', 'İSKİ', 'market'),
  scope: fc.constantFrom('personal' as const, 'household' as const),
});
const steps = fc.record({
  kind: fc.constantFrom('add', 'edit', 'tick', 'delete', 'undo', 'template', 'instalments'),
  entry: entries,
  pick: fc.nat(),
});
type Step = typeof steps extends fc.Arbitrary<infer Value> ? Value : never;

async function take(phone: Phone, undos: Undo[], { kind, entry, pick }: Step) {
  const rows = await allRows(phone);
  const row = rows[pick % rows.length];
  const reach = pick % 2 ? 'one' : 'later';
  if (kind === 'add') await phone.transactions.add([entry]);
  if (kind === 'instalments') await phone.instalments.add(entry, { count: 2 + (pick % 5) });
  if (kind === 'undo') await undos.pop()?.();
  // A bill's payment cannot be dated ahead.
  const refused = row?.billPeriod && entry.status === 'realised' && entry.date > TODAY;
  if (kind === 'edit' && row && !refused) await phone.transactions.update(row, entry, reach);
  if (kind === 'tick' && row?.status === 'planned') undos.push((await phone.bills.pay(row)).undo);
  if (kind === 'delete' && row) undos.push(await phone.transactions.remove(row, reach));
  if (kind === 'template') {
    await phone.templates.save({
      ...RENT,
      ...entry,
      type: flowOf(entry.type),
      id: `template${pick % 3}`,
    });
    await phone.templates.addToMonth(entry.date.slice(0, 7));
  }
}

/** Straight from the stored JSON, past the tables and triggers that the app reads through. */
async function storedRows(phone: Phone): Promise<LedgerRow[]> {
  const rows = await phone.database.read(sql =>
    sql.query<{ id: string; scope: string; data: string }>(
      "SELECT id, scope, data FROM records WHERE kind = 'transaction' AND data NOT NULL"
    )
  );
  return rows.map(({ data, ...key }) => ({ ...JSON.parse(data), ...key }));
}

function expectedTotals(rows: LedgerRow[]) {
  const sum = (type: string, status: string) =>
    Number(
      rows
        .filter(row => row.type === type && row.status === status)
        .reduce((total, row) => total + BigInt(row.amountMinor), 0n)
    );
  const net = (status: string) => sum('expense', status) - sum('refund', status);
  return {
    income: { planned: sum('income', 'planned'), realised: sum('income', 'realised') },
    expense: { planned: net('planned'), realised: net('realised') },
    count: rows.length,
  };
}

test('after any history, every total equals one computed from the rows', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(steps, { minLength: 10, maxLength: 30 }), async history => {
      const phone = await phoneOn(TODAY, { user: { householdId: 'household' } });
      const undos: Undo[] = [];
      for (const step of history) {
        await take(phone, undos, step);
        const rows = await storedRows(phone);
        expect((await allRows(phone)).map(row => row.id).sort()).toEqual(
          [...new Set(rows.map(row => row.id))].sort()
        );
        expect(await phone.ledger.totals({})).toEqual(expectedTotals(rows));
        expect(await phone.ledger.totals({ text: 'iski' })).toEqual(
          expectedTotals(rows.filter(row => row.note === 'İSKİ'))
        );
        for (const period of ['2026-12', '2027-01', '2027-02']) {
          const { scope } = step.entry;
          const inMonth = rows.filter(row => row.date.startsWith(period) && row.scope === scope);
          expect(await phone.ledger.totals({ scope, from: period, to: period })).toEqual(
            expectedTotals(inMonth)
          );
        }
      }
      await phone.database.close();
    }),
    { seed: 1, numRuns: 60 }
  );
});
