export { cellsOf, differingCells, looksSame, SCOPE_CELL, withCells } from './cells';
export { type Base, NO_BASE } from './claims';
export { isSameContent, mergeVersions, successorOf, versionOf } from './merge';
export * from './moves';
export * from './patch';
export * from './reconcile';
export * from './stamps';
export * from './upgrade';
