export * from './days';
export * from './parseDay';
export * from './periods';
