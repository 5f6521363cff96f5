/** Each route's address in the web build. */
export type Paths<Params> = Record<keyof Params, string>;
