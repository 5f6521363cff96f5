import { FORMAT, FORMAT_HEADER, problemSchema, type Route } from '@evcek/core';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { isPrivateAddress } from '../config/networks';
import type { Caller } from '../service/context';
import { Refusal } from '../service/refusal';

/** The parts that the route declares, already checked, and the caller unless it is open. */
type Checked<R extends Route> = {
  [Part in ('params' | 'query' | 'body') & keyof R]: z.output<R[Part]>;
} & (R extends { open: true } ? unknown : { caller: Caller }) & {
    ip: string | undefined;
    /** Aborts when the caller hangs up. */
    signal: AbortSignal;
  };

type Handler<R extends Route> = (
  request: Checked<R>
) => R extends { answer: infer Answer } ? Promise<z.output<Answer>> : Promise<unknown>;

export type Serve = <R extends Route>(route: R, handler: Handler<R>) => void;

/** Both refuse while the database must not be served. */
interface Guards {
  checkDatabase: () => Promise<void>;
  identify: (token: string) => Promise<Omit<Caller, 'format'>>;
}

const headers = z.looseObject({
  [FORMAT_HEADER]: z.string().describe("The caller's format. Without it, 1.").optional(),
});

/** Read before the body, which a later format may shape differently. */
function formatOf(request: FastifyRequest) {
  const format = Number(request.headers[FORMAT_HEADER] ?? 1);
  if (!Number.isInteger(format) || format < 1) throw new Refusal('badRequest');
  if (format > FORMAT) throw new Refusal('serverOutdated');
  return format;
}

/**
 * None unless a trusted proxy has passed on a public one. Apps reach the server only through a proxy
 * that adds TLS, and a proxy's own address would stand for everyone.
 */
const callerAddress = ({ ip, socket }: FastifyRequest) =>
  ip === socket.remoteAddress || isPrivateAddress(ip) ? undefined : ip;

/** Makes the function that registers a route from its description in the API's contracts. */
export function createServe(app: FastifyInstance, { checkDatabase, identify }: Guards) {
  app.decorateRequest('caller', null);

  async function admit(request: FastifyRequest, { open }: Route) {
    const format = formatOf(request);
    if (open) return checkDatabase();
    const token = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
    request.setDecorator('caller', { ...(await identify(token)), format });
  }

  const serve: Serve = (route, handler) => {
    const { method, path, summary, open, params, query, body, answer } = route;
    app.route({
      method,
      url: path,
      bodyLimit: route.maxBodyBytes,
      schema: {
        summary,
        security: open ? [] : [{ session: [] }],
        headers,
        ...(params && { params }),
        ...(query && { querystring: query }),
        ...(body && { body }),
        response: {
          ...(answer ? { 200: answer } : { 204: z.undefined() }),
          default: problemSchema,
        },
      },
      onRequest: request => admit(request, route),
      async handler(request, reply) {
        const result = await handler({
          params: request.params,
          query: request.query,
          body: request.body,
          caller: request.getDecorator('caller'),
          get ip() {
            return callerAddress(request);
          },
          get signal() {
            return request.signal;
          },
        } as unknown as Checked<typeof route>);
        return reply.code(answer ? 200 : 204).send(result);
      },
    });
  };
  return serve;
}
