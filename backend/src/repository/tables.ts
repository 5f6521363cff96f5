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
  sessions: { tokenHash: string; userId: string; createdAt: Date; usedAt: Date };
  /** Each accepted receipt, and the one account that it counts for. */
  receipts: { hash: string; userId: string };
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
    /** Its last change in the first backup that it came back from, if any. */
    backupSeq: number | null;
    /** The highest format that was written to it. */
    format: Generated<number>;
    /** The size of its rows, which triggers keep. */
    bytes: Generated<number>;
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
  deletions: {
    userId: string;
    at: Date;
    /** The household that the account owned, and the member who took it over. */
    householdId: string | null;
    heirId: string | null;
  };
  /** Taking a user's rows out of a household, or dropping a space that has no reader left. */
  erasures: {
    space: string;
    userId: string;
    at: Date;
    /** How far the work has come, or `null` once it is finished. */
    doneSeq: number | null;
    counts: Generated<Partial<Record<Kind, number>>>;
  };
  /** One row, which names the database that was being served. */
  origin: { fingerprint: string | null; claims: number };
  /** One row, replaced after each restore from a backup. */
  epoch: { id: string; startedAt: Date };
}

export type Db = Kysely<Tables>;
