import { enRefusals } from './enRefusals';
import { formatsIn } from './formats';
import type { tr } from './tr';

export const en: typeof tr = {
  ...formatsIn('en'),
  ...enRefusals,

  within: (names, noun) => `${noun} under ${names.join(', ')}`,
  without: (names, noun) => `${noun} except ${names.join(', ')}`,
  compared: (before, after, subject) => `${before} compared with ${after}, ${subject}`,
  views: {
    smallest: 'smallest first',
    rises: 'what rose',
    falls: 'what fell',
    byMonth: 'month by month',
    average: 'monthly average',
    daily: 'daily average',
  },

  expense: {
    noun: 'expenses',
    total: amount => `Expenses paid: ${amount}`,
    none: 'I see no paid expenses.',
    share: percent => `Share of all expenses: ${percent}`,
    unpaidView: 'still to pay',
    planned: amount => `Still to pay: ${amount}`,
    nonePlanned: 'I see nothing still to pay in this period.',
    withRealised: amount => `Total for the period, with what is paid: ${amount}`,
    moreToCome: 'More is still to pay.',
  },
  income: {
    noun: 'income',
    total: amount => `Income received: ${amount}`,
    none: 'I see no income received.',
    share: percent => `Share of all income received: ${percent}`,
    unpaidView: 'still expected',
    planned: amount => `Income still expected: ${amount}`,
    nonePlanned: 'I see no income still expected in this period.',
    withRealised: amount => `Total for the period, with what is received: ${amount}`,
    moreToCome: 'More is expected.',
  },
  andOthers: 'and others',
  netOfRefunds: 'Refunds have been taken off the expenses.',
  carried: amount => `Also outstanding from earlier months: ${amount}`,
  firstRecords: month => `The first records that I see in this period are from ${month}.`,
  remainingNoun: 'what is left of the income',
  remaining: amount => `Remaining: ${amount}`,
  estimateNoun: 'month-end estimate',
  estimate: amount => `Left if all goes as planned:\n${amount}`,

  extremes: (most, least) => `Highest: ${most}\nLowest: ${least}`,
  average: (average, total) => `Average: ${average}\nTotal for the period: ${total}`,
  soFar: amount => `This month so far: ${amount}`,
  rose: amount => `up ${amount}`,
  fell: amount => `down ${amount}`,
  unchanged: 'no change',
  change: percent => `Change: ${percent}`,
  noSuchChange: 'No category moved that way.',
  monthNotOver: 'This month is not over, so this may change.',

  budgetNoun: count => (count > 1 ? 'budgets' : 'budget'),
  budgetVerdict: {
    within: 'No limit is exceeded.',
    near: 'No limit is exceeded, but a budget is close to its limit.',
    full: 'No limit is exceeded, but a budget is used up.',
    over: 'A limit is exceeded.',
  },
  budgetScope: { personal: '', household: ' (shared)' },
  budgetUse: (spent, limit, percent) => `${spent} spent of ${limit} (${percent})`,
  budgetGap: {
    within: gap => `${gap} left`,
    near: gap => `only ${gap} left`,
    full: () => 'nothing left',
    over: gap => `${gap} over`,
  },
  together: use => `All together: ${use}`,

  savingNoun: 'room to save',
  usualMonth: (income, expense) =>
    `You received ${income} and spent ${expense} a month on average.`,
  plannedMonth: (income, expense) =>
    `With what is still planned, this month has ${income} of income and ${expense} of expenses.`,
  canSave: amount => `At that rate you could save about ${amount} a month.`,
  cannotSave: 'Expenses take all of the income, so nothing is left to save for now.',

  today: 'Today',
  wealthNoun: 'assets',
  ofClasses: names => `all assets under ${names.join(', ')}`,
  wealth: amount => `Total value: ${amount} (no debts deducted)`,
  wealthShare: percent => `Share of all assets: ${percent}`,
  noWealth: 'I see no such asset in your portfolio that can be valued.',
  pricesFrom: day => `Prices from ${day}`,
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
      `Suggestion: your ${category} budget has no room left this month, so leave what is not urgent there until next month.`,
    pace: (category, amount) =>
      `Suggestion: to stay within your ${category} budget, spend at most ${amount} a day there until the month ends.`,
    trim: (category, month, percent, amount) =>
      `Suggestion: spending ${percent} less on ${category} than in ${month} would leave you ${amount} more a month.`,
    buildReserve: (months, amount) =>
      `Suggestion: set a savings goal of ${amount}, which is ${months} months of your expenses, for the unexpected.`,
    keepReserve: (months, amount) =>
      `Suggestion: your assets other than property cover ${months} months of expenses (${amount}). Keep that much within easy reach.`,
    keepRecords:
      "Suggestion: add this month's income and expenses, and I can draw on your own figures.",
  },
};
