import { BUSINESS_CATEGORIES, CLOSES_TOO_SOON } from '@driver-alert/core';
import { z } from 'zod';
import { doneSchema, type Endpoint } from './endpoint';
import {
  idParams,
  idSchema,
  line,
  photoUrlSchema,
  pointSchema,
  timeSchema,
  wholePoint,
} from './fields';
import { mapLayerQuery, mapLayerReply } from './mapLayers';

const clockSchema = z
  .string()
  .regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, 'Expected a time as HH:MM');

/** Day 0 is Sunday. Hours past midnight are two entries. */
const hoursSchema = z
  .array(
    z
      .object({ day: z.int().min(0).max(6), open: clockSchema, close: clockSchema })
      .refine(({ open, close }) => close > open, CLOSES_TOO_SOON),
  )
  .max(42);

/** What an owner enters. A mobile business stands at `lat`, `lng` until it first shares a position. */
export const businessFieldsSchema = pointSchema.extend({
  name: line().min(2, 'Use at least 2 characters').max(60, 'Use at most 60 characters'),
  category: z.enum(BUSINESS_CATEGORIES, 'Choose a category'),
  isMobile: z.boolean(),
  address: line().max(200),
  hours: hoursSchema,
  photoUrl: photoUrlSchema.nullable(),
});

export const businessSchema = businessFieldsSchema.extend({
  id: idSchema,
  ownerId: idSchema,
  /** The IANA zone that `hours` are in. */
  timeZone: z.string(),
  servingNow: z.boolean(),
  trackingOn: z.boolean(),
  /** When the server will turn tracking off. */
  trackingEndsAt: timeSchema.nullable(),
  lastPositionAt: timeSchema.nullable(),
  /** `hidden` and `removed` are a moderator's doing, and only the owner sees such a business. */
  state: z.enum(['active', 'hidden', 'removed']),
});
export type Business = z.infer<typeof businessSchema>;

const businessReply = z.object({ business: businessSchema });

export const businessEndpoints = {
  createBusiness: {
    method: 'POST',
    path: '/businesses',
    summary: "List the caller's business; an account has at most one",
    access: 'user',
    body: businessFieldsSchema.extend({ id: idSchema }),
    reply: businessReply,
  },
  listBusinesses: {
    method: 'GET',
    path: '/businesses',
    summary: 'List the businesses in an area',
    access: 'user',
    query: mapLayerQuery,
    reply: mapLayerReply.extend({ businesses: z.array(businessSchema) }),
  },
  getMyBusiness: {
    method: 'GET',
    path: '/me/business',
    summary: "Read the caller's business",
    access: 'user',
    reply: z.object({ business: businessSchema.nullable() }),
  },
  getBusiness: {
    method: 'GET',
    path: '/businesses/:id',
    summary: 'Read a business',
    access: 'user',
    params: idParams,
    reply: businessReply,
  },
  updateBusiness: {
    method: 'PATCH',
    path: '/businesses/:id',
    summary: 'Edit a business, or switch serving or tracking',
    access: 'user',
    params: idParams,
    body: businessFieldsSchema
      .extend({ servingNow: z.boolean(), trackingOn: z.boolean() })
      .partial()
      .check(wholePoint),
    reply: businessReply,
  },
  moveBusiness: {
    method: 'PUT',
    path: '/businesses/:id/position',
    summary: 'Share the live position of a mobile business',
    access: 'user',
    params: idParams,
    body: pointSchema,
    reply: businessReply,
  },
  deleteBusiness: {
    method: 'DELETE',
    path: '/businesses/:id',
    summary: 'Delete a business and close its conversations',
    access: 'user',
    params: idParams,
    reply: doneSchema,
  },
} as const satisfies Record<string, Endpoint>;
