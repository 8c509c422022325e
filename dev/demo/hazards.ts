import { randomUUID } from 'node:crypto';
import {
  bboxAround,
  HAZARD_TYPES,
  movePoint,
  type HazardType,
  type LatLng,
} from '@driver-alert/core';
import { travel } from '../path';
import type { Demo } from './content';

/** How far along the demo drive. The first is within the alert distance as soon as the car moves. */
const ON_THE_DRIVE_M: Partial<Record<HazardType, number>> = {
  police: 350,
  pothole: 1300,
  crash: 1900,
};
const OFF_THE_DRIVE_M = 650;
const SAME_SPOT_M = 50;
const REPORTERS = ['Lucía', 'Mateo', 'Sofía', 'Tomás'];

/** Reports one hazard of each type, unless it is still there from the last time. */
export async function placeHazards({ signIn, start, drive, routeBetween }: Demo): Promise<void> {
  const reporters = await Promise.all(REPORTERS.map(signIn));
  const driveDeg = travel(start, drive, 1).headingDeg ?? 0;
  const elsewhere = HAZARD_TYPES.filter((type) => !(type in ON_THE_DRIVE_M));

  /** The others fan out behind the car, where they are on the map and give no alert. */
  function roadTo(type: HazardType): Promise<LatLng[] | null> {
    if (!elsewhere.includes(type)) return Promise.resolve(drive);
    const bearingDeg = driveDeg + 80 + (200 * elsewhere.indexOf(type)) / (elsewhere.length - 1);
    return routeBetween(start, movePoint(start, OFF_THE_DRIVE_M, bearingDeg));
  }

  for (const [index, type] of HAZARD_TYPES.entries()) {
    const road = await roadTo(type);
    if (!road) continue;
    const { at, headingDeg } = travel(start, road, ON_THE_DRIVE_M[type] ?? Infinity);
    const { call } = reporters[index % reporters.length]!;
    const { hazards } = await call('listHazards', { query: { bbox: bboxAround(at, SAME_SPOT_M) } });
    if (hazards.some((hazard) => hazard.type === type)) continue;
    await call('reportHazard', { body: { id: randomUUID(), type, ...at, headingDeg } });
  }
}
