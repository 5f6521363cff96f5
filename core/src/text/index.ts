export * from './codes';
export * from './fold';
export * from './order';
