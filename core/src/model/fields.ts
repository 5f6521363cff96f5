import { z } from 'zod';

/** The most one entry may hold: ₺999.999.999,99. Totals may pass it. */
export const MAX_AMOUNT_MINOR = 99_999_999_999;
export const MAX_NOTE_LENGTH = 200;
export const MAX_TITLE_LENGTH = 60;
export const MAX_NAME_LENGTH = 40;
export const FIRST_DAY = '1900-01-01';
export const LAST_DAY = '2199-12-31';

export const idSchema = z.string().regex(/^[\w:-]{1,100}$/);
export const amountSchema = z.int().min(1).max(MAX_AMOUNT_MINOR);

/** A calendar day on the device, `YYYY-MM-DD`. Days compare as strings. */
export const daySchema = z.iso.date().refine(day => day >= FIRST_DAY && day <= LAST_DAY);
export type Day = string;

/** A calendar month, `YYYY-MM`. */
export const periodSchema = z.string().regex(/^(19|2[01])\d\d-(0[1-9]|1[0-2])$/);
export type Period = string;

/** An exact decimal above zero, written with a dot: up to ten whole digits and eight places. */
export const decimalSchema = z.string().regex(/^(?=.*[1-9])\d{1,10}(\.\d{1,8})?$/);
export type Decimal = string;

export const instantSchema = z.iso.datetime();

/** A day with the time on the device's clock, or a day alone for its start. Moments compare as strings. */
export const momentSchema = z.string().regex(/^\d{4}-\d\d-\d\d(T\d\d:\d\d:\d\d\.\d{3})?$/);
export type Moment = string;

export const flowSchema = z.enum(['income', 'expense']);
export type Flow = z.infer<typeof flowSchema>;

export const scopeSchema = z.enum(['personal', 'household']);
export type Scope = z.infer<typeof scopeSchema>;

export const scopeFilterSchema = z.enum(['all', ...scopeSchema.options]);
export type ScopeFilter = z.infer<typeof scopeFilterSchema>;

export const isInScope = (row: { scope: Scope }, filter: ScopeFilter) =>
  filter === 'all' || row.scope === filter;

export const localeSchema = z.enum(['tr', 'en']);
export type Locale = z.infer<typeof localeSchema>;

/** PostgreSQL refuses a NUL or half an emoji. Under the `u` flag a whole pair does not match. */
const UNSTORABLE = /[\0\uD800-\uDFFF]/gu;

/** Typed or pasted text as it is stored: composed, trimmed and free of what no database holds. */
export const tidyText = (text: string) => text.replace(UNSTORABLE, '').normalize('NFC').trim();

/** Messages are codes, which the app words under `validation` in its catalogues. */
export const textSchema = (maxLength: number) =>
  z.string().overwrite(tidyText).max(maxLength, 'tooLong');
export const requiredTextSchema = (maxLength: number) => textSchema(maxLength).min(1, 'required');
