/**
 * Which town and quarter a point lies in. Extracts cut boundaries off, and many towns have none,
 * so it goes by the distance to each town's centre, measured against that kind of town's reach.
 */
import { bboxAround, distanceBetweenM, type LatLng } from '@driver-alert/core';
import Flatbush from 'flatbush';
import type { Tags } from '../../osm/elements';
import type { Entry } from '../schema';
import { contextOf, otherNamesOf, spellingsOf } from '../spellings';

const KINDS = new Map([
  ['city', { label: 'City', isTown: true, reachM: 15_000, prominence: 1.2 }],
  ['town', { label: 'Town', isTown: true, reachM: 7000, prominence: 0.9 }],
  ['village', { label: 'Village', isTown: true, reachM: 4000, prominence: 0.7 }],
  ['suburb', { label: 'Suburb', isTown: false, reachM: 2500, prominence: 0.4 }],
  ['quarter', { label: 'Quarter', isTown: false, reachM: 1200, prominence: 0.2 }],
  ['neighbourhood', { label: 'Neighborhood', isTown: false, reachM: 800, prominence: 0.1 }],
  ['hamlet', { label: 'Hamlet', isTown: false, reachM: 800, prominence: 0.1 }],
]);

interface Town extends LatLng {
  name: string;
  tags: Tags;
  label: string;
  isTown: boolean;
  reachM: number;
  prominence: number;
}

export type Locate = (point: LatLng) => { town: string; quarter: string };

function nameFinder(towns: Town[]): (point: LatLng) => string {
  if (towns.length === 0) return () => '';
  const reaches = new Flatbush(towns.length);
  for (const town of towns) {
    const { west, south, east, north } = bboxAround(town, town.reachM);
    reaches.add(west, south, east, north);
  }
  reaches.finish();
  return (point) => {
    let best = { name: '', share: 1 };
    for (const index of reaches.search(point.lng, point.lat, point.lng, point.lat)) {
      const town = towns[index]!;
      const share = distanceBetweenM(town, point) / town.reachM;
      if (share < best.share) best = { name: town.name, share };
    }
    return best.name;
  };
}

export function collectTowns() {
  const towns: Town[] = [];
  return {
    add({ lat, lng }: LatLng, tags: Tags) {
      const kind = KINDS.get(tags.place ?? '');
      if (kind && tags.name) towns.push({ ...kind, lat, lng, name: tags.name, tags });
    },

    finish(addEntry: (entry: Entry) => void): Locate {
      const townAt = nameFinder(towns.filter(({ isTown }) => isTown));
      const quarterAt = nameFinder(towns.filter(({ isTown }) => !isTown));
      for (const { lat, lng, name, tags, label, isTown, prominence } of towns) {
        const within = isTown ? '' : townAt({ lat, lng });
        addEntry({
          lat,
          lng,
          name,
          detail: within || label,
          category: 'town',
          hours: null,
          prominence,
          spellings: spellingsOf([name, ...otherNamesOf(tags)]),
          context: contextOf([within]),
        });
      }
      return (point) => ({ town: townAt(point), quarter: quarterAt(point) });
    },
  };
}
