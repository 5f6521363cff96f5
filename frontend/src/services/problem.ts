import type { problems } from '../i18n/tr/problems';

/** A failure with a cause that the app can put in words: a refusal by the server, or its own. */
export class Problem extends Error {
  constructor(
    readonly code: keyof typeof problems,
    options?: ErrorOptions
  ) {
    super(code, options);
  }
}

export const isProblem = (error: unknown, ...codes: Problem['code'][]): error is Problem =>
  error instanceof Problem && codes.includes(error.code);
