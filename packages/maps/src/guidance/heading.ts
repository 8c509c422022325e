import { turnAngleDeg } from '@driver-alert/core';
import { flatBearingDeg, positionAt, type Position } from '../graph/geometry';
import type { RoadNetwork } from '../graph/network';
import type { Leg } from './leg';

/** The position so far after the start of a leg, or before it. It stays on the route's edges. */
function positionFrom(
  network: RoadNetwork,
  legs: readonly Leg[],
  at: number,
  aheadM: number,
): Position {
  let offsetM = legs[at]!.fromM + aheadM;
  while (offsetM < 0 && at > 0) offsetM += legs[--at]!.toM;
  while (offsetM > legs[at]!.toM && at < legs.length - 1) offsetM -= legs[at++]!.toM;
  return positionAt(network, legs[at]!.edge, offsetM);
}

/** From the way that a route runs up to one leg, to the way that it runs on from another. */
export function overallTurnDeg(
  network: RoadNetwork,
  legs: readonly Leg[],
  at: number,
  onto: number,
  reachM: number,
): number {
  const inDeg = flatBearingDeg(
    positionFrom(network, legs, at, -reachM),
    positionFrom(network, legs, at, 0),
  );
  const outDeg = flatBearingDeg(
    positionFrom(network, legs, onto, 0),
    positionFrom(network, legs, onto, reachM),
  );
  return turnAngleDeg(inDeg, outDeg);
}
