import { addDays, daysBetween } from '../../calendar';
import type { Day, Property, Snapshot } from '../../model';
import { sumOf } from '../../money';
import { firstCountedDay, propertyValueOn } from './property';

/** About one for every four points of a phone's width. Two months still show every day. */
const MOST_STEPS = 62;

/** A property starting or ceasing to count, which is neither a gain nor a loss. */
export interface PropertyEvent {
  type: 'added' | 'sold';
  date: Day;
  name: string;
  stepMinor: number;
}

export interface WorthPoint {
  date: Day;
  valueMinor: bigint;
  /** Where the line is drawn: above the value for as long as a missing price would pull it down. */
  levelMinor: bigint;
  unpriced: number;
  events: PropertyEvent[];
}

/** Those after `first` and up to `last`. */
export function propertyEvents(properties: readonly Property[], first: Day, last: Day) {
  return properties
    .flatMap((property): PropertyEvent[] => {
      const { name, sale } = property;
      const date = firstCountedDay(property);
      if (sale && sale.date <= date) return [];
      const added = {
        type: 'added',
        date,
        name,
        stepMinor: propertyValueOn(property, date),
      } as const;
      if (!sale) return [added];
      const stepMinor = -propertyValueOn(property, addDays(sale.date, -1));
      return [added, { type: 'sold', date: sale.date, name, stepMinor }];
    })
    .filter(({ date }) => date > first && date <= last);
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
    const { date, unpriced } = snapshot;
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
      events: events.filter(event => event.date === date),
    };
  });
}

/** What property that came or went after the first point added to the total. */
export const stepsOver = (points: readonly WorthPoint[]) =>
  BigInt(sumOf(points.slice(1), ({ events }) => sumOf(events, event => event.stepMinor)));

/** From the first point to the last, less property that came or went. `null` if they do not compare. */
export function changeOver(points: readonly WorthPoint[]): bigint | null {
  const [first, ...later] = points;
  const last = later.at(-1);
  if (!first || last?.unpriced !== first.unpriced) return null;
  return last.valueMinor - first.valueMinor - stepsOver(points);
}
