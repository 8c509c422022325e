import {
  HAZARD_TYPES,
  MAX_ROUTES,
  ROAD_WARNING_TYPES,
  routeSchema,
  UNITS,
} from '@driver-alert/core';
import { z } from 'zod';
import { doneSchema, type Endpoint } from './endpoint';
import {
  bboxQuery,
  boundsSchema,
  headingSchema,
  idSchema,
  line,
  pointSchema,
  queryPoint,
} from './fields';
import { LIMITS } from './limits';

/** The area that a server covers, and its local customs. */
export const townSchema = z.object({
  name: z.string(),
  /** Changes whenever the region is imported anew. */
  regionId: z.string(),
  bounds: boundsSchema,
  centre: pointSchema,
  /** ISO 3166-1 alpha-2; null out at sea. */
  countryCode: z.string().nullable(),
  drivingSide: z.enum(['left', 'right']),
  /** The units of the road signs, and of a new account. */
  units: z.enum(UNITS),
  /** The ISO 4217 currency that a new item is priced in. */
  currency: z.string(),
  /** The types that may be reported here. */
  hazardTypes: z.array(z.enum(HAZARD_TYPES)),
});
export type Town = z.infer<typeof townSchema>;

export const placeSchema = pointSchema.extend({
  id: z.string(),
  name: z.string(),
  /** Its street or town. */
  detail: z.string(),
  /** Such as `fuel`, `address`, `street` or `town`. */
  category: z.string(),
  distanceM: z.number(),
  openNow: z.boolean().nullable(),
  /** Set where the place is a listed business. */
  businessId: idSchema.optional(),
});
export type Place = z.infer<typeof placeSchema>;

const placesReply = z.object({ places: z.array(placeSchema) });

export const regionEndpoints = {
  health: {
    method: 'GET',
    path: '/health',
    summary: 'Answer once the server is ready',
    access: 'guest',
    reply: doneSchema.extend({ town: z.string() }),
  },
  getTown: {
    method: 'GET',
    path: '/town',
    summary: 'Describe the area that this server covers',
    access: 'user',
    reply: z.object({ town: townSchema }),
  },
  listPostalCodes: {
    method: 'GET',
    path: '/town/postal-codes',
    summary: "List the region's postal codes",
    access: 'user',
    reply: z.object({ postalCodes: z.array(pointSchema.extend({ code: z.string() })) }),
  },
  listRoadWarnings: {
    method: 'GET',
    path: '/road-warnings',
    summary: 'List the fixed speed cameras and level crossings in an area',
    access: 'user',
    query: bboxQuery,
    reply: z.object({
      warnings: z.array(pointSchema.extend({ id: z.string(), type: z.enum(ROAD_WARNING_TYPES) })),
    }),
  },
  findRoutes: {
    method: 'POST',
    path: '/routes',
    summary: 'Find routes, fastest first',
    access: 'user',
    body: z.object({
      from: pointSchema.extend({ headingDeg: headingSchema.nullish() }),
      to: pointSchema,
      avoidTolls: z.boolean().default(false),
      avoidHighways: z.boolean().default(false),
      alternatives: z.int().min(1).max(MAX_ROUTES).default(MAX_ROUTES),
      isReroute: z.boolean().default(false),
    }),
    reply: z.object({ routes: z.array(routeSchema) }),
  },
  searchPlaces: {
    method: 'GET',
    path: '/places',
    summary: 'Search addresses, places and listed businesses, best first',
    access: 'user',
    query: z.object({ q: line().min(1).max(LIMITS.queryLength), ...queryPoint }),
    reply: placesReply,
  },
  describePoint: {
    method: 'GET',
    path: '/places/at',
    summary: 'Name the address or place at a point',
    access: 'user',
    query: z.object(queryPoint),
    reply: z.object({ place: placeSchema.nullable() }),
  },
} as const satisfies Record<string, Endpoint>;
