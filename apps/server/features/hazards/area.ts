import type { Context } from '../../context';
import { PER_REPLY } from '../../limits';
import { createMapLayer } from '../../mapLayers/layer';
import { selectActive, toHazard } from './queries';

export function createAreaReader(context: Context) {
  const { db, clock, settings } = context;
  return createMapLayer(context, {
    name: 'hazards',
    maxPerReply: PER_REPLY.hazardsOnMap,
    cellsPerQuery: 32,
    changedBy: ['hazardChanged'],
    shownCells: selectActive(db).select('cell'),
    read: async (cells) =>
      (await selectActive(db).selectAll().where('cell', 'in', cells).execute())
        .filter(({ type }) => !settings.DISABLED_HAZARD_TYPES.includes(type))
        .sort((a, b) => b.createdAtMs - a.createdAtMs || (a.id < b.id ? -1 : 1))
        .map((row) => toHazard(row, clock.now())),
  });
}
