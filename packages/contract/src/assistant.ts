import { NEARBY_CATEGORIES, SECOND_MS } from '@driver-alert/core';
import { z } from 'zod';
import type { Endpoint } from './endpoint';
import { headingSchema, line, pointSchema, queryPoint } from './fields';
import { LIMITS } from './limits';
import { placeSchema } from './region';

/** A model on a town's own machine takes longer than any other request is given. */
export const ANSWER_TIMEOUT_MS = 15 * SECOND_MS;
export const MAX_POINTS_AHEAD = 10;

/** A null answer means that the host has set no provider, or that it failed. */
export const assistantEndpoints = {
  findStops: {
    method: 'POST',
    path: '/assistant/stops',
    summary:
      'Find up to three places of a kind: the nearest or, on a trip, the least out of the way',
    access: 'user',
    body: z.object({
      category: z.enum(NEARBY_CATEGORIES),
      /** A brand or a dish to prefer. */
      query: line().max(LIMITS.queryLength).optional(),
      from: pointSchema.extend({ headingDeg: headingSchema.nullish() }),
      trip: z
        .object({
          to: pointSchema,
          /** Points on the route, around which to look as well. */
          ahead: z.array(pointSchema).max(MAX_POINTS_AHEAD),
          avoidTolls: z.boolean(),
          avoidHighways: z.boolean(),
        })
        .optional(),
    }),
    reply: z.object({ places: z.array(placeSchema.extend({ detourS: z.number().optional() })) }),
  },
  getWeather: {
    method: 'GET',
    path: '/assistant/weather',
    summary: 'Tell the weather at a point',
    access: 'user',
    query: z.object(queryPoint),
    reply: z.object({ weather: z.object({ tempC: z.number(), condition: z.string() }).nullable() }),
  },
  ask: {
    method: 'POST',
    path: '/assistant/questions',
    summary: 'Answer an open question',
    access: 'user',
    body: z.object({ text: line().min(1).max(LIMITS.questionLength) }),
    reply: z.object({ answer: z.string().nullable() }),
  },
} as const satisfies Record<string, Endpoint>;
