export type * from './osm/elements';
