import { SECOND_MS } from '@driver-alert/core';
import type { Setup } from '../../context';
import { DONE } from '../../http/routes';
import { PER_REPLY } from '../../limits';
import { createMapLayer } from '../../mapLayers/layer';
import {
  businessGone,
  createBusiness,
  deleteBusiness,
  moveBusiness,
  updateBusiness,
} from './owning';
import {
  findBusinessOf,
  findBusinessRow,
  selectBusinesses,
  toBusiness,
  type BusinessRow,
} from './rows';
import { announceEndedTracking } from './tracking';

export function businessRoutes(setup: Setup): void {
  const { route, schedule, db, clock, writeAs } = setup;
  const newestFirst = selectBusinesses(db)
    .orderBy('businesses.createdAtMs', 'desc')
    .orderBy('businesses.id');
  const present = (row: BusinessRow) => toBusiness(row, clock.now());

  const businessesIn = createMapLayer(setup, {
    name: 'businesses',
    maxPerReply: PER_REPLY.businessesOnMap,
    cellsPerQuery: 16,
    changedBy: ['businessChanged', 'businessGone'],
    shownCells: db.selectFrom('businesses').select('cell'),
    read: async (cells) => (await newestFirst.where('cell', 'in', cells).execute()).map(present),
  });
  route('listBusinesses', ({ query }) => businessesIn(query));

  route('getMyBusiness', async ({ user }) => {
    const row = await findBusinessOf(db, user.id);
    return { business: row ? present(row) : null };
  });

  route('getBusiness', async ({ user, params }) => {
    const row = await findBusinessRow(db, params.id);
    const seesAnyState = row?.ownerId === user.id || user.role === 'moderator';
    if (!row || (row.cell === null && !seesAnyState)) throw businessGone();
    return { business: present(row) };
  });

  route('createBusiness', async ({ user, body }) => ({
    business: await writeAs(user, (tx) => createBusiness(tx, body)),
  }));

  route('updateBusiness', async ({ user, params, body }) => ({
    business: await writeAs(user, (tx) => updateBusiness(tx, params.id, body)),
  }));

  route('moveBusiness', async ({ user, params, body }) => ({
    business: await writeAs(user, (tx) => moveBusiness(tx, params.id, body)),
  }));

  route('deleteBusiness', async ({ user, params }) => {
    await writeAs(user, (tx) => deleteBusiness(tx, params.id));
    return DONE;
  });

  schedule({
    name: 'end tracking',
    everyMs: 30 * SECOND_MS,
    run: () => announceEndedTracking(setup),
  });
}
