/** What the router makes, the server sends and the drive engine follows. */
import { z } from 'zod';
import type { LatLng } from '../geo';

const turnDirectionSchema = z.enum([
  'straight',
  'slight_left',
  'left',
  'sharp_left',
  'slight_right',
  'right',
  'sharp_right',
  'uturn',
]);
export type TurnDirection = z.infer<typeof turnDirectionSchema>;

export const maneuverSchema = z.enum([
  ...turnDirectionSchema.options,
  'depart',
  'fork_left',
  'fork_right',
  'ramp_left',
  'ramp_right',
  'exit_left',
  'exit_right',
  'merge',
  'roundabout',
  'ferry',
  'arrive',
  'arrive_left',
  'arrive_right',
]);
export type Maneuver = z.infer<typeof maneuverSchema>;

const laneSchema = z.object({
  directions: z.array(turnDirectionSchema),
  /** The arrow to follow in this lane; null where the lane leads elsewhere. */
  follow: turnDirectionSchema.nullable(),
});
export type Lane = z.infer<typeof laneSchema>;

/** A maneuver and the road after it. The first step departs; the last arrives and has no length. */
export const routeStepSchema = z.object({
  maneuver: maneuverSchema,
  /** With no distance and no full stop: "Turn left onto Main Street". */
  instruction: z.string(),
  /** From this maneuver to the next, as is `durationS`, which leaves out the route's `delayS`. */
  distanceM: z.number().nonnegative(),
  durationS: z.number().nonnegative(),
  /** The point of the polyline at which the maneuver is made. */
  pointIndex: z.int().nonnegative(),
  /** The point at which it is complete, where that is a later one: a roundabout's exit. */
  endIndex: z.int().nonnegative().optional(),
  /** What the sign says: a name, a number or a destination. Empty where there is none. */
  roadName: z.string(),
  exitNumber: z.string().optional(),
  /** Which exit to take, and where it points as seen on entering (positive is right). */
  roundabout: z.object({ exit: z.int().positive(), turnDeg: z.number() }).optional(),
  /** The lanes just before the maneuver, from left to right. */
  lanes: z.array(laneSchema).optional(),
});
export type RouteStep = z.infer<typeof routeStepSchema>;

/** Holds from point `fromIndex` of the polyline up to point `toIndex`. */
const speedLimitSchema = z.object({
  fromIndex: z.int().nonnegative(),
  toIndex: z.int().nonnegative(),
  kph: z.number().positive(),
});
export type SpeedLimit = z.infer<typeof speedLimitSchema>;

export const routeSchema = z.object({
  id: z.string(),
  /** The main road, which tells this route from its alternatives. Empty if no road has a name. */
  name: z.string(),
  polyline: z.string(),
  durationS: z.number().nonnegative(),
  /** The part of `durationS` that confirmed crashes add. */
  delayS: z.number().nonnegative(),
  distanceM: z.number().nonnegative(),
  hasTolls: z.boolean(),
  hasHighways: z.boolean(),
  hasFerry: z.boolean(),
  steps: z.array(routeStepSchema),
  speedLimits: z.array(speedLimitSchema),
});
export type Route = z.infer<typeof routeSchema>;

export const MAX_ROUTES = 3;

export interface RouteOrigin extends LatLng {
  headingDeg?: number | null;
}

export interface TripOptions {
  avoidTolls: boolean;
  avoidHighways: boolean;
  /** A car that is already on an avoided road may follow it as far as the first way off. */
  isReroute: boolean;
  /** Decides which timed turn bans and speed limits are in force. */
  departAtMs: number;
}

export interface RouteOptions extends TripOptions {
  /** The most routes wanted, 1 to `MAX_ROUTES`. */
  alternatives: number;
}

/** What a confirmed crash adds to a route that passes it. */
export const CRASH_DELAY_S = 300;

/** A confirmed crash. It delays the road of each sighting, in that sighting's direction. */
export interface Crash {
  id: string;
  sightings: readonly RouteOrigin[];
}

export interface RoutingRefusal {
  refusal: 'no_route' | 'outside_region';
}

export type RoutingResult = { routes: Route[] } | RoutingRefusal;

export interface RoutingProvider {
  /** Routes come fastest first. */
  route(from: RouteOrigin, to: LatLng, options: RouteOptions): Promise<RoutingResult>;
}
