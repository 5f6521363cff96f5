import type { Route } from '@evcek/core';
import { z } from 'zod';
import type { Serve } from './serve';

const healthRoute = {
  method: 'GET',
  path: '/health',
  summary: 'Check that the server can reach its database',
  open: true,
  answer: z.object({ status: z.literal('ok') }),
} satisfies Route;

export function statusController(serve: Serve, pingDatabase: () => Promise<unknown>) {
  serve(healthRoute, async () => {
    await pingDatabase();
    return { status: 'ok' as const };
  });
}
