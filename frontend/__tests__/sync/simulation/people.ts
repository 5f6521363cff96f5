/** One thing that a person does, noted with what they meant by it. */
import { cellsOf, type Kind, type Scope } from '@evcek/core';
import { otherScope, type Stored } from '../../../src/services/database/records';
import { Problem } from '../../../src/services/problem';
import { FORMS } from './forms';
import { type Action, originalsOn, valuesIn, valuesInUse } from './history';
import { anyLive, tapsOn } from './taps';
import type { Handset, World } from './world';

interface Intent {
  name: string;
  /** The kind of row that the person types into. The app may copy a value on to others. */
  kind?: Kind;
  /** What they mean to replace. Without it they act on what is on screen, and mean all that goes. */
  replaces?: string[];
}

const without = (all: string[], others: string[]) => all.filter(value => !others.includes(value));
const countOf = (all: string[], value: string) => all.filter(one => one === value).length;

/** One typed value can be in several rows, as in a template and the row that it was drawn from. */
const isCopyOf = (values: string[], value: string) =>
  /\d$/.test(value) && values.some(other => other.endsWith(value.slice(-7)));

async function act(
  { history }: World,
  phone: Handset,
  intent: Intent,
  work: () => Promise<unknown>
) {
  const rowsBefore = new Set((await phone.rows('queued')).map(row => JSON.stringify(row)));
  const before = (await originalsOn(phone)).flatMap(valuesInUse);
  const result = await work().catch(error => {
    // The app refuses it in words, and nothing is written.
    if (!(error instanceof Problem)) throw error;
  });
  const after = (await originalsOn(phone)).flatMap(valuesInUse);
  const [added, gone] = [without(after, before), without(before, after)];
  const wrote = (await phone.rows('queued')).filter(row => !rowsBefore.has(JSON.stringify(row)));
  // An unpaid row's amount lives on as the total that its part payments must reach.
  const totals = wrote.flatMap(({ data }) => (data && 'partOf' in data ? String(data.partOf) : []));
  const isMeant = (value: string) =>
    !intent.replaces ||
    intent.replaces.includes(value) ||
    isCopyOf([...intent.replaces, ...totals], value);
  // While a row is live in both spaces, a form replaces the value in one copy only.
  const typedOver = intent.replaces?.filter(
    value => countOf(after, value) < countOf(before, value)
  );
  const action: Action = {
    name: intent.name,
    typed: added.filter(value => value.startsWith(`${intent.kind} `) && !isCopyOf(before, value)),
    dropped: [...gone.filter(isMeant), ...(typedOver ?? [])],
    wrote,
    era: phone.era,
    phone,
  };
  history.actions.push(action);
  await history.noteLists(phone);
  return { action, result, added };
}

async function actUndoably(
  world: World,
  phone: Handset,
  intent: Intent,
  work: () => Promise<unknown>
) {
  const { action, result } = await act(world, phone, intent, work);
  const undo =
    typeof result === 'function' ? result : (result as { undo?: unknown } | undefined)?.undo;
  if (typeof undo !== 'function') return;

  // Undo may take away only what its own action typed, and what it brings back counts again.
  phone.undo = async () => {
    const { added } = await act(world, phone, { name: `undo ${intent.name}`, replaces: [] }, () =>
      undo()
    );
    action.typed = [];
    action.wrote = action.wrote.filter(row => row.data);
    action.dropped = without(action.dropped, added);
  };
}

function openForm(world: World, phone: Handset, kind: Kind, opened: Stored<Kind> | undefined) {
  const form = FORMS[kind] as (typeof FORMS)['goal'];
  if (!opened || !form) return undefined;
  const field = world.dice.pick(form.fields);
  const shown = (opened as Record<string, unknown>)[field];
  const chosen: Record<string, unknown> = {
    scope: otherScope(opened.scope),
    status: shown === 'planned' ? 'realised' : 'planned',
    active: !shown,
    archived: !shown,
  };
  const value = chosen[field] ?? (field.endsWith('Minor') ? world.amount() : world.text());
  // Pausing a bill takes its unpaid rows, and a part payment set to unpaid is the whole bill again.
  const meansMore = field === 'active' || (field === 'status' && 'partOf' in opened);
  const replaces = meansMore ? undefined : valuesIn({ kind, id: opened.id, data: [shown] });
  const row = opened as Stored<'goal'>;
  return () =>
    actUndoably(world, phone, { name: `${kind} form: ${field}`, kind, replaces }, () =>
      form.save(phone, row, { ...row, [field]: value })
    );
}

async function tendLists(world: World, phone: Handset) {
  const { dice } = world;
  const [clash] = await phone.clashes.list();
  const unsent = (await phone.unsent.list()).map(entry => entry.seq);
  if (!clash) {
    const choice = dice.pick(['discard', 'keepAsPersonal'] as const);
    return void (await act(world, phone, { name: choice }, () => phone.unsent[choice](unsent)));
  }
  const { seq, kind, id, data, cells, current, payments } = clash;
  if (dice.oneIn(2)) return void (await phone.clashes.dismiss([seq]));
  const shown = cells.map(cell => cellsOf(kind, current?.data).get(cell));
  const replaces = data ? valuesIn({ kind, id, data: shown }) : undefined;
  await actUndoably(world, phone, { name: 'use the loser', replaces }, () =>
    payments.length > 0
      ? phone.clashes.keepOnlyPayment(seq, payments[0].id)
      : phone.clashes.takeLoser(seq)
  );
}

/** Where the phone has no row of the kind, the person adds one. */
export async function tap(world: World, phone: Handset, kind: Kind, scope: Scope) {
  const taps = tapsOn(world, phone, scope)[kind];
  const names = Object.keys(taps);
  const name = (await anyLive(world, phone, kind)) ? world.dice.pick(names) : names[0];
  // What the app pays, copies or works out was not typed.
  const typed = ['autoPay', 'carryOver', 'record'].includes(name) ? undefined : kind;
  await actUndoably(world, phone, { name: `${kind}: ${name}`, kind: typed }, taps[name]);
}

/** With `inFlight`, the person edits a row that a push may be carrying. */
export async function useTheApp(world: World, phone: Handset, { inFlight = false } = {}) {
  const { dice } = world;
  if (inFlight) {
    const row = await anyLive(world, phone, 'transaction', 'queued');
    return openForm(world, phone, 'transaction', row)?.();
  }
  for (const waiting of ['undo', 'form'] as const) {
    const finish = phone[waiting];
    if (!finish || !dice.oneIn(4)) continue;
    phone[waiting] = undefined;
    return finish();
  }
  if (dice.oneIn(10)) return tendLists(world, phone);

  const kind = dice.pick(world.kinds);
  const save = !dice.oneIn(3) && openForm(world, phone, kind, await anyLive(world, phone, kind));
  if (save && !phone.form && dice.oneIn(3)) phone.form = save;
  else if (save) await save();
  else await tap(world, phone, kind, dice.oneIn(5) ? 'personal' : 'household');
}
