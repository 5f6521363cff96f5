import { type Consultation, FREE_DAILY_QUESTIONS, questionDayEnd, type User } from '@evcek/core';
import type { ServerContext } from './context';
import { Refusal } from './refusal';

export function createAssistantService({ store, now, adviser }: ServerContext) {
  /** Returns the way to give the question back, to the day that it was taken from. */
  async function takeFreeQuestion(userId: string) {
    const asked = now();
    const expiresAt = questionDayEnd(asked);
    const key = `question:${userId}:${expiresAt.getTime()}`;
    const allowance = { key, limit: FREE_DAILY_QUESTIONS, now: asked, expiresAt };
    if (!(await store.counters.take(allowance))) throw new Refusal('questionLimit');
    return () => store.counters.giveBack(key);
  }

  return {
    /** Counts before it asks, so that questions sent at once cannot pass the limit together. */
    async answer(user: User, consultation: Consultation) {
      const giveBack = user.isPremium ? undefined : await takeFreeQuestion(user.id);
      try {
        return await adviser.advise(consultation);
      } catch (cause) {
        await giveBack?.();
        throw new Refusal('assistantUnavailable', { cause });
      }
    },
  };
}

export type AssistantService = ReturnType<typeof createAssistantService>;
