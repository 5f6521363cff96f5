export const reports = {
  kind: 'Kind of report',
  kinds: {
    monthly: 'Monthly report',
    yearly: 'Yearly report',
  },
  contents: {
    monthly: "The report has the month's totals, its categories and every transaction.",
    yearly: "The report has the 12 months, the year's totals and its categories.",
  },
  generate: 'Generate PDF',
  empty: 'There are no transactions in this period.',
  neverMasked: 'Amounts are not hidden in the PDF.',
  account: 'Account',
  period: 'Period',
  madeOn: 'Report date',
  basis:
    'Remaining is income received less expenses paid. Pending transactions are not in the totals.',
  months: 'Month by month',
  month: 'Month',
  total: 'Total',
  categories: {
    income: 'Income by category',
    expense: 'Expenses by category',
  },
  share: 'Share',
  count: 'Count',
};

export const dataExport = {
  csvTitle: 'Spreadsheet',
  csvText: 'The transactions of all months, in a CSV file that Excel opens.',
  csv: 'Create CSV',
  unencrypted: 'These files are not encrypted. Keep them only in a place you trust.',
  working: {
    report: 'Preparing the report',
    csv: 'Preparing the spreadsheet',
    backup: 'Preparing the backup',
    check: 'Checking the backup',
    restore: 'Restoring',
  },
};

export const backup = {
  title: 'Backup',
  createTitle: 'Personal backup',
  createText: 'All your records, from transactions to the portfolio, in one JSON file.',
  createTextInHousehold:
    'All your personal records in one JSON file. Household records are left out.',
  create: 'Create backup',
  restoreTitle: 'Restore from a backup',
  restoreText: 'Missing records are added once you confirm. Those you have stay as they are.',
  pick: 'Choose file',
  otherAccount: 'This backup is from another account. Its records will join your personal ones.',
  toAdd: 'Records to add',
  nothingNew: 'There is nothing new to add.',
  kinds: {
    transaction: 'Transactions',
    category: 'Categories',
    template: 'Templates',
    reminder: 'Reminders',
    budget: 'Budgets',
    goal: 'Savings goals',
    contribution: 'Contributions',
    holding: 'Holdings',
    snapshot: 'Net worth history',
  },
  skipped: {
    present: 'Already here, left unchanged',
    shared: 'Now shared, not added',
  },
  withDeleted: 'Bring back deleted records too',
  deleted_one: '{{count}} record in the backup has since been deleted.',
  deleted_other: '{{count}} records in the backup have since been deleted.',
  restore: 'Restore',
  restored_one: '{{count}} record restored.',
  restored_other: '{{count}} records restored.',
  paused_one: "{{count}} template above the free plan's limit was added as paused.",
  paused_other: "{{count}} templates above the free plan's limit were added as paused.",
  refusals: {
    tooLarge: 'The file is too large. Choose a backup of up to {{limit}} MB.',
    foreign:
      'This file is not an Evcek backup, or was not saved as UTF-8. Choose the JSON file that the app made.',
    newer: 'This backup was made by a newer version of Evcek. Update the app.',
    damaged: 'The backup is incomplete or damaged. Try another copy of it.',
    encoding:
      'The file was saved in another encoding, which spoiled its Turkish letters. Choose the original backup.',
    badRow: 'Record {{row}} in the backup is damaged. Try another copy of the backup.',
  },
  unchanged: 'Your records have not changed.',
};
