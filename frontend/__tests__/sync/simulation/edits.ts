/** What people do in the app. */
import { DOLLARS, EXPENSE } from '@evcek/backend/__tests__/support/rows';
import { derivedIds, type Scope } from '@evcek/core';
import { findLive, selectLive } from '../../../src/services/database/records';
import { otherScope, type RecordWriter } from '../../../src/services/database/recordWriter';
import { isProblem } from '../../../src/services/problem';
import type { Handset, World } from './world';

type Edit = (writer: RecordWriter, world: World, userId: string) => Promise<void>;

const SCOPES: Scope[] = ['personal', 'household', 'household'];

const anyLive = async <K extends 'transaction' | 'goal' | 'category' | 'holding'>(
  writer: RecordWriter,
  { dice }: World,
  kind: K,
  condition = 'TRUE'
) => [dice.pick(await selectLive(writer, kind, `${condition} ORDER BY id, scope`))].at(0);

const add: Edit = async (writer, world) => {
  const amountMinor = world.unique();
  const categoryId = (await anyLive(writer, world, 'category'))?.id ?? 'food';
  const key = { id: `row-${amountMinor}`, scope: world.dice.pick(SCOPES) };
  await writer.put('transaction', { ...EXPENSE, ...key, amountMinor, categoryId });
};

const changeWhere =
  (condition: string): Edit =>
  async (writer, world) => {
    const row = await anyLive(writer, world, 'transaction', condition);
    if (!row) return;
    await writer.put('transaction', { ...row, status: 'realised', amountMinor: world.unique() });
  };
const change = changeWhere('TRUE');
export const changeQueued = changeWhere('queued');

const remove: Edit = async (writer, world) => {
  const row = await anyLive(writer, world, 'transaction');
  if (row) await writer.remove('transaction', row);
};

const move: Edit = async (writer, world) => {
  const row = await anyLive(writer, world, 'transaction');
  if (row) await writer.put('transaction', { ...row, scope: otherScope(row.scope) });
};

const applyTemplate: Edit = async (writer, { dice }) => {
  const id = derivedIds.templateRow('rent', dice.pick(['2026-03', '2026-04']));
  if (await findLive(writer, 'transaction', id)) return;
  const row = { ...EXPENSE, status: 'planned', id, scope: dice.pick(SCOPES) } as const;
  await writer.put('transaction', row, { automatic: true });
};

const addCategory: Edit = async (writer, { dice, unique }) => {
  const id = `category-${unique()}`;
  const scope = dice.pick(SCOPES);
  await writer.put('category', { id, scope, name: id, type: 'expense', icon: 'cart' });
};

const tendHolding: Edit = async (writer, world) => {
  const held = await anyLive(writer, world, 'holding', "scope = 'personal'");
  const id = held?.id ?? `holding-${world.unique()}`;
  const holding = { ...DOLLARS, id, quantity: String(world.unique()) };
  const wasShared = (await findLive(writer, 'holding', id, 'household')) !== null;
  const copy = { ...holding, scope: 'household' } as const;
  await writer.put('holding', { ...holding, scope: 'personal' });
  if (wasShared === world.dice.oneIn(2)) await writer.remove('holding', copy);
  else await writer.put('holding', copy);
};

const contribute: Edit = async (writer, world) => {
  const goal = await anyLive(writer, world, 'goal');
  const amountMinor = world.unique();
  const key = { id: `saving-${amountMinor}`, scope: goal?.scope ?? world.dice.pick(SCOPES) };
  if (!goal) return writer.put('goal', { ...key, title: 'Tatil', targetMinor: amountMinor });
  await writer.put('contribution', { ...key, goalId: goal.id, amountMinor, date: EXPENSE.date });
};

const moveGoal: Edit = async (writer, world, userId) => {
  const goal = await anyLive(writer, world, 'goal');
  if (!goal) return;
  const saved = await selectLive(writer, 'contribution', "data ->> 'goalId' = ?", [goal.id]);
  if (saved.some(row => row.createdBy !== userId)) return;
  const scope = otherScope(goal.scope);
  await writer.put('goal', { ...goal, scope });
  for (const row of saved) await writer.put('contribution', { ...row, scope });
};

const COMMON = [add, change, change, move, remove];
const EDITS = [...COMMON, ...COMMON, applyTemplate, addCategory, tendHolding, contribute, moveGoal];

async function useTheApp(world: World, phone: Handset, edit: Edit) {
  const { dice } = world;
  const { undo } = phone;
  phone.undo = undefined;
  if (undo && dice.oneIn(8)) return undo();

  await world.history.noteUnsent(phone);
  const unsent = (await phone.unsent.list()).map(entry => entry.seq);
  if (unsent.length > 0 && dice.oneIn(3)) {
    return dice.oneIn(2) ? phone.unsent.discard(unsent) : phone.unsent.keepAsPersonal(unsent);
  }
  phone.undo = await phone.database.writeUndoable(writer =>
    edit(writer, world, phone.user.getState().id)
  );
}

export const editOn = (world: World, phone: Handset, edit = world.dice.pick(EDITS)) =>
  world.history.record(phone, phone.era, () =>
    useTheApp(world, phone, edit).catch(error => {
      if (!isProblem(error, 'noHousehold', 'notCreator')) throw error;
    })
  );
