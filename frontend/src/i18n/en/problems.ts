import { refusals } from './refusals';

export const problems = {
  ...refusals,
  offline: 'The server cannot be reached. Check your connection and try again.',
  badAnswer: 'The server sent an unexpected answer. Try again shortly.',
  purchasesUnavailable: 'Purchases are not available in this version.',
  templateLimit: 'The free plan allows up to 5 active templates.',
  notCreator: 'Only the person who added a shared record can change its scope.',
  recordGone: 'This record was not found. It may have been deleted.',
  categoryExists: 'A category with this name exists. Choose another name or look in the archive.',
  categoryInUse: 'This category is in use. You can archive it instead.',
  belowPaid:
    'After the paid instalments, this total leaves too little for the rest. Raise it or choose fewer instalments.',
  tooFewParts:
    'After the paid instalments, this number leaves none for what is still owed. Choose a higher number.',
  partHasNote:
    'This month has another payment, so marking this one unpaid would lose its note. Delete it to take it back.',
  futurePayment: 'A payment cannot be dated after today. Correct the date.',
  alreadyPaid: 'This payment has already been entered.',
  questionTooLarge:
    'There are too many figures to send to the assistant. Merge the categories that you rarely use.',
  newerDatabase: 'Your records were saved by a newer version of Evcek. Update the app.',
  openElsewhere: 'Evcek is open in another tab. Close that tab and try again.',
};

export const validation = {
  invalid: 'This value cannot be used. Check it and correct it.',
  required: 'Fill in this field.',
  tooLong: 'You can type up to {{limit}} characters.',
  email: 'The address is incomplete or wrong. Example: name@example.com',
  signInCode: 'The code has 8 digits. Enter the one from your e-mail.',
  inviteCode: 'An invite code has 8 characters. Check the code.',
  category: 'Choose a category.',
  dayOfMonth: 'Type a day from 1 to 31.',
  amount: {
    empty: 'The amount is empty. Enter an amount.',
    notANumber: 'The amount is not a number. Type it without letters or symbols. Example: 1.250,50',
    ambiguous:
      'This amount can be read two ways. For {{whole}} lira, remove the comma; for kuruş, type at most two digits after it.',
    badGrouping: 'A dot, comma or space is in the wrong place. Example: 12.345,67',
    tooManyDecimals: 'Kuruş take at most two digits. Example: 12,50',
    notPositive: 'The amount must be above zero.',
    tooLarge: 'The amount can be at most ₺999.999.999,99.',
    otherCurrency: 'You typed another currency than the chosen one. Choose it beside the amount.',
    foreignCurrency: 'This field takes no foreign currency. Type the amount in Turkish lira.',
  },
  date: {
    empty: 'Type a date or pick one from the calendar.',
    notADate:
      'The date could not be read. Type day, month and year in that order. Example: 05.03.2019',
    shortYear: 'Type the year with four digits. Example: 05.03.2019',
    noSuchDay: 'The calendar has no such day. Check the day, month and year.',
    tooLate: 'The latest date you can choose: {{date}}',
  },
};
