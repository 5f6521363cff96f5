export * from './allowance';
export * from './usualSpending';
