import type { Business, Hazard, Item } from '@driver-alert/contract';
import type { RoadWarning } from '@driver-alert/core';
import type { Blocks } from '../blocks';
import type { Outbox } from '../outbox/outbox';
import { createNearby, type NearbyContext } from './nearby';

const whileActive = ({ state }: { state: string }) => (state === 'active' ? Infinity : 0);

const isBlocked = (blocks: Blocks, userId: string) => blocks.getState().userIds.includes(userId);

function createHazards(context: NearbyContext, outbox: Outbox) {
  const { store, put } = createNearby<Hazard>(context, {
    interests: ['car', 'route', 'preview', 'view'],
    async load(query) {
      const { hazards, ...reply } = await context.api('listHazards', { query });
      return { ...reply, things: hazards };
    },
    revisionOf: (hazard) => hazard.revision,
    endsAtMs: (hazard) => Math.min(whileActive(hazard), Date.parse(hazard.expiresAt)),
    savedAs: 'hazards',
  });
  const take = ({ hazard }: { hazard: Hazard | null }) => hazard && put(hazard);
  context.events.on('hazardChanged', take);
  outbox.onSent('reportHazard', take);
  outbox.onSent('voteOnHazard', take);
  outbox.onSent('undoReport', take);
  return store;
}

function createWarnings(context: NearbyContext) {
  return createNearby<RoadWarning>(context, {
    interests: ['car', 'route', 'view'],
    async load({ bbox }) {
      const { warnings } = await context.api('listRoadWarnings', { query: { bbox } });
      return { things: warnings, nextCursor: null };
    },
    pollIntervalMs: Infinity,
    savedAs: 'warnings',
  }).store;
}

function createItems(context: NearbyContext, outbox: Outbox, blocks: Blocks) {
  const { store, put, remove, review } = createNearby<Item>(context, {
    interests: ['car', 'view'],
    async load(query) {
      const { items, ...reply } = await context.api('listItems', { query });
      return { ...reply, things: items };
    },
    revisionOf: (item) => Date.parse(item.updatedAt),
    endsAtMs: whileActive,
    isShown: (item) => !isBlocked(blocks, item.sellerId),
  });
  blocks.subscribe(review);
  const take = ({ item }: { item: Item }) => put(item);
  context.events.on('itemChanged', take);
  context.events.on('itemGone', ({ id }) => remove(id));
  outbox.onSent('createItem', take);
  outbox.onSent('updateItem', take);
  outbox.onSent('deleteItem', (_, { params }) => remove(params.id));
  return store;
}

function createBusinesses(context: NearbyContext, outbox: Outbox, blocks: Blocks) {
  const { store, put, remove, review } = createNearby<Business>(context, {
    interests: ['view'],
    async load(query) {
      const { businesses, ...reply } = await context.api('listBusinesses', { query });
      return { ...reply, things: businesses };
    },
    endsAtMs: whileActive,
    isShown: (business) => !isBlocked(blocks, business.ownerId),
  });
  blocks.subscribe(review);
  const take = ({ business }: { business: Business }) => put(business);
  context.events.on('businessChanged', take);
  context.events.on('businessGone', ({ id }) => remove(id));
  outbox.onSent('createBusiness', take);
  outbox.onSent('updateBusiness', take);
  outbox.onSent('deleteBusiness', (_, { params }) => remove(params.id));
  return store;
}

/** A store of `{ things, isStale, isLoaded }` for each kind of thing on the map. */
export const createNearbyThings = (context: NearbyContext, outbox: Outbox, blocks: Blocks) => ({
  hazards: createHazards(context, outbox),
  warnings: createWarnings(context),
  items: createItems(context, outbox, blocks),
  businesses: createBusinesses(context, outbox, blocks),
});
