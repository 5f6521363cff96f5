/** Returns a function that runs the work it is given one piece at a time, in order. */
export function createTurns() {
  let lastInLine: Promise<unknown> = Promise.resolve();
  return <Result>(work: () => Promise<Result>): Promise<Result> => {
    const turn = lastInLine.then(work);
    lastInLine = turn.catch(() => undefined);
    return turn;
  };
}
