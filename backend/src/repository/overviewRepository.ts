import type { Erasure } from '@evcek/core';
import { type CompiledQuery, type InferResult, sql } from 'kysely';
import { selectAccounts } from './accountRepository';
import { IS_ORIGINAL } from './originRepository';
import type { SpaceHead } from './spaceRepository';
import type { Db } from './tables';

/** The user's own space comes first. */
const HEADS = sql<Omit<SpaceHead, 'bytes'>[]>`to_json(ARRAY(
  SELECT json_build_object('id', id, 'lastSeq', last_seq, 'format', format) FROM spaces
  WHERE id IN (users.id, households.id) ORDER BY id <> users.id
))`;

/** Longest-standing first. */
const MEMBERS = sql<Record<'id' | 'email' | 'displayName' | 'joinedAt', string>[]>`to_json(ARRAY(
  SELECT json_build_object(
    'id', member.id, 'email', email, 'displayName', display_name, 'joinedAt', joined_at
  ) FROM memberships JOIN users AS member ON member.id = user_id
  WHERE household_id = households.id ORDER BY seniority
))`;

const ERASURES = sql<Erasure[]>`to_json(ARRAY(
  SELECT json_build_object('userId', user_id, 'at', at, 'counts', counts) FROM erasures
  WHERE space = households.id AND at >= memberships.joined_at ORDER BY at
))`;

const selectOverviews = (db: Db) =>
  selectAccounts(db).select([
    'households.inviteCode',
    'households.inviteExpiresAt',
    sql<string>`(SELECT id FROM epoch LIMIT 1)`.as('epoch'),
    IS_ORIGINAL.as('inOriginalDatabase'),
    HEADS.as('heads'),
    MEMBERS.as('members'),
    ERASURES.as('erasures'),
  ]);
export type Overview = InferResult<ReturnType<typeof selectOverviews>>[number];

/** Every request runs it, so it is compiled once. */
let bySession: CompiledQuery<Overview & { usedAt: Date }> | undefined;

/** An account with all that a pull says of it, in one statement. */
export function createOverviewRepository(db: Db) {
  return {
    of: (userId: string) => selectOverviews(db).where('users.id', '=', userId).executeTakeFirst(),

    async bySession(tokenHash: string) {
      bySession ??= selectOverviews(db)
        .innerJoin('sessions', 'sessions.userId', 'users.id')
        .select('sessions.usedAt')
        .where('sessions.tokenHash', '=', '')
        .compile();
      const query: typeof bySession = { ...bySession, parameters: [tokenHash] };
      return (await db.executeQuery(query)).rows[0];
    },
  };
}
