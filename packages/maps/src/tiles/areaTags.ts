/** Which areas are drawn flat on the ground. Each shows from the zoom at which it can be seen. */
import type { Tags } from '../osm/elements';
import { zoomToSpan } from './plane';
import type { Drawing, LandKind } from './schema';
import { tagTable } from './tagTable';

const MIN_AREA_SIDE_PX = 3;

export const groundKindOf = tagTable<LandKind | 'water' | 'decks'>({
  water: { natural: 'water', waterway: 'riverbank dock', landuse: 'reservoir' },
  decks: { man_made: 'pier breakwater groyne bridge' },
  park: {
    leisure: 'park garden golf_course common dog_park recreation_ground',
    landuse: 'recreation_ground village_green cemetery',
    amenity: 'grave_yard',
    tourism: 'zoo',
  },
  pitch: { leisure: 'pitch playground stadium' },
  wood: { natural: 'wood', landuse: 'forest' },
  grass: {
    natural: 'grassland heath scrub wetland fell',
    landuse: 'grass meadow orchard vineyard allotments',
  },
  sand: { natural: 'beach sand shingle' },
  rock: { natural: 'bare_rock scree', landuse: 'quarry' },
  ice: { natural: 'glacier' },
  campus: { amenity: 'hospital school college university' },
  industry: { landuse: 'industrial railway port', aeroway: 'aerodrome apron', amenity: 'parking' },
  town: { landuse: 'residential commercial retail' },
});

/** `sideUnits` is the side of a square of the same area. */
export function groundDrawing(tags: Tags, sideUnits: number): Drawing | undefined {
  const kind = groundKindOf(tags);
  if (!kind || isUnderground(tags)) return undefined;
  const minZoom = zoomToSpan(sideUnits, MIN_AREA_SIDE_PX);
  return kind === 'water' || kind === 'decks'
    ? { layer: kind, minZoom, properties: {} }
    : { layer: 'land', minZoom, properties: { kind } };
}

export const isUnderground = ({ location, parking, tunnel }: Tags): boolean =>
  location === 'underground' || parking === 'underground' || tunnel === 'culvert';
