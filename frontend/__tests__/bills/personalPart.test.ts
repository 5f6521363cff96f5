import { allRows, BILL } from '../ledger/support';
import { billsPhone, IN_HOUSEHOLD } from './support';

test("fault, bill: a shared bill's rest stays due whether its part is personal or shared", async () => {
  const phone = await billsPhone('2027-03-10', IN_HOUSEHOLD);
  await phone.reminders.save({ ...BILL, dueDate: '2027-03-15', scope: 'household' });
  await phone.payNext({ amountMinor: 50_000, restOwed: true });
  for (const scope of ['personal', 'household', 'personal'] as const) {
    const [part] = await allRows(phone);
    await phone.transactions.update(part, { ...part, scope });
    expect(await phone.next()).toMatchObject({ period: '2027-03', owedMinor: 35_000 });
  }
  await phone.payNext();
  expect((await phone.find()).skips).toMatchObject([{ period: '2027-03', scope: 'household' }]);
});
