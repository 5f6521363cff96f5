import { z } from 'zod';
import {
  amountSchema,
  assetClassSchema,
  daySchema,
  DEFAULT_CATEGORY_IDS,
  flowSchema,
  localeSchema,
  periodSchema,
  requiredTextSchema,
  scopeSchema,
  transactionStatusSchema,
} from '../model';
import type { Route } from './route';

export const FREE_DAILY_QUESTIONS = 3;
export const MAX_QUESTION_LENGTH = 500;
/** How many full months go out beside the current one. */
export const EARLIER_MONTHS_SENT = 3;
/** How long the server waits for a model. The app waits longer, so that it hears of the failure. */
export const ADVISER_TIMEOUT_MS = 30_000;

const MAX_REPLY_LENGTH = 10_000;
const MAX_LINES = 4000;

/** A default category's id, or the alias of one that the user has named. */
const categoryCodeSchema = z.union([
  z.enum(DEFAULT_CATEGORY_IDS),
  z.string().regex(/^custom\d{1,4}$/),
]);

/** Numbers and fixed codes only: there is no field in which a note or a name could travel. */
const figuresSchema = z.strictObject({
  today: daySchema,
  totals: z
    .array(
      z.strictObject({
        period: periodSchema,
        type: flowSchema,
        status: transactionStatusSchema,
        category: categoryCodeSchema,
        amountMinor: z.int().min(1),
      })
    )
    .max(MAX_LINES),
  /** The current month's. */
  budgets: z
    .array(
      z.strictObject({
        category: categoryCodeSchema,
        scope: scopeSchema,
        limitMinor: amountSchema,
        spentMinor: z.int().min(0),
      })
    )
    .max(MAX_LINES),
  /** Kuruş as digits, since a class's value can pass 2^53. */
  wealth: z
    .array(
      z.strictObject({
        assetClass: assetClassSchema,
        valueMinor: z.string().regex(/^[1-9]\d{0,39}$/),
      })
    )
    .max(assetClassSchema.options.length),
  unpricedHoldings: z.int().min(0),
});
export type AssistantFigures = z.infer<typeof figuresSchema>;

export const consultationSchema = z.strictObject({
  /** Longer than what may be typed, since an alias can be longer than the name that it hides. */
  question: requiredTextSchema(MAX_QUESTION_LENGTH * 5),
  locale: localeSchema,
  figures: figuresSchema,
});
export type Consultation = z.infer<typeof consultationSchema>;

export const adviceSchema = z.object({
  /** Categories are named by their codes in square brackets, which the app puts into words. */
  text: requiredTextSchema(MAX_REPLY_LENGTH),
  /** Whether fixed rules wrote it, and not a model. */
  builtIn: z.boolean().default(false),
});
export type Advice = z.infer<typeof adviceSchema>;

export const assistantRoutes = {
  ask: {
    method: 'POST',
    path: '/assistant',
    summary: 'Answer a question from aggregated figures',
    body: consultationSchema,
    answer: adviceSchema,
  },
} satisfies Record<string, Route>;
