import type { Advice, Consultation } from '@evcek/core';
import { adviseByRules } from './advisers/builtIn/adviseByRules';
import { type AdviserEndpoint, askModel } from './advisers/model/askModel';

export interface Adviser {
  advise(consultation: Consultation): Promise<Advice>;
}

/** A chat-completions endpoint or, with none, the built-in adviser. */
export const createAdviser = (endpoint?: AdviserEndpoint): Adviser => ({
  advise: async consultation =>
    endpoint
      ? { text: await askModel(endpoint, consultation), builtIn: false }
      : { text: adviseByRules(consultation), builtIn: true },
});
