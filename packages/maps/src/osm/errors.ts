/** A fault in what the host gave, worded for them in one line. */
export class RegionError extends Error {
  override name = 'RegionError';
}

export const notAnExtract = (label: string): RegionError =>
  new RegionError(`${label} is not an OpenStreetMap extract (.osm.pbf, or .osm in UTF-8).`);

export const damaged = (label: string, where = ''): RegionError =>
  new RegionError(`${label} is cut off or damaged${where && ` at ${where}`}.`);

const MEGABYTE = 1e6;

/** The largest region: a big city with its surroundings, or a small country. */
export const MAX_NODES = 20_000_000;
export const MAX_PBF_BYTES = 150 * MEGABYTE;
export const MAX_XML_BYTES = 3000 * MEGABYTE;

export const tooLarge = (label: string): RegionError =>
  new RegionError(
    `${label} is larger than a region can be (${MAX_PBF_BYTES / MEGABYTE} MB of .osm.pbf, ` +
      `${MAX_XML_BYTES / MEGABYTE} MB of .osm or ${MAX_NODES / 1e6} million nodes). ` +
      'Cut your area out of it with "osmium extract".',
  );
