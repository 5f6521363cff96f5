import type { z } from 'zod';
import { AT_HAND_ID, atHandSchema } from './atHand';
import { skipSchema } from './bill';
import { budgetSchema } from './budget';
import { cardPaymentSchema, cardSchema, statementIds, statementSchema } from './card';
import { categorySchema, isDefaultCategoryId } from './category';
import { derivedIds } from './derivedIds';
import { idSchema } from './fields';
import { contributionSchema, goalSchema } from './goal';
import { holdingSchema } from './holding';
import { importLineSchema } from './import';
import type { KindRules, Relation, Tie } from './kindRules';
import { reminderSchema } from './reminder';
import { compareSnapshots, snapshotSchema } from './snapshot';
import { templateSchema } from './template';
import { transactionSchema, withRealisation } from './transaction';

/** Parents come before the rows that point at them, which is the order of a push. */
const SCHEMAS = {
  category: categorySchema,
  card: cardSchema,
  statement: statementSchema,
  cardPayment: cardPaymentSchema,
  template: templateSchema,
  reminder: reminderSchema,
  skip: skipSchema,
  goal: goalSchema,
  contribution: contributionSchema,
  budget: budgetSchema,
  holding: holdingSchema,
  snapshot: snapshotSchema,
  atHand: atHandSchema,
  transaction: transactionSchema,
  importLine: importLineSchema,
};

export type Kind = keyof typeof SCHEMAS;
export type KindData = { [K in Kind]: z.output<(typeof SCHEMAS)[K]> };
export type KindInput = { [K in Kind]: z.input<(typeof SCHEMAS)[K]> };
export const KIND_NAMES = Object.keys(SCHEMAS) as Kind[];

const CATEGORY = { kind: 'category', tie: 'copied', isBuiltIn: isDefaultCategoryId } as const;
const ownedBy = (kind: Kind): Relation<Kind> => ({ kind, tie: 'owner' });
const linkTo = (kind: Kind): Relation<Kind> => ({ kind, tie: 'link' });

const BILL = { templateId: linkTo('template'), reminderId: linkTo('reminder') };
const SPENDING = { categoryId: CATEGORY, cardId: linkTo('card'), propertyId: linkTo('holding') };

