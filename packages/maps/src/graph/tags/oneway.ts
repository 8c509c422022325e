import type { Tags } from '../../osm/elements';
import { Access, CAR_MODES, type Rule } from './access';
import { mapTimed, timedReader, type WayDirection } from './conditional';

type Flow = WayDirection | 'both' | 'neither';

const FLOWS = new Map<string, Flow>([
  ['yes', 'forward'],
  ['true', 'forward'],
  ['1', 'forward'],
  ['-1', 'backward'],
  ['reverse', 'backward'],
  ['no', 'both'],
  ['false', 'both'],
  ['0', 'both'],
  // The two directions take turns within minutes, as on a narrow bridge.
  ['alternating', 'both'],
  // It runs one way for hours on end, and only a conditional tag can tell which.
  ['reversible', 'neither'],
]);

const readFlow = timedReader([...CAR_MODES.map((mode) => `oneway:${mode}`), 'oneway'], (text) =>
  FLOWS.get(text),
);

export const isRoundabout = ({ junction }: Tags): boolean =>
  junction === 'roundabout' || junction === 'circular';

const flowOf = (tags: Tags) =>
  readFlow(tags, tags.highway === 'motorway' || isRoundabout(tags) ? 'forward' : 'both');

export const readOneway = (tags: Tags, direction: WayDirection): Rule =>
  mapTimed(flowOf(tags), (flow) =>
    flow === 'both' || flow === direction ? Access.open : Access.closed,
  );

/** The one direction in which traffic runs at all hours, if there is one. */
export function soleDirectionOf(tags: Tags): WayDirection | undefined {
  const { usual, exceptions } = flowOf(tags);
  const isOneWay = usual === 'forward' || usual === 'backward';
  return isOneWay && exceptions.length === 0 ? usual : undefined;
}
