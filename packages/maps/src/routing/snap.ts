/** Finds where on the roads a position most likely is. */
import { angleBetweenDeg, type RouteOrigin } from '@driver-alert/core';
import Flatbush from 'flatbush';
import { flipOffsetM, METRES_PER_LAT_UNIT, metresPerLngUnit, toPosition } from '../graph/geometry';
import { isDrivable, lengthOfM, roadOf, Trait, type RoadNetwork } from '../graph/network';
import { Rank } from '../graph/tags/roadClass';

/** A place on an edge. */
export interface Spot {
  edge: number;
  offsetM: number;
  /** How far the position is from it. */
  gapM: number;
  /** The gap, and as many metres again as this road is less likely than the ideal one. */
  scoreM: number;
  /** Whether the position's heading runs against the edge; null if it has none. */
  isAgainstHeading: boolean | null;
}

/** Someone at rest is seldom in a tunnel, on a bridge or on a highway. */
const DOUBT_M = { surface: 0, bridge: 30, tunnel: 60, ferry: 300, highway: 15, driveway: 5 };
/** With a heading, those doubts only break ties. */
const DOUBT_SHARE_ON_THE_MOVE = 0.1;
const HEADING_ERROR_DEG = 20;
const DOUBT_M_PER_DEG = 0.4;
const AGAINST_DEG = 110;
const SAME_PLACE_M = 0.5;
const FIRST_RADIUS_M = 25;

export function indexSegments({ firstPoint, lats, lngs }: RoadNetwork): Uint8Array | null {
  if (firstPoint.length === 1) return null;
  const index = new Flatbush(firstPoint.length - 1, undefined, Int32Array);
  for (let segment = 0; segment < index.numItems; segment++) {
    let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
    for (let point = firstPoint[segment]!; point < firstPoint[segment + 1]!; point++) {
      west = Math.min(west, lngs[point]!);
      east = Math.max(east, lngs[point]!);
      south = Math.min(south, lats[point]!);
      north = Math.max(north, lats[point]!);
    }
    index.add(west, south, east, north);
  }
  index.finish();
  return new Uint8Array(index.data);
}

function doubtAboutRoadM(network: RoadNetwork, edge: number): number {
  const { level, rank } = roadOf(network, edge);
  const isHighway = (network.traits[edge]! | network.traits[edge ^ 1]!) & Trait.highway;
  const kindM = isHighway ? DOUBT_M.highway : rank === Rank.driveway ? DOUBT_M.driveway : 0;
  return DOUBT_M[level] + kindM;
}

/** The likeliest place on a segment, once for each way that it can be driven. */
function spotsOn(network: RoadNetwork, segment: number, from: RouteOrigin, maxScoreM: number) {
  const { firstPoint, lats, lngs, alongM } = network;
  const { headingDeg = null } = from;
  const { lat, lng } = toPosition(from);
  const lngUnitM = metresPerLngUnit(lat);
  const edges = [2 * segment, 2 * segment + 1].filter((edge) => isDrivable(network, edge));
  const doubtM =
    doubtAboutRoadM(network, 2 * segment) * (headingDeg === null ? 1 : DOUBT_SHARE_ON_THE_MOVE);

  let spots: Spot[] = [];
  for (let point = firstPoint[segment]!; point < firstPoint[segment + 1]! - 1; point++) {
    const x = (lng - lngs[point]!) * lngUnitM;
    const y = (lat - lats[point]!) * METRES_PER_LAT_UNIT;
    const dx = (lngs[point + 1]! - lngs[point]!) * lngUnitM;
    const dy = (lats[point + 1]! - lats[point]!) * METRES_PER_LAT_UNIT;
    const share = Math.max(0, Math.min(1, (x * dx + y * dy) / (dx * dx + dy * dy || 1)));
    const gapM = Math.sqrt((x - share * dx) ** 2 + (y - share * dy) ** 2);
    const toBeatM = spots[0]?.scoreM ?? maxScoreM;
    if (gapM + doubtM >= toBeatM) continue;

    const bearingDeg = (Math.atan2(dx, dy) * 180) / Math.PI;
    const offDeg = (edge: number) =>
      headingDeg === null ? 0 : angleBetweenDeg(headingDeg, bearingDeg + (edge & 1) * 180);
    const excessDeg = Math.max(0, Math.min(...edges.map(offDeg)) - HEADING_ERROR_DEG);
    const scoreM = gapM + doubtM + excessDeg * DOUBT_M_PER_DEG;
    if (scoreM >= toBeatM) continue;
    const atM = alongM[point]! + share * (alongM[point + 1]! - alongM[point]!);
    spots = edges.map((edge) => ({
      edge,
      offsetM: flipOffsetM(network, edge, atM),
      gapM,
      scoreM,
      isAgainstHeading: headingDeg === null ? null : offDeg(edge) > AGAINST_DEG,
    }));
  }
  return spots;
}

/** Someone who stands at a junction is on all of its roads. Empty for a spot between junctions. */
function spotsAtJunction(network: RoadNetwork, spot: Spot): Spot[] {
  const remainingM = lengthOfM(network, spot.edge) - spot.offsetM;
  if (Math.min(spot.offsetM, remainingM) > SAME_PLACE_M) return [];
  const junction = network.startJunction[spot.offsetM < remainingM ? spot.edge : spot.edge ^ 1]!;
  return [...network.arms.subarray(network.firstArm[junction], network.firstArm[junction + 1])]
    .flatMap((arm) => [
      { ...spot, edge: arm, offsetM: 0 },
      { ...spot, edge: arm ^ 1, offsetM: lengthOfM(network, arm) },
    ])
    .filter(({ edge }) => isDrivable(network, edge));
}

/** The equally likely spots on the accepted edges; none where the best scores over `maxScoreM`. */
export type Snap = (
  from: RouteOrigin,
  maxScoreM: number,
  accepts?: (edge: number) => boolean,
) => Spot[];

export function createSnap(network: RoadNetwork, segmentIndex: Uint8Array | null): Snap {
  if (!segmentIndex) return () => [];
  const index = Flatbush.from(segmentIndex.buffer, segmentIndex.byteOffset);

  function spotsWithin(from: RouteOrigin, radiusM: number): Spot[] {
    const { lat, lng } = toPosition(from);
    const [latSpan, lngSpan] = [radiusM / METRES_PER_LAT_UNIT, radiusM / metresPerLngUnit(lat)];
    return index
      .search(lng - lngSpan, lat - latSpan, lng + lngSpan, lat + latSpan)
      .flatMap((segment) => spotsOn(network, segment, from, radiusM));
  }

  return (from, maxScoreM, accepts = () => true) => {
    const isAccepted = ({ edge }: Spot) => accepts(edge);
    let spots: Spot[] = [];
    for (let radiusM = 0; spots.length === 0 && radiusM < maxScoreM;) {
      radiusM = Math.min(maxScoreM, radiusM * 2 || FIRST_RADIUS_M);
      spots = spotsWithin(from, radiusM).filter(isAccepted);
    }
    const [best] = spots.sort((a, b) => a.scoreM - b.scoreM);
    if (!best) return [];
    const atJunction = typeof from.headingDeg === 'number' ? [] : spotsAtJunction(network, best);
    if (atJunction.length > 0) return atJunction.filter(isAccepted);
    return spots.filter(({ scoreM }) => scoreM <= best.scoreM + SAME_PLACE_M);
  };
}
