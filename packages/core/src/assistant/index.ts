export * from './dialogue';
export type * from './intent';
export * from './nearby';
export * from './parse/parseIntent';
export { onlyPlaceNamed } from './pickByName';
export type * from './provider';
export * from './replies';
