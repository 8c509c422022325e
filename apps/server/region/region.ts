import type { Town } from '@driver-alert/contract';
import type { Crash, LatLng, RouteOrigin, TripOptions } from '@driver-alert/core';
import type { Manifest, Places } from '@driver-alert/maps';
import type { Remote } from './threads';

export interface Trip {
  from: RouteOrigin;
  to: LatLng;
}

/** An imported region, as the server's features see it. */
export interface Region {
  manifest: Manifest;
  town: Omit<Town, 'hazardTypes'>;
  places: Remote<Omit<Places, 'close'>>;
  /** A gzipped vector tile, or no bytes where the map has nothing. */
  tile(z: number, x: number, y: number): Promise<Uint8Array>;
  /** Null for a trip that has no route. */
  travelTimesS(trips: Trip[], options: TripOptions): Promise<(number | null)[]>;
  /** The confirmed crashes that routes and travel times reckon with from now on. */
  setCrashes(crashes: Crash[]): void;
}
