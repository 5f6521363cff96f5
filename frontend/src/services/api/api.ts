import { problemSchema, type Route, type RouteAnswer, type RouteRequest } from '@evcek/core';
import axios, { type AxiosAdapter } from 'axios';
import { Problem } from '../problem';

const TIMEOUT_MS = 15_000;

interface ApiOptions {
  baseUrl: string;
  token?: string;
  /** Called when the server no longer knows the token. */
  onUnauthorised?: () => void;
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

/** The backend's routes. A call gives the route's checked answer, or throws a `Problem`. */
export function createApi({ baseUrl, token, onUnauthorised, adapter }: ApiOptions) {
  const http = axios.create({
    baseURL: baseUrl,
    adapter,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    validateStatus: null,
  });

  async function send({ method, path }: Route, parts: RequestParts) {
    const { params = {}, query, body, timeoutMs = TIMEOUT_MS, signal } = parts;
    const url = path.replace(/:(\w+)/g, (_, name: string) =>
      encodeURIComponent(params[name] ?? '')
    );
    // A POST always carries JSON: with no body, axios would call it a form on some platforms.
    const data = body ?? (method === 'POST' ? {} : undefined);
    try {
      return await http.request<unknown>({
        method,
        url,
        params: query,
        data,
        timeout: timeoutMs,
        signal,
      });
    } catch (cause) {
      throw new Problem('offline', { cause });
    }
  }

  return {
    async call<R extends Route>(route: R, request: RouteRequest<R> & CallOptions) {
      const { status, data } = await send(route, request as RequestParts);
      if (status >= 400) {
        const code = status === 401 ? 'unauthorised' : problemSchema.safeParse(data).data?.code;
        if (code === 'unauthorised') onUnauthorised?.();
        throw new Problem(code ?? 'badAnswer');
      }
      // A captive portal answers 200 with a page, which must never pass for success.
      const answer = route.answer?.safeParse(data);
      if (answer ? !answer.success : status !== 204) throw new Problem('badAnswer');
      return answer?.data as RouteAnswer<R>;
    },
  };
}

export type Api = ReturnType<typeof createApi>;