/** The one table of what syncs, how each kind relates to others, and how it merges. */
export const KINDS: { [K in Kind]: KindRules<Kind, KindData[K]> } = {
  category: { schema: SCHEMAS.category, sharing: 'perSpace', relations: { mergedInto: CATEGORY } },
  card: { schema: SCHEMAS.card, sharing: 'moved' },
  statement: {
    schema: SCHEMAS.statement,
    sharing: 'moved',
    relations: { cardId: ownedBy('card') },
    derivedId: ({ cardId, period }) => statementIds.correction(cardId, period),
    together: [['closingDate', 'dueDate']],
  },
  cardPayment: {
    schema: SCHEMAS.cardPayment,
    sharing: 'moved',
    relations: { cardId: ownedBy('card') },
    together: [['period', 'date', 'realisedAt', 'realisedBy']],
    bookkeeping: ['date', 'realisedAt', 'realisedBy'],
  },
  template: {
    schema: SCHEMAS.template,
    sharing: 'moved',
    relations: SPENDING,
    together: [
      ['categoryId', 'type'],
      ['amountMinor', 'earlierAmounts'],
      ['active', 'pausedOn'],
    ],
    bookkeeping: ['pausedOn'],
  },
  reminder: {
    schema: SCHEMAS.reminder,
    sharing: 'moved',
    relations: { ...SPENDING, linkedTemplateId: linkTo('template') },
    together: [
      ['categoryId', 'type'],
      ['amountMinor', 'earlierAmounts'],
      ['active', 'pausedOn'],
      ['dueDate', 'anchorDay', 'repeat', 'period', 'idDay'],
    ],
    bookkeeping: ['pausedOn', 'anchorDay', 'period', 'idDay'],
  },
  skip: {
    schema: SCHEMAS.skip,
    sharing: 'moved',
    relations: BILL,
    together: [['period', 'through', 'reopened', 'rowDeleted']],
    bookkeeping: ['rowDeleted'],
  },
  goal: { schema: SCHEMAS.goal, sharing: 'moved' },
  contribution: {
    schema: SCHEMAS.contribution,
    sharing: 'moved',
    relations: { goalId: ownedBy('goal') },
  },
  budget: {
    schema: SCHEMAS.budget,
    sharing: 'perSpace',
    relations: { categoryId: CATEGORY },
    derivedId: ({ categoryId, period }) => derivedIds.budget(categoryId, period),
  },
  holding: {
    schema: SCHEMAS.holding,
    sharing: 'published',
    together: [
      ['symbol', 'assetClass'],
      ['avgCost', 'currency'],
      ['manualPrice', 'priceCurrency', 'pricedOn'],
    ],
    dated: ['valuations', 'shareChanges'],
    bookkeeping: ['pricedOn'],
  },
  snapshot: {
    schema: SCHEMAS.snapshot,
    sharing: 'never',
    derivedId: ({ date }) => date,
    compareWhole: compareSnapshots,
    isComputed: () => true,
  },
  atHand: {
    schema: SCHEMAS.atHand,
    sharing: 'never',
    derivedId: () => AT_HAND_ID,
    together: [['amountMinor', 'carriedMinor', 'typedAt', 'includedIds']],
    bookkeeping: ['carriedMinor', 'typedAt', 'includedIds'],
  },
  transaction: {
    schema: SCHEMAS.transaction,
    sharing: 'moved',
    relations: { ...SPENDING, ...BILL },
    completed: withRealisation,
    together: [
      ['categoryId', 'type'],
      ['amountMinor', 'foreign'],
      ['status', 'partOf', 'restDate', 'realisedAt', 'realisedBy'],
      ['billPeriod', 'templateId', 'reminderId'],
    ],
    bookkeeping: ['realisedAt', 'realisedBy'],
    payment: {
      isPaid: ({ status }) => status === 'realised',
      status: 'status',
      amount: 'amountMinor',
      date: 'date',
    },
    isComputed: ({ statementPeriod }) => !!statementPeriod,
  },
  importLine: {
    schema: SCHEMAS.importLine,
    sharing: 'perSpace',
    relations: { cardId: linkTo('card') },
    isComputed: () => true,
  },
};

/** A kind's rules for code that treats all kinds alike. */
export const rulesOf = (kind: Kind) => KINDS[kind] as unknown as KindRules<Kind, object, string>;

export const kindsShared = (sharing: (typeof KINDS)[Kind]['sharing']) =>
  KIND_NAMES.filter(kind => KINDS[kind].sharing === sharing);

/** Every field of a `child` kind that points at a row of another `kind`. */
export const RELATIONS = KIND_NAMES.flatMap(child =>
  Object.entries(rulesOf(child).relations ?? {}).flatMap(([field, relation]) =>
    relation ? [{ child, field, ...relation }] : []
  )
);

/** The stored rows that a row points at, by any tie or by one. */
export function parentsOf(child: Kind, data: object, only?: Tie) {
  const parents: { kind: Kind; id: string; field: string; tie: Tie }[] = [];
  for (const relation of RELATIONS) {
    if (relation.child !== child || (only && relation.tie !== only)) continue;
    const { kind, field, tie, isBuiltIn } = relation;
    const id = (data as Record<string, unknown>)[field];
    if (typeof id === 'string' && !isBuiltIn?.(id)) parents.push({ kind, id, field, tie });
  }
  return parents;
}

/** Whether a row may have this id. A tombstone has no `data` to derive one from. */
export function isSoundId(kind: Kind, id: string, data: object | null) {
  const derived = data && rulesOf(kind).derivedId?.(data);
  return (derived ?? id) === id && idSchema.safeParse(id).success;
}
