import { carriagewayOf, landmarkAfter, roadOf, type RoadNetwork } from '../graph/network';
import type { Cue } from './cue';
import { spanM, type Leg } from './leg';
import { isSameRoad, labelOf } from './names';

/** What a driver should look for at a maneuver. Any of it may be empty. */
export interface Sign {
  road: string;
  /** The road's number, where it goes by its name. */
  ref: string;
  towards: string;
  exitNumber: string;
}

/** A stub this short is part of the crossing, whatever its name; an unnamed one may be longer. */
const STUB_M = 20;
const UNNAMED_STUB_M = 60;

/** The sign for the road that starts at one leg. The next maneuver comes at leg `until`. */
export function signFrom(
  network: RoadNetwork,
  legs: readonly Leg[],
  onto: number,
  until: number,
): Sign {
  let leg = onto;
  for (; leg + 1 < until; leg++) {
    const maxStubM = labelOf(network, legs[leg]!.edge) ? STUB_M : UNNAMED_STUB_M;
    if (spanM(legs, onto, leg + 1) >= maxStubM) break;
  }
  const { edge } = labelOf(network, legs[leg]!.edge) ? legs[leg]! : legs[onto]!;
  const road = labelOf(network, edge);
  const { ref } = roadOf(network, edge);
  // "Estrada Nacional 105" has said "EN 105" already.
  const isSaid = ref === '' || road.includes(ref.replace(/^\D+(?=\d)/, ''));
  return { road, ref: isSaid ? '' : ref, towards: '', exitNumber: '' };
}

const signpostOn = (network: RoadNetwork, { edge }: Leg) =>
  carriagewayOf(network, edge)!.signpost ?? '';

/** A ramp is known by where it leads: its signpost, or else the road at its end. */
function whereRampLeads(network: RoadNetwork, legs: readonly Leg[], onto: number, until: number) {
  for (let leg = onto; leg < legs.length; leg++) {
    const { isLink, isRoundabout } = roadOf(network, legs[leg]!.edge);
    if (!isLink && !isRoundabout) return labelOf(network, legs[leg]!.edge);
    if (leg < until && signpostOn(network, legs[leg]!)) return signpostOn(network, legs[leg]!);
  }
  return '';
}

export function signAt(network: RoadNetwork, legs: readonly Leg[], cue: Cue, until: number): Sign {
  const { action, at, onto } = cue;
  const sign = signFrom(network, legs, onto, until);
  // A signpost stands where roads part. At a merge, it would be that of the road being joined.
  if (action.kind === 'merge') return sign;
  // Mappers often give an exit the number of the highway that it leaves.
  if (action.kind === 'exit' && isSameRoad(network, legs[at - 1]!.edge, legs[at]!.edge))
    sign.road = '';
  sign.towards =
    signpostOn(network, legs[action.kind === 'roundabout' ? onto : at]!) ||
    (sign.road ? '' : whereRampLeads(network, legs, onto, until));
  if (action.kind === 'exit') {
    const junction = landmarkAfter(network, legs[at - 1]!.edge);
    sign.exitNumber = roadOf(network, legs[at]!.edge).exitNumber || (junction?.exitNumber ?? '');
  }
  return sign;
}
