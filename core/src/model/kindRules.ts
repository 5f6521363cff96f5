import type { z } from 'zod';
import type { Author } from './transaction';

/**
 * What a row's pointing at a parent implies.
 * - `copied`: the parent is copied to the row's space, and comes back if deleted while in use.
 * - `owner`: the row lives in its parent's space, moves with it and ends with it.
 * - `link`: nothing. The parent may be gone, or in a space that this phone cannot see.
 */
export type Tie = 'copied' | 'owner' | 'link';

export interface Relation<Kind> {
  kind: Kind;
  tie: Tie;
  /** Parents that every account has without storing them. */
  isBuiltIn?: (id: string) => boolean;
}

type FieldOf<Data> = Data extends unknown ? keyof Data & string : never;

export interface KindRules<Kind, Data, Field extends string = FieldOf<Data>> {
  schema: z.ZodType<Data>;
  /**
   * How the kind relates to a household.
   * - `moved`: a row lives in one space at a time, and any member may write it.
   * - `perSpace`: the same id may be live in both spaces, and any member may write it.
   * - `published`: the household sees a copy that only its owner may write.
   * - `never`: personal only.
   */
  sharing: 'moved' | 'perSpace' | 'published' | 'never';
  /** The fields that hold another row's id. */
  relations?: Partial<Record<Field, Relation<Kind>>>;
  derivedId?: (data: Data) => string;
  /** Fills in what follows from a write on the phone. */
  completed?: (after: Data, before: Data | null, author: Author) => Data;

  /** Fields that only make sense together, and so merge as one. */
  together?: readonly (readonly Field[])[];
  /** Lists that merge entry by entry, on each entry's `date`. */
  dated?: readonly Field[];
  /** Fields that no one types, so that a difference in them alone is no clash. */
  bookkeeping?: readonly Field[];
  /** The cells of a payment, which outranks a delete and is the same payment if made twice. */
  payment?: { isPaid: (data: Data) => boolean; status: Field; amount: Field; date: Field };
  /** For a kind that never merges by field: above zero if `a` is the better row. */
  compareWhole?: (a: Data, b: Data) => number;
  /** A row that the app works out. It is never listed as a clash or as not sent. */
  isComputed?: (data: Data) => boolean;
}
