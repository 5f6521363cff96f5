import { type Day, dayAt } from '@evcek/core';

export interface Clock {
  /** Milliseconds since 1970 by the phone's own clock, which may be wrong. */
  now(): number;
  today(): Day;
}

export const createClock = (now: () => number = () => Date.now()): Clock => ({
  now,
  today: () => dayAt(now()),
});

export const instantOf = (stamp: number) => new Date(stamp).toISOString();
