import { linesOf } from './reading';
import { account, aprilPhone, cardFile, previewOf } from './support';

test.each([
  ['KREDİ KARTI ASGARİ ÖDEME', 'cardPayment'],
  ['KREDİ KARTI DÖNEM BORCU ÖDEMESİ', 'cardPayment'],
  ['000000******1234 NOLU KARTA ÖDEME', 'cardPayment'],
  ['Bonus Kart Ödemesi', 'cardPayment'],
  ['KART ÖDEME 1234', 'cardPayment'],
  ['İSTANBUL KART ÖDEMESİ', 'expense'],
  ['KART ÖDEMESİ MORBULUT MARKET', 'expense'],
])('fault, import: on an account, "%s" is read as %s', async (text, kind) => {
  expect(await linesOf(account(`25.03.2027;${text};-1,00`))).toEqual([`${kind} 2027-03-25 100`]);
});

test("fault, import: a part costs the statement's amount, not the whole purchase's", async () => {
  const file = `Tarih;İşyeri;İşlem Tutarı;Taksit;Dönem Tutarı
    25.03.2027;BEYAZ EŞYA;6.000,00;1/6;1.000,00`;
  expect(await linesOf(file)).toEqual(['expense 2027-03-25 100000']);
});

test('fault, import: a payment from an account is no refund on the card', async () => {
  const file = cardFile(
    '1111',
    '24.03.2027;MANAV;1,00',
    '25.03.2027;HESABINIZDAN YAPILAN ÖDEME 12;-1,00'
  );
  expect((await linesOf(file))[1]).toBe('cardPayment 2027-03-25 100');
});

test('fault, import: two parts of a tax that were paid together stay on that day', async () => {
  const file = account(...[1, 2].map(part => `25.01.2027;MTV ${part}. TAKSİT;-2.400,00`));
  const { items } = await previewOf(await aprilPhone(), file);
  expect(items.map(item => item.date)).toEqual(['2027-01-25', '2027-01-25']);
});
