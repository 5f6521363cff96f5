function explain(error: unknown): string {
  if (error instanceof AggregateError) return error.errors.map(explain).join('\n');
  if (!(error instanceof Error)) return String(error);
  return error.cause ? `${error.message}\n${explain(error.cause)}` : error.message;
}

/** Ends a command with what went wrong, and why, in place of a stack trace. */
export function exitWith(error: unknown): never {
  console.error(explain(error));
  process.exit(1);
}
