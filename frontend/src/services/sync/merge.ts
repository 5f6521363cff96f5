/** Where the server's rows meet the phone's. */
import {
  type Base,
  hasArrived,
  isSameContent,
  lacksChangeOf,
  NO_BASE,
  placedOver,
  reconcile,
  type Reconciled,
  rulesOf,
  successorOf,
  type Version,
  versionOf,
  wasMovedSince,
  wereMadeAsOne,
} from '@evcek/core';
import { type Clash, listClashes, selectClashes, strikeOffClashes } from '../database/clashes';
import { applyEdits, copyParents, idsOf, queuedOver } from '../database/edits';
import { groupedByKind, heldCopies, otherScope, type RawRecord } from '../database/records';
import type { RecordWriter } from '../database/recordWriter';
import { parentsInUse } from '../database/relations';
import { linkMeetsAmount, listLinkedAmount } from './linkedAmounts';
import { reviveLosers } from './undoneClashes';
import type { Pulled } from './wire';

/** Not so for a row that is only being offered again after a restore. */
export const isEdited = (row: RawRecord) => row.queued && row.stamp !== row.confirmedStamp;

/** Whether the server has erased the row along with its creator's account. */
const isErased = (row: RawRecord) => row.createdBy === null;

const versionAt = (row: RawRecord | undefined, stamp: number | null | undefined) =>
  row && [row, ...(row.earlier ?? [])].find(version => version.stamp === stamp);

/** The last version that the phone's row and the server's have in common. */
function baseOf(mine: RawRecord, theirs: Pulled, twin?: RawRecord): Base {
  const { confirmedStamp: stamp, kind } = mine;
  const unknown = stamp === null ? NO_BASE : { stamp, data: null, unknown: true };
  const confirmed: Base = versionAt(mine, stamp) ?? unknown;
  // A row that is on its way from the other space started as the copy that it left there.
  const left = twin && !twin.data && mine.data && versionAt(twin, twin.confirmedStamp);
  const isTheirsToo = left && left.data && theirs.data && wereMadeAsOne(left, theirs);
  const base = !confirmed.data && isTheirsToo ? left : confirmed;
  const offered = versionAt(mine, mine.offeredStamp);
  if (offered && hasArrived(kind, offered, theirs, base)) return offered;

  const reoffered = !!(base === left ? twin : mine)?.reoffered;
  const inDoubt =
    !theirs.inBackup && !isErased(theirs) && (reoffered || lacksChangeOf(theirs, base));
  return inDoubt && !isSameContent(kind, theirs, base) ? { ...base, inDoubt } : base;
}

/** The server's copy, with whatever `merged` adds to it queued on top. */
function onTopOf(theirs: RawRecord, mine: RawRecord, merged: Version): RawRecord {
  const next = successorOf(theirs.kind, theirs, mine, merged);
  const createdBy = theirs.createdBy ?? mine.createdBy;
  return next ? queuedOver({ ...theirs, createdBy }, next) : theirs;
}

interface Outcome {
  rows: RawRecord[];
  clashes: Clash[];
}

/** The merged `row`, and the clashes to list for it. */
function outcomeOf(row: RawRecord, mine: RawRecord, base: Base, { losses }: Reconciled): Outcome {
  const { kind, id, scope } = row;
  const forUndo = (lost: object | null) =>
    lost === mine.data ? { base: base.data } : { wonAt: mine.stamp };
  const computed = !!row.data && rulesOf(kind).isComputed?.(row.data);
  const clashes = losses.map(loss => ({ kind, id, scope, ...loss, ...forUndo(loss.data) }));
  return { rows: [row], clashes: computed ? [] : clashes };
}

