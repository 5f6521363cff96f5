export * from './history';
export * from './netWorth';
export * from './parse';
export * from './position';
export * from './property';
export * from './propertyPast';
export * from './snapshot';
