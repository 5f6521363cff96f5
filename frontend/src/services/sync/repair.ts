/** Mends what a merge cannot, since it looks at each row alone. `KINDS` says what must hold. */
import {
  isAppsAlone,
  type Kind,
  KIND_NAMES,
  parentsOf,
  RELATIONS,
  rulesOf,
  skipMeantBy,
  withOwnChanges,
} from '@evcek/core';
import { applyEdits, type Edit, idsOf } from '../database/edits';
import {
  groupedByKind,
  heldCopiesOf,
  otherScope,
  type RawRecord,
  selectRaw,
} from '../database/records';
import type { RecordWriter } from '../database/recordWriter';
import { missingSkips } from '../database/upgradeRows';
import { repairAutoPayments } from './autoPayments';
import { anyQueued } from './queue';
import { kindsToRepair, writeIfChanged } from './syncFacts';
import { listAsUnsent } from './unsent';

const OWNED = RELATIONS.filter(({ tie }) => tie === 'owner');

const liveInHousehold = (condition = 'TRUE') => `kind = ? AND scope = 'personal' AND EXISTS (
  SELECT 1 FROM records AS shared WHERE shared.data IS NOT NULL AND ${condition}
    AND (shared.kind, shared.id, shared.scope) = (records.kind, records.id, 'household'))`;

const DOUBLED = `data IS NOT NULL AND ${liveInHousehold()}`;

/** A repair is the app's own write, so any change made elsewhere wins over it. */
const mend = (writer: RecordWriter, kind: Kind, edits: readonly Edit[]) =>
  applyEdits(writer, kind, edits, { by: 'app', exact: true });

const deleted = (row: RawRecord): Edit => ({ ...row, data: null });

/** The household's copy stays, unless its parent has left, or only the app has written it. */
async function repairDoubles(writer: RecordWriter, kind: Kind) {
  const doubles = await selectRaw(writer, DOUBLED, [kind]);
  const ownersOf = ({ data }: RawRecord) => (data ? parentsOf(kind, data, 'owner') : []);
  const held = await heldCopiesOf(writer, [...doubles, ...doubles.flatMap(ownersOf)]);
  const isPersons = (row: RawRecord) => !isAppsAlone(kind, row);
  const [ownLosers, sharedLosers]: [RawRecord[], RawRecord[]] = [[], []];
  for (const own of doubles) {
    const shared = held(own, 'household') ?? own;
    const parentLeft = ownersOf(own).some(owner => !held(owner, 'household')?.data);
    if (parentLeft || (isPersons(own) && !isPersons(shared))) sharedLosers.push(shared);
    else ownLosers.push(withOwnChanges(kind, shared, own));
  }
  await listAsUnsent(writer, ownLosers.filter(isPersons), 'keptShared');
  await listAsUnsent(writer, sharedLosers.filter(isPersons), 'parentGone');
  await mend(writer, kind, [...ownLosers, ...sharedLosers].map(deleted));
}

/** A row made while its parent was leaving the space follows it, if its maker can. */
async function repairOwned(writer: RecordWriter, { child, field, kind }: (typeof OWNED)[number]) {
  const parent = (condition: string) => `EXISTS (SELECT 1 FROM records AS parent
    WHERE parent.kind = '${kind}' AND parent.id = records.data ->> '${field}' AND ${condition})`;
  const left = `kind = ? AND createdBy = ? AND ${parent('parent.scope = records.scope AND parent.data IS NULL')}`;
  const select = (condition: string) =>
    selectRaw(writer, `${left} AND ${condition}`, [child, writer.user.id]);

  const orphans = await select(`NOT ${parent('parent.data IS NOT NULL')}`);
  const following = await select(parent('parent.data IS NOT NULL'));
  await listAsUnsent(writer, orphans, 'parentGone');
  await mend(writer, child, [
    ...orphans.map(deleted),
    ...following.map(row => ({ ...row, scope: otherScope(row.scope) })),
  ]);
}

/** A copy follows an original that another phone edited or deleted before it knew of the sharing. */
async function repairCopies(writer: RecordWriter, kind: Kind) {
  const outOfStep = liveInHousehold('shared.createdBy = ? AND shared.data IS NOT records.data');
  const originals = await selectRaw(writer, outOfStep, [kind, writer.user.id]);
  await mend(
    writer,
    kind,
    originals.map(row => ({ ...row, scope: 'household' }))
  );
}

async function repairKind(writer: RecordWriter, kind: Kind) {
  const { sharing } = rulesOf(kind);
  if (sharing === 'moved') await repairDoubles(writer, kind);
  if (sharing === 'published') await repairCopies(writer, kind);
  for (const relation of OWNED) if (relation.child === kind) await repairOwned(writer, relation);
  if (kind === 'skip') await writer.saveRaw(await missingSkips(writer));
  if (kind === 'template') await repairAutoPayments(writer);
}

const concernsAutoPay = ({ kind, data }: RawRecord) =>
  kind === 'template' || kind === 'reminder' || (!!data && 'autoPay' in data);

async function kindsAtOdds(writer: RecordWriter, rows: readonly RawRecord[]) {
  const kinds: Kind[] = rows.some(skipMeantBy) ? ['skip'] : [];
  if (rows.some(concernsAutoPay)) kinds.push('template');
  for (const [kind, ofKind] of groupedByKind(rows)) {
    const { sharing } = rulesOf(kind);
    const related = OWNED.filter(relation => [relation.kind, relation.child].includes(kind));
    kinds.push(...related.map(({ child }) => child));
    if (sharing === 'published') kinds.push(kind);
    if (sharing !== 'moved') continue;
    const doubles = await selectRaw(
      writer,
      `${DOUBLED} AND id IN (SELECT value FROM json_each(?)) LIMIT 1`,
      [kind, JSON.stringify(idsOf(ofKind))]
    );
    if (doubles.length > 0) kinds.push(kind);
  }
  return kinds;
}

/**
 * Notes what a merged page may have left at odds. It acts only when the phone equals the server,
 * with no page to come and nothing queued: until then, half a move looks like a double.
 */
export async function repair(
  writer: RecordWriter,
  page: { rows: readonly RawRecord[]; complete: boolean }
) {
  const noted = [...(await kindsToRepair.read(writer)), ...(await kindsAtOdds(writer, page.rows))];
  const kinds = KIND_NAMES.filter(kind => noted.includes(kind));
  const isTime = kinds.length > 0 && page.complete && !(await anyQueued(writer));

  if (isTime) for (const kind of kinds) await repairKind(writer, kind);
  await writeIfChanged(writer, kindsToRepair, isTime ? [] : kinds);
}
