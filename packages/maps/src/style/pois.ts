import { MAP_LAYERS } from '@driver-alert/contract';
import type { PoiKind } from '../tiles/labelTags';

const PUBLIC = 'poi-public';
const { food, businesses } = MAP_LAYERS;

/** From the first to give way to the last. */
export const POI_LAYERS = [businesses, food, PUBLIC];

/** Muted, so that no place on the map is taken for a hazard or a listed business. */
const [BLUE, GREEN, ROSE, TAN, GREY] = ['#6F93C0', '#6BA287', '#C9868C', '#C49A72', '#8E96A6'];

/** In order of their worth to a driver. `icon` names one of Tabler's. */
export const POI_LOOKS: Record<
  PoiKind,
  { layer: string; minZoom: number; icon: string; color: string }
> = {
  airport: { layer: PUBLIC, minZoom: 14, icon: 'plane', color: BLUE },
  hospital: { layer: PUBLIC, minZoom: 14, icon: 'letter-h', color: ROSE },
  fuel: { layer: PUBLIC, minZoom: 14, icon: 'gas-station', color: BLUE },
  station: { layer: PUBLIC, minZoom: 15, icon: 'train', color: BLUE },
  charger: { layer: PUBLIC, minZoom: 15, icon: 'bolt', color: GREEN },
  landmark: { layer: PUBLIC, minZoom: 15, icon: 'building-bank', color: GREY },
  parking: { layer: PUBLIC, minZoom: 16, icon: 'letter-p', color: BLUE },
  school: { layer: PUBLIC, minZoom: 16, icon: 'school', color: GREY },
  restaurant: { layer: food, minZoom: 16, icon: 'tools-kitchen-2', color: TAN },
  cafe: { layer: food, minZoom: 16, icon: 'coffee', color: TAN },
  bar: { layer: food, minZoom: 17, icon: 'glass-full', color: TAN },
  grocery: { layer: businesses, minZoom: 16, icon: 'shopping-cart', color: GREY },
  pharmacy: { layer: businesses, minZoom: 16, icon: 'pill', color: ROSE },
  hotel: { layer: businesses, minZoom: 16, icon: 'bed', color: GREY },
  garage: { layer: businesses, minZoom: 17, icon: 'tool', color: GREY },
  shop: { layer: businesses, minZoom: 17, icon: 'shopping-bag', color: GREY },
};
