import { sumOf } from '@evcek/core';
import type { Phone } from '@evcek/dev/phone/nodePhone';
import { householdsOnAServer } from '../cards/household';
import { addTemplate, atHandOf, enter, rowOf } from '../cards/support';
import { account, addCard, cardFile, importFile, remaining } from './support';

/** A day of 2027, the bank's words, and lira: signed on the account, and spent on the card. */
type BankLine = [day: string, text: string, amount: number];

const MONTHS = ['04', '05', '06'];
const monthly = (lines: (month: string, nth: number) => BankLine[]) => MONTHS.flatMap(lines);
const total = (lines: BankLine[]) => sumOf(lines, line => line[2]);
const between = (lines: BankLine[], from: string, to: string) =>
  lines.filter(([day]) => day >= from && day <= to).sort(([a], [b]) => a.localeCompare(b));

const PURCHASES = monthly((month, nth) => [
  [`${month}-02`, 'MİGROS', 3000 + nth],
  [`${month}-06`, 'KAHVE DÜNYASI', 120],
  [`${month}-06`, 'KAHVE DÜNYASI', 120],
  [`${month}-10`, `ARÇELİK (${nth + 1}/6)`, 1500],
  [`${month}-12`, 'KOTON', -200],
  [`${month}-19`, 'TURKCELL FATURA', 610 + nth],
  [`${month}-26`, 'OPET', 2000],
]);
const PAYMENTS: BankLine[] = [
  ['04-28', 'KREDİ KARTI ÖDEMESİ', -total(between(PURCHASES, '', '04-20'))],
  ['05-24', 'KREDİ KARTI ÖDEMESİ', -3000],
  ['05-29', 'KREDİ KARTI ÖDEMESİ', -3000],
  ['06-21', 'KREDİ KARTI ÖDEMESİ', 6000 - total(between(PURCHASES, '04-21', '06-20'))],
];
const ON_ACCOUNT = monthly(month => [
  [`${month}-05`, 'FAST KİRA', -20_000],
  [`${month}-14`, 'MAAŞ', 60_500],
  [`${month}-27`, 'ECZANE', -450],
]);
const THANKS = PAYMENTS.map(([day, , amount]): BankLine => [day, 'HESAPTAN ÖDEME', amount]);

const written = (...span: Parameters<typeof between>) =>
  between(...span).map(([day, text, amount]) => `2027-${day};${text};${amount},00`);

async function figuresOf(phone: Phone) {
  const months = [];
  for (const month of MONTHS) months.push((await remaining(phone, `2027-${month}`)) / 100);
  const [card] = await phone.statements.accounts();
  return { months, debt: card && card.debtMinor / 100, atHand: await atHandOf(phone) };
}

const TRUE_FIGURES = {
  months: MONTHS.map(month => {
    const of = (lines: BankLine[]) => total(between(lines, month, `${month}-31`));
    return of(ON_ACCOUNT) - of(PURCHASES);
  }),
  debt: total(PURCHASES) + total(PAYMENTS),
  atHand: 30_000 + total(ON_ACCOUNT) + total(PAYMENTS),
};

const newHousehold = householdsOnAServer();

test("two members' overlapping statements count every lira once", async () => {
  const { owner, member, syncBoth, passDays } = await newHousehold();
  const [scope, cardId] = ['household', 'bonus'] as const;
  const importCard = (phone: Phone, from: string, to: string) =>
    importFile(phone, cardFile('1111', ...written([...PURCHASES, ...THANKS], from, to)), {
      cardId,
    });
  const importAccount = (phone: Phone, from: string, to: string) =>
    importFile(phone, account(...written([...ON_ACCOUNT, ...PAYMENTS], from, to)), { scope });
  async function goTo(day: string) {
    await syncBoth();
    while (owner.hardware.clock.today() < `2027-${day}`) passDays(1);
    for (const phone of [owner, member]) await phone.autoPay.run();
    await syncBoth();
  }

  await goTo('04-01');
  await addCard(owner, { scope });
  for (const phone of [owner, member])
    await phone.atHand.set({ amountMinor: 3_000_000, whose: 'ours' });
  await addTemplate(owner, 60_000, 15, { scope });
  const bill = { scope, type: 'expense' } as const;
  await addTemplate(member, 20_000, 5, { ...bill, title: 'Kira', categoryId: 'rent' });
  const autoPay = { cardId, autoPayFrom: '2027-04-01' };
  await addTemplate(owner, 600, 21, { ...bill, ...autoPay, title: 'Telefon', categoryId: 'bills' });
  await goTo('04-10');
  await enter(member, 3000, '2027-04-03', { scope });
  await owner.instalments.add(rowOf(9000, '2027-04-10', { scope, cardId }), { count: 6 });
  await goTo('04-30');
  await member.statements.pay({ cardId, period: '2027-04' });

  await goTo('05-03');
  await importAccount(owner, '04-01', '05-03');
  await importCard(member, '04-01', '05-03');
  await goTo('05-26');
  await importCard(owner, '04-21', '05-26');
  await syncBoth();
  await importAccount(member, '04-20', '05-26');
  await goTo('06-30');
  await importCard(owner, '05-21', '06-30');
  await importAccount(owner, '05-01', '06-30');
  await importAccount(member, '04-01', '06-30');
  await importCard(member, '04-01', '06-30');
  await syncBoth();
  for (const phone of [owner, member]) expect(await figuresOf(phone)).toEqual(TRUE_FIGURES);
});
