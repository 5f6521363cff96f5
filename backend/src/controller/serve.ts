import { problemSchema, type Route } from '@evcek/core';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Caller } from '../service/context';

/** The parts that the route declares, already checked, and the caller unless it is open. */
type Checked<R extends Route> = {
  [Part in ('params' | 'query' | 'body') & keyof R]: z.output<R[Part]>;
} & (R extends { open: true } ? { ip: string } : { ip: string; caller: Caller });

type Handler<R extends Route> = (
  request: Checked<R>
) => R extends { answer: infer Answer } ? Promise<z.output<Answer>> : Promise<unknown>;

export type Serve = <R extends Route>(route: R, handler: Handler<R>) => void;

/** Makes the function that registers a route from its description in the API's contracts. */
export function createServe(app: FastifyInstance, identify: (token: string) => Promise<Caller>) {
  app.decorateRequest('caller', null);

  async function requireSession(request: FastifyRequest) {
    const token = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
    request.setDecorator('caller', await identify(token));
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
        ...(params && { params }),
        ...(query && { querystring: query }),
        ...(body && { body }),
        response: {
          ...(answer ? { 200: answer } : { 204: z.undefined() }),
          default: problemSchema,
        },
      },
      onRequest: open ? [] : [requireSession],
      async handler(request, reply) {
        const result = await handler(request as unknown as Checked<typeof route>);
        return reply.code(answer ? 200 : 204).send(result);
      },
    });
  };
  return serve;
}
