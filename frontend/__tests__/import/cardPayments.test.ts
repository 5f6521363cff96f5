import type { Phone } from '@evcek/dev/phone/nodePhone';
import { householdsOnAServer } from '../cards/household';
import { atHandOf, enter, phoneFrom } from '../cards/support';
import { account, addCard, cardFile, importFile, remaining } from './support';

const MARCH = { cardId: 'bonus', period: '2027-03' };
const ON_CARD = { cardId: 'bonus' };
const paid = (day: number, amount: string) => `${day}.03.2027;KREDİ KARTI ÖDEMESİ;-${amount}`;
const thanked = (day: number, amount: string) =>
  `${day}.03.2027;ÖDEMENİZ İÇİN TEŞEKKÜR EDERİZ;-${amount}`;

const paymentsOf = async (phone: Phone) =>
  (await phone.statements.find(MARCH))!.payments.map(({ amountMinor }) => amountMinor / 100);

/** 50.000 at hand, 10.000 on March's statement and 12.000 on April's. */
async function owing(today: string) {
  const phone = await phoneFrom('2027-03-01');
  await addCard(phone);
  await phone.atHand.set({ amountMinor: 5_000_000 });
  phone.goTo(today);
  await enter(phone, 10_000, '2027-03-10', ON_CARD);
  await enter(phone, 12_000, '2027-03-21', ON_CARD);
  return phone;
}

test('fault, import: two equal part payments in one week are two', async () => {
  const phone = await owing('2027-03-30');
  await importFile(phone, account(paid(24, '5.000,00')));
  await importFile(phone, account(paid(24, '5.000,00'), paid(28, '5.000,00')));
  expect(await paymentsOf(phone)).toEqual([5000, 5000]);
  const onCard = cardFile('1111', thanked(25, '5.000,00'), thanked(29, '5.000,00'));
  await importFile(phone, onCard, ON_CARD);
  expect([await paymentsOf(phone), await atHandOf(phone)]).toEqual([[5000, 5000], 40_000]);
});

test("fault, import: a statement marked paid takes the bank's amount, and is paid once", async () => {
  const phone = await owing('2027-03-30');
  await phone.statements.pay(MARCH);
  await importFile(phone, cardFile('1111', '12.03.2027;MANAV;150,00'), ON_CARD);
  const { id } = await importFile(phone, account(paid(29, '10.150,00')));
  expect([await paymentsOf(phone), await atHandOf(phone)]).toEqual([[10_150], 39_850]);

  await phone.imports.undo(id);
  expect(await paymentsOf(phone)).toEqual([10_000]);
});

test('fault, import: a statement marked paid over a week after its payment is paid once', async () => {
  const phone = await owing('2027-03-30');
  await phone.statements.pay(MARCH);
  await importFile(phone, account(paid(22, '10.000,00')));
  await importFile(phone, account(paid(29, '500,00')));
  expect((await paymentsOf(phone)).sort()).toEqual([10_000, 500]);
});

test('fault, import: a purchase typed after the closing moves to the statement that billed it', async () => {
  const phone = await owing('2027-03-30');
  await phone.statements.correct(MARCH, { bankTotalMinor: 2_200_000 });
  const file = cardFile('1111', '11.03.2027;KOTON;10.000,00', '19.03.2027;IKEA;12.000,00');
  await importFile(phone, file, ON_CARD);
  expect(await remaining(phone)).toBe(-2_200_000);
  expect(await phone.statements.accounts()).toMatchObject([{ debtMinor: 2_200_000 }]);
});

test("fault, import: Eldeki para already holds the bank's lines of the day that it was typed", async () => {
  const phone = await owing('2027-03-30');
  await phone.atHand.set({ amountMinor: 6_000_000 });
  phone.goTo('2027-03-31');
  const lines = ['30.03.2027;MAAŞ;45.000,00', paid(30, '10.000,00'), '31.03.2027;MANAV;-100,00'];
  await importFile(phone, account(...lines));
  expect(await atHandOf(phone)).toBe(59_900);
});

describe('on two phones', () => {
  const newHousehold = householdsOnAServer();

  test("fault, import: a payment in one member's account file and the other's card file is one", async () => {
    const { owner, member, syncBoth } = await newHousehold();
    await addCard(owner, { scope: 'household' });
    await importFile(owner, cardFile('1111', '10.03.2027;KOTON;2.000,00'), ON_CARD);
    await syncBoth();
    await importFile(owner, account(paid(21, '2.000,00')));
    await importFile(member, cardFile('1111', thanked(22, '2.000,00')), ON_CARD);
    await syncBoth();
    expect([await paymentsOf(owner), await paymentsOf(member)]).toEqual([[2000], [2000]]);
  });
});
