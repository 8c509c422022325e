export * from './kinds';
export * from './life';
export * from './merging';
export * from './reporting';
