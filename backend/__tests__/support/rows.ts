import { randomUUID } from 'node:crypto';

export const EXPENSE = {
  type: 'expense',
  amountMinor: 32_000,
  categoryId: 'groceries',
  date: '2026-03-05',
  status: 'realised',
  note: '',
  templateId: null,
  instalment: null,
} as const;

export const DOLLARS = { assetClass: 'fx', symbol: 'USD', quantity: '100' } as const;

/** A time long past, `second` seconds into it. */
export const at = (second: number) => new Date(Date.UTC(2025, 0, 1, 0, 0, second)).toISOString();

export const rowIn = (space: string, changes: object = {}) => ({
  space,
  kind: 'transaction',
  id: randomUUID() as string,
  updatedAt: at(10),
  deleted: false,
  data: EXPENSE as unknown,
  ...changes,
});

export const holdingIn = (space: string) => rowIn(space, { kind: 'holding', data: DOLLARS });

export const tombstoneOf = <Row>(row: Row, updatedAt: string) => ({
  ...row,
  updatedAt,
  deleted: true,
  data: null,
});
