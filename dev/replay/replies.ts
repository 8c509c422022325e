/** The server's replies as files. People write them by hand, so only what a drive needs is required. */
import { hazardSchema, itemFieldsSchema, itemSchema, pointSchema } from '@driver-alert/contract';
import {
  decodePolyline,
  encodePolyline,
  maneuverSchema,
  measurePath,
  pointAlong,
  routeSchema,
  routeStepSchema,
  toIsoTime,
  type Plan,
} from '@driver-alert/core';
import { z } from 'zod';
import { readTimeMs } from './time';

const anyId = z.union([z.string(), z.number().transform(String)], 'Expected an id');
const anyTime = z
  .string()
  .transform(readTimeMs)
  .pipe(z.number('Expected an ISO 8601 time'))
  .transform(toIsoTime);

const hazard = hazardSchema
  .pick({ type: true, lat: true, lng: true, headingDeg: true, state: true })
  .extend({
    id: anyId,
    expiresAt: anyTime,
    confirmCount: z.int().default(0),
    otherSightings: hazardSchema.shape.otherSightings.default([]),
  });

const item = itemSchema
  .pick({ title: true, priceCents: true, lat: true, lng: true, state: true })
  .extend({ id: anyId, sellerId: anyId, currency: itemFieldsSchema.shape.currency })
  .transform((fields) => ({ ...fields, photoUrls: [] }));

const routeStep = routeStepSchema
  .partial({ durationS: true, pointIndex: true, roadName: true })
  .extend({
    instruction: z.string().overwrite((text) => text.trim().replace(/\.$/, '')),
    maneuver: maneuverSchema.optional().catch(undefined),
  });

const isOnEarth = (polyline: string) =>
  /^[?-~]{2,}$/.test(polyline) && z.array(pointSchema).safeParse(decodePolyline(polyline)).success;

const route = routeSchema.pick({ durationS: true, distanceM: true }).extend({
  id: anyId,
  polyline: z.string().refine(isOnEarth, 'Expected an encoded polyline of precision 6'),
  steps: z.array(routeStep).default([]),
});

/** A maneuver in a word of the writer's own is the arrival if it is this near to the route's end. */
const AT_THE_END_M = 20;

/** A step that names no point is placed by the lengths of those before it, on a point of its own. */
function placeSteps({ polyline, steps, durationS }: z.infer<typeof route>) {
  const path = measurePath(polyline);
  let nextM = 0;
  const placed = steps.map((step) => {
    const atM = path.pointsAlongM[step.pointIndex ?? -1] ?? Math.min(nextM, path.lengthM);
    nextM = atM + step.distanceM;
    return { step, atM };
  });
  const stopsM = [...new Set([...path.pointsAlongM, ...placed.map(({ atM }) => atM)])];
  stopsM.sort((a, b) => a - b);
  return {
    end: pointAlong(path, path.lengthM),
    polyline: encodePolyline(stopsM.map((alongM) => pointAlong(path, alongM))),
    steps: placed.map(({ step, atM }) => ({
      durationS: (durationS * step.distanceM) / (path.lengthM || 1),
      roadName: '',
      ...step,
      maneuver: step.maneuver ?? (path.lengthM - atM < AT_THE_END_M ? 'arrive' : 'straight'),
      pointIndex: stopsM.indexOf(atM),
      endIndex: stopsM.indexOf(path.pointsAlongM[step.endIndex ?? -1] ?? atM),
    })),
  };
}

function planOf(written: z.infer<typeof route>): Plan {
  const { end, ...placed } = placeSteps(written);
  const unspoken = { hasTolls: false, hasHighways: false, hasFerry: false, speedLimits: [] };
  return {
    route: { ...written, ...placed, ...unspoken, name: '', delayS: 0 },
    destination: { lat: end.lat, lng: end.lng, name: 'your destination' },
    avoidTolls: false,
    avoidHighways: false,
  };
}

export const hazardsFile = z.object({ hazards: z.array(hazard) }).transform((file) => file.hazards);
export const itemsFile = z.object({ items: z.array(item) }).transform((file) => file.items);
export const routesFile = z
  .object({ routes: z.tuple([route], z.unknown()) })
  .transform((file) => planOf(file.routes[0]));
