export * from './parseAmount';
export * from './sum';
export * from './write';
