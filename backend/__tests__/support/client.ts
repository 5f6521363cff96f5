import { randomUUID } from 'node:crypto';
import {
  FORMAT,
  FORMAT_HEADER,
  type PushResult,
  type SyncPage,
  type SyncRow,
  type User,
} from '@evcek/core';

export const inFormat = (format: unknown) => ({ [FORMAT_HEADER]: String(format) });

/** Plain HTTP, so that tests see statuses and can send what the app never would. */
export function clientOf(url: string, token?: string, headers: object = inFormat(FORMAT)) {
  return async (request: string, body?: unknown) => {
    const [method, path] = request.split(' ');
    const response = await fetch(url + path, {
      method,
      body: JSON.stringify(body),
      headers: {
        ...headers,
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
      },
    });
    const text = await response.text();
    return { status: response.status, body: text ? JSON.parse(text) : undefined };
  };
}

export const refusal = (status: number, code: string) => ({ status, body: { code } });

export const newAddress = (role: string) => `${role}-${randomUUID().slice(0, 8)}@example.com`;

export function personOf(
  url: string,
  { token, user }: { token: string; user: User },
  headers?: object
) {
  const call = clientOf(url, token, headers);
  const pull = async (since = ''): Promise<SyncPage> =>
    (await call(`GET /sync/pull?since=${since}`)).body;
  const results = async (...rows: unknown[]): Promise<PushResult[]> =>
    (await call('POST /sync/push', { rows })).body.results;

  return {
    ...user,
    session: { token, user },
    call,
    pull,
    /** A pull that waits for news. */
    awaitNews: (since: string, seconds = 50) =>
      call(`GET /sync/pull?since=${since}&wait=${seconds}`),
    results,
    push: async (...rows: unknown[]) => (await results(...rows)).map(result => result.status),
    me: async (): Promise<User> => (await call('GET /me')).body,
    /** All that the person can read, tombstones included. */
    async rows() {
      const rows: SyncRow[] = [];
      for (let page = await pull(); ; page = await pull(page.cursor)) {
        rows.push(...page.rows);
        if (!page.more) return rows;
      }
    },
  };
}
export type Person = ReturnType<typeof personOf>;

export async function signInAt(url: string, email: string, lastCode: (email: string) => string) {
  const call = clientOf(url);
  await call('POST /auth/code', { email });
  const identity = await call('POST /auth/verify', { email, code: lastCode(email) });
  return personOf(url, (await call('POST /auth/session', identity.body)).body);
}
