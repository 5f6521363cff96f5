export * from './categories';
export * from './foreign';
export * from './instalments';
export * from './status';
export * from './totals';
