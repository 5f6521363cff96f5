import { compareTurkish, type Contribution, type GoalProgress, goalProgressOf } from '@evcek/core';
import type { ServiceContext } from '../context';
import { findLive, selectLive, type Stored } from '../database/records';
import type { Draft, RecordKey, RecordWriter } from '../database/recordWriter';
import type { Sql } from '../database/sqlDriver';
import { Problem } from '../problem';
import { selectContributions } from './goalQueries';

export type TrackedGoal = Stored<'goal'> & GoalProgress<Stored<'contribution'>>;

const track = async (sql: Sql, goal: Stored<'goal'>): Promise<TrackedGoal> => {
  const contributions = await selectContributions(sql, goal.id);
  const inItsSpace = contributions.filter(({ scope }) => scope === goal.scope);
  return { ...goal, ...goalProgressOf(goal, inItsSpace) };
};

async function requireGoal(sql: Sql, id: string) {
  const goal = await findLive(sql, 'goal', id);
  if (!goal) throw new Problem('recordGone');
  return goal;
}

export function createGoalService({ database, clock, newId }: ServiceContext) {
  async function setOpening(writer: RecordWriter, goal: RecordKey, amountMinor: number | null) {
    const held = (await selectContributions(writer, goal.id)).find(({ opening }) => opening);
    // The id is derived, so that two members who both set it make one row.
    const row = held ?? {
      id: `opening:${goal.id}`,
      scope: goal.scope,
      goalId: goal.id,
      date: clock.today(),
      opening: true,
    };
    if (amountMinor === null) await writer.remove('contribution', row);
    else if (held) await writer.patch('contribution', held, { amountMinor });
    else await writer.put('contribution', { ...row, amountMinor });
  }

  return {
    list: () =>
      database.read(async sql => {
        const goals: TrackedGoal[] = [];
        for (const goal of await selectLive(sql, 'goal')) goals.push(await track(sql, goal));
        return goals.sort((a, b) => compareTurkish(a.title, b.title));
      }),

    find: (id: string) =>
      database.read(async sql => {
        const goal = await findLive(sql, 'goal', id);
        return goal && track(sql, goal);
      }),

    /**
     * Contributions move with their goal. Another member's cannot leave the household, so such a
     * goal stays shared. `openingMinor` is left as it is unless given, and `null` clears it.
     */
    save: (goal: Draft<'goal'>, openingMinor?: number | null, opened?: Stored<'goal'>) =>
      database.write(async writer => {
        if (opened) await writer.patch('goal', opened, goal);
        else await writer.put('goal', goal);
        const saved = await findLive(writer, 'goal', goal.id);
        if (!saved) return;
        const { id, scope } = saved;
        const strayed = (await selectContributions(writer, id)).filter(row => row.scope !== scope);
        await writer.patchMany(
          'contribution',
          strayed.map(row => [row, { scope }])
        );
        if (openingMinor !== undefined) await setOpening(writer, saved, openingMinor);
      }),

    setArchived: (id: string, archived: boolean) =>
      database.writeUndoable(async writer =>
        writer.patch('goal', await requireGoal(writer, id), { archived })
      ),

    remove: (id: string) =>
      database.writeUndoable(async writer => {
        await writer.removeMany('contribution', await selectContributions(writer, id));
        await writer.remove('goal', await requireGoal(writer, id));
      }),

    contribute: (contribution: Omit<Contribution, 'opening'>) =>
      database.write(async writer => {
        const { scope } = await requireGoal(writer, contribution.goalId);
        await writer.put('contribution', { ...contribution, id: newId(), scope });
      }),

    correctContribution: (
      opened: Stored<'contribution'>,
      { amountMinor, date }: Pick<Contribution, 'amountMinor' | 'date'>
    ) =>
      database.write(async writer => {
        const { scope } = await requireGoal(writer, opened.goalId);
        await writer.patch('contribution', opened, { amountMinor, date, scope });
      }),

    removeContribution: (key: RecordKey) =>
      database.writeUndoable(writer => writer.remove('contribution', key)),
  };
}
