import type { ProblemCode } from '@evcek/core';
import type { ServerContext } from './context';
import { Refusal } from './refusal';
import { hashOf } from './secrets';
import { addMinutes } from './time';

const WINDOW_MINUTES = 15;

/** Mobile carriers put many people behind one IP address, so the limits on that are generous. */
const LIMITS = {
  askCode: { perPerson: 5, perIp: 1000, refusal: 'tooManyCodes' },
  tryCode: { perPerson: 30, perIp: 5000, refusal: 'tooManyTries' },
  tryInvite: { perPerson: 10, perIp: 1000, refusal: 'tooManyTries' },
} satisfies Record<string, { perPerson: number; perIp: number; refusal: ProblemCode }>;

/** Counts one use of an action, or refuses it. `person` is an e-mail address or a user's id. */
export async function throttle(
  { store, now }: ServerContext,
  action: keyof typeof LIMITS,
  { person, ip }: { person: string; ip: string }
) {
  const { perPerson, perIp, refusal } = LIMITS[action];
  const take = (subject: string, limit: number) =>
    store.counters.take({
      key: `${action}:${hashOf(subject)}`,
      limit,
      now: now(),
      expiresAt: addMinutes(now(), WINDOW_MINUTES),
    });
  if (!(await take(ip, perIp)) || !(await take(person, perPerson))) throw new Refusal(refusal);
}
