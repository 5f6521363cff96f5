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
  duplicate: 'Duplicate',
  saveAsTemplate: 'Make it a template',
  savedIn: 'Transaction saved in {{month}}',
  deleted: 'Transaction deleted. {{what}}',
  paidSince: 'This has just been paid, so it was not deleted.',
  addRefund: 'Add a refund',
  belowZero: 'Below zero',
  year: 'Year',
  upcoming: '{{count}} dated later',
  tick: {
    income: 'Mark received',
    expense: 'Mark paid',
    refund: 'Mark received',
  },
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

export const breakdown = {
  twelveMonths: '12 months',
  change: 'Against the month before',
  new: 'New',
  changeSoFar: 'Against the same days a month before',
  netRefund: 'Refunds exceed spending',
  total: 'Total',
  average: 'Monthly average',
  averageOf_one: '{{count}} month with records',
  averageOf_other: '{{count}} months with records',
  same: 'No change',
  empty: {
    income: 'No income was received in this month.',
    expense: 'No expenses were paid in this month.',
  },
};

export const foreign = {
  currency: 'Currency',
  lira: 'Turkish lira',
  liraCode: 'TRY',
  column: 'Foreign amount',
  rate: 'Rate',
  rateHint: 'How many lira is 1 {{currency}}?',
  inLira: 'In lira: {{amount}}',
};

export const selection = {
  start: 'Select transactions',
  none: 'Select transactions',
  count: '{{count}} selected',
  all: 'Select all',
  changeAll: 'Change selected',
  change: 'Change: {{field}}',
  card: 'Card',
  property: 'Property',
  changed: '{{count}} changed. {{what}}',
  someChanged: '{{count}} changed. {{what}}. It does not apply to the other {{left}}.',
  deleted_one: '{{count}} transaction deleted.',
  deleted_other: '{{count}} transactions deleted.',
  someDeleted: '{{count}} deleted. {{left}} had just been paid, and stayed.',
};
