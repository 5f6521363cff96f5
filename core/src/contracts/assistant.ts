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
/** For any account. A call that fails counts too, since the operator may still pay for it. */
export const DAILY_MODEL_CALLS = 100;
export const MAX_QUESTION_LENGTH = 500;
/** How long the server waits for a model. The app waits longer, so that it hears of the failure. */
export const ADVISER_TIMEOUT_MS = 30_000;

/** A question with its figures. It has room for 60 categories that are used and budgeted every month. */
export const MAX_CONSULTATION_BYTES = 192 * 1024;

const MAX_REPLY_LENGTH = 10_000;

/** A default category's id, or the alias of one that the user has made. */
const categoryCodeSchema = z.union([
  z.enum(DEFAULT_CATEGORY_IDS),
  z.string().regex(/^custom\d{1,4}$/),
]);

/** Numbers and fixed codes only: there is no field in which a note or a name could travel. */
const figuresSchema = z.strictObject({
  today: daySchema,
  /** Net of refunds, so one can be below zero. The planned ones include bills that have no row. */
  totals: z.array(
    z.strictObject({
      period: periodSchema,
      type: flowSchema,
      status: transactionStatusSchema,
      category: categoryCodeSchema,
      amountMinor: z.int(),
    })
  ),
  budgets: z.array(
    z.strictObject({
      /** With none, it is the current month's. */
      period: periodSchema.optional(),
      category: categoryCodeSchema,
      scope: scopeSchema,
      limitMinor: amountSchema,
      spentMinor: z.int(),
    })
  ),
  /** Each default category that the user has merged away, and the one that it now counts under. */
  merged: z.partialRecord(z.enum(DEFAULT_CATEGORY_IDS), categoryCodeSchema).optional(),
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
  /** Set when the prices behind `wealth` are not today's. */
  pricesFrom: daySchema.optional(),
});
export type AssistantFigures = z.infer<typeof figuresSchema>;

/** Whether the user lets questions go to an outside model. */
export const modelConsentSchema = z.enum(['unasked', 'given', 'refused']);
export type ModelConsent = z.infer<typeof modelConsentSchema>;

export const consultationSchema = z.strictObject({
  /** Longer than what may be typed, since an alias can be longer than the name that it hides. */
  question: requiredTextSchema(MAX_QUESTION_LENGTH * 5),
  locale: localeSchema,
  figures: figuresSchema,
  consent: modelConsentSchema.optional(),
});
export type Consultation = z.infer<typeof consultationSchema>;

export const adviceSchema = z.object({
  /** Categories are named by their codes in square brackets, which the app puts into words. */
  text: requiredTextSchema(MAX_REPLY_LENGTH),
  /** Whether fixed rules wrote it, and not a model. */
  builtIn: z.boolean().default(false),
  /** Set when the built-in adviser could not answer: the nearest questions that it can. */
  offers: z.array(z.string()).optional(),
});
export type Advice = z.infer<typeof adviceSchema>;

export const assistantRoutes = {
  ask: {
    method: 'POST',
    path: '/assistant',
    summary: 'Answer a question from aggregated figures',
    body: consultationSchema,
    maxBodyBytes: MAX_CONSULTATION_BYTES,
    answer: adviceSchema,
  },
} satisfies Record<string, Route>;
