import { z } from 'zod';

/** Every refusal the server can send, with its HTTP status. The app words each code. */
export const PROBLEM_STATUS = {
  badRequest: 400,
  wrongCode: 400,
  unauthorised: 401,
  sessionLapsed: 401,
  premiumRequired: 402,
  receiptRefused: 402,
  forbidden: 403,
  notFound: 404,
  inviteUnknown: 404,
  noHousehold: 404,
  alreadyInHousehold: 409,
  householdHasMembers: 409,
  householdChanged: 409,
  householdFull: 409,
  accountFull: 409,
  receiptUsed: 409,
  codeExpired: 410,
  inviteExpired: 410,
  tooLarge: 413,
  addressRefused: 422,
  updateRequired: 426,
  serverOutdated: 426,
  consentRequired: 428,
  tooManyCodes: 429,
  tooManyTries: 429,
  questionLimit: 429,
  modelLimit: 429,
  serverFault: 500,
  serverPaused: 503,
  mailUnavailable: 503,
  assistantUnavailable: 503,
} as const;
export type ProblemCode = keyof typeof PROBLEM_STATUS;

export const problemSchema = z.object({
  code: z.enum(Object.keys(PROBLEM_STATUS) as ProblemCode[]),
});
