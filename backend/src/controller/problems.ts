import { PROBLEM_STATUS, type ProblemCode } from '@evcek/core';
import type { FastifyBaseLogger, FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { Refusal } from '../service/refusal';

function codeOf(error: FastifyError | Refusal): ProblemCode {
  if (error instanceof Refusal) return error.code;
  if (error.statusCode === PROBLEM_STATUS.tooLarge) return 'tooLarge';
  return error.statusCode && error.statusCode < 500 ? 'badRequest' : 'serverFault';
}

/** A driver's message can quote an address or an amount, so only its kind and place are logged. */
function traceOf(error: unknown): object | undefined {
  if (!(error instanceof Error)) return undefined;
  return {
    name: error.name,
    code: 'code' in error ? error.code : undefined,
    advice: error instanceof Refusal ? error.advice : undefined,
    at: error.stack?.match(/(?<=^ {4}at ).+/gm),
    cause: traceOf(error.cause),
  };
}

export const logFault = (
  log: FastifyBaseLogger,
  error: unknown,
  code: ProblemCode = 'serverFault'
) => log.error({ fault: traceOf(error) }, code);

/** The one error handler: whatever went wrong, the answer is `{code}` with that code's status. */
export function answerProblem(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply
) {
  const code = codeOf(error);
  const status = PROBLEM_STATUS[code];
  if (status >= 500) logFault(request.log, error, code);
  void reply.code(status).send({ code });
}
