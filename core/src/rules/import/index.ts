/** Left out of core's own index, so that the app can load it on demand. */
export * from './read/readStatement';
export { holdsTransaction } from './read/tables';
export * from './read/types';
export * from './steps';
