import type { z } from 'zod';
import { atHandSchema } from './atHand';
import { skipSchema } from './bill';
import { budgetSchema } from './budget';
import { cardPaymentSchema, cardSchema, statementSchema } from './card';
import { categorySchema } from './category';
import { derivedIds } from './derivedIds';
import { contributionSchema, goalSchema } from './goal';
import { holdingSchema, snapshotSchema } from './holding';
import { importBatchSchema, importLineSchema } from './import';
import { reminderSchema } from './reminder';
import { templateSchema } from './template';
import { type Author, transactionSchema, withRealisation } from './transaction';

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
  importBatch: importBatchSchema,
  importLine: importLineSchema,
};

export type Kind = keyof typeof SCHEMAS;
export type KindData = { [K in Kind]: z.output<(typeof SCHEMAS)[K]> };
export type KindInput = { [K in Kind]: z.input<(typeof SCHEMAS)[K]> };
export const KIND_NAMES = Object.keys(SCHEMAS) as Kind[];

export interface KindRules<Data> {
  schema: z.ZodType<Data>;
  /**
   * How the kind relates to a household.
   * - `moved`: a row lives in one space at a time, and any member may write it.
   * - `perSpace`: the same id may be live in both spaces, and any member may write it.
   * - `published`: the household sees a copy that only its owner may write.
   * - `never`: personal only.
   */
  sharing: 'moved' | 'perSpace' | 'published' | 'never';
  parents?: (data: Data) => Partial<Record<Kind, string | null>>;
  derivedId?: (data: Data) => string;
  /** Fills in what follows from a write on the phone. */
  completed?: (after: Data, before: Data | null, author: Author) => Data;
}

const inCategory = (data: { categoryId: string | null }) => ({ category: data.categoryId });

/** The one table of what syncs. */
export const KINDS: { [K in Kind]: KindRules<KindData[K]> } = {
  category: { schema: SCHEMAS.category, sharing: 'perSpace' },
  card: { schema: SCHEMAS.card, sharing: 'moved' },
  statement: { schema: SCHEMAS.statement, sharing: 'moved' },
  cardPayment: { schema: SCHEMAS.cardPayment, sharing: 'moved' },
  template: { schema: SCHEMAS.template, sharing: 'moved', parents: inCategory },
  reminder: { schema: SCHEMAS.reminder, sharing: 'moved', parents: inCategory },
  skip: { schema: SCHEMAS.skip, sharing: 'moved' },
  goal: { schema: SCHEMAS.goal, sharing: 'moved' },
  contribution: {
    schema: SCHEMAS.contribution,
    sharing: 'moved',
    parents: ({ goalId }) => ({ goal: goalId }),
  },
  budget: {
    schema: SCHEMAS.budget,
    sharing: 'perSpace',
    parents: inCategory,
    derivedId: ({ categoryId, period }) => derivedIds.budget(categoryId, period),
  },
  holding: { schema: SCHEMAS.holding, sharing: 'published' },
  snapshot: { schema: SCHEMAS.snapshot, sharing: 'never', derivedId: ({ date }) => date },
  atHand: { schema: SCHEMAS.atHand, sharing: 'never' },
  transaction: {
    schema: SCHEMAS.transaction,
    sharing: 'moved',
    parents: inCategory,
    completed: withRealisation,
  },
  importBatch: { schema: SCHEMAS.importBatch, sharing: 'never' },
  importLine: { schema: SCHEMAS.importLine, sharing: 'perSpace' },
};

export const kindsShared = (sharing: KindRules<unknown>['sharing']) =>
  KIND_NAMES.filter(kind => KINDS[kind].sharing === sharing);
