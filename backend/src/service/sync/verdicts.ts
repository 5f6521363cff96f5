import {
  isSoundId,
  KINDS,
  latestIn,
  mergeVersions,
  type PushedRow,
  type PushResult,
  rulesOf,
  successorOf,
  upgraded,
  type Version,
} from '@evcek/core';
import { keyOf, type StoredRow } from '../../repository/spaceRepository';

/** A phone's corrected clock, and a second server's, can run this far ahead of ours. */
const CLOCK_SLACK_MS = 2000;
/** Room for a property's valuations, present and removed, several times over. */
const MAX_STAMPS = 5000;

interface Pusher {
  userId: string;
  householdId: string | null;
  now: number;
  /** When the database last came back from a backup, or else 0. */
  restoredAt: number;
}

type Status = PushResult['status'];
type Offer = StoredRow & Pick<PushedRow, 'deleted' | 'ifUnchanged'> & { confirmedStamp?: number };

/** The row's data as it is stored, or `null` if it breaks its kind's rules. */
function checkedData(row: PushedRow) {
  const { data } = rulesOf(row.kind).schema.safeParse(upgraded(row).data);
  return data && isSoundId(row.kind, row.id, data) ? data : null;
}

function offerOf(row: PushedRow): Offer {
  const { space, kind, id, stamps, createdBy, deleted, ifUnchanged, updatedAt, confirmedAt } = row;
  const data = deleted ? null : checkedData(row);
  const stamp = Date.parse(updatedAt);
  const confirmedStamp = confirmedAt === undefined ? undefined : Date.parse(confirmedAt);
  return { space, kind, id, stamp, stamps, createdBy, data, deleted, ifUnchanged, confirmedStamp };
}

const hasSoundStamps = ({ stamp, stamps }: Version) =>
  stamps ? latestIn(stamps) <= stamp && Object.keys(stamps).length <= MAX_STAMPS : stamp >= 0;

/** What is to replace the `held` row, or `null` if the offer adds nothing to it. */
function mergedWith(held: StoredRow, offer: Offer): Version | null {
  // The phone has seen this very copy, and has already merged with it.
  if (offer.ifUnchanged && offer.stamp > held.stamp) return offer;
  if (offer.stamp === held.stamp && !offer.stamps) return null;
  const current = upgraded(held);
  return successorOf(held.kind, current, offer, mergeVersions(held.kind, current, offer));
}

/**
 * Decides each row of a push. `held` has what the pusher's spaces hold under the rows' keys, and
 * is kept current as rows are accepted.
 */
export function judge(rows: (PushedRow | null)[], held: Map<string, StoredRow>, pusher: Pusher) {
  const { userId, householdId, now, restoredAt } = pusher;

  function objectionTo(offer: Offer): Status | undefined {
    const { sharing } = KINDS[offer.kind];
    const shared = offer.space === householdId;
    const copy = held.get(keyOf(offer));
    const creator = copy?.createdBy;
    if (!shared && offer.space !== userId) return 'forbidden';
    if (!offer.deleted && !offer.data) return 'invalid';
    if (!hasSoundStamps(offer) || (shared && sharing === 'never')) return 'invalid';
    if (sharing === 'published' && creator !== undefined && creator !== userId) return 'forbidden';
    // An erased account's row never returns, but a member can make their own under a derived id.
    if (creator === null && offer.createdBy !== userId) return 'forbidden';
    if (offer.stamp > now + CLOCK_SLACK_MS) return 'clock';
    return offer.ifUnchanged && copy && copy.stamp !== offer.confirmedStamp ? 'stale' : undefined;
  }

  /** A change of scope stands or falls whole, so that a row's only copy is never the one deleted. */
  function objectionToMove(from: Offer, to: Offer): Status | undefined {
    const source = held.get(keyOf(from));
    // A computed row follows what it is computed from, whichever phone first wrote it.
    const isTyped = source?.data && !rulesOf(from.kind).isComputed?.(source.data);
    if (isTyped && source.createdBy !== userId) return 'forbidden';
    return objectionTo(to) ?? objectionTo(from);
  }

  /** A row that the backup lacked may come back from any member's phone, not only its creator's. */
  function creatorOf({ space, kind, createdBy, stamp, confirmedStamp = stamp }: Offer) {
    const returning = restoredAt > 0 && confirmedStamp < restoredAt;
    const anyMembers = space === householdId && KINDS[kind].sharing !== 'published';
    return returning && anyMembers ? (createdBy ?? userId) : userId;
  }

  const offers = rows.map(row => row && offerOf(row));
  const moves = movesAmong(offers.filter(offer => offer !== null));
  const accepted = new Map<string, StoredRow>();

  const verdicts = offers.map((offer): { status: Status; winner?: StoredRow } => {
    if (!offer) return { status: 'invalid' };
    const key = keyOf(offer);
    const winner = held.get(key);
    const move = moves.get(offer);
    const objection = move ? objectionToMove(...move) : objectionTo(offer);
    if (objection) return { status: objection, winner };
    const next = winner ? mergedWith(winner, offer) : offer;
    if (!next || !hasSoundStamps(next)) return { status: next ? 'invalid' : 'stale', winner };

    const { space, kind, id } = offer;
    const createdBy = winner?.createdBy ?? creatorOf(offer);
    const row = {
      space,
      kind,
      id,
      createdBy,
      stamp: next.stamp,
      stamps: next.stamps,
      data: next.data,
    };
    held.set(key, row);
    accepted.set(key, row);
    return { status: 'ok' };
  });
  return { verdicts, accepted: [...accepted.values()] };
}

/** A tombstone in one space and the same row live in another, under each of the two. */
function movesAmong(offers: Offer[]) {
  const movable = offers.filter(({ kind }) => KINDS[kind].sharing === 'moved');
  const nameOf = ({ kind, id }: Offer) => `${kind} ${id}`;
  const live = new Map(movable.filter(offer => !offer.deleted).map(to => [nameOf(to), to]));
  const moves = new Map<Offer, [from: Offer, to: Offer]>();
  for (const from of movable.filter(offer => offer.deleted)) {
    const to = live.get(nameOf(from));
    if (to && to.space !== from.space) moves.set(from, [from, to]).set(to, [from, to]);
  }
  return moves;
}
