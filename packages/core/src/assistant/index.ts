export type * from './provider';
export * from './nearby';
