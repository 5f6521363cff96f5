import { type Feed, SlowDown } from '../gateway/feeds/feed';

const LONGEST_BACKOFF_SECONDS = 60 * 60;
const LONGEST_ASKED_WAIT_SECONDS = 3 * 24 * 60 * 60;

/**
 * Reads a feed once in its cache time, however many ask, and less often when its provider says so.
 * `take` gets each reading, which is empty if it failed, and callers share what it returns.
 */
export function pacedFeed<Item, Result>(
  feed: Feed<Item>,
  now: () => Date,
  take: (items: Item[]) => Result | Promise<Result>
) {
  let latest: Promise<Result> | undefined;
  let triedAt = 0;
  let waitSeconds = feed.cacheSeconds;

  function waitAfter(error: unknown) {
    if (!(error instanceof SlowDown)) return 0;
    return error.seconds
      ? Math.min(error.seconds, LONGEST_ASKED_WAIT_SECONDS)
      : Math.min(waitSeconds * 2, LONGEST_BACKOFF_SECONDS);
  }

  async function read() {
    try {
      const items = await feed.read(now());
      waitSeconds = feed.cacheSeconds;
      return await take(items);
    } catch (error) {
      waitSeconds = Math.max(waitAfter(error), feed.cacheSeconds);
      console.warn(`Feed "${feed.name}" failed. ${String(error)}`);
      return take([]);
    }
  }

  return () => {
    if (!latest || Math.abs(now().getTime() - triedAt) >= waitSeconds * 1000) {
      triedAt = now().getTime();
      latest = read();
    }
    return latest;
  };
}
