/** The step under every write: it checks, stamps and queues each row. */
import {
  cellsOf,
  differingCells,
  isSoundId,
  type Kind,
  looksSame,
  momentAt,
  type Origin,
  parentsOf,
  rulesOf,
  type Scope,
  SCOPE_CELL,
  stampsOfDelete,
  stampsOfEdit,
  stampsOfNewRow,
  type Version,
  versionOf,
} from '@evcek/core';
import { Problem } from '../problem';
import { clockOffset } from './facts';
import { groupedByKind, heldCopies, otherScope, type RawRecord } from './records';
import type { WriteSession } from './writeSession';

/** A row's next content, already checked against its schema. With no `data` the row is deleted. */
export interface Edit {
  id: string;
  scope: Scope;
  data: object | null;
}

export interface EditOptions {
  by: Origin;
  /** The data was stored once before, so nothing is to be filled in afresh. */
  exact?: boolean;
  evenIfAbsent?: boolean;
}

export const idsOf = (rows: readonly { id: string }[]) => rows.map(row => row.id);

/** The held row with a new version queued. It keeps the versions that a merge may start from. */
export function queuedOver(held: RawRecord, version: Version): RawRecord {
  const earlier = [...(held.earlier ?? []), versionOf(held)].filter(
    ({ stamp }) => stamp === held.confirmedStamp || stamp === held.offeredStamp
  );
  const kept = { earlier: earlier.length > 0 ? earlier : null, queued: true };
  return { ...held, ...kept, ...versionOf(version) } as RawRecord;
}

/** The cells to stamp, or `null` if nothing differs at all. */
function editedCells(kind: Kind, before: object, after: object) {
  const [was, now] = [cellsOf(kind, before), cellsOf(kind, after)];
  const names = differingCells(was, now);
  if (names.length === 0) return null;
  return names.filter(name => !looksSame(kind, was.get(name), now.get(name)));
}

/** Giving a row another scope moves it, where its kind is moved. */
export async function applyEdits(
  session: WriteSession,
  kind: Kind,
  edits: readonly Edit[],
  { by, exact, evenIfAbsent }: EditOptions
) {
  if (edits.length === 0) return;
  const { user, now } = session;
  const { sharing, completed } = rulesOf(kind);
  const held = await heldCopies(session, kind, idsOf(edits));
  const writing = { by, clock: now + (await clockOffset.read(session)) };
  const author = { userId: user.id, moment: momentAt(now) };

  function versionFor(given: Edit['data'], own?: RawRecord, left?: RawRecord): Version | null {
    if (!given)
      return own?.data || evenIfAbsent ? { ...stampsOfDelete(writing, own), data: null } : null;
    const before = left ?? own;
    const data = completed && !exact ? completed(given, before?.data ?? null, author) : given;
    if (!before?.data) return { ...stampsOfNewRow(writing, own), data };

    const cells = editedCells(kind, before.data, data);
    if (!left) return cells && { ...stampsOfEdit(writing, cells, before), data };
    return { ...stampsOfEdit(writing, [...(cells ?? []), SCOPE_CELL], left, own), data };
  }

  const records: RawRecord[] = [];
  for (const { id, scope, data } of edits) {
    const [own, other] = [held(id, scope), held(id, otherScope(scope))];
    // A row that sync has left live in both spaces is for repair to decide.
    const left = data && other?.data && !own?.data && sharing === 'moved' ? other : undefined;
    const version = versionFor(data, own, left);
    if (!version) continue;
    if (!isSoundId(kind, id, version.data)) throw new Error(`A ${kind} cannot have the id ${id}`);
    if (scope === 'household' && !own && !user.householdId) throw new Problem('noHousehold');
    if (left?.scope === 'household' && left.createdBy !== user.id) throw new Problem('notCreator');

    const createdBy = own?.createdBy ?? user.id;
    const after = [
      own
        ? queuedOver({ ...own, createdBy }, version)
        : ({
            kind,
            id,
            scope,
            confirmedStamp: null,
            queued: true,
            createdBy,
            ...version,
          } as RawRecord),
    ];
    if (left)
      after.unshift(queuedOver(left, { ...stampsOfDelete(writing, own, left), data: null }));
    records.push(...after);
    session.log?.push({ kind, id, before: [left, own].filter(copy => !!copy), after });
  }
  await session.saveRaw(records);
  await copyParents(session, kind, records);
}

/** A parent such as a user's own category is copied to the space of any row that uses it. */
export async function copyParents(session: WriteSession, kind: Kind, edits: readonly Edit[]) {
  const used = new Map<string, { kind: Kind; id: string; scope: Scope }>();
  for (const { scope, data } of edits) {
    for (const parent of data ? parentsOf(kind, data, 'copied') : []) {
      used.set(scope + parent.id, { kind: parent.kind, id: parent.id, scope });
    }
  }
  for (const [parentKind, parents] of groupedByKind([...used.values()])) {
    const held = await heldCopies(session, parentKind, idsOf(parents));
    const copies = parents.flatMap(({ id, scope }) => {
      const data = held(id, otherScope(scope))?.data;
      return data && !held(id, scope)?.data ? [{ id, scope, data }] : [];
    });
    await applyEdits(session, parentKind, copies, { by: 'app', exact: true });
  }
}
