import { ITEM_CATEGORIES, maxPriceCents, PRICE_TOO_HIGH } from '@driver-alert/core';
import { z } from 'zod';
import { doneSchema, type Endpoint } from './endpoint';
import {
  idParams,
  idSchema,
  line,
  pageQuery,
  pageReply,
  paragraphs,
  photoUrlSchema,
  pointSchema,
  queryNumber,
  queryPoint,
  timeSchema,
  wholePoint,
} from './fields';
import { LIMITS } from './limits';
import { mapLayerQuery, mapLayerReply } from './mapLayers';

export const MAX_ITEM_PHOTOS = 6;
export const PHOTO_NEEDED = 'Add at least one photo';
export const MAX_MARKET_RADIUS_M = 100_000;

/** What a seller enters. Here, and only here, `lat` and `lng` are the exact pickup point. */
export const itemFieldsSchema = pointSchema.extend({
  title: line().min(3, 'Use at least 3 characters').max(80, 'Use at most 80 characters'),
  /** In the currency's own minor unit. */
  priceCents: z.int().nonnegative(),
  currency: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, 'Expected a code such as USD'),
  category: z.enum(ITEM_CATEGORIES, 'Choose a category'),
  description: paragraphs().max(1000, 'Use at most 1,000 characters'),
  photoUrls: z
    .array(photoUrlSchema)
    .min(1, PHOTO_NEEDED)
    .max(MAX_ITEM_PHOTOS, `Use at most ${MAX_ITEM_PHOTOS} photos`),
});

const priceBound = z.refine<{ priceCents?: number; currency?: string }>(
  ({ priceCents = 0, currency }) => currency === undefined || priceCents <= maxPriceCents(currency),
  { error: PRICE_TOO_HIGH, path: ['priceCents'] },
);

/** An edit may change the price or the currency alone, so the server checks what results. */
export const priceSchema = itemFieldsSchema
  .pick({ priceCents: true, currency: true })
  .check(priceBound);

/** `lat` and `lng` are the pin, which lies some way off the pickup point. */
export const itemSchema = pointSchema.extend({
  id: idSchema,
  sellerId: idSchema,
  sellerName: z.string(),
  title: z.string(),
  priceCents: z.int(),
  currency: z.string(),
  category: z.enum(ITEM_CATEGORIES),
  description: z.string(),
  photoUrls: z.array(photoUrlSchema),
  /** `hidden` and `removed` are a moderator's doing, and only the seller sees such an item. */
  state: z.enum(['active', 'sold', 'hidden', 'removed']),
  createdAt: timeSchema,
  updatedAt: timeSchema,
});
export type Item = z.infer<typeof itemSchema>;

/** `pickup` stands beside the item, so that no list or event can carry it. Only the seller gets it. */
const itemReply = z.object({ item: itemSchema, pickup: pointSchema.optional() });
const itemsReply = z.object({ items: z.array(itemSchema) });

export const itemEndpoints = {
  createItem: {
    method: 'POST',
    path: '/items',
    summary: 'List an item for sale',
    access: 'user',
    body: itemFieldsSchema.extend({ id: idSchema }).check(priceBound),
    reply: itemReply,
  },
  listItems: {
    method: 'GET',
    path: '/items',
    summary: 'List the active items whose pins lie in an area',
    access: 'user',
    query: mapLayerQuery,
    reply: mapLayerReply.extend(itemsReply.shape),
  },
  browseItems: {
    method: 'GET',
    path: '/items/nearby',
    summary: 'Page through the active items, nearest pin first',
    access: 'user',
    query: pageQuery.extend({
      ...queryPoint,
      radiusM: queryNumber(z.number().positive().max(MAX_MARKET_RADIUS_M)),
      q: line().max(LIMITS.queryLength).optional(),
      category: z.enum(ITEM_CATEGORIES).optional(),
      minPriceCents: queryNumber(z.int().nonnegative()).optional(),
      maxPriceCents: queryNumber(z.int().nonnegative()).optional(),
    }),
    reply: pageReply.extend(itemsReply.shape),
  },
  listMyItems: {
    method: 'GET',
    path: '/me/items',
    summary: "List the caller's items, newest first",
    access: 'user',
    reply: itemsReply,
  },
  getItem: {
    method: 'GET',
    path: '/items/:id',
    summary: 'Read an item',
    access: 'user',
    params: idParams,
    reply: itemReply,
  },
  updateItem: {
    method: 'PATCH',
    path: '/items/:id',
    summary: 'Edit an item, mark it sold or list it again',
    access: 'user',
    params: idParams,
    body: itemFieldsSchema
      .extend({ state: z.enum(['active', 'sold']) })
      .partial()
      .check(wholePoint),
    reply: itemReply,
  },
  deleteItem: {
    method: 'DELETE',
    path: '/items/:id',
    summary: 'Delete an item and close its conversations',
    access: 'user',
    params: idParams,
    reply: doneSchema,
  },
} as const satisfies Record<string, Endpoint>;
