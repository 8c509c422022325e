import { angleBetweenDeg, type Crash } from '@driver-alert/core';
import { bearingAroundDeg } from '../graph/geometry';
import { roadOf, type RoadNetwork } from '../graph/network';
import type { Conditions } from './costs';
import type { Snap, Spot } from './snap';

/** A sighting that fits no road better than this delays none. */
const MAX_SCORE_M = 60;
/** Both directions of both roads at a crossing. */
const MAX_SPOTS = 4;
const SAME_DIRECTION_DEG = 60;

/** One spot for each road and direction: many drivers report one crash, all along its queue. */
function spotsOf(network: RoadNetwork, snap: Snap, { sightings }: Crash): Spot[] {
  const bearingOf = ({ edge, offsetM }: Spot) => bearingAroundDeg(network, edge, offsetM);
  const sharesQueue = (a: Spot, b: Spot) =>
    roadOf(network, a.edge).rank === roadOf(network, b.edge).rank &&
    angleBetweenDeg(bearingOf(a), bearingOf(b)) < SAME_DIRECTION_DEG;

  const spots: Spot[] = [];
  for (const spot of sightings.flatMap((sighting) => snap(sighting, MAX_SCORE_M))) {
    if (!spot.isAgainstHeading && !spots.some((kept) => sharesQueue(kept, spot))) spots.push(spot);
  }
  return spots.slice(0, MAX_SPOTS);
}

export function placeCrashes(
  network: RoadNetwork,
  snap: Snap,
  crashes: readonly Crash[],
): Conditions['crashOffsetsM'] {
  const offsetsM = new Map<number, number[]>();
  for (const { edge, offsetM } of crashes.flatMap((crash) => spotsOf(network, snap, crash))) {
    offsetsM.set(edge, [...(offsetsM.get(edge) ?? []), offsetM]);
  }
  return offsetsM;
}
