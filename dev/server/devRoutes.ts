import { type Route, userSchema } from '@evcek/core';
import { z } from 'zod';
import { faultSchema } from './faults';

/** Routes that only the local server has. */
export const devRoutes = {
  premium: {
    method: 'POST',
    path: '/dev/premium',
    summary: "Switch the caller's own premium on or off",
    body: z.object({ active: z.boolean() }),
    answer: userSchema,
  },
  faults: {
    method: 'POST',
    path: '/dev/faults',
    summary: 'Make the server misbehave; an empty object mends it',
    open: true,
    body: faultSchema,
  },
} satisfies Record<string, Route>;
