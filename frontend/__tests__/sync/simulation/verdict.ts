/** What must hold once every phone has synced in peace. Each check lists what breaks it. */
import { cellsOf, KINDS, parentsOf, rulesOf, type SyncRow } from '@evcek/core';
import type { RawRecord } from '../../../src/services/database/records';
import { type Action, nameOf, originalsOn, valuesIn } from './history';
import type { Handset, World } from './world';

async function differences({ people }: World, phone: Handset) {
  const person = people[phone.role];
  const textOf = (row: SyncRow | RawRecord, ...more: unknown[]) =>
    JSON.stringify([
      nameOf(row),
      [...cellsOf(row.kind, row.data as object).values()],
      row.stamps,
      row.createdBy,
      ...more,
    ]);
  const onServer = (await person.rows()).map(row =>
    textOf(row, row.space === person.id, Date.parse(row.updatedAt))
  );
  const onPhone = (await phone.rows()).map(row =>
    textOf(row, row.scope === 'personal', row.queued || row.stamp)
  );
  return [
    ...onServer.filter(row => !onPhone.includes(row)).map(row => `only the server: ${row}`),
    ...onPhone.filter(row => !onServer.includes(row)).map(row => `only a phone: ${row}`),
  ];
}

const doubles = (live: RawRecord[]) =>
  live
    .filter(row => KINDS[row.kind].sharing === 'moved')
    .map(nameOf)
    .filter((name, place, all) => all.indexOf(name) < place);

const actionsOn = ({ history }: World, name: string) =>
  history.actions.filter(({ wrote }) => wrote.some(row => nameOf(row) === name));

const deletes = ({ wrote }: Action, name: string) =>
  wrote.every(row => nameOf(row) !== name || !row.data);

/** Only a phone that still holds a deleted category can bring it back, and there may be none. */
const orphans = (world: World, live: RawRecord[]) =>
  live
    .filter(({ kind, scope, data }) =>
      parentsOf(kind, data!).some(parent => {
        const name = nameOf(parent);
        const wasDeleted = actionsOn(world, name).some(action => deletes(action, name));
        if (parent.tie === 'link' || (parent.tie === 'copied' && wasDeleted)) return false;
        return !live.some(row => nameOf(row) === name && row.scope === scope);
      })
    )
    .map(nameOf);

/** A typed value must be in the final record, or knowingly replaced, or offered back in a list. */
function lost(world: World, kept: string[]) {
  const { actions, listed } = world.history;
  const dropped = actions.flatMap(action => action.dropped);
  const known = new Set([...kept, ...dropped, ...listed, ...world.excused]);

  return actions.flatMap(action =>
    action.typed
      .filter(value => !known.has(value))
      .map(value => `${value}, typed in "${action.name}"`)
  );
}

/** A row whose last change was a delete is back only if a list said so, or it is in another space. */
function resurrected(world: World, phone: Handset, live: RawRecord[]) {
  return live
    .filter(row => valuesIn(row).length > 0 && row.kind !== 'category')
    .filter(row => {
      const name = nameOf(row);
      const last = actionsOn(world, name).at(-1);
      if (last?.phone !== phone || last.era !== world.era || !last.name.endsWith('remove'))
        return false;
      const here = last.wrote.some(one => nameOf(one) === name && one.scope === row.scope);
      return here && deletes(last, name) && !world.history.listed.has(name);
    })
    .map(nameOf);
}

/** The household holds only what someone put there, or what must live with such a row. */
function leaked(world: World, onServer: SyncRow[]) {
  const wasShared = (row: Pick<SyncRow, 'kind' | 'id'>) =>
    world.history.actions.some(({ wrote }) =>
      wrote.some(one => nameOf(one) === nameOf(row) && one.scope === 'household' && one.data)
    );
  const shared = onServer.filter(row => row.space === world.households.owner && row.data);
  const needed = shared.flatMap(row => parentsOf(row.kind, row.data!, 'copied')).map(nameOf);
  const unasked = shared
    .filter(row => ![row, ...parentsOf(row.kind, row.data!, 'owner')].some(wasShared))
    .filter(row => !needed.includes(nameOf(row)) && !rulesOf(row.kind).isComputed?.(row.data!));
  return [...world.leaks, ...unasked].map(nameOf);
}

export async function faultsIn(world: World) {
  const { people, phones } = world;
  const live = await Promise.all(phones.map(originalsOn));
  return {
    different: (await Promise.all(phones.map(phone => differences(world, phone)))).flat(),
    doubled: live.flatMap(doubles),
    orphaned: live.flatMap(rows => orphans(world, rows)),
    lost: lost(world, live.flat().flatMap(valuesIn)),
    resurrected: phones.flatMap((phone, place) => resurrected(world, phone, live[place])),
    leaked: leaked(world, await people.owner.rows()),
  };
}
