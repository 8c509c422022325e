/** Which nodes and areas get a label: settlements, parks and waters, places to stop, exits and doors. */
import { MAX_TILE_ZOOM } from '@driver-alert/contract';
import { firstOf } from '../graph/tags/signs';
import type { Tags } from '../osm/elements';
import { zoomToSpan } from './plane';
import type { Drawing, SettlementKind } from './schema';
import { tagTable } from './tagTable';

const settlementKindOf = tagTable<SettlementKind>({
  city: { place: 'city' },
  town: { place: 'town' },
  village: { place: 'village' },
  district: { place: 'borough suburb quarter neighbourhood hamlet' },
});
const SETTLEMENT_ZOOMS: Record<SettlementKind, number> = {
  city: 3,
  town: 7,
  village: 10,
  district: 11,
};

const natureKindOf = tagTable({
  water: { natural: 'water bay', landuse: 'reservoir' },
  park: { leisure: 'park golf_course nature_reserve', landuse: 'cemetery', natural: 'beach' },
});
const MIN_NAMED_AREA_SIDE_PX = 50;

const EXIT_ZOOM = 13;

const poiKindOf = tagTable({
  fuel: { amenity: 'fuel' },
  charger: { amenity: 'charging_station' },
  parking: { amenity: 'parking' },
  hospital: { amenity: 'hospital' },
  airport: { aeroway: 'aerodrome' },
  station: { railway: 'station' },
  school: { amenity: 'school college university' },
  landmark: { amenity: 'townhall theatre library courthouse', tourism: 'museum attraction' },
  restaurant: { amenity: 'restaurant fast_food food_court' },
  cafe: { amenity: 'cafe ice_cream' },
  bar: { amenity: 'bar pub' },
  pharmacy: { amenity: 'pharmacy' },
  hotel: { tourism: 'hotel motel' },
  grocery: { shop: 'supermarket convenience' },
  garage: { shop: 'car_repair tyres' },
  shop: { shop: '*' },
});
export type PoiKind = NonNullable<ReturnType<typeof poiKindOf>>;

/** `sideUnits` is the side of a square of the same area, and 0 for a node. */
export function labelDrawing(tags: Tags, sideUnits: number): Drawing | undefined {
  if (tags.highway === 'motorway_junction' && tags.ref) {
    return { layer: 'exits', minZoom: EXIT_ZOOM, properties: { ref: firstOf(tags.ref) } };
  }
  const name = tags.name ?? tags.brand;
  const poi = poiKindOf(tags);
  if (poi && (name || poi === 'fuel' || poi === 'charger')) {
    return { layer: 'pois', minZoom: MAX_TILE_ZOOM, properties: { kind: poi, name } };
  }
  // A settlement's outline would repeat the name on its node.
  const settlement = name && sideUnits === 0 && settlementKindOf(tags);
  if (settlement) {
    const minZoom = SETTLEMENT_ZOOMS[settlement];
    const size = Math.round(Math.log10(Math.max(1, Number(tags.population) || 1)));
    return {
      layer: 'names',
      minZoom,
      properties: { kind: settlement, name, rank: 10 * minZoom - size },
    };
  }
  const nature = name && natureKindOf(tags);
  if (nature) {
    const minZoom = Math.min(MAX_TILE_ZOOM + 2, zoomToSpan(sideUnits, MIN_NAMED_AREA_SIDE_PX));
    return { layer: 'names', minZoom, properties: { kind: nature, name, rank: minZoom } };
  }
  const number = tags['addr:housenumber'];
  return number
    ? { layer: 'addresses', minZoom: MAX_TILE_ZOOM, properties: { number } }
    : undefined;
}
