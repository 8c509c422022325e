export type * from './osm/elements';
export * from './routing/router';
export { RegionError, type Extract, type OsmVisitor } from './osm/extract';
export { importRegion, type ImportProgress } from './region/importRegion';
export { readManifest, type Manifest } from './region/manifest';
export { listedCategoriesOf, listedFilterOf, type ListedPlace } from './search/listed';
export { openPlaces, type FoundPlace, type Places } from './search/places';
