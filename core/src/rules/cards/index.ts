export * from './cycles';
export * from './fromReminder';
export * from './statements';
