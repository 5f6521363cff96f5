import type { Reading } from '@evcek/core';
import type { z } from 'zod';

/**
 * For a field whose reading depends on another field. It gives the value, or else puts the problem
 * on the field as the message `<words>.<problem>`.
 */
export function readField<Value>(
  context: z.RefinementCtx,
  name: string,
  { value, problem }: Reading<Value, string>,
  words = 'decimalProblems'
) {
  if (problem) context.addIssue({ code: 'custom', path: [name], message: `${words}.${problem}` });
  return value;
}
