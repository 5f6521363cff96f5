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

export const assetClassSchema = z.enum(['property', 'gold', 'fx', 'stock', 'fund', 'crypto']);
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

/** Every amount in it is for the whole property, whatever the owner's share. */
export const propertySchema = z.object({
  assetClass: z.literal('property'),
  name: requiredTextSchema(MAX_TITLE_LENGTH),
  kind: propertyKindSchema,
  share: shareSchema.default(WHOLE_SHARE),
  area: areaSchema.nullable().default(null),
  purchaseMinor: amountSchema.nullable().default(null),
  purchaseDate: daySchema.nullable().default(null),
  note: textSchema(MAX_NOTE_LENGTH).default(''),
  /** Oldest first, one a day at most. */
  valuations: z
    .array(valuationSchema)
    .max(MAX_VALUATIONS)
    .refine(all => new Set(all.map(({ date }) => date)).size === all.length)
    .overwrite(all => [...all].sort((a, b) => comparePlain(a.date, b.date)))
    .pipe(z.tuple([valuationSchema], valuationSchema)),
  sale: valuationSchema.nullable().default(null),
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
  /** Of the average cost, and of a fund's price. */
  currency: currencySchema.default(LIRA),
});

/** A holding that is a quantity at a unit price. */
export const positionSchema = z.discriminatedUnion('assetClass', [
  counted.extend({ assetClass: z.enum(['fx', 'stock', 'crypto']), symbol: symbolSchema }),
  counted.extend({ assetClass: z.literal('gold'), symbol: goldFormSchema }),
  counted.extend({
    assetClass: z.literal('fund'),
    symbol: requiredTextSchema(MAX_TITLE_LENGTH),
    manualPrice: decimalSchema,
  }),
]);
export type Position = z.infer<typeof positionSchema>;
export type PositionClass = Position['assetClass'];

export const holdingSchema = z.discriminatedUnion('assetClass', [propertySchema, positionSchema]);
export type Holding = z.infer<typeof holdingSchema>;

/** Kuruş as digits, since a total may pass what a JSON number holds exactly. */
const totalSchema = z.string().regex(/^\d{1,70}$/);

export const snapshotSchema = z.object({
  date: daySchema,
  totalMinor: totalSchema,
  withoutPropertyMinor: totalSchema,
  /** How many holdings had no price, and so are missing from both figures. */
  unpriced: z.int().min(0).default(0),
});
export type Snapshot = z.infer<typeof snapshotSchema>;
