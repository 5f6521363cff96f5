export * from './aliases';
export * from './maskAmounts';
export * from './mentions';
export * from './questionDay';
