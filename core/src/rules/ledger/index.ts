export * from './instalments';
export * from './recurring';
export * from './status';
export * from './totals';
