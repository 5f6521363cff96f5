import type { Day, KindInput, Property, Valuation } from '@evcek/core';
import type { ServiceContext } from '../context';
import { findLive } from '../database/records';
import type { RecordWriter } from '../database/recordWriter';
import { Problem } from '../problem';
import { removeWithCopy, saveWithCopy } from './sharedCopies';

type PropertyInput = Extract<KindInput['holding'], { assetClass: 'property' }>;
type Change = (property: Property) => Partial<PropertyInput>;

/** Works on the row as it is now, so an open form never undoes what sync brought meanwhile. */
async function changeProperty(writer: RecordWriter, id: string, change: Change, shared?: boolean) {
  const property = await findLive(writer, 'holding', id, 'personal');
  if (property?.assetClass !== 'property') throw new Problem('recordGone');
  await saveWithCopy(writer, { ...property, ...change(property) }, shared);
}

const without = ({ valuations }: Property, ...days: (Day | undefined)[]) =>
  valuations.filter(({ date }) => !days.includes(date));

/** Writes the user's own holdings. Leaving `shared` out keeps one as shared or private as it is. */
export function createHoldingService({ database }: ServiceContext) {
  const change = (id: string, how: Change, shared?: boolean) =>
    database.writeUndoable(writer => changeProperty(writer, id, how, shared));

  return {
    save: (holding: KindInput['holding'] & { id: string }, shared?: boolean) =>
      database.write(writer => saveWithCopy(writer, holding, shared)),

    remove: (id: string) => database.writeUndoable(writer => removeWithCopy(writer, id)),

    editProperty: (id: string, details: Partial<PropertyInput>, shared?: boolean) =>
      change(id, () => details, shared),

    /** Takes the place of that day's valuation, and of the one being corrected. */
    putValuation: (id: string, valuation: Valuation, correcting?: Day) =>
      change(id, property => ({
        valuations: [...without(property, valuation.date, correcting), valuation],
      })),

    removeValuation: (id: string, date: Day) =>
      change(id, property => ({ valuations: without(property, date) })),
  };
}
