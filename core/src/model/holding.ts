import { z } from 'zod';
import { comparePlain } from '../text';
import {
  amountSchema,
  daySchema,
  decimalSchema,
  MAX_NOTE_LENGTH,
  MAX_TITLE_LENGTH,
  requiredTextSchema,
  textSchema,
} from './fields';

export const LIRA = 'TRY';
/** One a month for fifty years. A property syncs as one row, which this keeps small. */
export const MAX_VALUATIONS = 600;
export const MAX_SHARE_PARTS = 999_999_999_999;

export const assetClassSchema = z.enum([
  'property',
  'gold',
  'fx',
  'stock',
  'fund',
  'crypto',
  'deposit',
  'other',
]);
export type AssetClass = z.infer<typeof assetClassSchema>;

export const symbolSchema = z.string().regex(/^[A-Z\d][A-Z\d.-]{0,14}$/);
export const currencySchema = z.string().regex(/^[A-Z]{3}$/);

/** Land is a building `plot` or a `field`. */
export const propertyKindSchema = z.enum(['house', 'plot', 'field', 'commercial', 'other']);
export type PropertyKind = z.infer<typeof propertyKindSchema>;

const sharePart = z.int().min(1).max(MAX_SHARE_PARTS);
/** The owner's fraction, as the title deed writes it. */
const shareSchema = z
  .object({ owned: sharePart, of: sharePart })
  .refine(share => share.owned <= share.of);
export type Share = z.infer<typeof shareSchema>;
export const WHOLE_SHARE: Share = { owned: 1, of: 1 };

export const areaSchema = z.object({ size: decimalSchema, unit: z.enum(['m2', 'donum']) });
export type Area = z.infer<typeof areaSchema>;

export const valuationSchema = z.object({ date: daySchema, valueMinor: amountSchema });
export type Valuation = z.infer<typeof valuationSchema>;

export const LINKED_AMOUNTS = ['share', 'whole'] as const;

const shareChangeSchema = z.object({ date: daySchema, share: shareSchema });

/** Oldest first, one a day at most. */
const datedList = <Item extends z.ZodType<{ date: string }>>(item: Item) =>
  z
    .array(item)
    .max(MAX_VALUATIONS)
    .refine(all => new Set(all.map(({ date }) => date)).size === all.length)
    .overwrite(all => [...all].sort((a, b) => comparePlain(a.date, b.date)));

/** Every amount in it is for the whole property, whatever the owner's share. */
export const propertySchema = z.object({
  assetClass: z.literal('property'),
  name: requiredTextSchema(MAX_TITLE_LENGTH),
  kind: propertyKindSchema,
  /** The share first held. Each change holds from its date. */
  share: shareSchema.default(WHOLE_SHARE),
  shareChanges: datedList(shareChangeSchema).optional(),
  area: areaSchema.nullable().default(null),
  purchaseMinor: amountSchema.nullable().default(null),
  purchaseDate: daySchema.nullable().default(null),
  note: textSchema(MAX_NOTE_LENGTH).default(''),
  valuations: datedList(valuationSchema).pipe(z.tuple([valuationSchema], valuationSchema)),
  sale: valuationSchema.nullable().default(null),
  /** It is left out of the chart's days before this one, though it was valued earlier. */
  countedFrom: daySchema.optional(),
  /** The day it was put away. It is in no list from then on, and stays in the chart's past. */
  removedOn: daySchema.optional(),
  /** Whether the amounts of its rows and bills are the owner's part or the whole property's. */
  linkedAmounts: z.enum(LINKED_AMOUNTS).optional(),
});
export type Property = z.infer<typeof propertySchema>;

/** By the gram at a carat, or by the coin. */
export const goldFormSchema = z.enum([
  'carat24',
  'carat22',
  'carat18',
  'carat14',
  'quarter',
  'half',
  'full',
  'republic',
]);
export type GoldForm = z.infer<typeof goldFormSchema>;

const counted = z.object({
  quantity: decimalSchema,
  avgCost: decimalSchema.nullable().default(null),
  /** Of the average cost. */
  currency: currencySchema.default(LIRA),
  /** A unit price that the user typed. */
  manualPrice: decimalSchema.optional(),
  /** Of the typed price. A format 1 fund has none, and its price is in the cost's currency. */
  priceCurrency: currencySchema.optional(),
  /** When the price, or a deposit's balance, was typed. */
  pricedOn: daySchema.optional(),
});

/** Its symbol is a name that the user gave it. */
const named = counted.extend({ symbol: requiredTextSchema(MAX_TITLE_LENGTH) });

/** A quantity at a unit price. A deposit is a quantity of lira, and `other` is one of a thing. */
export const positionSchema = z.discriminatedUnion('assetClass', [
  counted.extend({ assetClass: z.enum(['fx', 'stock', 'crypto']), symbol: symbolSchema }),
  counted.extend({ assetClass: z.literal('gold'), symbol: goldFormSchema }),
  named.extend({ assetClass: z.enum(['fund', 'other']), manualPrice: decimalSchema }),
  named.extend({ assetClass: z.literal('deposit') }),
]);
export type Position = z.infer<typeof positionSchema>;
export type PositionClass = Position['assetClass'];

export const holdingSchema = z.discriminatedUnion('assetClass', [propertySchema, positionSchema]);
export type Holding = z.infer<typeof holdingSchema>;
