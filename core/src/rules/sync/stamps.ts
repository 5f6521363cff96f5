/** Every kind of precedence between two writes. Nothing else computes a stamp. */
import { z } from 'zod';

const timeSchema = z.int().min(0);

/** When a cell was written, in milliseconds by the server's clock. A bare time is a person's write. */
const stampSchema = z.union([
  timeSchema,
  z.object({ at: timeSchema, by: z.enum(['app', 'undo']) }),
]);
export type Stamp = z.infer<typeof stampSchema>;

export const stampsSchema = z.record(z.string().regex(/^(\*|[a-z][\w.-]{0,79})$/), stampSchema);
export type Stamps = z.infer<typeof stampsSchema>;

/** The key in `stamps` for every cell that has no key of its own, absent fields included. */
export const OTHER_CELLS = '*';

/** One state of a row. With no `data` it is a tombstone. */
export interface Version<Data = object> {
  /** Above that of every version that it came from, and no lower than any of its `stamps`. */
  stamp: number;
  /** Without it, the whole row was written at `stamp`. */
  stamps?: Stamps | null;
  data: Data | null;
}
type Stamped = Omit<Version, 'data'>;

/** Of two writes made unaware of each other, the higher origin wins, and then the later one. */
export const PRECEDENCE = { app: 1, undo: 2, person: 3 };
export type Origin = keyof typeof PRECEDENCE;

/** No clock gives a time this low, so it marks a row that the app made by itself. */
const EARLIEST_CLOCK = 1000;

export const timeOf = (stamp: Stamp) => (typeof stamp === 'number' ? stamp : stamp.at);

export function originOf(stamp: Stamp): Origin {
  if (typeof stamp !== 'number') return stamp.by;
  return stamp < EARLIEST_CLOCK ? 'app' : 'person';
}

const stampAt = (at: number, by: Origin): Stamp =>
  by === 'person' || by === originOf(at) ? at : { at, by };

export const ownStampOf = ({ stamps }: Stamped, cell: string) =>
  stamps && Object.hasOwn(stamps, cell) ? stamps[cell] : undefined;

export const stampOf = (version: Stamped, cell: string): Stamp =>
  ownStampOf(version, cell) ?? version.stamps?.[OTHER_CELLS] ?? version.stamp;

export const compareStamps = (a: Stamp, b: Stamp) =>
  timeOf(a) - timeOf(b) || PRECEDENCE[originOf(a)] - PRECEDENCE[originOf(b)];

/** So it is for a row that an edit of an older copy has brought back from a delete or a move. */
export const lacksChangeOf = (version: Version, earlier: Version) =>
  !!version.data &&
  !!earlier.data &&
  Object.entries(earlier.stamps ?? {}).some(
    ([cell, stamp]) => timeOf(stampOf(version, cell)) < timeOf(stamp)
  );

const spelledOut = (version: Stamped): Stamps => ({
  ...version.stamps,
  [OTHER_CELLS]: stampOf(version, OTHER_CELLS),
});

const above = (versions: readonly (Stamped | undefined)[]) =>
  versions.reduce((highest, version) => Math.max(highest, version?.stamp ?? 0), 0) + 1;

export interface Writing {
  by: Origin;
  /** The time by the server's clock. */
  clock: number;
}

/** A whole row that the app or an undo writes goes just above what it replaces. */
const timeOfRow = ({ by, clock }: Writing, replaced: readonly (Stamped | undefined)[]) =>
  Math.max(by === 'person' ? clock : 0, above(replaced));

/** For a row that is new, or that returns in place of a tombstone. */
export function stampsOfNewRow(writing: Writing, ...replaced: (Stamped | undefined)[]): Stamped {
  const stamp = timeOfRow(writing, replaced);
  const whole = stampAt(stamp, writing.by);
  return { stamp, stamps: whole === stamp ? null : { [OTHER_CELLS]: whole } };
}

/** It always has `stamps`, which tells it from a tombstone of format 1. */
export function stampsOfDelete(writing: Writing, ...replaced: (Stamped | undefined)[]): Stamped {
  const stamp = timeOfRow(writing, replaced);
  return { stamp, stamps: { [OTHER_CELLS]: stampAt(stamp, writing.by) } };
}

/**
 * For a change to some cells of `before`. The others keep their stamps. The app's takes the clock
 * too, so that a bill's rows follow the same one of two changes as the bill does.
 */
export function stampsOfEdit(
  writing: Writing,
  cells: readonly string[],
  before: Stamped,
  alsoReplaced?: Stamped
): Stamped {
  const stamp = Math.max(writing.by === 'undo' ? 0 : writing.clock, above([before, alsoReplaced]));
  const stamps = spelledOut(before);
  for (const cell of cells) stamps[cell] = stampAt(stamp, writing.by);
  return { stamp, stamps };
}

/** The tombstone that the server leaves in a row's place. */
export const deletedAt = <Row extends Stamped>(row: Row, clock: number) => ({
  ...row,
  ...stampsOfDelete({ by: 'person', clock }, row),
  data: null,
});

/** The same content as a later version than the others. Its cells keep their stamps. */
export function placedOver<Row extends Stamped>(row: Row, ...others: (Stamped | undefined)[]): Row {
  const stamp = above(others);
  return stamp <= row.stamp ? row : { ...row, stamp, stamps: spelledOut(row) };
}

/** For a value that won by a rule, so that from now on it also wins by its time. */
export const stampOver = (winner: Stamp, loser: Stamp) =>
  stampAt(Math.max(timeOf(winner), timeOf(loser) + 1), originOf(winner));

export const latestIn = (stamps: Stamps) => Math.max(0, ...Object.values(stamps).map(timeOf));

/** Brings what a fast clock stamped back to the server's time, but above what the server holds. */
export function withClockCorrected<Row extends Stamped>(
  row: Row,
  clock: number,
  confirmedStamps: readonly number[]
): Row {
  const limit = Math.max(clock, ...confirmedStamps.map(stamp => stamp + 1));
  if (row.stamp <= limit) return row;
  const lowered = Object.entries(row.stamps ?? {}).map(
    ([cell, stamp]) => [cell, stampAt(Math.min(timeOf(stamp), limit), originOf(stamp))] as const
  );
  return { ...row, stamp: limit, stamps: row.stamps && Object.fromEntries(lowered) };
}

/** A backup's row keeps its time. One from the future would win over edits not yet pulled. */
export const stampFromBackup = (stamp: number, clock: number) =>
  stamp > 0 && stamp <= clock ? stamp : 1;
