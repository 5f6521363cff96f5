export * from './account';
export * from './assistant';
export * from './household';
export * from './problems';
export * from './rates';
export * from './route';
export * from './sync';
