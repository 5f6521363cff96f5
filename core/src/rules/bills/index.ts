export * from './bill';
export * from './changes';
export * from './occurrences';
