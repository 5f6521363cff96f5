/** Returns a function that runs the work it is given one piece at a time, in order. */
export function createQueue() {
  let lastInLine: Promise<unknown> = Promise.resolve();
  return <Result>(work: () => Promise<Result>): Promise<Result> => {
    const turn = lastInLine.then(work);
    lastInLine = turn.catch(() => undefined);
    return turn;
  };
}

/** Returns a function that starts `work` once the run under way has ended. Waiting calls share a run. */
export function coalesce<Input, Result>(work: (input: Input) => Promise<Result>) {
  const enqueue = createQueue();
  let notYetBegun: Promise<Result> | null = null;
  return (input: Input) =>
    (notYetBegun ??= enqueue(() => {
      notYetBegun = null;
      return work(input);
    }));
}
