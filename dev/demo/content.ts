/** Fills a town through its own API, as its people would. It works on any region. */
import { RefusedError, type Town } from '@driver-alert/contract';
import { decodePolyline, movePoint, type LatLng, type RouteOrigin } from '@driver-alert/core';
import type { DevTown } from '../town';
import { placeHazards } from './hazards';
import { placeLocalMap } from './localMap';

export interface Demo extends Pick<DevTown, 'signIn' | 'clock' | 'url'> {
  town: Town;
  /** Where the car stands at first. */
  start: LatLng;
  /** From `start` along real roads. It has no length where no road leads away. */
  drive: LatLng[];
  routeBetween: (from: RouteOrigin, to: LatLng) => Promise<LatLng[] | null>;
}

const DRIVE_LENGTHS_M = [2200, 800, 300];

/** `origin` is where to start looking for a drive: by default the middle of the region. */
export async function placeDemo({ signIn, clock, url }: DevTown, origin?: RouteOrigin) {
  const { call } = await signIn('Ana');
  const { town } = await call('getTown', {});

  const routeBetween: Demo['routeBetween'] = async (from, to) => {
    try {
      const { routes } = await call('findRoutes', { body: { from, to, alternatives: 1 } });
      return decodePolyline(routes[0]!.polyline);
    } catch (error) {
      if (error instanceof RefusedError) return null;
      throw error;
    }
  };

  async function findDrive(from: RouteOrigin): Promise<LatLng[]> {
    for (const lengthM of DRIVE_LENGTHS_M) {
      for (const turnDeg of [10, 100, 190, 280]) {
        const to = movePoint(from, lengthM, (from.headingDeg ?? 0) + turnDeg);
        const found = await routeBetween(from, to);
        if (found) return found;
      }
    }
    return [from];
  }

  const drive = await findDrive(origin ?? town.centre);
  const demo: Demo = { signIn, clock, url, town, start: drive[0]!, drive, routeBetween };
  await placeHazards(demo);
  await placeLocalMap(demo);
  return demo;
}
