import {
  type Day,
  firstChangedDay,
  type KindInput,
  leavingDay,
  type Property,
  type Valuation,
} from '@evcek/core';
import type { ServiceContext } from '../context';
import { findLive, type Stored } from '../database/records';
import type { RecordWriter } from '../database/recordWriter';
import { Problem } from '../problem';
import { followLeaving, unlinkAll } from '../property/links';
import { firstSnapshot } from './portfolioQueries';
import { removeWithCopy, updateCopy } from './sharedCopies';

type HoldingInput = KindInput['holding'];
type PropertyValues = Partial<Extract<HoldingInput, { assetClass: 'property' }>>;

/** A write was refused, because it would change the chart's past from this day on. */
export class CorrectionNeeded extends Error {
  constructor(readonly from: Day) {
    super('correctionNeeded');
  }
}

async function findProperty(writer: RecordWriter, id: string) {
  const holding = await findLive(writer, 'holding', id, 'personal');
  return holding?.assetClass === 'property' ? holding : null;
}

const without = ({ valuations }: Property, ...days: (Day | undefined)[]) =>
  valuations.filter(({ date }) => !days.includes(date));

function createWrites(context: ServiceContext, mayChangePast: boolean) {
  const { database, clock } = context;
  const write = (id: string, work: (writer: RecordWriter) => Promise<unknown>) =>
    database.writeUndoable(async writer => {
      const before = await findProperty(writer, id);
      await work(writer);
      const after = await findProperty(writer, id);
      const first = mayChangePast ? undefined : await firstSnapshot(writer);
      const changed = first && firstChangedDay([before, after], first.date, clock.today());
      if (changed) throw new CorrectionNeeded(changed);

      if (before && after)
        await followLeaving(writer, id, [before, after].map(leavingDay), context);
      else if (before) await unlinkAll(writer, id, context);
    });

  const change = (id: string, how: (property: Property) => PropertyValues, shared?: boolean) =>
    write(id, async writer => {
      const property = await findProperty(writer, id);
      if (!property) throw new Problem('recordGone');
      await writer.patch('holding', property, how(property));
      await updateCopy(writer, id, shared);
    });

  return {
    save: (holding: HoldingInput & { id: string }, shared?: boolean) =>
      write(holding.id, async writer => {
        await writer.put('holding', { ...holding, scope: 'personal' });
        await updateCopy(writer, holding.id, shared);
      }),

    edit: (opened: Stored<'holding'>, values: Partial<HoldingInput>, shared?: boolean) =>
      write(opened.id, async writer => {
        await writer.patch('holding', opened, values);
        await updateCopy(writer, opened.id, shared);
      }),

    remove: (id: string) => write(id, writer => removeWithCopy(writer, id)),

    editProperty: (id: string, details: PropertyValues, shared?: boolean) =>
      change(id, () => details, shared),

    /** Takes a property out of the total and the lists from today, and leaves its past. */
    putAway: (id: string) => change(id, () => ({ removedOn: clock.today() }), false),

    /** Takes the place of that day's valuation, and of the one being corrected. */
    putValuation: (id: string, valuation: Valuation, correcting?: Day) =>
      change(id, property => ({
        valuations: [...without(property, valuation.date, correcting), valuation],
      })),

    removeValuation: (id: string, date: Day) =>
      change(id, property => ({ valuations: without(property, date) })),
  };
}

export type HoldingWrites = ReturnType<typeof createWrites>;

/**
 * Writes the user's own holdings. Leaving `shared` out keeps one as shared or private as it is.
 * A write that would change a past point is refused, and is made through `correcting` once the
 * user has agreed.
 */
export const createHoldingService = (context: ServiceContext) => ({
  ...createWrites(context, false),
  correcting: createWrites(context, true),
});
