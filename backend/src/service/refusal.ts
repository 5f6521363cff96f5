import type { ProblemCode } from '@evcek/core';

/** Ends a request with one of the API's stable codes. */
export class Refusal extends Error {
  constructor(
    readonly code: ProblemCode,
    options?: ErrorOptions
  ) {
    super(code, options);
  }
}
