export type PriceFeeds = object;

/** The feeds that the operator's file describes. With no file there are no prices. */
export function loadPriceFeeds(_file: string | undefined): Promise<PriceFeeds> {
  return Promise.resolve({});
}
