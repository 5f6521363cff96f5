import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Phone } from '@evcek/dev/phone/nodePhone';
import { allRows, entry } from '../ledger/support';
import { phonesOnAServer } from '../planning/support/phones';
import { account, addCard, aprilPhone, importFile, previewOf, rowsOf } from './support';

const FILE = account('03.01.2027;MANAV;-100', '04.01.2027;KASAP;-200', '05.01.2027;FIRIN;-30');
const TYPED = entry({ date: '2027-01-02', note: 'Elma' });

test('an import is undone after a restart, but for what was changed since', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'evcek-import-'));
  const before = await aprilPhone({ file: join(folder, 'evcek.db') });
  await before.transactions.add([TYPED]);
  await importFile(before, FILE);
  await before.database.close();

  const phone = await aprilPhone({ file: join(folder, 'evcek.db') });
  const edited = (await allRows(phone))[1];
  await phone.transactions.update(edited, { ...edited, note: 'Kıyma' });
  const [past] = await phone.imports.past();
  expect(past).toMatchObject({ fileName: 'ekstre.xls', added: 2, matched: 1 });
  await phone.imports.undo(past.id);
  expect(await rowsOf(phone)).toEqual(['2027-01-02 10000 Elma', '2027-01-04 20000 Kıyma']);
  expect(await phone.imports.past()).toEqual([]);
  expect((await previewOf(phone, FILE)).fates).toEqual(['typed', 'imported', 'new']);
  await phone.database.close();
  rmSync(folder, { recursive: true });
});

test('a large import reports its progress, and leaves nothing if it fails midway', async () => {
  const phone = await aprilPhone();
  const rows = Array.from({ length: 1200 }, (_, index) => `03.01.2027;MANAV;-${index + 1}`);
  const { save } = await previewOf(phone, account(...rows));
  const failing = save(done => {
    if (done > 0.5) throw new Error('The disk is full.');
  });
  await expect(failing).rejects.toThrow('full');
  expect([await rowsOf(phone), await phone.imports.past()]).toEqual([[], []]);

  const heard: number[] = [];
  const { id, added } = await save(done => heard.push(done));
  expect([added, heard.length > 1, heard.at(-1)]).toEqual([1200, true, 1]);
  await phone.imports.undo(id);
  expect(await rowsOf(phone)).toEqual([]);
});

describe("Evcek's own CSV", () => {
  const fieldsOf = async (phone: Phone) =>
    (await allRows(phone)).map(
      ({ date, type, amountMinor, categoryId, status, note, cardId, foreign, instalment }) => ({
        ...{ date, type, amountMinor, categoryId, status, note, cardId, foreign },
        number: instalment?.number,
      })
    );

  test.each(['tr', 'en'])(
    'adds nothing to its own account, and fills another (%s)',
    async language => {
      const [phone, other] = [await aprilPhone(), await aprilPhone()];
      for (const one of [phone, other]) await addCard(one);
      await phone.transactions.add([
        entry({ note: '=1+1' }),
        entry({ note: '=1+1' }),
        entry({ note: 'Kredi kartı ödemesi', categoryId: 'debt' }),
        entry({ type: 'refund', note: 'Toplam', cardId: 'bonus' }),
        entry({ type: 'income', categoryId: 'salary', status: 'planned', date: '2027-04-15' }),
        entry({
          amountMinor: 5_082_000,
          foreign: { currency: 'USD', amountMinor: 120_000, rate: '42.35' },
        }),
      ]);
      await phone.instalments.add(entry({ date: '2027-03-04', amountMinor: 100_000 }), {
        count: 3,
      });
      await importFile(phone, FILE);
      await phone.hardware.i18n.changeLanguage(language);
      await phone.csv.share('all');
      const csv = Buffer.from(phone.hardware.device.documents.lastShared().text);

      expect(new Set((await importFile(phone, csv)).fates)).toEqual(new Set(['identical']));
      await importFile(other, csv);
      expect(await fieldsOf(other)).toEqual(await fieldsOf(phone));
    }
  );

  test("reads 1.0's", async () => {
    const phone = await aprilPhone();
    await importFile(
      phone,
      `Tarih;Tür;Kategori;Açıklama;Tutar;Durum;Kapsam;Taksit
       04.01.2027;Gider;Ev eşyası;Çamaşır makinesi;3.000,00;Ödendi;Kişisel;Taksit 1/3
       15.04.2027;Gelir;Maaş;;40.000,00;Bekleniyor;Ortak;`
    );
    expect(await allRows(phone)).toMatchObject([
      {
        categoryId: 'homeGoods',
        amountMinor: 300_000,
        status: 'realised',
        instalment: { number: 1, count: 3 },
      },
      { categoryId: 'salary', type: 'income', status: 'planned', scope: 'personal' },
    ]);
  });
});

describe('on two phones', () => {
  const { household } = phonesOnAServer();
  const SHARED = { scope: 'household' } as const;

  test('a file that both import before they sync counts once', async () => {
    const { owner, member, syncBoth } = await household();
    for (const phone of [owner, member]) await importFile(phone, FILE, SHARED);
    await syncBoth();
    expect(await rowsOf(owner)).toHaveLength(3);
    expect(await rowsOf(member)).toEqual(await rowsOf(owner));
  });

  test("what one imported, matched or deleted is known on the other's, until it is undone", async () => {
    const { owner, member, syncBoth } = await household();
    await owner.transactions.add([{ ...TYPED, ...SHARED }]);
    const { id } = await importFile(owner, FILE, SHARED);
    await syncBoth();
    await owner.transactions.remove((await allRows(owner))[0]);
    await syncBoth();
    expect((await previewOf(member, FILE)).fates).toEqual(['deleted', 'imported', 'imported']);

    await owner.imports.undo(id);
    await syncBoth();
    expect(await rowsOf(member)).toEqual([]);
    await importFile(member, FILE, SHARED);
    await syncBoth();
    expect(await rowsOf(owner)).toHaveLength(3);
    expect((await previewOf(owner, FILE)).changesBooks).toBe(false);
  });

  test('rows are personal unless chosen otherwise, and known to a partner once shared', async () => {
    const { owner, member, syncBoth } = await household();
    await importFile(owner, FILE);
    const [row] = await allRows(owner);
    await owner.transactions.update(row, { ...row, ...SHARED });
    await syncBoth();
    expect((await previewOf(member, FILE)).fates).toEqual(['imported', 'new', 'new']);
  });
});
