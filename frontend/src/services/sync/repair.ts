/** Mends what "the latest write wins" cannot, since it looks at each row alone. */
import { type Kind, KINDS, periodSchema, rowFromTemplate } from '@evcek/core';
import { shallow } from 'zustand/vanilla/shallow';
import {
  findLive,
  groupedByKind,
  heldCopies,
  heldCopiesOf,
  type RawRecord,
  selectRaw,
} from '../database/records';
import { otherScope, type RecordWriter } from '../database/recordWriter';
import { anyQueued } from './queue';
import { unsettledKinds, writeIfChanged } from './syncFacts';
import { listAsUnsent, type UnsentReason } from './unsent';

const ALSO_LIVE_IN_HOUSEHOLD = `kind = ? AND scope = 'personal' AND data IS NOT NULL AND EXISTS (
  SELECT 1 FROM records AS shared WHERE shared.data IS NOT NULL
    AND (shared.kind, shared.id, shared.scope) = (records.kind, records.id, 'household'))`;

/** No clock gives a stamp this low, so no one has edited the row since a template made it. */
const UNEDITED_BELOW = 1000;

/** It takes the lowest stamp that it can, so any edit made elsewhere wins over it. */
const tombstoneOver = (row: RawRecord) => ({
  ...row,
  stamp: row.stamp + 1,
  queued: true,
  data: null,
});

async function withdraw(writer: RecordWriter, rows: RawRecord[], reason: UnsentReason) {
  await listAsUnsent(writer, rows, reason);
  await writer.saveRaw(rows.map(tombstoneOver));
}

/** Whether the row holds nothing but what its template gave it. */
async function isBareTemplateRow(writer: RecordWriter, { id, stamp, data }: RawRecord) {
  if (!data || !('status' in data) || data.status !== 'planned') return false;
  if (stamp < UNEDITED_BELOW) return true;
  const period = periodSchema.safeParse(id.split(':').pop()).data;
  const template = data.templateId && (await findLive(writer, 'template', data.templateId));
  return !!period && !!template && shallow(rowFromTemplate(template, period), { ...data, id });
}

/** The household's copy stays, unless it is a bare template row and the personal one is more. */
async function settleDoubles(writer: RecordWriter, kind: Kind) {
  const doubles = await selectRaw(writer, ALSO_LIVE_IN_HOUSEHOLD, [kind]);
  const held = await heldCopiesOf(writer, doubles);
  const displaced: RawRecord[] = [];
  for (const own of doubles) {
    const shared = held(own, 'household');
    const givesWay =
      shared &&
      (await isBareTemplateRow(writer, shared)) &&
      !(await isBareTemplateRow(writer, own));
    if (givesWay) await writer.saveRaw([tombstoneOver(shared)]);
    else displaced.push(own);
  }
  await withdraw(writer, displaced, 'keptShared');
}

/** A contribution made while its goal was leaving the space follows it, if the user can. */
async function settleContributions(writer: RecordWriter, userId: string) {
  const own = await selectRaw<'contribution'>(writer, "kind = 'contribution' AND createdBy = ?", [
    userId,
  ]);
  const goalIds = own.flatMap(row => row.data?.goalId ?? []);
  const goal = await heldCopies(writer, 'goal', goalIds);

  for (const row of own) {
    const { id, data } = row;
    if (!data || goal(data.goalId, row.scope)?.data !== null) continue;
    const scope = otherScope(row.scope);
    if (!goal(data.goalId, scope)?.data) await withdraw(writer, [row], 'goalGone');
    else await writer.put('contribution', { ...data, id, scope }, { automatic: true });
  }
}

async function kindsAtOdds(writer: RecordWriter, rows: readonly RawRecord[]) {
  const kinds: Kind[] = [];
  for (const [kind, ofKind] of groupedByKind(rows)) {
    if (KINDS[kind].sharing !== 'moved') continue;
    if (kind === 'goal' || kind === 'contribution') kinds.push('contribution');
    const doubles = await selectRaw(
      writer,
      `${ALSO_LIVE_IN_HOUSEHOLD} AND id IN (SELECT value FROM json_each(?)) LIMIT 1`,
      [kind, JSON.stringify(ofKind.map(row => row.id))]
    );
    if (doubles.length > 0) kinds.push(kind);
  }
  return kinds;
}

/**
 * Notes what a merged page may have left at odds. It acts only when the phone equals the server,
 * with no page to come and nothing queued: until then, half a move looks like a double.
 */
export async function settle(
  writer: RecordWriter,
  page: { rows: readonly RawRecord[]; complete: boolean },
  userId: string
) {
  const noted = await unsettledKinds.read(writer);
  const kinds = new Set([...noted, ...(await kindsAtOdds(writer, page.rows))]);

  if (kinds.size > 0 && page.complete && !(await anyQueued(writer))) {
    for (const kind of kinds) await settleDoubles(writer, kind);
    if (kinds.has('contribution')) await settleContributions(writer, userId);
    kinds.clear();
  }
  await writeIfChanged(writer, unsettledKinds, [...kinds]);
}
