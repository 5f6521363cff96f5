import { phonesOnAServer, spend } from '../planning/support/phones';

const { signIn, household, faults } = phonesOnAServer();

describe('the assistant', () => {
  it('is sent totals under aliases, and its reply names the categories', async () => {
    const phone = await signIn();
    const category = { type: 'expense', icon: 'paw', archived: false } as const;
    await phone.categories.save({ ...category, id: 'pet', name: 'Pamuk' });
    await phone.categories.save({ ...category, id: 'health', name: 'Terapi' });
    await spend(phone, 30_000, { categoryId: 'pet', note: 'Veteriner' });
    await spend(phone, 40_000, { categoryId: 'pet' });
    await spend(phone, 100, { date: '2025-12-31' });
    await phone.budgets.save({
      categoryId: 'health',
      period: '2027-01',
      limitMinor: 5000,
      scope: 'personal',
    });
    const valuations = [{ date: '2027-01-01', valueMinor: 900 }];
    await phone.holdings.save({
      id: 'flat',
      assetClass: 'property',
      name: 'Daire',
      kind: 'house',
      valuations,
    });
    const call = jest.spyOn(phone.api, 'call');

    await phone.assistant.ask('Pamuğa ne kadar harcadım?', 'all');

    expect(call.mock.lastCall?.[1]).toHaveProperty('body', {
      question: '[custom1] ne kadar harcadım?',
      locale: 'tr',
      consent: 'unasked',
      figures: {
        today: '2027-01-15',
        totals: [
          {
            period: '2027-01',
            type: 'expense',
            status: 'realised',
            category: 'custom1',
            amountMinor: 70_000,
          },
        ],
        budgets: [
          {
            period: '2027-01',
            category: 'health',
            scope: 'personal',
            limitMinor: 5000,
            spentMinor: 0,
          },
        ],
        wealth: [{ assetClass: 'property', valueMinor: '900' }],
        unpricedHoldings: 0,
      },
    });
    expect((await phone.assistant.thread()).messages).toMatchObject([
      {
        role: 'assistant',
        builtIn: true,
        text: expect.stringContaining(
          'Ocak 2027, Pamuk kategorisindeki giderler\nÖdenen gider: ₺700,00'
        ),
      },
      { role: 'user', text: 'Pamuğa ne kadar harcadım?' },
    ]);
  });

  it.each(['error', 'html', 'lostRequest'] as const)(
    'is unavailable on %s, and the thread stays as it was',
    async answer => {
      const { assistant } = await signIn();
      faults().set({ answer });
      await expect(assistant.ask('Ne kaldı?', 'all')).rejects.toThrow('assistantUnavailable');
      expect((await assistant.thread()).messages).toEqual([]);
    }
  );

  it('answers from the scope on show', async () => {
    const { member } = await household();
    await spend(member, 100);
    await spend(member, 2000, { scope: 'household' });
    await member.assistant.ask('Ne harcadık?', 'household');
    expect((await member.assistant.thread()).messages[0]?.text).toContain('gider: ₺20,00');
  });

  it('lets a household member ask freely, and reads a long thread a page at a time', async () => {
    const { assistant } = (await household()).member;
    for (let number = 1; number <= 16; number += 1) await assistant.ask(`Soru ${number}`, 'all');
    const latest = await assistant.thread();
    const earlier = await assistant.thread(latest.next);
    expect(latest.messages.at(-1)?.text).toBe('Soru 2');
    expect(earlier).toMatchObject({
      messages: [{ role: 'assistant' }, { text: 'Soru 1' }],
      next: undefined,
    });
  });
});
