import type { trRefusals } from './trRefusals';

export const enRefusals: typeof trRefusals = {
  cannotAnswer: 'I cannot answer that.',
  cannot: {
    unknownWord:
      'I do not know what you mean by “{word}”. I see only monthly totals by category, budgets and classes of assets.',
    unclear: 'I am not sure what exactly you are asking.',
    ownNumber:
      'I cannot work with an amount or a day from the question. I see only monthly totals.',
    rows: 'I see only category totals, not single transactions or what is inside a category. You can search on the Transactions screen.',
    days: 'I see only monthly totals, not days or weeks.',
    future: 'I see only what is planned up to the end of this month.',
    tooEarly:
      'I see only this month and the twelve before it. The Reports screen goes further back.',
    cards: 'I cannot see your cards or their statements. They are on the Cards screen.',
    atHand:
      'I cannot see your money at hand, your payday or what is free to spend. They are on the Money at hand screen.',
    debts: 'I see only the monthly total of payments, not what is still owed.',
    goals: 'I cannot see your savings goals. They are on the Savings goals screen.',
    markets: 'I cannot quote the markets, forecast prices or tell you what to buy or sell.',
    holdings:
      'I see only the total value of each class of assets. Single holdings are on the Portfolio screen.',
    wealthHistory:
      'I see only what your assets are worth today. Their change is on the Portfolio screen.',
    scope:
      'I cannot tell who spent it, or personal from shared. I see the totals of the scope chosen on Home.',
    noRecords: 'I see nothing received or paid in the months that this needs.',
    noBudget:
      'I see no such budget for that period. You can set a monthly limit on the Budgets screen.',
    noIncome: 'I see no income, so I cannot work out how much you could save.',
  },

  ask: {
    thisMonth: 'this month',
    inMonth: month => `in ${month}`,
    paidFor: (when, category) => `How much did I pay for ${category} ${when}?`,
    receivedAs: (when, category) => `How much ${category} did I receive ${when}?`,
    expense: when => `How much did I spend ${when}?`,
    income: when => `How much did I earn ${when}?`,
    remaining: when => `How much was left ${when}?`,
    budget: when => `Did I go over budget ${when}?`,
    estimate: () => 'How much will be left at the end of the month?',
    saving: () => 'How much could I save?',
    wealth: () => 'How is my wealth spread?',
  },
};
