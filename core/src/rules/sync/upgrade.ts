import { type Kind, type Skip, skipSchema } from '../../model';
import type { Stamps } from './stamps';

type Fields = Record<string, unknown>;

interface StoredRow {
  kind: Kind;
  id: string;
  data?: unknown;
  stamps?: Stamps | null;
}

/** Format 1 said only in a row's id which month of which bill it stood for. */
const BILL_ROW_ID = /^(template|reminder):(.+):(\d{4}-\d\d)(-\d\d)?$/;

function billLinkOf(id: string, { templateId }: Fields): Fields {
  const [, source, billId, billPeriod, day] = BILL_ROW_ID.exec(id) ?? [];
  if (source === 'reminder' && day) return { reminderId: billId, billPeriod };
  return source === 'template' && templateId ? { billPeriod } : {};
}

/** The fields that a format 1 row implies without holding them. */
const IMPLIED: Partial<Record<Kind, (id: string, data: Fields) => Fields>> = {
  transaction: billLinkOf,
  holding: (_, { assetClass, currency }) =>
    assetClass === 'fund' ? { priceCurrency: currency } : {},
};

/**
 * Brings a format 1 row up to date. It only adds what the row already meant, and stamps nothing, so
 * it gives the same on every phone and outranks no edit. A row with `stamps` is of format 2.
 */
export function upgraded<Row extends StoredRow>(row: Row): Row {
  const { kind, id, data, stamps } = row;
  if (stamps || typeof data !== 'object' || !data) return row;
  const implied = IMPLIED[kind]?.(id, data as Fields) ?? {};
  const isCurrent = Object.keys(implied).every(field => field in data);
  return isCurrent ? row : { ...row, data: { ...implied, ...data } };
}

/** In format 1, deleting a template's row was how its month was skipped. */
export function skipMeantBy({ kind, id, data, stamps }: StoredRow): Skip | undefined {
  if (kind !== 'transaction' || data || stamps) return undefined;
  const [, source, templateId, period] = BILL_ROW_ID.exec(id) ?? [];
  return source === 'template'
    ? skipSchema.safeParse({ templateId, period, rowDeleted: true }).data
    : undefined;
}
