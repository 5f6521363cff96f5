export * from './instalments';
export * from './status';
export * from './totals';
