import type { Advice, Consultation } from '@evcek/core';
import { adviseByRules } from './advisers/builtIn/adviseByRules';
import { type AdviserEndpoint, askModel } from './advisers/model/askModel';

export interface Adviser {
  builtIn: (consultation: Consultation) => Advice;
  /** Set when the operator has named a chat-completions endpoint. */
  model?: (consultation: Consultation) => Promise<Advice>;
}

export const createAdviser = (endpoint?: AdviserEndpoint): Adviser => ({
  builtIn: adviseByRules,
  model: endpoint && (consultation => askModel(endpoint, consultation)),
});
