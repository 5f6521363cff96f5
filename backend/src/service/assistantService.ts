import {
  type Advice,
  type Consultation,
  DAILY_MODEL_CALLS,
  FREE_DAILY_QUESTIONS,
  questionDayEnd,
  type User,
} from '@evcek/core';
import type { ServerContext } from './context';
import { Refusal } from './refusal';

const DAILY = {
  question: { limit: FREE_DAILY_QUESTIONS, refusal: 'questionLimit' },
  modelCall: { limit: DAILY_MODEL_CALLS, refusal: 'modelLimit' },
} as const;

export function createAssistantService({ store, now, adviser }: ServerContext) {
  /** Returns the way to give it back, to the day that it was taken from. */
  async function take(what: keyof typeof DAILY, user: User) {
    const { limit, refusal } = DAILY[what];
    const asked = now();
    const expiresAt = questionDayEnd(asked);
    const key = `${what}:${user.id}:${expiresAt.getTime()}`;
    if (!(await store.counters.take({ key, limit, now: asked, expiresAt })))
      throw new Refusal(refusal);
    return () => store.counters.giveBack(key);
  }

  return {
    /** Counts before it asks, so that questions sent at once cannot pass a limit together. */
    async answer(user: User, consultation: Consultation): Promise<Advice> {
      const model = consultation.consent === 'refused' ? undefined : adviser.model;
      if (model && consultation.consent === 'unasked') throw new Refusal('consentRequired');

      const giveBack = user.isPremium ? undefined : await take('question', user);
      try {
        if (model) await take('modelCall', user);
        const advice = await (model ?? adviser.builtIn)(consultation);
        if (advice.offers) await giveBack?.();
        return advice;
      } catch (cause) {
        await giveBack?.();
        throw cause instanceof Refusal ? cause : new Refusal('assistantUnavailable', { cause });
      }
    },
  };
}

export type AssistantService = ReturnType<typeof createAssistantService>;
