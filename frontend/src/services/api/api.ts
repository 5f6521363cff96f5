import {
  accountRoutes,
  COMPRESSED_JSON,
  FORMAT,
  FORMAT_HEADER,
  problemSchema,
  type Route,
  type RouteAnswer,
  type RouteRequest,
} from '@evcek/core';
import axios, { type AxiosAdapter } from 'axios';
import { gzipSync, strToU8 } from 'fflate';
import { isProblem, Problem } from '../problem';

export const TIMEOUT_MS = 15_000;
/** A shorter body fits one packet as it is. */
const COMPRESS_FROM_LENGTH = 1024;
/** Rows are so alike that a small table packs them as well as a large one, and sooner. */
const QUICK_GZIP = { level: 1, mem: 4 } as const;

export type SessionEnd = 'unauthorised' | 'sessionLapsed' | 'accountDeleted';

interface ApiOptions {
  baseUrl: string;
  token?: string;
  /** Whose token it is, so that a deleted account can be told from an ended session. */
  userId?: string;
  /** Called when the server no longer takes the token. */
  onUnauthorised?: (cause: SessionEnd) => void;
  /** Replaces the transport. */
  adapter?: AxiosAdapter;
}

interface CallOptions {
  timeoutMs?: number;
  signal?: AbortSignal;
}

interface RequestParts extends CallOptions {
  params?: Record<string, string>;
  query?: unknown;
  body?: unknown;
}

function encodeBody({ method, compressed }: Route, body: unknown) {
  // A POST always carries JSON: with no body, axios would call it a form on some platforms.
  if (body === undefined && method !== 'POST') return {};
  const json = JSON.stringify(body ?? {});
  return compressed && json.length >= COMPRESS_FROM_LENGTH
    ? { data: gzipSync(strToU8(json), QUICK_GZIP), headers: { 'Content-Type': COMPRESSED_JSON } }
    : { data: json, headers: { 'Content-Type': 'application/json' } };
}

/** The backend's routes. A call gives the route's checked answer, or throws a `Problem`. */
export function createApi({ baseUrl, token, userId, onUnauthorised, adapter }: ApiOptions) {
  const http = axios.create({
    baseURL: baseUrl,
    adapter,
    headers: { [FORMAT_HEADER]: FORMAT, ...(token && { Authorization: `Bearer ${token}` }) },
    validateStatus: null,
  });

  async function send(route: Route, parts: RequestParts) {
    const { params = {}, query, body, timeoutMs = TIMEOUT_MS, signal } = parts;
    const url = route.path.replace(/:(\w+)/g, (_, name: string) =>
      encodeURIComponent(params[name] ?? '')
    );
    const request = { method: route.method, url, params: query, ...encodeBody(route, body) };
    try {
      return await http.request<unknown>({ ...request, timeout: timeoutMs, signal });
    } catch (cause) {
      throw new Problem('offline', { cause });
    }
  }

  async function wasDeleted(id: string): Promise<boolean> {
    try {
      return (await call(accountRoutes.readDeletion, { params: { id } })).deleted;
    } catch (error) {
      // A format 1 server has no such route.
      if (isProblem(error, 'notFound')) return false;
      throw error;
    }
  }

  async function endSession(lapsed: boolean): Promise<never> {
    let cause: SessionEnd = lapsed ? 'sessionLapsed' : 'unauthorised';
    if (userId && (await wasDeleted(userId))) cause = 'accountDeleted';
    onUnauthorised?.(cause);
    throw new Problem(cause);
  }

  async function call<R extends Route>(route: R, request: RouteRequest<R> & CallOptions) {
    const { status, data } = await send(route, request as RequestParts);
    if (status >= 400) {
      const code = problemSchema.safeParse(data).data?.code;
      if (status === 401 && !route.open) await endSession(code === 'sessionLapsed');
      throw new Problem(code ?? 'badAnswer');
    }
    // A captive portal answers 200 with a page, which must never pass for success.
    const answer = route.answer?.safeParse(data);
    if (answer ? !answer.success : status !== 204) throw new Problem('badAnswer');
    return answer?.data as RouteAnswer<R>;
  }

  return { call };
}

export type Api = ReturnType<typeof createApi>;
