export * from './bill';
export * from './changes';
export * from './occurrences';
export * from './recurring';
