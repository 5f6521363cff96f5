import type { Kind, Stamps } from '@evcek/core';
import type { Generated, Kysely } from 'kysely';

export interface Tables {
  users: {
    id: string;
    email: string;
    displayName: Generated<string>;
    premiumUntil: Date | null;
    createdAt: Date;
  };
  signInCodes: { email: string; codeHash: string; tries: number; expiresAt: Date };
  identityTokens: { tokenHash: string; email: string; expiresAt: Date };
  sessions: { tokenHash: string; userId: string; createdAt: Date };
  counters: { key: string; used: number; expiresAt: Date };
  households: {
    id: string;
    ownerId: string;
    inviteCode: string | null;
    inviteExpiresAt: Date | null;
  };
  memberships: {
    /** New at each join. */
    id: string;
    userId: string;
    householdId: string;
    joinedAt: Date;
    seniority: Generated<number>;
  };
  /** A user's or a household's rows, under that user's or household's id. */
  spaces: {
    id: string;
    lastSeq: Generated<number>;
    /** The highest format that was written to it. */
    format: Generated<number>;
  };
  records: {
    space: string;
    kind: Kind;
    id: string;
    /** The row's place in its space's order of changes. */
    seq: number;
    stamp: number;
    /** When single fields were written. `null` if the whole row was written at `stamp`. */
    stamps: Stamps | null;
    /** `null` marks a final tombstone, which a deleted account left. */
    createdBy: string | null;
    /** `null` in a tombstone. */
    data: object | null;
  };
  priceIndex: {
    period: string;
    index: string;
    /** Set by the operator's command, so the feed leaves it alone. */
    typed: boolean;
  };
  /** One row, replaced after each restore from a backup. */
  epoch: { id: string; startedAt: Date };
}

export type Db = Kysely<Tables>;
