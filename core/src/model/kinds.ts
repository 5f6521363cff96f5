import type { z } from 'zod';
import { budgetSchema } from './budget';
import { categorySchema } from './category';
import { derivedIds } from './derivedIds';
import { contributionSchema, goalSchema } from './goal';
import { holdingSchema, snapshotSchema } from './holding';
import { reminderSchema } from './reminder';
import { templateSchema } from './template';
import { transactionSchema } from './transaction';

/** Parents come before the rows that point at them, which is the order of a push. */
const SCHEMAS = {
  category: categorySchema,
  template: templateSchema,
  reminder: reminderSchema,
  goal: goalSchema,
  contribution: contributionSchema,
  budget: budgetSchema,
  holding: holdingSchema,
  snapshot: snapshotSchema,
  transaction: transactionSchema,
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
}

const inCategory = (data: { categoryId: string | null }) => ({ category: data.categoryId });

/** The one table of what syncs. */
export const KINDS: { [K in Kind]: KindRules<KindData[K]> } = {
  category: { schema: SCHEMAS.category, sharing: 'perSpace' },
  template: { schema: SCHEMAS.template, sharing: 'moved', parents: inCategory },
  reminder: { schema: SCHEMAS.reminder, sharing: 'moved', parents: inCategory },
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
  transaction: { schema: SCHEMAS.transaction, sharing: 'moved', parents: inCategory },
};

export const kindsShared = (sharing: KindRules<unknown>['sharing']) =>
  KIND_NAMES.filter(kind => KINDS[kind].sharing === sharing);
