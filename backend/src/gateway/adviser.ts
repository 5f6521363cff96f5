export type Adviser = object;

export interface AdviserEndpoint {
  url: string;
  model: string;
  key?: string;
}

/** A chat-completions endpoint or, with none, the built-in adviser. */
export function createAdviser(_endpoint?: AdviserEndpoint): Adviser {
  return {};
}
