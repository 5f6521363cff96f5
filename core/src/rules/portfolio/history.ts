import { addDays, daysBetween } from '../../calendar';
import type { Day, Property, Snapshot } from '../../model';
import { sumOf } from '../../money';
import { propertyValueOn } from './property';
import type { PropertyEvent } from './propertyPast';

/** About one for every four points of a phone's width. Two months still show every day. */
const MOST_STEPS = 62;

export interface WorthPoint {
  date: Day;
  valueMinor: bigint;
  /** Where the line is drawn: above the value for as long as a missing price would pull it down. */
  levelMinor: bigint;
  unpriced: number;
  /** The snapshot's running sum of what was added. A day stored by 1.0 has none. */
  addedMinor: bigint | null;
  events: PropertyEvent[];
}

/** Evenly spread days from `first` up to, but without, `last`. */
export function spreadDays(first: Day, last: Day): Day[] {
  const span = daysBetween(first, last);
  const length = Math.min(span, MOST_STEPS);
  return Array.from({ length }, (_, step) => addDays(first, Math.floor((step * span) / length)));
}

interface History {
  /** Oldest first. The last is today's, as it stands now. */
  snapshots: readonly Snapshot[];
  /** `null` leaves property out. */
  properties: readonly Property[] | null;
  events: readonly PropertyEvent[];
}

/** Property comes from the valuations and not from the snapshot, so a correction mends the past. */
export function worthPoints({ snapshots, properties, events }: History): WorthPoint[] {
  let missingMinor = 0n;
  return snapshots.map((snapshot, index) => {
    const { date, unpriced, addedMinor } = snapshot;
    const restMinor = BigInt(snapshot.withoutPropertyMinor);
    const before = snapshots[index - 1];
    if (before && before.unpriced !== unpriced) {
      const fall = BigInt(before.withoutPropertyMinor) + missingMinor - restMinor;
      missingMinor = unpriced > 0 && fall > 0n ? fall : 0n;
    }
    const valueMinor =
      properties && index === snapshots.length - 1
        ? BigInt(snapshot.totalMinor)
        : restMinor + BigInt(sumOf(properties ?? [], one => propertyValueOn(one, date)));
    return {
      date,
      valueMinor,
      levelMinor: valueMinor + missingMinor,
      unpriced,
      addedMinor: addedMinor === undefined ? null : BigInt(addedMinor),
      events: events.filter(event => event.date === date),
    };
  });
}

/**
 * From the first point to the last. Its parts are what was added or removed, and the rest, which
 * prices and valuations made. They are unknown where the first day was stored by 1.0.
 */
export function changeOver([first, ...later]: readonly WorthPoint[]) {
  const last = later.at(-1);
  if (!first || !last) return null;
  const differenceMinor = last.valueMinor - first.valueMinor;
  if (first.addedMinor === null || last.addedMinor === null) return { differenceMinor };
  const stepsMinor = sumOf(later, ({ events }) => sumOf(events, event => event.stepMinor));
  const addedMinor = last.addedMinor - first.addedMinor + BigInt(stepsMinor);
  return { differenceMinor, parts: { addedMinor, valueMinor: differenceMinor - addedMinor } };
}
