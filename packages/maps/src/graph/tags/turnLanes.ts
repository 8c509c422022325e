import type { TurnDirection } from '@driver-alert/core';
import type { Tags } from '../../osm/elements';
import type { WayDirection } from './conditional';
import { readSigned } from './signs';

const ARROWS = new Map<string, TurnDirection>([
  ['slight_left', 'slight_left'],
  ['left', 'left'],
  ['sharp_left', 'sharp_left'],
  ['slight_right', 'slight_right'],
  ['right', 'right'],
  ['sharp_right', 'sharp_right'],
  ['reverse', 'uturn'],
]);

/** The arrows of each lane, from left to right. A lane that is unmarked or merges goes straight. */
export function readTurnLanes(
  tags: Tags,
  direction: WayDirection,
  isOneWay: boolean,
): TurnDirection[][] | undefined {
  const arrowOf = (word: string) => ARROWS.get(word.trim()) ?? 'straight';
  return readSigned(tags, 'turn:lanes', direction, isOneWay)
    ?.split('|')
    .map((lane) => [...new Set(lane.split(';').map(arrowOf))]);
}
