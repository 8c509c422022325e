/** Chooses the roads on which a trip starts and ends. */
import {
  bboxContains,
  distanceBetweenM,
  type BBox,
  type LatLng,
  type RouteOrigin,
  type RoutingRefusal,
} from '@driver-alert/core';
import { Access } from '../graph/tags/access';
import { findTurn } from '../graph/turnGraph';
import type { Search } from './cch/search';
import { RESTRICTED_COST, type Costs } from './costs';
import type { Metric } from './metrics';
import { Trip, type Path } from './path';
import type { Snap, Spot } from './snap';
import type { Roads } from './store';

/** A summit or a lake may be far from any road. Beyond the region, so may a road that we lack. */
const MAX_GAP_M = 5000;
const MAX_GAP_OUTSIDE_M = 500;
/** An end beside an avoided road moves only to a road that it could as well have been on. */
const POSITION_ERROR_M = 15;
/** An end that can't be reached moves at most this far, and this share of the trip. */
const NEARBY_M = 400;
const NEARBY_SHARE = 1 / 3;
/** More road than a gated estate or a factory yard has, counting each direction. */
const MAX_SCRAP_M = 50_000;

const isScrapBeside = (sizeM: number, otherM: number) => sizeM <= MAX_SCRAP_M && 2 * sizeM < otherM;

interface End {
  point: RouteOrigin;
  spots: Spot[];
  isUsable: (edge: number) => boolean;
  /** By edge: the size of the largest network that this end would be joined to from there. */
  reachM: Float32Array;
  nearestScoreM: number;
}

const networkSizeM = ({ spots, reachM }: End) =>
  Math.max(...spots.map(({ edge }) => reachM[edge]!));

/**
 * Whether a path takes a restricted road as a way through, for want of any other. The streets
 * behind a gate are often not tagged private themselves, so a scrap beyond one is the trip's end.
 */
function trespasses({ graph, reach }: Roads, costs: Costs, { vertices, legs }: Path): boolean {
  return legs.some(({ edge }, index) => {
    if (index === legs.length - 1) return false;
    const turn = findTurn(graph, vertices[index]!, vertices[index + 1]!);
    if (costs.stepsIntoRestricted(edge, turn) === 0) return false;
    const sidesM = [legs.slice(0, index + 1), legs.slice(index + 1)].map((side) =>
      side.reduce((sizeM, leg) => Math.max(sizeM, reach.publicM[leg.edge]!), 0),
    );
    return Math.min(...sidesM) > 0 && !isScrapBeside(Math.min(...sidesM), Math.max(...sidesM));
  });
}

export function createConnector(roads: Roads, bounds: BBox, snap: Snap, search: Search) {
  /** Moves an end from a scrap to a nearby road of a larger network, if there is one. */
  function leaveScrap(end: End, nearbyM: number): boolean {
    const sizeM = networkSizeM(end);
    const connects = (edge: number) =>
      end.isUsable(edge) && isScrapBeside(sizeM, end.reachM[edge]!);
    const spots = snap(end.point, end.nearestScoreM + nearbyM, connects);
    if (spots.length > 0) end.spots = spots;
    return spots.length > 0;
  }

  /**
   * The best path between two points. Their nearest roads come first, so a trip within a network
   * works however small that is. Only if those don't connect does an end give way.
   */
  return function connect(
    from: RouteOrigin,
    to: LatLng,
    metric: Metric,
    isReroute: boolean,
  ): { trip: Trip; best: Path } | RoutingRefusal {
    const { costs } = metric;
    const nearbyM = Math.min(NEARBY_M, distanceBetweenM(from, to) * NEARBY_SHARE);
    const isOpen = (edge: number) => costs.accessTo(edge) !== Access.closed;
    const isAllowed = (edge: number) => isOpen(edge) && !costs.isAvoided(edge);

    function locate(point: RouteOrigin, isUsable: End['isUsable'], reachM: End['reachM']) {
      const isInside = bboxContains(bounds, point);
      const nearest = snap(point, isInside ? MAX_GAP_M : MAX_GAP_OUTSIDE_M);
      if (!nearest[0] && !isInside) return null;
      const nearestScoreM = nearest[0]?.scoreM ?? 0;
      let spots = nearest.filter(({ edge }) => isUsable(edge));
      if (spots.length === 0) {
        const isAvoided = nearest.some(({ edge }) => isOpen(edge));
        const slackM = isAvoided ? nearestScoreM + POSITION_ERROR_M : nearbyM;
        spots = snap(point, nearestScoreM + slackM, isUsable);
      }
      return { point, spots, isUsable, reachM, nearestScoreM };
    }

    const start = locate(from, isReroute ? isOpen : isAllowed, roads.reach.onwardM);
    const end = locate({ lat: to.lat, lng: to.lng }, isAllowed, roads.reach.inwardM);
    if (!start || !end) return { refusal: 'outside_region' };

    while (start.spots.length > 0 && end.spots.length > 0) {
      const trip = new Trip(roads, metric, start.spots, end.spots);
      const best = trip.bestPath(search);
      const isLawful = best && (best.cost < RESTRICTED_COST || !trespasses(roads, costs, best));
      if (isLawful) return { trip, best };
      const smallerFirst = [start, end].sort((a, b) => networkSizeM(a) - networkSizeM(b));
      if (!smallerFirst.some((loose) => leaveScrap(loose, nearbyM))) break;
    }
    return { refusal: 'no_route' };
  };
}
