import type { Locality } from '../region/part';
import {
  armsAfter,
  carriagewayOf,
  isDrivable,
  roadOf,
  turnBetweenDeg,
  type RoadNetwork,
} from './network';
import { Rank } from './tags/roadClass';

export const TURN_ROUND_S = 25;
const BOARD_FERRY_S = 600;
/** Keeps routes from cutting corners through forecourts and car parks. */
const ENTER_SERVICE_ROAD_S = 8;
const GIVE_WAY_S = 2;
/** Braking for a right angle and getting back up to speed. A gentle turn needs far less. */
const CORNER_S_PER_KPH = 0.08;
/** Waiting for a gap in the oncoming lane. */
const CROSS_ONCOMING_S = 2.5;
const STRAIGHT_DEG = 25;

function junctionDelayS(network: RoadNetwork, from: number, to: number, crossingSign: number) {
  const [before, after] = [roadOf(network, from), roadOf(network, to)];
  if (after.level === 'ferry') return before.level === 'ferry' ? 0 : BOARD_FERRY_S;
  const arms = armsAfter(network, from);
  if (arms.length === 1 || (before.isRoundabout && after.isRoundabout)) return 0;

  let delayS = 0;
  const turnDeg = turnBetweenDeg(network, from, to);
  if (Math.abs(turnDeg) > STRAIGHT_DEG) {
    const meanKph =
      (carriagewayOf(network, from)!.speedKph + carriagewayOf(network, to)!.speedKph) / 2;
    const crossingS = turnDeg * crossingSign > 0 ? CROSS_ONCOMING_S : 0;
    delayS += (turnDeg / 90) ** 2 * (meanKph * CORNER_S_PER_KPH + crossingS);
  }
  const givesWay = arms.some((arm) => {
    const { rank, isLink, isRoundabout } = roadOf(network, arm);
    return isDrivable(network, arm ^ 1) && (isRoundabout || (rank < before.rank && !isLink));
  });
  // A signal or a stop sign takes the place of giving way.
  if (givesWay && !before.isRoundabout && network.waitS[from] === 0) delayS += GIVE_WAY_S;
  if (before.rank < Rank.service && after.rank >= Rank.service) delayS += ENTER_SERVICE_ROAD_S;
  return delayS;
}

/** The time lost in going from one edge to the next, with the first one's signals and gates. */
export function turnDelayS(
  network: RoadNetwork,
  from: number,
  to: number,
  drivingSide: Locality['drivingSide'],
): number {
  const crossingSign = drivingSide === 'right' ? -1 : 1;
  const delayS = to === (from ^ 1) ? TURN_ROUND_S : junctionDelayS(network, from, to, crossingSign);
  return network.waitS[from]! + delayS;
}
