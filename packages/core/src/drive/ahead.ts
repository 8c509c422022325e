/** What "ahead" means, with a route and without. */
import { angleBetweenDeg, bearingBetweenDeg, distanceBetweenM, type LatLng } from '../geo';
import { isOtherSide, isRoadWarning, passAhead, type Danger, type DangerType } from './dangers';
import { isOffRoute } from './matching';
import { alongOf } from './navigation';
import { pointAlong, type Path } from './path';
import type { DriveState } from './state';

const AHEAD_DEG = 45;
export const ABEAM_DEG = 90;
/**
 * A town has a crossing or a camera down many a side street. With no route to tell the roads
 * apart, one alerts only if it is near and the car is pointing at it.
 */
const WARNING_LANE_M = { length: 400, halfWidth: 30 };

export interface Viewpoint extends LatLng {
  headingDeg: number;
  /** Null also for a car that has left its route: it is warned of the road that it is on. */
  route: { path: Path; alongM: number } | null;
}

export interface DangerAhead {
  id: string;
  type: DangerType;
  /** Along the route where there is one. */
  distanceM: number;
  isOtherSide: boolean;
}

/** Null for a car that has had no heading: nothing is ahead of it. */
export function viewpointOf({ car, navigation }: DriveState): Viewpoint | null {
  if (!car || car.headingDeg === null) return null;
  const { lat, lng, headingDeg } = car;
  if (!navigation || isOffRoute(navigation.progress)) return { lat, lng, headingDeg, route: null };
  const route = { path: navigation.course.path, alongM: alongOf(navigation) };
  return navigation.reckonedM === null
    ? { lat, lng, headingDeg, route }
    : { ...pointAlong(route.path, route.alongM), route };
}

/** How far off the heading a danger may lie, at a distance, and count as ahead. */
export function aheadWithinDeg(view: Viewpoint, type: DangerType, distanceM: number): number {
  if (view.route || !isRoadWarning(type)) return AHEAD_DEG;
  if (distanceM > WARNING_LANE_M.length) return -1;
  return Math.min(AHEAD_DEG, (Math.atan2(WARNING_LANE_M.halfWidth, distanceM) * 180) / Math.PI);
}

/** The nearest of a danger's sightings that is within `reachM` and the angle that is allowed. */
export function locate(
  view: Viewpoint,
  { id, type, sightings }: Danger,
  reachM: number,
  withinDeg: typeof aheadWithinDeg,
): DangerAhead | null {
  const { route } = view;
  let nearest: DangerAhead | null = null;
  for (const sighting of sightings) {
    const pass = route && passAhead(route.path, route.alongM, sighting, type);
    if (route && !pass) continue;
    const distanceM = pass ? pass.alongM - route.alongM : distanceBetweenM(view, sighting);
    if (distanceM > (nearest?.distanceM ?? reachM) || distanceM === 0) continue;
    const offDeg = angleBetweenDeg(view.headingDeg, bearingBetweenDeg(view, sighting));
    if (offDeg > withinDeg(view, type, distanceM)) continue;
    const travelDeg = pass?.headingDeg ?? view.headingDeg;
    nearest = { id, type, distanceM, isOtherSide: isOtherSide(sightings, travelDeg) };
  }
  return nearest;
}

/** The reported hazards within a distance, alerted or not, nearest first. A route may bend. */
export function hazardsAhead(state: DriveState, reachM: number, nowMs: number): DangerAhead[] {
  const view = viewpointOf(state);
  if (!view) return [];
  return state.hazards
    .near(view, reachM)
    .filter(({ expiresAtMs }) => expiresAtMs > nowMs)
    .flatMap((hazard) => locate(view, hazard, reachM, () => (view.route ? 180 : AHEAD_DEG)) ?? [])
    .sort((a, b) => a.distanceM - b.distanceM);
}
