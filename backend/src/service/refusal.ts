import type { ProblemCode } from '@evcek/core';

/** Ends a request with one of the API's stable codes. */
export class Refusal extends Error {
  /** What the operator should do, for the log. */
  readonly advice?: string;

  constructor(
    readonly code: ProblemCode,
    options?: ErrorOptions & { advice?: string }
  ) {
    super(code, options);
    this.advice = options?.advice;
  }
}
