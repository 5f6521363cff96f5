/** The edit forms. Each shows a row as it was when opened, and hands all its fields to its service. */
import type { Kind } from '@evcek/core';
import type { Stored } from '../../../src/services/database/records';
import type { SyncPhone } from '../support/syncPhone';

interface Form<K extends Kind> {
  fields: string[];
  save: (phone: SyncPhone, opened: Stored<K>, values: Stored<K>) => Promise<unknown>;
}

const named = (row: Stored<'category'>) => ({ ...row, name: row.name ?? '' });

export const FORMS: { [K in Kind]?: Form<K> } = {
  transaction: {
    fields: ['amountMinor', 'amountMinor', 'note', 'note', 'status', 'scope'],
    save: (phone, opened, values) => phone.transactions.update(opened, values),
  },
  template: {
    fields: ['amountMinor', 'title', 'active', 'scope'],
    save: (phone, opened, values) => phone.templates.update(opened, values),
  },
  reminder: {
    fields: ['amountMinor', 'title', 'scope'],
    save: (phone, opened, values) => phone.reminders.update(opened, values),
  },
  goal: {
    fields: ['targetMinor', 'title', 'scope'],
    save: (phone, opened, values) => phone.goals.save(values, undefined, opened),
  },
  contribution: {
    fields: ['amountMinor'],
    save: (phone, opened, values) => phone.goals.correctContribution(opened, values),
  },
  budget: {
    fields: ['limitMinor'],
    save: (phone, opened, values) => phone.budgets.save(values, opened),
  },
  category: {
    fields: ['name', 'archived'],
    save: (phone, opened, values) => phone.categories.save(named(values), named(opened)),
  },
  card: {
    fields: ['name', 'archived', 'scope'],
    save: (phone, opened, values) => phone.cards.update(opened, values),
  },
  holding: {
    fields: ['name', 'note', 'purchaseMinor'],
    save: (phone, opened, values) => phone.holdings.correcting.edit(opened, values),
  },
};
