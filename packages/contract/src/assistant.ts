import { z } from 'zod';
import type { Endpoint } from './endpoint';
import { line, queryPoint } from './fields';
import { LIMITS } from './limits';

/** A null answer means that the host has set no provider, or that it failed. */
export const assistantEndpoints = {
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
