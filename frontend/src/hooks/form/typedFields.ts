import { idSchema, parseAmount, type Reading, writeTypedAmount } from '@evcek/core';
import { z } from 'zod';

/**
 * A text field that a parser from core reads. A problem becomes the message `<words>.<problem>`,
 * which is a key of the catalogues.
 */
export const typedField = <Value>(parse: (text: string) => Reading<Value, string>, words: string) =>
  z.string().transform((text, context) => {
    const { value, problem } = parse(text);
    if (problem) context.addIssue(`${words}.${problem}`);
    // With an issue added, zod uses no result.
    return value as Value;
  });

/** The same parser, with an empty field read as `null`. */
export const orEmpty =
  <Value>(parse: (text: string) => Reading<Value, string>) =>
  (text: string): Reading<Value | null, string> =>
    text.trim() === '' ? { value: null } : parse(text);

export const typedAmount = typedField(parseAmount, 'validation.amount');
export const optionalTypedAmount = typedField(orEmpty(parseAmount), 'validation.amount');

/** What an amount field starts with. */
export const amountText = (minor?: number | null) => (minor ? writeTypedAmount(minor) : '');

export const chosenCategory = idSchema.nullable().pipe(z.string('category'));

/** A whole number from `least` to `most`. `message` names that range. */
export const typedCount = (least: number, most: number, message: string) =>
  z
    .string()
    .transform(Number)
    .refine(count => Number.isInteger(count) && count >= least && count <= most, message);

export const typedDayOfMonth = typedCount(1, 31, 'dayOfMonth');
