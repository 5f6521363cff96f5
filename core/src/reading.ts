/** What a parser makes of typed text: a value, or the code of what is wrong with it. */
export type Reading<Value, Problem extends string> =
  { value: Value; problem?: undefined } | { value?: undefined; problem: Problem };
