import { readFile } from 'node:fs/promises';
import { z } from 'zod';

/** An outside source that the operator has described. */
export interface Feed<Item> {
  /** For the log. An address can hold a key, so it is never logged. */
  name: string;
  cacheSeconds: number;
  /** Every usable item that the feed has now. */
  read(now: Date): Promise<Item[]>;
}

/** The provider wants fewer requests, and may have said for how long. */
export class SlowDown extends Error {
  constructor(
    message: string,
    readonly seconds?: number
  ) {
    super(message);
  }
}

export const requestSchema = z.strictObject({
  url: z
    .url({ protocol: /^https?$/ })
    .refine(url => !/^[^/]*\/\/[^/?#]*@/.test(url), 'Put credentials in "headers"'),
  headers: z.record(z.string(), z.string()).default({}),
  /** The app waits 15 seconds for the server, which must have time left to send its cache. */
  timeoutSeconds: z.number().positive().max(10).default(5),
});

/** `Retry-After` holds either seconds or a date. */
function secondsToWait(retryAfter: string, now: Date) {
  const seconds = /^\d+$/.test(retryAfter)
    ? Number(retryAfter)
    : (Date.parse(retryAfter) - now.getTime()) / 1000;
  return seconds > 0 ? seconds : undefined;
}

export interface FeedAnswer {
  body: string;
  /** By its `Last-Modified`, or else now. */
  writtenAt: Date;
}

export async function fetchFeed(
  { url, headers, timeoutSeconds }: z.output<typeof requestSchema>,
  now: Date
): Promise<FeedAnswer> {
  const signal = AbortSignal.timeout(Math.ceil(timeoutSeconds * 1000));
  const response = await fetch(url, { headers, signal });
  const body = await response.text();
  const modifiedAt = new Date(response.headers.get('last-modified') ?? now);
  if (response.ok) return { body, writtenAt: modifiedAt < now ? modifiedAt : now };

  const message = `It answered with status ${response.status}.`;
  const seconds = secondsToWait(response.headers.get('retry-after') ?? '', now);
  throw response.status === 429 || seconds ? new SlowDown(message, seconds) : new Error(message);
}

/** Reads the JSON file that a setting names, or says what is wrong with it. */
export async function readDescription<Shape>(
  setting: string,
  file: string,
  schema: z.ZodType<Shape>
) {
  try {
    return schema.parse(JSON.parse(new TextDecoder().decode(await readFile(file))));
  } catch (cause) {
    const reason = cause instanceof z.ZodError ? z.prettifyError(cause) : String(cause);
    throw new Error(`${setting} (${file}) cannot be used:\n${reason}`, { cause });
  }
}
