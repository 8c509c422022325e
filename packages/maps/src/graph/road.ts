/** All that a way's tags mean to a car, but for its name. Past this file, nothing reads a way's tags. */
import { KPH_PER_MPS, type TurnDirection } from '@driver-alert/core';
import type { Tags } from '../osm/elements';
import { Access, isAlways, readAccess, type Rule } from './tags/access';
import type { Timed, WayDirection } from './tags/conditional';
import { readDurationS } from './tags/duration';
import { readLevel, type Level } from './tags/level';
import { readMaxspeed, type Limit } from './tags/maxspeed';
import { isRoundabout, readOneway } from './tags/oneway';
import { Rank, readRoadClass, type RoadClass } from './tags/roadClass';
import { firstOf, readSignpost } from './tags/signs';
import { slowForSurface } from './tags/surface';
import { readToll } from './tags/toll';
import { readTurnLanes } from './tags/turnLanes';

/** One direction of a road. */
export interface Carriageway {
  /** Empty where it is open to all at all times. */
  rules: Rule[];
  speedKph: number;
  limit: Timed<Limit>;
  isTolled: boolean;
  /** False for every ramp: only the network can tell where one leads. */
  isHighway: boolean;
  lanes?: TurnDirection[][];
  signpost?: string;
}

export interface Road {
  rank: Rank;
  /** Its number, such as "A 5". */
  ref: string;
  exitNumber: string;
  level: Level | 'ferry';
  isLink: boolean;
  isRoundabout: boolean;
  /** Null in a direction that is never open. */
  forward: Carriageway | null;
  backward: Carriageway | null;
}

const HIGHWAY_TRUNK_KPH = 90;
/** Traffic averages less than the limit, with bends, crossings and the car in front. */
const SHARE_OF_LIMIT = 0.87;
/** A lane under a country's general limit is still a lane. */
const MAX_SHARE_OF_TYPICAL = 1.6;
const UNLIMITED_KPH = 135;

function cruisingKph({ typicalKph }: RoadClass, limit: Limit): number {
  if (limit === null) return typicalKph;
  const limitKph = limit === 'none' ? UNLIMITED_KPH : limit;
  return Math.min(limitKph * SHARE_OF_LIMIT, typicalKph * MAX_SHARE_OF_TYPICAL);
}

/** Null for a way that a car may never use. */
export function readRoad(tags: Tags, lengthM: number): Road | null {
  const roadClass = readRoadClass(tags);
  if (!roadClass) return null;
  const { rank, access = Access.open, isLink = false, isFerry } = roadClass;

  const rulesFor = (direction: WayDirection) => {
    const rules = [readAccess(tags, direction, access), readOneway(tags, direction)];
    if (rules.some((rule) => isAlways(rule, Access.closed))) return null;
    return rules.filter((rule) => !isAlways(rule, Access.open));
  };
  const [forward, backward] = [rulesFor('forward'), rulesFor('backward')];
  if (!forward && !backward) return null;
  const isOneWay = !forward || !backward;
  const crossingS = isFerry ? readDurationS(tags) : null;

  const carriageway = (direction: WayDirection, rules: Rule[]): Carriageway => {
    const limit = readMaxspeed(tags, direction);
    const isFast = limit.usual === 'none' || (limit.usual ?? 0) >= HIGHWAY_TRUNK_KPH;
    const isExpressway = tags.motorroad === 'yes' || (rank === Rank.trunk && isOneWay && isFast);
    return {
      rules,
      speedKph: crossingS
        ? (lengthM / crossingS) * KPH_PER_MPS || roadClass.typicalKph
        : slowForSurface(tags, cruisingKph(roadClass, limit.usual)),
      limit,
      isTolled: readToll(tags, direction),
      isHighway: !isLink && (rank === Rank.motorway || isExpressway),
      lanes: readTurnLanes(tags, direction, isOneWay),
      // Mappers take a ramp to run the way that it is drawn, with or without a one-way tag.
      signpost: readSignpost(tags, direction, isOneWay || (isLink && direction === 'forward')),
    };
  };

  return {
    rank,
    ref: firstOf(tags.ref),
    exitNumber: firstOf(tags['junction:ref']),
    level: isFerry ? 'ferry' : readLevel(tags),
    isLink,
    isRoundabout: isRoundabout(tags),
    forward: forward && carriageway('forward', forward),
    backward: backward && carriageway('backward', backward),
  };
}
