export type * from './fix';
