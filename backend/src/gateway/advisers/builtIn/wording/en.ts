import type { tr } from './tr';

export const en: typeof tr = {
  beyondMe: 'I cannot answer that from the figures I have.',
  noForecasts: 'I cannot quote the markets, forecast prices or tell you what to buy or sell.',
  notSent: 'I cannot see your savings goals, your upcoming payments or what you owe.',
  whatToAsk:
    'You can ask where your money went, which expenses rose, how your budgets stand, how much you could save or how your wealth is spread.',
  unseen: {
    span: 'I see only the totals of this month and the three before it, month by month. Here is how things stand now instead.',
    subject: 'I see only category totals, not single transactions.',
  },

  expense: {
    total: (month, amount) => `You spent ${amount} in ${month}. The largest items:`,
    none: month => `I see no paid expenses in ${month}.`,
    inCategory: (month, category, amount) => `You spent ${amount} on ${category} in ${month}.`,
    noneInCategory: (month, category) => `I see no paid expenses under ${category} in ${month}.`,
    planned: amount => `Still to pay: ${amount}`,
  },
  income: {
    total: (month, amount) => `You received ${amount} in ${month}. It came from:`,
    none: month => `I see no income received in ${month}.`,
    inCategory: (month, category, amount) => `You received ${amount} as ${category} in ${month}.`,
    noneInCategory: (month, category) => `I see no income received under ${category} in ${month}.`,
    planned: amount => `Income still expected: ${amount}`,
  },
  balance: (month, received, paid, remaining) =>
    `In ${month} you received ${received} and paid ${paid}.\nRemaining: ${remaining}`,
  monthBefore: (month, amount) => `Total in ${month}: ${amount}`,

  rises: (month, before) => `The expenses that rose most from ${before} to ${month}:`,
  noRises: (month, before) => `No expense in ${month} is above its total for ${before}.`,
  nothingToCompare: before =>
    `I see no expenses in ${before}, so I cannot compare with that month.`,
  newExpense: 'none the month before',
  monthNotOver: 'The month is not over, so this may change.',

  noBudgets: 'You have no budgets this month. You can set a monthly limit on the Budgets screen.',
  budgetsAtRisk: 'The budgets that need attention this month:',
  budgetsSafe: 'None of your budgets is at risk this month. The closest to its limit:',
  budgetName: {
    personal: category => `${category} budget`,
    household: category => `${category} budget (household)`,
  },
  budgetLevel: {
    within: (limit, gap) => `${gap} left of ${limit}`,
    near: (limit, gap) => `only ${gap} left of ${limit}`,
    full: limit => `the limit of ${limit} is used up`,
    over: (limit, gap) => `${gap} over the limit of ${limit}`,
  },

  noIncomeToSave: 'I see no income, so I cannot work out how much you could save.',
  usualMonth: (income, expense) =>
    `In recent months you received ${income} and spent ${expense} a month on average.`,
  plannedMonth: (income, expense) =>
    `With what is still planned, this month has ${income} of income and ${expense} of expenses.`,
  canSave: amount => `At that rate you could save about ${amount} a month.`,
  cannotSave: 'Expenses take all of the income, so nothing is left to save for now.',

  wealth: amount =>
    `Your assets come to ${amount}, with no debts deducted. They are spread as follows:`,
  noWealth: 'I see nothing in your portfolio that can be valued.',
  unpriced: 'Holdings with no price are left out of the total.',
  assetClasses: {
    property: 'Property',
    gold: 'Gold',
    fx: 'Currency',
    stock: 'Stocks',
    fund: 'Funds',
    crypto: 'Crypto',
    deposit: 'Lira savings',
    other: 'Other assets',
  },

  suggest: {
    pause: category =>
      `Suggestion: your ${category} budget has no room left, so leave what is not urgent there until next month.`,
    pace: (category, amount) =>
      `Suggestion: to stay within your ${category} budget, spend at most ${amount} a day there until the month ends.`,
    trim: (category, month, percent, amount) =>
      `Suggestion: spending ${percent}% less on ${category} than in ${month} would leave you ${amount} more a month.`,
    buildReserve: (months, amount) =>
      `Suggestion: set a savings goal of ${amount}, which is ${months} months of your expenses, for the unexpected.`,
    keepReserve: (months, amount) =>
      `Suggestion: your assets other than property cover ${months} months of expenses (${amount}). Keep that much within easy reach.`,
    keepRecords:
      "Suggestion: add this month's income and expenses, and I can draw on your own figures.",
  },
};
