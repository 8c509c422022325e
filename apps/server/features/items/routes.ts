import type { Setup } from '../../context';
import { DONE } from '../../http/routes';
import { PER_REPLY } from '../../limits';
import { createMapLayer } from '../../mapLayers/layer';
import { standingOfListing } from '../accounts/service';
import { browseItems } from './browse';
import { findItemRow, selectItems, toItem, type ItemRow } from './rows';
import { createItem, deleteItem, itemGone, updateItem } from './selling';

const forSeller = (row: ItemRow) => ({ item: toItem(row), pickup: row.pickup });

export function itemRoutes(setup: Setup): void {
  const { route, db, writeAs } = setup;
  const newestFirst = selectItems(db).orderBy('items.createdAtMs', 'desc').orderBy('items.id');

  const itemsIn = createMapLayer(setup, {
    name: 'items',
    maxPerReply: PER_REPLY.itemsOnMap,
    cellsPerQuery: 4,
    changedBy: ['itemChanged', 'itemGone'],
    shownCells: db.selectFrom('items').select('cell'),
    read: async (cells) => (await newestFirst.where('cell', 'in', cells).execute()).map(toItem),
  });
  route('listItems', ({ query }) => itemsIn(query));

  route('browseItems', ({ user, query }) => browseItems(db, { ...query, buyerId: user.id }));

  route('listMyItems', async ({ user }) => ({
    items: (await newestFirst.where('sellerId', '=', user.id).execute()).map(toItem),
  }));

  route('getItem', async ({ user, params }) => {
    const row = await findItemRow(db, params.id);
    if (row?.sellerId === user.id) return forSeller(row);
    if (!row || (standingOfListing(row) !== 'visible' && user.role !== 'moderator'))
      throw itemGone();
    return { item: toItem(row) };
  });

  route('createItem', async ({ user, body }) =>
    forSeller(await writeAs(user, (tx) => createItem(tx, body))),
  );

  route('updateItem', async ({ user, params, body }) =>
    forSeller(await writeAs(user, (tx) => updateItem(tx, params.id, body))),
  );

  route('deleteItem', async ({ user, params }) => {
    await writeAs(user, (tx) => deleteItem(tx, params.id));
    return DONE;
  });
}
