export const flow = {
  income: 'Income',
  expense: 'Expense',
  refund: 'Refund',
};

export const status = {
  income: {
    planned: 'Expected',
    realised: 'Received',
  },
  expense: {
    planned: 'To pay',
    realised: 'Paid',
  },
  refund: {
    planned: 'Expected',
    realised: 'Received',
  },
  either: {
    planned: 'Expected / To pay',
    realised: 'Received / Paid',
  },
  overdue: 'Overdue',
};

export const figures = {
  income: {
    realised: 'Income received',
    planned: 'Expected income',
    all: 'Planned income',
  },
  expense: {
    realised: 'Expenses paid',
    planned: 'Expenses to pay',
    all: 'Planned expenses',
  },
  refund: {
    realised: 'Refunds received',
    planned: 'Refunds expected',
    all: 'Refunds',
  },
};

export const home = {
  greeting: 'Hello',
  greetingNamed: 'Hello, {{name}}',
  account: 'My account',
  planned: 'Planned {{amount}}',
  due: 'Upcoming payments',
  nothingDue: 'You have no payments due.',
  breakdownHint: 'Where did the money come from and go?',
};

export const firstSteps = {
  title: 'First steps',
  skip: 'Skip',
  income: {
    title: 'Add your first income.',
    text: 'See at once what is left this month.',
  },
  template: {
    title: 'Create your first template.',
    text: 'Add regular payments each month in one tap.',
  },
  property: {
    title: 'Add your home or land.',
    text: 'Your share of it counts in your net worth.',
  },
};

export const ledger = {
  remaining: 'Remaining',
  received: 'Received',
  paid: 'Paid',
  difference: 'Difference',
  add: 'Add transaction',
  edit: 'Edit transaction',
  addFlow: {
    income: 'Add income',
    expense: 'Add expense',
  },
  type: 'Type',
  category: 'Category',
  status: 'Status',
  note: 'Note',
  remainingAfter: 'Remaining after: {{amount}}',
  awaitedOne: 'Expected this month: {{name}}. If this is it, do not count it twice.',
  awaitedSeveral: 'This category has expected transactions. If this is one, do not count it twice.',
  whichAwaited: 'Which transaction?',
  duplicate: 'Duplicate',
  saveAsTemplate: 'Make it a template',
  savedIn: 'Transaction saved in {{month}}',
  deleted: 'Transaction deleted.',
  tick: {
    income: 'Mark received',
    expense: 'Mark paid',
    refund: 'Mark as received',
  },
  changeAmount: 'Change amount',
  whenPaid: {
    income: 'When did you receive it?',
    expense: 'When did you pay it?',
    refund: 'When did you receive this refund?',
  },
  whenPaidText: 'It will count in the month of the date you choose.',
  onPlannedDate: 'As planned: {{date}}',
  count_one: '{{count}} transaction',
  count_other: '{{count}} transactions',
  emptyMonth: 'This month has no transactions.',
  noRows: 'There are no transactions to show here.',
  noMatch: 'No transaction matches your search.',
  clearFilters: 'Clear filters',
  searchTitle: 'Search',
  searchHint: 'Note, category or amount',
  searchWords: {
    instalment: 'instalment instalments installment installments taksit',
    refund: 'refund refunds iade',
  },
  allMonths: 'All months',
  upTo: '{{month}} and earlier',
};

export const instalments = {
  label: 'Instalments',
  amount: 'Amount of one instalment',
  single: 'Single payment',
  count_one: '{{count}} instalment',
  count_other: '{{count}} instalments',
  position: 'Instalment {{number}}/{{total}}',
  hint: 'The total you typed is split over the months. The first instalment falls on the date you chose.',
  tooSmall: 'This amount cannot be split that many ways. Choose fewer instalments.',
  reach: {
    edit: 'Which instalments should change?',
    delete: 'Which instalments should be deleted?',
  },
  onlyThis: 'Only this one',
  thisAndLater: 'This and later ones',
  deleted: 'Instalments deleted.',
};

export const breakdown = {
  twelveMonths: '12 months',
  change: 'Against the month before',
  new: 'New',
  same: 'No change',
  empty: {
    income: 'No income was received in this month.',
    expense: 'No expenses were paid in this month.',
  },
};
