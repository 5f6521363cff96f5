/** What must hold once every phone has synced in peace. Each check lists what breaks it. */
import { isDefaultCategoryId, KINDS, type SyncRow } from '@evcek/core';
import type { RawRecord } from '../../../src/services/database/records';
import { versionOf, type Write } from './history';
import type { Handset, World } from './world';

type Named = { kind: string; id: string };
const isSameRow = (one: Named, other: Named) => one.kind === other.kind && one.id === other.id;

async function differences({ people }: World, phone: Handset) {
  const person = people[phone.role];
  const onServer = (await person.rows()).map(row =>
    [versionOf(row), row.space === person.id, Date.parse(row.updatedAt), row.createdBy].join()
  );
  const onPhone = (await phone.rows()).map(row =>
    [versionOf(row), row.scope === 'personal', row.queued || row.stamp, row.createdBy].join()
  );
  return [
    ...onServer.filter(row => !onPhone.includes(row)).map(row => `only the server: ${row}`),
    ...onPhone.filter(row => !onServer.includes(row)).map(row => `only a phone: ${row}`),
  ];
}

const doubles = (live: RawRecord[]) =>
  live
    .filter(row => KINDS[row.kind].sharing === 'moved')
    .filter(row => live.some(other => other !== row && isSameRow(other, row)));

const orphans = (live: RawRecord[]) =>
  live.filter(({ data, scope }) => {
    const { goalId, categoryId } = data as { goalId?: string; categoryId?: string };
    const id = goalId ?? categoryId;
    return (
      id && !isDefaultCategoryId(id) && !live.some(row => row.id === id && row.scope === scope)
    );
  });

/** Only a phone that still holds a deleted category can bring it back, and there may be none. */
const hadItsCategoryDeleted = ({ history }: World, { data }: RawRecord) =>
  history.writes.some(
    write => !write.data && data && 'categoryId' in data && data.categoryId === write.id
  );

/** A version may go only if a user replaced it, or was told that it was not sent. */
function lost({ history, beyondRecovery }: World, onServer: SyncRow[]) {
  const known = new Set([...onServer.map(versionOf), ...history.listedAsUnsent, ...beyondRecovery]);
  const isOnServer = (write: Write) => onServer.some(row => versionOf(row) === versionOf(write));
  const replaces = (other: Write, write: Write) =>
    other.stamp > write.stamp ||
    (other.stamp === write.stamp && isOnServer(other)) ||
    (write.ahead && (other.ahead || other.action > write.action));

  return history.writes
    .filter(({ kind, scope, data }) => data && (kind !== 'holding' || scope === 'personal'))
    .filter(write => !known.has(versionOf(write)))
    .filter(write => {
      const rivals = history.writes.filter(other => other.action !== write.action);
      return !rivals.some(other => isSameRow(other, write) && replaces(other, write));
    });
}

/** A deleted row is back only if a user wrote it later, or the delete had lost its household. */
function resurrected({ history: { writes }, era }: World, onServer: SyncRow[]) {
  const isHalfOfMove = (write: Write) =>
    writes.some(other => other.action === write.action && other.data && isSameRow(other, write));
  return writes
    .filter(write => !write.data && !write.ahead && !isHalfOfMove(write))
    .filter(write => write.scope === 'personal' || write.era === era)
    .filter(write => {
      const row = onServer.find(row => isSameRow(row, write) && row.space === write.space);
      return row?.data && Date.parse(row.updatedAt) < write.stamp;
    });
}

/** The household holds only what was written to it, and each holding is its owner's to unshare. */
function leaked({ history, households, leaks }: World, onServer: SyncRow[]) {
  const shared = history.writes.filter(write => write.space === households.owner).map(versionOf);
  const unasked = onServer
    .filter(row => row.space === households.owner && row.data)
    .filter(row => ['transaction', 'holding'].includes(row.kind))
    .filter(row => !shared.includes(versionOf(row)));
  const hasOriginal = (copy: SyncRow) =>
    onServer.some(row => isSameRow(row, copy) && row.space === copy.createdBy);
  const usurped = onServer.filter(row => row.kind === 'holding' && !hasOriginal(row));
  return [...leaks, ...unasked, ...usurped];
}

export async function faultsIn(world: World) {
  const onServer = [...(await world.people.owner.rows()), ...(await world.people.member.rows())];
  const live = await Promise.all(world.phones.map(phone => phone.rows('data IS NOT NULL')));
  return {
    different: (await Promise.all(world.phones.map(phone => differences(world, phone)))).flat(),
    doubled: live.flatMap(doubles),
    orphaned: live.flatMap(orphans).filter(row => !hadItsCategoryDeleted(world, row)),
    lost: lost(world, onServer),
    resurrected: resurrected(world, onServer),
    leaked: leaked(world, onServer),
  };
}
