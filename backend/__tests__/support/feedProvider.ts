import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

interface Answer {
  status?: number;
  headers?: Record<string, string>;
  body?: unknown;
}

/** A stand-in for providers on loopback. Each path answers what the test last set for it. */
export async function startFeedProvider() {
  const answers: Record<string, Answer> = {};
  const reads: string[] = [];
  const folder = await mkdtemp(path.join(tmpdir(), 'evcek-feeds-'));
  const server = createServer((request, response) => {
    const name = request.url!.slice(1);
    const { status = 200, headers, body = '' } = answers[name] ?? { status: 404 };
    reads.push(name);
    response.writeHead(status, headers).end(typeof body === 'string' ? body : JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    answers,
    readsOf: (name: string) => reads.filter(read => read === name).length,
    urlOf: (name: string) => `http://127.0.0.1:${(server.address() as AddressInfo).port}/${name}`,
    async fileWith(description: unknown) {
      const file = path.join(folder, 'feeds.json');
      await writeFile(file, JSON.stringify(description));
      return file;
    },
    async close() {
      server.close().closeAllConnections();
      await rm(folder, { recursive: true });
    },
  };
}

export type FeedProvider = Awaited<ReturnType<typeof startFeedProvider>>;
