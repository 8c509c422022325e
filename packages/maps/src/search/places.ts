import { distanceBetweenM, wordsOf } from '@driver-alert/core';
import type { BBox, LatLng, NearbyCategory, RoadWarning } from '@driver-alert/core';
import { createOpenCheck } from '../osm/openingHours';
import type { Locality } from '../region/part';
import { isOfKind, NEARBY_MAP_CATEGORIES } from './categories';
import { parseCoordinates } from './coordinates';
import { listedCandidate, type ListedPlace } from './listed';
import { houseCandidate, type Candidate } from './matches';
import { createSearch } from './search';
import { openStore } from './store';

const MAX_RESULTS = 10;
/** A shop is often mapped twice, as a point and as its building, and may be listed besides. */
const SAME_PLACE_M = 100;
const SAME_STREET_M = 2000;
/** The exits of a junction's two carriageways lie far apart. The nearer mostly faces the driver. */
const SAME_JUNCTION_M = 5000;
const PER_POINT_AHEAD = 2;
/** Of two places that are about as close to the route, the one that comes sooner is better. */
const SOONER_WEIGHT = 0.1;
const AT_VENUE_M = 20;
const AT_HOUSE_M = 40;

export interface FoundPlace extends LatLng {
  id: string;
  name: string;
  /** Its street or town. */
  detail: string;
  category: string;
  /** As the crow flies. */
  distanceM: number;
  openNow: boolean | null;
  businessId?: string;
}

/** `listed` are users' businesses, to be ranked among the map's places by the same rule. */
export interface Places {
  /** Best first. */
  search(query: string, near: LatLng, nowMs: number, listed?: ListedPlace[]): FoundPlace[];
  /** Nearest first. `way` is the car's position, and then any points on its route ahead. */
  nearest(
    category: NearbyCategory,
    way: [LatLng, ...LatLng[]],
    nowMs: number,
    listed?: ListedPlace[],
  ): FoundPlace[];
  /** The place, house or street at a point. */
  at(point: LatLng, nowMs: number): FoundPlace | null;
  postalCodes(): (LatLng & { code: string })[];
  warningsIn(box: BBox): RoadWarning[];
  close(): void;
}

const isStreet = ({ category }: Candidate) => category === 'street';

function areTwins(a: Candidate, b: Candidate): boolean {
  if (isStreet(a) !== isStreet(b)) return false;
  if (a.category === 'motorway_junction') return distanceBetweenM(a, b) <= SAME_JUNCTION_M;
  // A crescent meets its street at both ends, and one row stands for the two.
  const isOneStreet = (isStreet(a) || a.category === 'intersection') && a.detail === b.detail;
  return distanceBetweenM(a, b) <= (isOneStreet ? SAME_STREET_M : SAME_PLACE_M);
}

function firstDistinct(candidates: Candidate[]): Candidate[] {
  const kept: { candidate: Candidate; words: string }[] = [];
  for (const candidate of candidates) {
    if (kept.some((other) => other.candidate.id === candidate.id)) continue;
    const words = wordsOf(candidate.name).join(' ');
    if (kept.some((other) => other.words === words && areTwins(other.candidate, candidate)))
      continue;
    if (kept.push({ candidate, words }) === MAX_RESULTS) break;
  }
  return kept.map(({ candidate }) => candidate);
}

export function openPlaces(dir: string, locality: Locality): Places {
  const store = openStore(dir);
  const search = createSearch(store, locality.countryCode);
  const isOpen = createOpenCheck(locality);

  function present(
    candidate: Candidate,
    near: LatLng,
    nowMs: number,
    listed: ListedPlace[] = [],
  ): FoundPlace {
    const { id, name, detail, category, lat, lng, hours } = candidate;
    const distanceM = Math.round(distanceBetweenM(near, candidate));
    const place = { id: String(id), name, detail, category, lat, lng, distanceM };
    const business = listed.find((each) => each.id === id);
    if (!business) return { ...place, openNow: isOpen(hours, nowMs) };
    const street = detail || (store.streetAt(place)?.name ?? '');
    return { ...place, detail: street, openNow: business.openNow, businessId: business.id };
  }

  function candidateAt(point: LatLng): Candidate | undefined {
    const venue = store.venueAt(point, AT_VENUE_M);
    if (venue) return venue;
    const address = store.houseAt(point, AT_HOUSE_M);
    return address
      ? houseCandidate(address.street, address.house, locality.countryCode)
      : store.streetAt(point);
  }

  function pastedPoint(point: LatLng, near: LatLng): FoundPlace {
    const name = `${point.lat.toFixed(5)}, ${point.lng.toFixed(5)}`;
    const detail = candidateAt(point)?.name ?? '';
    const distanceM = Math.round(distanceBetweenM(near, point));
    return { ...point, id: name, name, detail, category: 'coordinates', distanceM, openNow: null };
  }

  return {
    search(query, near, nowMs, listed = []) {
      const point = parseCoordinates(query);
      if (point) return [pastedPoint(point, near)];
      const ranked = search(query, near, listed.map(listedCandidate));
      return firstDistinct(ranked).map((candidate) => present(candidate, near, nowMs, listed));
    },

    nearest(kind, way, nowMs, listed = []) {
      const [near, ...ahead] = way;
      const categories = NEARBY_MAP_CATEGORIES[kind];
      const found = [
        ...listed.filter(({ category }) => isOfKind(category, kind)).map(listedCandidate),
        ...store.nearest(categories, near, MAX_RESULTS),
        ...ahead.flatMap((point) => store.nearest(categories, point, PER_POINT_AHEAD)),
      ];
      const ranked = [...new Map(found.map((candidate) => [candidate.id, candidate])).values()]
        .map((candidate) => {
          const distancesM = way.map((point) => distanceBetweenM(point, candidate));
          return { candidate, cost: Math.min(...distancesM) + SOONER_WEIGHT * distancesM[0]! };
        })
        .sort((a, b) => a.cost - b.cost)
        .map(({ candidate }) => candidate);
      return firstDistinct(ranked).map((candidate) => present(candidate, near, nowMs, listed));
    },

    at(point, nowMs) {
      const candidate = candidateAt(point);
      return candidate ? present(candidate, point, nowMs) : null;
    },

    postalCodes: store.postalCodes,
    warningsIn: store.warningsIn,
    close: store.close,
  };
}
