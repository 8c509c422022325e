import type { SpeedLimit } from '@driver-alert/core';
import { carriagewayOf, type RoadNetwork } from '../graph/network';
import { possibleValues, type Clock, type Timed } from '../graph/tags/conditional';
import type { Limit } from '../graph/tags/maxspeed';
import type { Leg } from './leg';

/** Null where more than one may be in force, as with a lower limit "when wet". */
function limitInForce(limit: Timed<Limit>, clock: Clock): Limit {
  const [first = null, ...others] = possibleValues(limit, clock);
  return others.every((other) => other === first) ? first : null;
}

/** The limit of each stretch at the time that the car gets there. */
export function findSpeedLimits(
  network: RoadNetwork,
  legs: readonly Leg[],
  pointIndices: readonly number[],
  clockAfter: (elapsedS: number) => Clock,
): SpeedLimit[] {
  const limits: SpeedLimit[] = [];
  let elapsedS = 0;
  legs.forEach(({ edge, durationS }, index) => {
    const { limit } = carriagewayOf(network, edge)!;
    const kph =
      limit.exceptions.length > 0 ? limitInForce(limit, clockAfter(elapsedS)) : limit.usual;
    elapsedS += durationS;
    if (typeof kph !== 'number') return;
    const [fromIndex, toIndex] = [pointIndices[index]!, pointIndices[index + 1]!];
    const last = limits.at(-1);
    if (last?.kph === kph && last.toIndex === fromIndex) last.toIndex = toIndex;
    else limits.push({ fromIndex, toIndex, kph });
  });
  return limits;
}
