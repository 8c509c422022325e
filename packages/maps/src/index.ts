export type * from './osm/elements';
export * from './routing/router';
