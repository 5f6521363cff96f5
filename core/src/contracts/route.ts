import type { z } from 'zod';

/**
 * The content type of gzipped JSON. `Content-Encoding` would not do: React Native on Android drops
 * that header from a binary body.
 */
export const COMPRESSED_JSON = 'application/gzip';

/** One API route. The server registers it and the app calls it from this one description. */
export interface Route {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  /** Path parameters are written `:name`. */
  path: string;
  summary: string;
  /** Set on the routes that need no session. */
  open?: true;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The most that the body may hold, where that is below the server's own limit. */
  maxBodyBytes?: number;
  /** The app sends a long body as `COMPRESSED_JSON`. */
  compressed?: true;
  /** With none, the route answers 204. */
  answer?: z.ZodType;
}

type RequestPart = 'params' | 'query' | 'body';

/** What a caller sends: only the parts that the route declares. */
export type RouteRequest<R extends Route> = { [P in RequestPart & keyof R]: z.input<R[P]> };
export type RouteAnswer<R extends Route> = R extends { answer: infer A } ? z.output<A> : undefined;
