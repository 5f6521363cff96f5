import type { Phone } from '@evcek/dev/phone/nodePhone';
import type { ReportRequest } from '../../src/services/export/report/reportService';
import { entry, phoneOn } from '../ledger/support';
import { lastShared } from './support';

async function report(phone: Phone, request?: Partial<ReportRequest>) {
  await phone.reports.share({ kind: 'monthly', period: '2027-01', scope: 'all', ...request });
  const { name, text: html } = lastShared(phone);
  return { name, html, text: html.split('<body>')[1].replace(/(<[^>]*>|\s)+/g, ' ') };
}

test('lists a planned row, and keeps it out of the totals', async () => {
  const phone = await phoneOn();
  await phone.transactions.add([
    entry({ type: 'income', categoryId: 'salary', amountMinor: 1_000_000 }),
    entry({ amountMinor: 75_000 }),
    entry({ amountMinor: 225_000, categoryId: 'health' }),
    entry({ amountMinor: 65_000, categoryId: 'bills', status: 'planned', note: 'Elektrik' }),
  ]);
  const { text } = await report(phone);
  expect(text).toContain(
    'Kalan ₺7.000,00 Alınan gelir ₺10.000,00 Ödenen gider ₺3.000,00 Ödenecek gider ₺650,00'
  );
  expect(text).toContain(
    'Sağlık %75,0 1 ₺2.250,00 Market %25,0 1 ₺750,00 Toplam %100,0 2 ₺3.000,00'
  );
  expect(text).toContain('15.01.2027 Faturalar Elektrik Ödenecek -₺650,00');
});

test("the user's words stay text", async () => {
  const words = '</td><i>"a" & b';
  const phone = await phoneOn(undefined, { user: { displayName: words } });
  await phone.categories.save({
    id: 'own',
    name: words,
    type: 'expense',
    icon: 'paw',
    archived: true,
  });
  await phone.transactions.add([entry({ categoryId: 'own', note: words })]);
  const { html } = await report(phone);
  expect(html).not.toContain('<i>');
  expect(html.match(/&lt;\/td&gt;&lt;i&gt;&quot;a&quot; &amp; b/g)).toHaveLength(4);
});

test("a household's report holds and names its scope", async () => {
  const phone = await phoneOn(undefined, { user: { householdId: 'home' } });
  await phone.transactions.add([
    entry({ note: 'Hediye' }),
    entry({ note: 'Pazar', scope: 'household' }),
  ]);

  const shared = await report(phone, { scope: 'household' });
  expect(shared.name).toBe('evcek-aylik-rapor-2027-01-ortak.pdf');
  expect(shared.text).toMatch(/Kapsam Ortak .* Ödenen gider ₺100,00/);
  expect(shared.text).not.toContain('Hediye');
  expect((await report(phone)).text).toMatch(/Kapsam Tümü .* Hediye Kişisel .* Pazar Ortak/);
});

test('a year has twelve rows, whichever months are empty, in the language of the app', async () => {
  const phone = await phoneOn();
  const days = ['2025-12-31', '2026-01-01', '2026-12-31', '2027-01-01'];
  await phone.transactions.add(days.map(date => entry({ date })));
  await phone.hardware.i18n.changeLanguage('en');
  const { name, text } = await report(phone, { kind: 'yearly', period: '2026-06' });
  expect(name).toBe('evcek-yearly-report-2026.pdf');
  expect(text).toMatch(
    /January ₺0,00 ₺100,00 -₺100,00 (\w+ ₺0,00 ₺0,00 ₺0,00 ){10}December .* Total ₺0,00 ₺200,00 -₺200,00/
  );
});

test('an empty month says so', async () => {
  expect((await report(await phoneOn())).text).toContain('Bu dönemde işlem yok.');
});

test('a file waits until the one before it has been handed over', async () => {
  const phone = await phoneOn();
  const { documents } = phone.hardware.device;
  const createFile = jest.spyOn(documents, 'createFile');
  jest.spyOn(documents, 'sharePdf').mockImplementation(async () => {
    await new Promise(resolve => setTimeout(resolve));
    expect(createFile).not.toHaveBeenCalled();
  });
  await Promise.all([
    phone.reports.share({ kind: 'yearly', period: '2027-01', scope: 'all' }),
    phone.backups.share(),
  ]);
  expect(createFile).toHaveBeenCalled();
});
