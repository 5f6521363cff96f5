import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import fastifyProxy from '@fastify/http-proxy';
import fastifyStatic from '@fastify/static';
import fastify from 'fastify';

const ROOT = join(__dirname, '../..');
/** The build's API is on its own origin, so one export serves servers on any port. */
const API_PREFIX = '/api';

const LOCAL_WEB_BUILD = join(ROOT, 'frontend/.expo/local-web');

/** Exports the web app as a release would be, but with the local ports. */
export function exportLocalWeb() {
  execFileSync(
    process.execPath,
    ['scripts/expo.mjs', 'export', '-p', 'web', '--output-dir', LOCAL_WEB_BUILD],
    {
      cwd: ROOT,
      env: { ...process.env, EVCEK_PORTS: 'local', EXPO_PUBLIC_API_URL: API_PREFIX },
      stdio: ['ignore', 'ignore', 'inherit'],
    }
  );
}

/** Serves a web export on loopback, in front of the API at `apiUrl`. */
export async function serveWeb(apiUrl: string, root = LOCAL_WEB_BUILD) {
  const server = fastify({ forceCloseConnections: true });
  await server.register(fastifyStatic, { root });
  await server.register(fastifyProxy, { upstream: apiUrl, prefix: API_PREFIX, retryMethods: [] });
  server.setNotFoundHandler((_, reply) => reply.sendFile('index.html'));
  return { url: await server.listen({ host: '127.0.0.1', port: 0 }), close: () => server.close() };
}
