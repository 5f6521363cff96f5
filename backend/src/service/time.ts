export const addMinutes = (instant: Date, minutes: number) =>
  new Date(instant.getTime() + minutes * 60_000);

/** Whether something that ends at `end`, if it exists at all, still runs. */
export const isRunning = (end: Date | null, now: Date) => end !== null && end > now;
