import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { remainingOf } from '@evcek/core';
import type { Phone } from '@evcek/dev/phone/nodePhone';
import { opened, recordsOf } from './export/support';
import { phoneOn, TODAY } from './ledger/support';

const KINDS_IN_RELEASE = 15;

/** The owner's personal books, which the phone database and the backup both hold. */
async function expectPersonalBooks(phone: Phone) {
  const month = { scope: 'personal', from: '2027-01', to: '2027-01' } as const;
  // Rent of 15.000, less an instalment, unentered card spending, the vet net of a refund, and a shop.
  const remaining = 1_500_000 - 100_000 - 50_000 - 80_000 - 41_230;
  expect(remainingOf(await phone.ledger.totals(month))).toBe(remaining);
  // The salary and the rest of the rent are still to come, and the dues are skipped.
  expect((await phone.outlook.estimate('2027-01', 'personal'))?.totalMinor).toBe(
    remaining + 6_000_000
  );
  expect(await phone.outlook.duePayments('2027-01', 'personal', 2)).toMatchObject([
    { title: 'Maaş kartı', date: '2027-01-20', amountMinor: 40_000 },
    { title: 'Fırın', date: '2027-02-04', amountMinor: 100_000 },
  ]);
  expect((await phone.portfolio.netWorth()).totalMinor).toBe(320_000_000n);
  expect(new Set((await recordsOf(phone)).map(({ kind }) => kind)).size).toBe(KINDS_IN_RELEASE);
}

test('a 2.0 phone database opens whole', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'evcek-'));
  const file = join(folder, 'released.db');
  writeFileSync(file, gunzipSync(readFileSync(join(__dirname, 'fixtures/phone-2.0.db.gz'))));
  const phone = await phoneOn(TODAY, { file, user: { householdId: 'household' } });

  await expectPersonalBooks(phone);
  expect((await phone.ledger.totals({ scope: 'household' })).expense.realised).toBe(50_000);
  expect(await phone.sync.waiting()).toBe(1);
  expect(await phone.clashes.list()).toHaveLength(1);
  await phone.database.close();
  rmSync(folder, { recursive: true });
});

test('a 2.0 backup restores whole', async () => {
  const phone = await phoneOn();
  const text = readFileSync(join(__dirname, 'export/fixtures/backup-2.0.json'), 'utf8');
  await phone.backups.restore(await opened(phone, text));
  await expectPersonalBooks(phone);
});
