import type { Erasure } from '@evcek/core';
import { sql } from 'kysely';
import { selectAccounts } from './accountRepository';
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

/** An account with all that a pull says of it, in one statement. */
export function createOverviewRepository(db: Db) {
  const overviews = () =>
    selectAccounts(db).select([
      'households.inviteCode',
      'households.inviteExpiresAt',
      sql<string>`(SELECT id FROM epoch LIMIT 1)`.as('epoch'),
      HEADS.as('heads'),
      MEMBERS.as('members'),
      ERASURES.as('erasures'),
    ]);

  return {
    of: (userId: string) => overviews().where('users.id', '=', userId).executeTakeFirst(),

    bySession: (tokenHash: string) =>
      overviews()
        .innerJoin('sessions', 'sessions.userId', 'users.id')
        .where('sessions.tokenHash', '=', tokenHash)
        .executeTakeFirst(),
  };
}

export type Overview = NonNullable<
  Awaited<ReturnType<ReturnType<typeof createOverviewRepository>['of']>>
>;
