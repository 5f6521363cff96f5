import type { Phone } from '@evcek/dev/phone/nodePhone';
import { householdsOnAServer } from './household';
import { addCard, enter, spent } from './support';

const newHousehold = householdsOnAServer();
const debtOf = async (phone: Phone) => (await phone.statements.accounts())[0].debtMinor / 100;

/** March's 2.000 is paid, and 700 is on April's statement. Both purchases are shared. */
async function owe700(phone: Phone) {
  const cardId = await addCard(phone);
  await enter(phone, 2000, '2027-03-10', { cardId, scope: 'household' });
  await enter(phone, 700, '2027-03-21', { cardId, scope: 'household' });
  await phone.statements.pay({ cardId, period: '2027-03' });
  return cardId;
}

test("fault, card: leaving or closing a household does not move a personal card's debt", async () => {
  const { owner, member, syncBoth, signInAgain } = await newHousehold();
  await owe700(owner);
  const cardId = await owe700(member);
  await syncBoth();
  const tablet = await signInAgain(member);
  await tablet.sync.now();
  await enter(member, 50, '2027-03-21', { cardId, scope: 'household' });
  await syncBoth();

  await member.household.leave();
  await owner.household.close();
  for (const phone of [owner, member, member, tablet, tablet, member, owner])
    await phone.sync.now();
  expect(await Promise.all([owner, member, tablet].map(debtOf))).toEqual([700, 750, 750]);
});

test('fault, card: being removed makes no unentered spending, and rejoining doubles nothing', async () => {
  const { owner, member, syncBoth } = await newHousehold();
  const cardId = await owe700(member);
  await member.statements.correct({ cardId, period: '2027-03' }, { bankTotalMinor: 200_000 });
  await syncBoth();
  await owner.household.removeMember(member.user.getState().id);
  await syncBoth();
  expect([await debtOf(member), await spent(member)]).toEqual([700, 0]);

  await member.household.join((await owner.household.current())!.inviteCode!);
  await syncBoth();
  expect([await debtOf(member), await spent(member)]).toEqual([700, 2700]);
});
