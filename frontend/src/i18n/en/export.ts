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
