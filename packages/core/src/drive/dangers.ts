/** Reported hazards and fixed road warnings in one shape, and where each lies for a driver. */
import { angleBetweenDeg } from '../geo';
import type { HazardType, RoadWarning, RoadWarningType, Sighting } from '../hazards';
import { HAZARD_KINDS, ROAD_WARNING_KINDS } from '../hazards';
import type { MapSymbol } from '../symbol';
import { indexBoxes, type BoxIndex } from './boxIndex';
import { passesNear, type Pass, type Path } from './path';

const HAZARD_ON_ROUTE_M = 50;
/** These are surveyed: a crossing is a point of the road itself, and a camera stands beside it. */
const WARNING_ON_ROUTE_M: Record<RoadWarningType, number> = { level_crossing: 5, speed_camera: 25 };
const OPPOSITE_DEG = 120;
/** In metres of offset: what facing the other way costs a pass, and what still counts as a tie. */
const FIT_M = { opposed: 25, tie: 10 };

export type DangerType = HazardType | RoadWarningType;

export const DANGER_KINDS: Record<DangerType, MapSymbol> = {
  ...HAZARD_KINDS,
  ...ROAD_WARNING_KINDS,
};

export const isRoadWarning = (type: DangerType): type is RoadWarningType =>
  type in ROAD_WARNING_KINDS;

/** What the engine reads of a hazard as the server sends it. */
export interface DriveHazard extends Sighting {
  id: string;
  type: HazardType;
  state: string;
  expiresAt: string;
  confirmCount: number;
  otherSightings: readonly Sighting[];
}

export interface Danger {
  id: string;
  type: DangerType;
  sightings: readonly Sighting[];
  expiresAtMs: number;
}

export interface Dangers {
  byId: ReadonlyMap<string, Danger>;
  near: BoxIndex<Danger>;
  confirmedCrashes: readonly Danger[];
}

const index = (dangers: Danger[], confirmedCrashes: Danger[] = []): Dangers => ({
  byId: new Map(dangers.map((danger) => [danger.id, danger])),
  near: indexBoxes(dangers, ({ sightings }) => sightings),
  confirmedCrashes,
});

const dangerOf = (hazard: DriveHazard): Danger => ({
  id: hazard.id,
  type: hazard.type,
  sightings: [hazard, ...hazard.otherSightings],
  expiresAtMs: Date.parse(hazard.expiresAt),
});

export function indexHazards(hazards: readonly DriveHazard[]): Dangers {
  const active = hazards.filter(({ state }) => state === 'active');
  const crashes = active.filter(({ type, confirmCount }) => type === 'crash' && confirmCount > 0);
  return index(active.map(dangerOf), crashes.map(dangerOf));
}

export const indexWarnings = (warnings: readonly RoadWarning[]): Dangers =>
  index(
    warnings.map(({ id, type, lat, lng }) => ({
      id,
      type,
      sightings: [{ lat, lng, headingDeg: null }],
      expiresAtMs: Infinity,
    })),
  );

/** Whether every witness was going the other way. One with no heading could have been on any side. */
export const isOtherSide = (sightings: readonly Sighting[], travelDeg: number): boolean =>
  sightings.every(
    ({ headingDeg }) =>
      headingDeg !== null && angleBetweenDeg(headingDeg, travelDeg) >= OPPOSITE_DEG,
  );

/**
 * Where the part of a route beyond `alongM` meets a sighting. Of two legs that run side by side it
 * takes the one that the witness was on, and of two that fit alike the first.
 */
export function passAhead(
  path: Path,
  alongM: number,
  sighting: Sighting,
  type: DangerType,
): Pass | undefined {
  const radiusM = isRoadWarning(type) ? WARNING_ON_ROUTE_M[type] : HAZARD_ON_ROUTE_M;
  const passes = passesNear(path, sighting, radiusM).filter((pass) => pass.alongM > alongM);
  const misfitM = (pass: Pass) =>
    pass.offsetM + (isOtherSide([sighting], pass.headingDeg) ? FIT_M.opposed : 0);
  const bestM = Math.min(...passes.map(misfitM));
  return passes.find((pass) => misfitM(pass) <= bestM + FIT_M.tie);
}

export const hazardsOnPath = <Hazard extends DriveHazard>(
  path: Path,
  hazards: readonly Hazard[],
): Hazard[] =>
  hazards.filter((hazard) =>
    [hazard, ...hazard.otherSightings].some((seen) => passAhead(path, 0, seen, hazard.type)),
  );
