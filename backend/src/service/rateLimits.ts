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

/**
 * Counts one use of an action, or refuses it. `person` is an e-mail address or a user's id.
 * Returns the way to give the use back.
 */
export async function throttle(
  { store: { counters }, now }: ServerContext,
  action: keyof typeof LIMITS,
  { person, ip }: { person: string; ip: string | undefined }
) {
  const { perPerson, perIp, refusal } = LIMITS[action];
  const taken: string[] = [];

  async function take(subject: string, limit: number) {
    const key = `${action}:${hashOf(subject)}`;
    const expiresAt = addMinutes(now(), WINDOW_MINUTES);
    if (!(await counters.take({ key, limit, now: now(), expiresAt }))) throw new Refusal(refusal);
    taken.push(key);
  }

  if (ip) await take(ip, perIp);
  await take(person, perPerson);
  return () => Promise.all(taken.map(key => counters.giveBack(key)));
}
