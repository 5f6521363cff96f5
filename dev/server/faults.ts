import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';

export const faultSchema = z.object({
  /** Only paths that start with this are hit. */
  path: z.string().optional(),
  delayMs: z.int().min(0).max(600_000).optional(),
  /**
   * - `error`: a 500, with nothing done.
   * - `html`: a 200 with a web page, as from a captive portal.
   * - `lostRequest`: the connection drops before the work.
   * - `lostAnswer`: the connection drops after the work.
   */
  answer: z.enum(['error', 'html', 'lostRequest', 'lostAnswer']).optional(),
});
type Fault = z.infer<typeof faultSchema>;

/**
 * Switches that make the server misbehave. The `/dev/` routes are never hit. A switch ends the
 * pulls that are waiting, so that open phones meet it at once.
 */
export function addFaults(app: FastifyInstance, endWaits: () => void) {
  let current: Fault = {};
  const faultFor = ({ url, method }: FastifyRequest) =>
    method !== 'OPTIONS' && !url.startsWith('/dev/') && url.startsWith(current.path ?? '/')
      ? current
      : {};

  app.addHook('onRequest', async (request, reply) => {
    const { delayMs, answer } = faultFor(request);
    if (delayMs) await sleep(delayMs, undefined, { ref: false });
    if (answer === 'error') return reply.code(500).send({ code: 'serverFault' });
    if (answer === 'html') return reply.type('text/html').send('<h1>Wi-Fi sign-in</h1>');
    if (answer === 'lostRequest') reply.hijack().raw.destroy();
  });

  app.addHook('onSend', (request, _reply, _payload, done) => {
    if (faultFor(request).answer === 'lostAnswer') request.socket.destroy();
    done();
  });

  return {
    set(fault: Fault) {
      current = fault;
      endWaits();
    },
    clear() {
      current = {};
    },
  };
}
