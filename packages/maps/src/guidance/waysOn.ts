import { armsAfter, isDrivable, turnBetweenDeg, type RoadNetwork } from '../graph/network';
import { actionAt } from './junction';
import { meetsRoundabout } from './roundabout';

/**
 * By edge: the straightest edge after it, if a driver takes that with no prompt, or else -1. Nine
 * junctions in ten along a route are of this kind, and the import judges them once and for all.
 */
export const findWaysOn = (network: RoadNetwork): Int32Array =>
  new Int32Array(network.traits.length).map((_, edge) => {
    if (!isDrivable(network, edge) || meetsRoundabout(network, edge)) return -1;
    let straightest = -1;
    let leastDeg = Infinity;
    for (const arm of armsAfter(network, edge)) {
      const bendDeg = Math.abs(turnBetweenDeg(network, edge, arm));
      if (bendDeg >= leastDeg || !isDrivable(network, arm)) continue;
      straightest = arm;
      leastDeg = bendDeg;
    }
    return straightest < 0 || actionAt(network, edge, straightest) ? -1 : straightest;
  });
