import { carriagewayOf, landmarkAfter, roadOf, type RoadNetwork } from '../graph/network';
import type { Cue } from './cue';
import { spanM, type Leg } from './leg';
import { labelOf } from './names';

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
  const isStub = () =>
    spanM(legs, onto, leg + 1) < (labelOf(network, legs[leg]!.edge) ? STUB_M : UNNAMED_STUB_M);
  while (leg + 1 < until && isStub()) leg++;
  const { edge } = labelOf(network, legs[leg]!.edge) ? legs[leg]! : legs[onto]!;
  const road = labelOf(network, edge);
  const { ref } = roadOf(network, edge);
  return { road, ref: ref === road ? '' : ref, towards: '', exitNumber: '' };
}

export function signAt(network: RoadNetwork, legs: readonly Leg[], cue: Cue, until: number): Sign {
  const sign = signFrom(network, legs, cue.onto, until);
  const roadAt = (leg: number) => roadOf(network, legs[leg]!.edge);
  const signpostAt = (leg: number) => carriagewayOf(network, legs[leg]!.edge)!.signpost ?? '';

  sign.towards = signpostAt(cue.onto) || (cue.action.kind === 'turn' ? signpostAt(cue.at) : '');
  // A ramp is known by where it leads: its signpost, or else the road at its end.
  let leg = cue.onto;
  for (; leg < legs.length && roadAt(leg).isLink; leg++) {
    if (leg < until) sign.towards ||= signpostAt(leg);
  }
  if (!sign.road && leg > cue.onto) {
    while (leg < legs.length - 1 && roadAt(leg).isRoundabout) leg++;
    if (leg < legs.length) sign.towards ||= labelOf(network, legs[leg]!.edge);
  }

  if (cue.action.kind === 'exit') {
    const junction = landmarkAfter(network, legs[cue.at - 1]!.edge);
    sign.exitNumber = roadAt(cue.at).exitNumber || (junction?.exitNumber ?? '');
  }
  return sign;
}
