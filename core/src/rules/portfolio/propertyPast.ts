import type { Day, Property } from '../../model';
import { comparePlain } from '../../text';
import {
  firstCountedDay,
  leavingDay,
  propertyFigures,
  propertyValueOn,
  shareOf,
  shareStepsOf,
  wholeValueOn,
} from './property';

/** Property, or a share of it, coming or going. That is neither a gain nor a loss. */
export interface PropertyEvent {
  type: 'added' | 'shareChanged' | 'sold' | 'removed';
  date: Day;
  id: string;
  name: string;
  stepMinor: number;
}

function eventsOf(property: Property & { id: string }): PropertyEvent[] {
  const { id, name, sale } = property;
  const [came, left] = [firstCountedDay(property), leavingDay(property)];
  if (left && left <= came) return [];
  const event = (type: PropertyEvent['type'], date: Day, stepMinor: number) => ({
    type,
    date,
    id,
    name,
    stepMinor,
  });
  const changes = shareStepsOf(property)
    .filter(({ date }) => date > came)
    .map(({ date, share, before }) => {
      const wholeMinor = wholeValueOn(property, date);
      return event('shareChanged', date, shareOf(wholeMinor, share) - shareOf(wholeMinor, before));
    });
  // It leaves at what it fetched, so a price above the last valuation is a gain in value.
  const leaving = left
    ? [event(sale ? 'sold' : 'removed', left, -propertyFigures(property).shareMinor)]
    : [];
  return [event('added', came, propertyValueOn(property, came)), ...changes, ...leaving];
}

/** Those after `first` and up to `last`. */
export const propertyEvents = (
  properties: readonly (Property & { id: string })[],
  first: Day,
  last: Day
) =>
  properties
    .flatMap(eventsOf)
    .filter(({ date, stepMinor }) => date > first && date <= last && stepMinor !== 0);

/** The days on which what a property adds to net worth can change. */
const turningDays = (property: Property) => [
  firstCountedDay(property),
  leavingDay(property) ?? firstCountedDay(property),
  ...[...property.valuations, ...(property.shareChanges ?? [])].map(({ date }) => date),
];

/**
 * The first day, from `first` until the eve of `today`, on which two versions of a property are
 * worth different amounts. `null` stands for no property.
 */
export function firstChangedDay(
  versions: readonly [Property | null, Property | null],
  first: Day,
  today: Day
): Day | undefined {
  const differs = (day: Day) =>
    new Set(versions.map(version => (version ? propertyValueOn(version, day) : 0))).size > 1;
  return [first, ...new Set(versions.flatMap(version => (version ? turningDays(version) : [])))]
    .filter(day => day >= first && day < today)
    .sort(comparePlain)
    .find(differs);
}
