export type * from './map/types';
export type * from './types';
