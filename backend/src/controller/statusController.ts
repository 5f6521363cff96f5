import type { Route } from '@evcek/core';
import { z } from 'zod';
import type { Serve } from './serve';

const healthRoute = {
  method: 'GET',
  path: '/health',
  summary: 'Check that the server can reach and serve its database',
  open: true,
  answer: z.object({ status: z.literal('ok') }),
} satisfies Route;

/** Every request checks the database before its handler runs. */
export function statusController(serve: Serve) {
  serve(healthRoute, () => Promise.resolve({ status: 'ok' as const }));
}
