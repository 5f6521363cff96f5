export * from './cycles';
export * from './statements';
