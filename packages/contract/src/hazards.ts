import { HAZARD_TYPES, HAZARD_VOTES } from '@driver-alert/core';
import { z } from 'zod';
import type { Endpoint } from './endpoint';
import { headingSchema, idParams, idSchema, pointSchema, timeSchema } from './fields';
import { mapLayerQuery, mapLayerReply } from './mapLayers';

const sightingSchema = pointSchema.extend({ headingDeg: headingSchema.nullable() });

/** The same for every reader: it says nothing of who reported it. */
export const hazardSchema = sightingSchema.extend({
  id: idSchema,
  type: z.enum(HAZARD_TYPES),
  createdAt: timeSchema,
  expiresAt: timeSchema,
  confirmCount: z.int(),
  goneCount: z.int(),
  state: z.enum(['active', 'expired', 'removed']),
  /** Where the reports that merged into this one were filed. */
  otherSightings: z.array(sightingSchema),
  /** Grows with each change, so that a slow reply cannot overwrite a newer event. */
  revision: z.int(),
});
export type Hazard = z.infer<typeof hazardSchema>;

/** One act of reporting, which made `hazard` or merged into it. */
const ownReportSchema = z.object({
  id: idSchema,
  createdAt: timeSchema,
  merged: z.boolean(),
  hazard: hazardSchema,
});
export type OwnReport = z.infer<typeof ownReportSchema>;

const hazardReply = z.object({ hazard: hazardSchema });

export const hazardEndpoints = {
  reportHazard: {
    method: 'POST',
    path: '/hazards',
    summary: 'Report a hazard, or confirm the one that is already there',
    access: 'user',
    body: sightingSchema.extend({
      id: idSchema,
      type: z.enum(HAZARD_TYPES),
      createdAt: timeSchema.optional(),
      /** The sender's clock on sending. With it, a clock that is wrong still gives the right age. */
      sentAt: timeSchema.optional(),
    }),
    reply: hazardReply.extend({ merged: z.boolean() }),
  },
  listHazards: {
    method: 'GET',
    path: '/hazards',
    summary: 'List the active hazards in an area',
    access: 'user',
    query: mapLayerQuery,
    reply: mapLayerReply.extend({ hazards: z.array(hazardSchema) }),
  },
  voteOnHazard: {
    method: 'POST',
    path: '/hazards/:id/votes',
    summary: 'Say whether a hazard is still there',
    access: 'user',
    params: idParams,
    body: z.object({ vote: z.enum(HAZARD_VOTES) }),
    reply: hazardReply,
  },
  listMyReports: {
    method: 'GET',
    path: '/me/reports',
    summary: "List the caller's reports, newest first, and the active hazards that they voted on",
    access: 'user',
    reply: z.object({ reports: z.array(ownReportSchema), votedHazardIds: z.array(idSchema) }),
  },
  undoReport: {
    method: 'DELETE',
    path: '/me/reports/:id',
    summary: 'Take a report back. The hazard is null if the report never arrived',
    access: 'user',
    params: idParams,
    reply: z.object({ hazard: hazardSchema.nullable() }),
  },
} as const satisfies Record<string, Endpoint>;
