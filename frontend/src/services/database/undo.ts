import { cellsOf, changedSince, differingCells, type Kind, rulesOf, withCells } from '@evcek/core';
import { BATCH_SIZE } from './batches';
import { type ListedClash, selectClashes, strikeOffClashes } from './clashes';
import { applyEdits, copyParents, type Edit, idsOf } from './edits';
import { heldCopies, otherScope, type RawRecord } from './records';
import { isCopiedParent, parentsInUse } from './relations';
import type { Change, WriteSession } from './writeSession';

const liveAmong = (copies: readonly (RawRecord | undefined)[]) => copies.find(copy => copy?.data);

const isUnsent = (wrote: RawRecord, now: RawRecord | undefined) =>
  !!now?.queued &&
  now.stamp === wrote.stamp &&
  now.confirmedStamp === wrote.confirmedStamp &&
  !now.reoffered === !wrote.reoffered &&
  now.offeredStamp !== wrote.stamp;

/** The write that takes back what a change wrote, wherever the row, live `now`, still holds it. */
function reversalOf(
  { kind, id, before, after }: Change,
  now: RawRecord | undefined,
  beaten: ListedClash[]
): Edit[] {
  const [was, wrote] = [liveAmong(before), liveAmong(after)];
  // What another phone wrote meanwhile, and this change beat, is what the row would have held.
  const earlier = beaten.reduce<object | null>((data, lost) => {
    const row = data ?? wrote?.data;
    return (
      (lost.cell && lost.data && row && withCells(kind, row, [lost.cell], lost.data)) || lost.data
    );
  }, was?.data ?? null);

  if (!wrote?.data) return now ? [] : after.map(({ scope }) => ({ id, scope, data: earlier }));
  if (!now?.data) return [];
  const since = changedSince(kind, wrote, now);
  if (!earlier) return since.byPeople.length > 0 ? [] : [{ id, scope: now.scope, data: null }];

  const names = differingCells(cellsOf(kind, earlier), cellsOf(kind, wrote.data));
  const untouched = names.filter(name => !since.all.includes(name));
  const data = withCells(kind, now.data, untouched, earlier);
  const scope = was && now.scope === wrote.scope ? was.scope : now.scope;
  return data ? [{ id, scope, data }] : [];
}

async function takeBackRun(session: WriteSession, kind: Kind, changes: Change[]) {
  const held = await heldCopies(session, kind, idsOf(changes));
  const clashes = await selectClashes(session, "kind = ? AND clash ->> 'wonAt'", [kind]);
  const made = changes.filter(({ before }) => !liveAmong(before)).flatMap(({ after }) => after);
  const needed = new Set(await parentsInUse(session, made));
  const [restored, forgotten]: [RawRecord[], RawRecord[]] = [[], []];
  const edits: Edit[] = [];

  for (const change of changes.filter(({ after }) => !after.some(copy => needed.has(copy)))) {
    const { id, before, after } = change;
    const scopes = after.map(copy => copy.scope);
    const elsewhere = rulesOf(kind).sharing === 'moved' ? scopes.map(otherScope) : [];
    const now = liveAmong([...scopes, ...elsewhere].map(scope => held(id, scope)));

    const inPlace = !now || scopes.includes(now.scope);
    if (inPlace && after.every(copy => isUnsent(copy, held(id, copy.scope)))) {
      restored.push(...before);
      forgotten.push(...after.filter(copy => !before.some(({ scope }) => scope === copy.scope)));
    } else if (now ?? scopes.some(scope => held(id, scope))) {
      const beaten = clashes.filter(clash => clash.id === id && clash.wonAt === after[0]?.stamp);
      edits.push(...reversalOf(change, now, beaten));
      await strikeOffClashes(
        session,
        beaten.map(clash => clash.seq)
      );
    }
  }
  await session.deleteRaw(forgotten);
  await session.saveRaw(restored);
  await copyParents(session, kind, restored);
  await applyEdits(session, kind, edits, { by: 'undo', exact: true, evenIfAbsent: true });
  session.touch('queue');
}

/** Stretches that can be taken back at once: of one kind, with no row twice. */
function runsOf(changes: readonly Change[]) {
  const runs: { kind: Kind; byId: Map<string, Change> }[] = [];
  for (const change of changes) {
    const { kind, id } = change;
    const run = runs.at(-1);
    if (run?.kind === kind && !run.byId.has(id) && run.byId.size < BATCH_SIZE)
      run.byId.set(id, change);
    else runs.push({ kind, byId: new Map([[id, change]]) });
  }
  return runs;
}

/**
 * Undoes changes, last first. One that was never sent leaves no trace, and any other is reversed by
 * a new write. Copied parents go last, when it is known whether something else now uses them.
 */
export async function takeBack(session: WriteSession, changes: readonly Change[]) {
  const runs = runsOf([...changes].reverse());
  runs.sort((a, b) => Number(isCopiedParent(a.kind)) - Number(isCopiedParent(b.kind)));
  for (const { kind, byId } of runs) await takeBackRun(session, kind, [...byId.values()]);
}
