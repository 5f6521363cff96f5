export * from './earnings';
export * from './lease';
export * from './priceIndex';
export * from './realGain';
export * from './tufe';