/** `twin` is the row's copy in the other space, where its kind is moved. */
function meet(userId: string, mine: RawRecord, theirs: Pulled, twin?: RawRecord): Outcome {
  const { kind, scope, data } = mine;
  const base = baseOf(mine, theirs, twin);

  // Had the server known of this user's payment, it would have made the row theirs.
  if (isErased(theirs) && data && 'status' in data && data.realisedBy === userId) {
    return { rows: [onTopOf({ ...theirs, createdBy: userId }, mine, mine)], clashes: [] };
  }

  // An edit made without knowing that a holding was unshared must not publish it again.
  const isCopy = rulesOf(kind).sharing === 'published' && scope === 'household';
  const unshared = [theirs, mine].find(row => !row.data && row.stamp > base.stamp);
  if (isCopy && unshared && base !== NO_BASE) {
    return { rows: [onTopOf(theirs, mine, unshared)], clashes: [] };
  }

  // They moved the row, and this phone's change follows it.
  const wasMoved = twin?.data && !isEdited(twin) && base.data && wasMovedSince(kind, twin, base);
  if (wasMoved && mine.data && !theirs.data) {
    const inDoubt = lacksChangeOf(twin, base) || base.inDoubt;
    const result = reconcile(kind, mine, twin, { ...base, inDoubt });
    const { rows, clashes } = outcomeOf(onTopOf(twin, mine, result.merged), mine, base, result);
    return { rows: [theirs, ...rows], clashes };
  }

  const result = reconcile(kind, mine, theirs, base);
  // This phone moved it, and their change follows. But the household keeps a row it edited later.
  const staysShared = scope === 'household' && result.merged.data;
  if (!mine.data && twin?.data && isEdited(twin) && theirs.data && base.data && !staysShared) {
    const carried = reconcile(kind, twin, theirs, base);
    const next = successorOf(kind, twin, twin, carried.merged);
    const { rows, clashes } = outcomeOf(next ? queuedOver(twin, next) : twin, twin, base, carried);
    return { rows: [onTopOf(theirs, mine, placedOver(mine, theirs)), ...rows], clashes };
  }
  return outcomeOf(onTopOf(theirs, mine, result.merged), mine, base, result);
}

const isEcho = (theirs: RawRecord, mine: RawRecord) =>
  mine.stamp === theirs.stamp &&
  mine.createdBy === theirs.createdBy &&
  JSON.stringify(versionOf(mine)) === JSON.stringify(versionOf(theirs));

/** A clash holds a copy of its row, which must go with it. */
async function forgetErased(writer: RecordWriter, erased: readonly RawRecord[]) {
  if (erased.length === 0) return;
  const clashes = await selectClashes(writer, 'id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(idsOf(erased)),
  ]);
  await strikeOffClashes(
    writer,
    clashes.map(clash => clash.seq)
  );
}

/** Stores the server's rows. Where the phone has a change still queued, the two are merged. */
export async function mergeRows(writer: RecordWriter, pulled: readonly Pulled[]) {
  const keyOf = ({ scope, id }: Pick<RawRecord, 'scope' | 'id'>) => `${scope} ${id}`;
  const deleted: RawRecord[] = [];
  await forgetErased(writer, pulled.filter(isErased));

  for (const [kind, rows] of groupedByKind(pulled)) {
    const held = await heldCopies(
      writer,
      kind,
      rows.map(row => row.id)
    );
    const isMoved = rulesOf(kind).sharing === 'moved';
    const next = new Map<string, RawRecord>();
    const contested: [mine: RawRecord, theirs: Pulled][] = [];
    for (const theirs of rows) {
      const mine = held(theirs.id, theirs.scope);
      if (mine?.queued) contested.push([mine, theirs]);
      else if (!mine || !isEcho(theirs, mine)) next.set(keyOf(theirs), theirs);
    }

    const clashes: Clash[] = [];
    const linked = new Set<string>();
    for (const [mine, theirs] of contested) {
      const other = { id: mine.id, scope: otherScope(mine.scope) };
      const twin = isMoved ? (next.get(keyOf(other)) ?? held(other.id, other.scope)) : undefined;
      const outcome = meet(writer.user.id, next.get(keyOf(mine)) ?? mine, theirs, twin);
      for (const row of outcome.rows) next.set(keyOf(row), row);
      clashes.push(...outcome.clashes);
      if (linkMeetsAmount([mine, theirs, twin, ...outcome.rows])) linked.add(mine.id);
    }

    const saved = [...next.values()];
    await writer.saveRaw(saved);
    await copyParents(
      writer,
      kind,
      saved.filter(row => row.queued)
    );
    await listClashes(writer, clashes);
    for (const id of linked) await listLinkedAmount(writer, id);
    for (const { id, scope, data } of saved) {
      const was = data ? undefined : held(id, scope);
      if (was?.data) deleted.push(was);
    }
  }

  await reviveLosers(writer, pulled);

  // A phone deletes only a category that it sees no use of. If this one knows of a use, it stays.
  for (const [kind, needed] of groupedByKind(await parentsInUse(writer, deleted))) {
    await applyEdits(writer, kind, needed, { by: 'app', exact: true });
  }
}
