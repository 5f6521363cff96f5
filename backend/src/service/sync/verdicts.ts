import { type Kind, KINDS, type PushedRow, type PushResult } from '@evcek/core';
import { keyOf, type StoredRow } from '../../repository/spaceRepository';

/** A phone's corrected clock, and a second server's, can run this far ahead of ours. */
const CLOCK_SLACK_MS = 2000;

interface Pusher {
  userId: string;
  householdId: string | null;
  now: number;
  /** When the database last came back from a backup, or else 0. */
  restoredAt: number;
}

type Status = PushResult['status'];
type Offer = StoredRow & { deleted: boolean; knownSince: number };

/** The row's data as it is stored, or `null` if it breaks its kind's rules. */
function checkedData<K extends Kind>({ kind, id, data }: PushedRow & { kind: K }) {
  const { schema, derivedId }: (typeof KINDS)[K] = KINDS[kind];
  const parsed = schema.safeParse(data);
  return parsed.success && (derivedId?.(parsed.data) ?? id) === id ? parsed.data : null;
}

function offerOf(row: PushedRow): Offer {
  const { space, kind, id, createdBy, deleted, updatedAt, confirmedAt = updatedAt } = row;
  const data = deleted ? null : checkedData(row);
  const [stamp, knownSince] = [Date.parse(updatedAt), Date.parse(confirmedAt)];
  return { space, kind, id, stamp, createdBy, data, deleted, knownSince };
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
    const creator = held.get(keyOf(offer))?.createdBy;
    if (!shared && offer.space !== userId) return 'forbidden';
    if (!offer.deleted && !offer.data) return 'invalid';
    if (offer.stamp < 0 || (shared && sharing === 'never')) return 'invalid';
    if (sharing === 'published' && creator !== undefined && creator !== userId) return 'forbidden';
    // An erased account's row never returns, but a member can make their own under a derived id.
    if (creator === null && offer.createdBy !== userId) return 'forbidden';
    return offer.stamp > now + CLOCK_SLACK_MS ? 'clock' : undefined;
  }

  /** A change of scope stands or falls whole, so that a row's only copy is never the one deleted. */
  function objectionToMove(from: Offer, to: Offer): Status | undefined {
    const source = held.get(keyOf(from));
    if (source?.data && source.createdBy !== userId) return 'forbidden';
    return objectionTo(to) ?? objectionTo(from);
  }

  /** A row that the backup lacked may come back from any member's phone, not only its creator's. */
  function creatorOf({ space, kind, createdBy, knownSince }: Offer) {
    const returning = restoredAt > 0 && knownSince < restoredAt;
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
    if (winner && winner.stamp >= offer.stamp) return { status: 'stale', winner };

    const row = { ...offer, createdBy: winner?.createdBy ?? creatorOf(offer) };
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
