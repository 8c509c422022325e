/** Turns the paths that the router found into routes that a driver can follow. */
import { randomUUID } from 'node:crypto';
import type { LatLng, Route } from '@driver-alert/core';
import { endsAtTollPoint, Trait, type RoadNetwork } from '../graph/network';
import type { Clock } from '../graph/tags/conditional';
import type { Hand } from './cue';
import { rounded, spanM, spanS, type Leg } from './leg';
import { nameRoutes } from './names';
import { drawShape } from './shape';
import { findSpeedLimits } from './speedLimits';
import { buildSteps } from './steps';

interface Setting {
  destination: LatLng;
  drivingSide: Hand;
  /** The clock so long after departure. */
  clockAfter: (elapsedS: number) => Clock;
}

export function describeRoutes(
  network: RoadNetwork,
  waysOn: Int32Array,
  paths: readonly { legs: readonly Leg[]; turnsRound: boolean }[],
  { destination, drivingSide, clockAfter }: Setting,
): Route[] {
  const names = nameRoutes(
    network,
    paths.map(({ legs }) => legs),
  );
  return paths.map(({ legs, turnsRound }, index) => {
    const { polyline, pointIndices } = drawShape(network, legs);
    const traits = legs.reduce((all, { edge }) => all | network.traits[edge]!, 0);
    const passesBooth = legs.some(
      ({ edge }, leg) => leg < legs.length - 1 && endsAtTollPoint(network, edge),
    );
    const delayS = legs.reduce((sum, leg) => sum + leg.delayS, 0);
    return {
      id: randomUUID(),
      name: names[index]!,
      polyline,
      durationS: rounded(spanS(legs, 0, legs.length) + delayS),
      delayS,
      distanceM: rounded(spanM(legs, 0, legs.length)),
      hasTolls: (traits & Trait.toll) !== 0 || passesBooth,
      hasHighways: (traits & Trait.highway) !== 0,
      hasFerry: (traits & Trait.ferry) !== 0,
      steps: buildSteps(network, waysOn, {
        legs,
        pointIndices,
        turnsRound,
        destination,
        drivingSide,
      }),
      speedLimits: findSpeedLimits(network, legs, pointIndices, clockAfter),
    };
  });
}
