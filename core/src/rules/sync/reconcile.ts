import { type Kind, rulesOf } from '../../model';
import { cellNames, cellsOf, looksSame, spread } from './cells';
import { type Base, isTyped, mayBeUnseen, type Side, sideOf } from './claims';
import { compareCell, isSameContent, laterRow, mergeCells, mergeVersions, winWhole } from './merge';
import { ruleOnPayment } from './payments';
import {
  compareStamps,
  OTHER_CELLS,
  PRECEDENCE,
  stampOf,
  stampsOfEdit,
  timeOf,
  type Version,
} from './stamps';

/** What someone wrote and the merged row does not hold. */
export interface Loss {
  /** `null` if the whole row lost. */
  cell: string | null;
  /** The row as the loser had it, or `null` if a delete lost. */
  data: object | null;
  /** Where an edit met a delete, the cells that it wrote. */
  edited?: string[];
}

export interface Reconciled {
  merged: Version;
  losses: Loss[];
}

function decideWhole(
  kind: Kind,
  [mine, theirs]: [Side, Side],
  base: Base,
  payer?: Side
): Reconciled {
  const order =
    mine.top.claim - theirs.top.claim || (mine.top.claim && mine.top.time - theirs.top.time);
  const mineWins = payer ? payer === mine : order ? order > 0 : laterRow(mine, theirs) === mine;
  const [winner, loser] = mineWins ? [mine, theirs] : [theirs, mine];
  const editor = winner.data ? winner : loser;
  const edited = cellNames(editor).filter(name => editor.claim(name) > PRECEDENCE.app);
  const least = loser.data ? PRECEDENCE.undo : PRECEDENCE.person;
  const written = loser.data ? cellNames(loser) : [OTHER_CELLS];
  const unseen = base.inDoubt && written.some(name => mayBeUnseen(loser, name, winner));
  return {
    merged: winWhole(kind, winner, loser),
    losses: loser.top.claim >= least || unseen ? [{ cell: null, data: loser.data, edited }] : [],
  };
}

/**
 * Merges a phone's unsent version with the server's. The `base` of both shows which cells both have
 * written, so that precedence decides those and the losing values can be listed.
 */
export function reconcile(kind: Kind, own: Version, pulled: Version, base: Base): Reconciled {
  if (pulled.stamp === base.stamp && !base.inDoubt) {
    if (own.stamp === base.stamp) return { merged: pulled, losses: [] };
    // A moved row's base is from the other space, where the same stamp may mean another version.
    if (base.unknown || isSameContent(kind, pulled, base)) return { merged: own, losses: [] };
  }
  if (rulesOf(kind).compareWhole || (!own.data && !pulled.data)) {
    return { merged: mergeVersions(kind, own, pulled), losses: [] };
  }
  const [mine, theirs] = [sideOf(kind, own, base), sideOf(kind, pulled, base)];
  const sides: [Side, Side] = [mine, theirs];
  const { payer, winners, listed } = ruleOnPayment(kind, sides, base);
  if (!mine.data || !theirs.data) return decideWhole(kind, sides, base, payer);

  const before = cellsOf(kind, base.data);
  const wasInBase = (name: string) =>
    compareStamps(stampOf(theirs, name), stampOf(base, name)) === 0;
  const losses: Loss[] = [];
  const agreed: string[] = [];
  for (const name of cellNames(mine, theirs)) {
    const [myClaim, theirClaim] = [mine.claim(name), theirs.claim(name)];
    const order =
      myClaim - theirClaim ||
      // A whole row from format 1 does not say which of its values were typed.
      (base.unknown && -theirClaim) ||
      compareStamps(stampOf(mine, name), stampOf(theirs, name)) ||
      mine.stamp - theirs.stamp ||
      compareCell(mine, theirs, name);
    const winner = winners.get(name) ?? (order > 0 ? mine : theirs);
    const loser = winner === mine ? theirs : mine;
    winners.set(name, winner);

    if (!looksSame(kind, mine.cells.get(name), theirs.cells.get(name))) {
      // An undo of what both had written takes back nothing.
      const wroteItToo = looksSame(kind, winner.cells.get(name), before.get(name));
      const least = wroteItToo ? PRECEDENCE.person : PRECEDENCE.undo;
      const unseen = base.inDoubt && mayBeUnseen(loser, name, winner) && !wasInBase(name);
      const matters = listed.get(name) ?? (loser.claim(name) >= least || unseen);
      if (matters) losses.push({ cell: name, data: loser.data });
    } else if (Math.min(myClaim, theirClaim) === PRECEDENCE.person) {
      if (!base.unknown && compareCell(mine, theirs, name) !== 0) agreed.push(name);
    }
  }

  const merged = mergeCells(kind, sides, name => winners.get(name));
  if (!merged) return decideWhole(kind, sides, base, payer);
  // What both wrote is stamped again, so that neither one's undo takes it from the other.
  const shared = agreed.filter(name => losses.length === 0 || isTyped(mine, name));
  const again = shared.length > 0 && stampsOfEdit({ by: 'person', clock: 0 }, shared, merged);
  return { merged: { ...merged, ...again }, losses };
}

/** Whether the server's copy shows that it took a push whose answer never came. */
export function hasArrived(kind: Kind, offered: Version, pulled: Version, base: Base) {
  if (isSameContent(kind, offered, pulled)) return true;
  const [sent, held] = [sideOf(kind, offered, base), spread(kind, pulled)];
  const written = cellNames(sent).filter(name => sent.claim(name) > PRECEDENCE.app);
  const orderOf = (name: string) => compareCell(held, sent, name);
  const timeAt = (name: string) => timeOf(stampOf(sent, name));
  // Only its last write is proof. A row that moved or came back has older cells that others hold too.
  const last = Math.max(...written.map(timeAt));
  return (
    pulled.stamp > offered.stamp &&
    written.some(name => timeAt(name) === last && orderOf(name) === 0) &&
    written.every(name => orderOf(name) >= 0)
  );
}
