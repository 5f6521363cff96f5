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
  yearsNote: 'For the tax return',
  yearRent: 'Rent {{amount}}',
  yearCosts: 'Costs {{amount}}',
  visibleOnly: 'Only the transactions that you can see are counted.',
  extent: {
    label: 'Linked rent and costs',
    question:
      "Are the linked rent and costs only your part, or the whole property's? The yield depends on it.",
    share: 'My part',
    whole: 'The whole',
  },
};

export const links = {
  choose: 'Link to a property',
  none: 'None of them',
  title: 'Link earlier transactions',
  hint: 'Pick your rent, dues, tax and repairs',
  anyCategory: 'All categories',
  selectAll: 'Select all',
  clear: 'Clear selection',
  empty: 'Nothing here is unlinked. Choose another category.',
  save: 'Link the selected',
  selected_one: '{{count}} transaction selected. Its bill is linked too.',
  selected_other: '{{count}} transactions selected. Their bills are linked too.',
  done_one: '{{count}} transaction linked to {{name}}.',
  done_other: '{{count}} transactions linked to {{name}}.',
};
