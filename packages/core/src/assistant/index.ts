export type * from './provider';
export * from './nearby';
export type * from './intent';
export * from './parse/parseIntent';
