/** Left out of core's own index, so that the app can load it on demand. */
export * from './read/readStatement';
export { holdsTransaction } from './read/tables';
export * from './read/types';
export * from './steps';
export { cardDigitsOf, PURCHASE_DAYS } from './match/cardPayments';
export { daysAround, DUE_DAYS, TYPED_DAYS } from './match/days';
export { accountKeyOf, lineIdOf, withKeys } from './match/identity';
export { wholePriceOf } from './match/instalments';
export * from './match/planImport';
export * from './match/rows';
export * from './match/types';
