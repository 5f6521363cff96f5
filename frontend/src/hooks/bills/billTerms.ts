/** The fields that the template's form and the reminder's share. */
import { type Bill, type Day, idSchema, periodSchema, scopeSchema } from '@evcek/core';
import { z } from 'zod';

export const termsSchema = z.object({
  scope: scopeSchema,
  autoPay: z.boolean(),
  lastPeriod: periodSchema.nullable(),
  cardId: idSchema.nullable(),
  propertyId: idSchema.nullable(),
  active: z.boolean(),
  /** A new amount also reaches the unpaid months before this one. */
  backdated: z.boolean(),
});
export type Terms = z.infer<typeof termsSchema>;

export const initialTerms = (
  source: Partial<Omit<Bill, 'type' | 'templateId'>> & Pick<Bill, 'scope'>
): Terms => ({
  scope: source.scope,
  autoPay: source.autoPayFrom !== undefined,
  lastPeriod: source.lastPeriod ?? null,
  cardId: source.cardId ?? null,
  propertyId: source.propertyId ?? null,
  active: source.active ?? true,
  backdated: false,
});

export const storedTerms = (terms: Terms, today: Day, opened?: Pick<Bill, 'autoPayFrom'>) => ({
  scope: terms.scope,
  autoPayFrom: terms.autoPay ? (opened?.autoPayFrom ?? today) : undefined,
  lastPeriod: terms.lastPeriod ?? undefined,
  cardId: terms.cardId ?? undefined,
  propertyId: terms.propertyId ?? undefined,
  active: terms.active,
});
