import type { Tags } from '../../osm/elements';
import { Access, mentionsCars } from './access';
import { fitsCar } from './dimensions';

/** From the most important road to the least. A link has the rank of the road that it serves. */
export const Rank = {
  motorway: 0,
  trunk: 1,
  primary: 2,
  secondary: 3,
  tertiary: 4,
  street: 5,
  service: 6,
  driveway: 7,
} as const;
export type Rank = (typeof Rank)[keyof typeof Rank];

export interface RoadClass {
  rank: Rank;
  /** What traffic averages between junctions, where no limit is known. */
  typicalKph: number;
  /** Where no tag says. Open if left out. */
  access?: Access;
  isLink?: true;
  isFerry?: true;
}

const CLASSES = new Map<string | undefined, RoadClass>([
  ['motorway', { rank: Rank.motorway, typicalKph: 98 }],
  ['motorway_link', { rank: Rank.motorway, typicalKph: 52, isLink: true }],
  ['trunk', { rank: Rank.trunk, typicalKph: 85 }],
  ['trunk_link', { rank: Rank.trunk, typicalKph: 45, isLink: true }],
  ['primary', { rank: Rank.primary, typicalKph: 65 }],
  ['primary_link', { rank: Rank.primary, typicalKph: 35, isLink: true }],
  ['secondary', { rank: Rank.secondary, typicalKph: 55 }],
  ['secondary_link', { rank: Rank.secondary, typicalKph: 30, isLink: true }],
  ['tertiary', { rank: Rank.tertiary, typicalKph: 43 }],
  ['tertiary_link', { rank: Rank.tertiary, typicalKph: 25, isLink: true }],
  ['unclassified', { rank: Rank.street, typicalKph: 32 }],
  ['residential', { rank: Rank.street, typicalKph: 28 }],
  ['road', { rank: Rank.street, typicalKph: 20 }],
  ['living_street', { rank: Rank.street, typicalKph: 12 }],
  ['service', { rank: Rank.service, typicalKph: 17 }],
]);
const DRIVEWAY: RoadClass = { rank: Rank.driveway, typicalKph: 12 };
const NOT_FOR_CARS: RoadClass = { ...DRIVEWAY, access: Access.closed };
const FERRY: RoadClass = { rank: Rank.street, typicalKph: 15, isFerry: true };

const isUnusable = (tags: Tags) =>
  tags.area === 'yes' ||
  tags.impassable === 'yes' ||
  tags.smoothness === 'impassable' ||
  tags.hov === 'designated' ||
  !fitsCar(tags);

function classOf(tags: Tags): RoadClass | undefined {
  const { highway = '', service = '', route } = tags;
  if (route === 'ferry' || route === 'shuttle_train') {
    // Most ferries take only people. One that takes cars says so, or names a class of road.
    if (CLASSES.has(tags.ferry) || route === 'shuttle_train') return FERRY;
    return mentionsCars(tags) ? FERRY : undefined;
  }
  if (highway === 'track' || highway === 'pedestrian' || /^(emergency|bus)/.test(service)) {
    return mentionsCars(tags) ? NOT_FOR_CARS : undefined;
  }
  const isDriveway =
    highway === 'service' && /^(driveway|parking_aisle|drive-through)/.test(service);
  return isDriveway ? DRIVEWAY : CLASSES.get(highway);
}

/** Null for a way that is no road, or none that a car could use. */
export function readRoadClass(tags: Tags): RoadClass | null {
  const roadClass = classOf(tags);
  return roadClass && !isUnusable(tags) ? roadClass : null;
}
