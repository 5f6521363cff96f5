import type { Phone } from '@evcek/dev/phone/nodePhone';
import { householdsOnAServer } from '../cards/household';
import { atHandOf, enter, rowsOf } from '../cards/support';

const newHousehold = householdsOnAServer();

const ENDINGS: Record<string, (owner: Phone, member: Phone) => Promise<unknown>> = {
  leaving: (_, member) => member.household.leave(),
  'being removed from': (owner, member) => owner.household.removeMember(member.user.getState().id),
  closing: (owner, member) => member.household.leave().then(() => owner.household.close()),
};

test.each(Object.keys(ENDINGS))(
  'fault, payday: %s a household does not move Eldeki para',
  async ending => {
    const { owner, member, syncBoth, signInAgain } = await newHousehold();
    for (const phone of [owner, member])
      await phone.atHand.set({ amountMinor: 500_000, whose: 'mine' });
    await enter(member, 45_000, '2027-03-22', { type: 'income', scope: 'household' });
    await enter(owner, 1000, '2027-03-22', { scope: 'household' });
    await syncBoth();
    const tablet = await signInAgain(member);
    await tablet.sync.now();
    await enter(member, 300, '2027-03-22');

    await ENDINGS[ending](owner, member);
    for (const phone of [owner, member, member, tablet, tablet, member, owner])
      await phone.sync.now();
    expect(await rowsOf(member)).toHaveLength(1);
    expect(await Promise.all([owner, member, tablet].map(atHandOf))).toEqual([
      4000, 49_700, 49_700,
    ]);
  }
);
