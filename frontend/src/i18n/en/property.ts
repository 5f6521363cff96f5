export const inflation = {
  title: 'After inflation',
  carried:
    'The cost carried forward by consumer prices ({{from}} – {{to}}): {{amount}}. Source: TÜİK. This is not a tax figure.',
  endsEarly: 'The index ends in {{last}}. Later inflation is not taken off.',
  lacks: {
    purchase: 'The gain after inflation needs a purchase price and a purchase date.',
    earlyIndex:
      'The price index starts in 2003, so an earlier purchase has no gain after inflation.',
    lateIndex:
      'The price index does not have the month of purchase yet. It ends in {{last}}. Source: TÜİK.',
    valuation: 'The gain after inflation needs a valuation made after the purchase.',
  },
  oldLira: 'Type a price from before 2005 without its six zeros. For 85 billion lira, type 85.000',
};

export const earnings = {
  title: 'Rent and costs',
  netYield: 'Net yield',
  lastYear: 'Last 12 full months',
  net: 'Net {{amount}}',
  onRecord_one: '{{count}} month on record, not scaled to a year',
  onRecord_other: '{{count}} months on record, not scaled to a year',
  noFullMonth: 'It shows once the first full month ends.',
  rent: 'Rent received',
  costs: 'Costs paid',
  overdue: 'Rent overdue',
  overdueCount_one: '{{count}} payment',
  overdueCount_other: '{{count}} payments',
  noOverdue: 'No rent is overdue.',
  years: 'By year',
  allYears: 'All',
  yearRent: 'Rent',
  yearCosts: 'Costs',
  visibleOnly: 'Only the transactions that you can see are counted.',
  extent: {
    label: 'Linked rent and costs',
    question:
      'Are the linked rent and costs for your share, or for the whole property? The yield depends on it.',
    share: 'For my share',
    whole: 'For the whole',
  },
};

export const links = {
  choose: 'Link to a property',
  none: 'None',
  title: 'Link earlier transactions',
  hint: 'Pick your rent, dues, tax and repairs',
  category: 'Category',
  anyCategory: 'All categories',
  selectAll: 'Select all',
  clear: 'Clear selection',
  empty: 'There is nothing to link here. Choose another category.',
  save: 'Link selected',
  selected_one: '{{count}} transaction selected. Any template or reminder of it is linked too.',
  selected_other:
    '{{count}} transactions selected. Any templates and reminders of theirs are linked too.',
  done_one: '{{count}} transaction linked to {{name}}.',
  done_other: '{{count}} transactions linked to {{name}}.',
};

export const lease = {
  let: 'Let it',
  letHint: 'Track the rent, late payments and rises',
  title: 'Lease',
  offer: 'Enter its start to see the legal cap in time',
  why: 'From a month before each anniversary, Home shows the legal cap and the new rent.',
  rent: 'Monthly rent',
  start: 'Lease start',
  startMissing: 'Choose the day that the lease started.',
  nextRenewal: 'Next renewal: {{date}}',
  firstRent: 'First rent expected: {{date}}',
  monthEntered: "This month's rent is already entered",
  monthEnteredHint: 'It is expected from next month',
  defaultTitle: 'Rental income',
  existing:
    "You already expect a rent: {{name}}, {{amount}}. If it is this property's, do not add another.",
  useExisting: 'Link this rent',
  nextDue: 'Next: {{date}}',
  added: 'Let: {{name}}',
  saved: 'Lease saved: {{name}}',
  removed: 'Lease start deleted: {{name}}',
};

export const renewal = {
  title: 'Rent renewal',
  cap: 'Legal cap',
  latestRate: 'Latest known rate',
  capSource: 'The change in the twelve-month average of consumer prices, {{month}}. Source: TÜİK.',
  capUnknown:
    'The legal cap needs the price index for {{needed}}, which is not available yet. The latest rate is {{percent}}, for {{month}}. Source: TÜİK. You can type a rate yourself.',
  modes: { percent: 'Rate', amount: 'Amount' },
  rise: 'Rise (%)',
  before: 'Current rent',
  after: 'New rent',
  from: 'From {{month}}',
  over: 'This is above the legal cap, which allows {{amount}} at most.',
  keep: 'Keep the same rent this year',
  notAdvice:
    'This is information, not legal advice. The cap is for homes and roofed workplaces. A lower rate in the contract still holds.',
  saved: 'Rent renewed: {{name}}',
  kept: 'Rent unchanged: {{name}}',
};

export const propertyTax = {
  title: 'Property tax',
  add: 'Add a property tax reminder',
  hint: 'At the end of every May and November',
  added: 'Property tax reminder added: {{name}}',
};
