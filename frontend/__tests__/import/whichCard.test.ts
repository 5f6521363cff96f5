import { householdsOnAServer } from '../cards/household';
import {
  account,
  addCard,
  aprilPhone,
  cardFile,
  importFile,
  previewOf,
  remaining,
} from './support';

const PURCHASE = cardFile('1111', '10.03.2027;KOTON;2.000,00');
const ON_CARD = { cardId: 'bonus' };
const newHousehold = householdsOnAServer();

test('fault, import: rows imported before their card was made take it from the same file', async () => {
  const phone = await aprilPhone();
  await importFile(phone, PURCHASE);
  await addCard(phone);
  await phone.statements.correct({ ...ON_CARD, period: '2027-03' }, { bankTotalMinor: 200_000 });
  expect(await importFile(phone, PURCHASE, ON_CARD)).toMatchObject({ added: 0, matched: 1 });
  expect(await remaining(phone)).toBe(-200_000);
  expect(await importFile(phone, PURCHASE)).toMatchObject({ added: 0, matched: 0 });
});

test("fault, import: another card's payment does not pay one that a partner imported", async () => {
  const { owner, member, syncBoth } = await newHousehold();
  await addCard(owner, { scope: 'household' });
  await importFile(owner, PURCHASE, ON_CARD);
  await syncBoth();
  const payments = ['5555', '1111'].map(
    digits => `21.03.2027;KREDİ KARTI ÖDEMESİ 0000 **** **** ${digits};-500,00`
  );
  const { fates } = await previewOf(member, account(...payments));
  expect(fates).toEqual(['purchasesMissing', 'paysStatement']);
});
