export const atHand = {
  purpose: 'Type what you have once, and see how much you can spend each day until payday.',
  type: 'Enter the amount',
  update: 'Update the amount',
  formText:
    'Type all that you have now in cash and accounts. Leave card debt out: statements are counted separately.',
  overdrawn: 'I am overdrawn',
  overdrawnHint: 'The amount counts as below zero.',
  whose: 'Whose money',
  askWhose: 'You are in a household now. Is the money at hand yours, or everyone’s?',
  owner: { mine: 'Mine', ours: 'Ours' },
  ownerText: {
    mine: 'Tracks only what you pay and receive.',
    ours: 'Tracks every transaction that you can see, whoever pays.',
  },
  broughtForward: 'Brought forward',
  lines: {
    income: 'Income received',
    refund: 'Refunds received',
    expense: 'Paid from cash or account',
    cardPayment: 'Statement payments',
  },
  meaning: 'Card purchases come off when their statement is paid. Last typed on {{date}}.',
  entries: 'In and out',
  differenceTitle: 'Enter the difference?',
  differenceText: {
    expense: 'That is {{amount}} less than your records show. An expense may be missing.',
    income: 'That is {{amount}} more than your records show. Some income may be missing.',
  },
  enterAs: { expense: 'Add as an expense', income: 'Add as income' },
  onlyCorrect: 'Only correct the amount',
  differenceNote: 'Difference in money at hand',
  removed: 'Money at hand is no longer tracked.',
} as const;

export const payday = {
  title: 'Until payday',
  daily: 'A day',
  spendable: 'Free to spend',
  days_one: '{{count}} day',
  days_other: '{{count}} days',
  on: 'Payday {{date}}',
  shortfall: 'The money runs out: {{date}}. You would be {{amount}} short.',
  longOverdue: 'Overdue from older months',
  laterDebt: 'Card debt after payday',
  laterDebtLine: 'Card debt after payday {{amount}}',
  lines: {
    overdue: 'Overdue payments',
    due: 'Upcoming payments',
    statements: 'Card statements',
    income: 'Expected income',
    uncounted: 'Not counted',
  },
  uncountedText: 'Overdue income, and payments with no amount yet.',
  divided_one: 'With {{count}} day left, that is {{daily}}.',
  divided_other: 'Over the {{count}} days left, that is {{daily}} a day.',
  heldBack:
    'Some of it comes later, so you can spend at most {{daily}} a day. The day that sets the limit is {{date}}.',
  nothingDaily: 'The payments are more than the money at hand, so nothing is left for each day.',
  noPay:
    'No salary is expected, so this runs to the start of next month. You can add yours as a template.',
  dayByDay: 'Money at hand, day by day',
  dayByDayText: 'With no other spending',
  lowest: 'Lowest',
  offer: 'Will the money last until payday?',
  offerText: 'Type what you have, and see how much you can spend each day.',
} as const;

export const usualSpending = {
  title: 'With usual spending',
  heading: 'Counting usual spending too',
  line: 'Usual spending',
  restOfMonth:
    'The median of what you spent after this day of the month, outside bills and instalments:',
  wholeMonth: 'The median of what you spent in a month, outside bills and instalments:',
} as const;
