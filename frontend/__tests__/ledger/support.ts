import { openPhone, type Phone, type PhoneOptions } from '@evcek/dev/phone/nodePhone';
import type { Entry } from '../../src/services/ledger/transactionService';

export const TODAY = '2027-01-15';

export const phoneOn = (day = TODAY, options?: PhoneOptions) =>
  openPhone({ now: () => Date.parse(`${day}T08:00`), ...options });

export const entry = (fields: Partial<Entry> = {}): Entry => ({
  type: 'expense',
  amountMinor: 10_000,
  categoryId: 'groceries',
  date: TODAY,
  status: 'realised',
  note: '',
  scope: 'personal',
  ...fields,
});

export const RENT = {
  id: 'rent',
  scope: 'personal',
  type: 'expense',
  title: 'Kira',
  categoryId: 'rent',
  amountMinor: 1_500_000,
  dayOfMonth: 31,
  active: true,
} as const;

export const BILL = {
  id: 'bill',
  scope: 'personal',
  title: 'Su',
  amountMinor: 85_000,
  categoryId: 'bills',
  dueDate: '2027-01-31',
  repeat: 'monthly',
  leadDays: 2,
  linkedTemplateId: null,
} as const;

export const allRows = async (phone: Phone) =>
  (await phone.ledger.page({}, { size: 10_000, oldestFirst: true })).rows;
