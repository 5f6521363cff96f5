export * from './budgets';
export * from './goals';
