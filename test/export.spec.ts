import { KEPT_BACKUP } from '@evcek/frontend/__tests__/export/support';
import { entry } from '@evcek/frontend/__tests__/ledger/support';
import Papa from 'papaparse';
import type { AppPage } from './pages/AppPage';
import { ExportPage } from './pages/ExportPage';
import { expect, test } from './support/fixtures';

async function openFiles(app: AppPage) {
  const files = new ExportPage(app);
  await files.openDataExport();
  return files;
}

async function exportCsv(app: AppPage) {
  const { bytes } = await (await openFiles(app)).download('CSV oluştur');
  const text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  return { bytes, records: Papa.parse(text, { header: true, skipEmptyLines: true }).data };
}

test('fault, export: Turkish letters read back from a UTF-8 file with its mark', async ({
  app,
  ledger,
}) => {
  const note = 'Çiğ köfte, şalgam, ılık süt, İzmir';
  await ledger.add({ amount: '90', category: 'Yemek', note });
  const { bytes, records } = await exportCsv(app);
  expect(bytes.toString('hex', 0, 3)).toBe('efbbbf');
  expect(records).toMatchObject([{ Açıklama: note }]);
});

test('fault, export: a note with separators, quotes and two lines is one cell', async ({
  app,
  seed,
}) => {
  const note = 'süt; "tam yağlı", 2 adet\nyarın yine alınacak';
  await seed(phone => phone.transactions.add([entry({ amountMinor: 123_456, note })]));
  await expect(app.figure('remaining')).toHaveText('-₺1.234,56');
  expect((await exportCsv(app)).records).toMatchObject([{ Açıklama: note, Tutar: '1.234,56' }]);
});

test('fault, export: a note that looks like a formula stays text', async ({ app, ledger }) => {
  const notes = ['=1+1', '@market'];
  await ledger.add(...notes.map(note => ({ amount: '10', category: 'Market', note })));
  expect((await exportCsv(app)).records).toMatchObject([
    { Açıklama: "'=1+1" },
    { Açıklama: "'@market" },
  ]);
  await app.open('transactions');
  for (const note of notes) await expect(app.text(note)).toBeVisible();
});

test('a damaged backup is refused, and a sound one restores once', async ({ app }) => {
  const files = await openFiles(app);
  await files.chooseFile(Buffer.from(KEPT_BACKUP.slice(0, -100)));
  await expect(app.alert()).toContainText('Yedek dosyası eksik veya bozuk.');

  const savedOnWindows = Buffer.from(`\uFEFF${KEPT_BACKUP.replaceAll('\n', '\r\n')}`);
  await files.chooseFile(savedOnWindows);
  await expect(app.sheet()).toContainText(/başka bir hesaba ait.*Eklenecek kayıtlar21/);
  await app.answer('Geri yükle');
  await expect(app.toast()).toContainText('21 kayıt geri yüklendi.');

  await files.chooseFile(savedOnWindows);
  await expect(app.text('Eklenecek yeni kayıt yok.')).toBeVisible();
  await expect(app.button('Geri yükle')).toBeDisabled();
  await app.open();
  await expect(app.figure('remaining')).toHaveText('₺67.765,44');
});

test('a deleted row comes back from a backup when the user asks for it', async ({
  app,
  ledger,
}) => {
  await ledger.add({ amount: '320', category: 'Market' });
  const files = await openFiles(app);
  const { name, bytes } = await files.download('Yedek oluştur');
  expect(name).toBe('evcek-yedek-2027-01-15.json');
  await app.open('transactions');
  await ledger.swipeAway('Market');
  await expect(app.figure('remaining')).toHaveText('₺0,00');

  await files.openDataExport();
  await files.chooseFile(bytes);
  await expect(app.button('Geri yükle')).toBeDisabled();
  await app.toggle('Silinenleri de geri getir').click();
  await expect(app.sheet()).toContainText(/Geri getirilecek silinmiş kayıtlar.*Market.*₺320,00/);
  await app.answer('Geri yükle');
  await expect(app.toast()).toContainText('1 kayıt geri yüklendi.');
  await app.open();
  await expect(app.figure('remaining')).toHaveText('-₺320,00');
});
