/** All that a node's tags mean to a car. */
import type { Tags } from '../osm/elements';
import { Access, isAlways, type Rule } from './tags/access';
import { isGate, readBarrier } from './tags/barrier';
import type { WayDirection } from './tags/conditional';
import { firstOf } from './tags/signs';
import { isTollPoint } from './tags/toll';

/** Something whose exact place matters, so that its node is always a junction of the network. */
export interface Landmark {
  barrier?: Rule;
  isTollPoint?: true;
  isMiniRoundabout?: true;
  exitNumber?: string;
}

export function readLandmark(tags: Tags): Landmark | null {
  const landmark: Landmark = {};
  const barrier = readBarrier(tags);
  if (!isAlways(barrier, Access.open)) landmark.barrier = barrier;
  if (isTollPoint(tags)) landmark.isTollPoint = true;
  if (tags.highway === 'mini_roundabout') landmark.isMiniRoundabout = true;
  if (tags.highway === 'motorway_junction' && tags.ref) landmark.exitNumber = firstOf(tags.ref);
  return Object.keys(landmark).length > 0 ? landmark : null;
}

/** Something that traffic stops for. */
export interface Halt {
  /** On clear roads, and with the cars that meet a green light counted in. */
  waitS: number;
  /** Left out where it stops both directions. */
  faces?: WayDirection;
}

const SIGNAL_WAIT_S = 3;
const STOP_WAIT_S = 2;
const GATE_WAIT_S = 15;

export function readHalt(tags: Tags): Halt | null {
  if (isGate(tags) || tags.barrier === 'toll_booth') return { waitS: GATE_WAIT_S };
  if (tags.highway !== 'traffic_signals' && tags.highway !== 'stop') return null;
  const direction = tags['traffic_signals:direction'] ?? tags.direction;
  return {
    waitS: tags.highway === 'stop' ? STOP_WAIT_S : SIGNAL_WAIT_S,
    faces: direction === 'forward' || direction === 'backward' ? direction : undefined,
  };
}
