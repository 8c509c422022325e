import { readFileSync } from 'node:fs';
import type { LatLng, RouteOptions } from '@driver-alert/core';
import { realDataPath } from './realRegion';

interface PeerAnswer {
  distanceM: number;
  durationS: number;
  hasTolls: boolean;
}

/** A trip across an extract, with the answers of two other routers. */
export interface RealTrip {
  from: LatLng;
  to: LatLng;
  osrm: PeerAnswer & { noTollsM: number | null; noHighwaysM: number | null };
  valhalla: PeerAnswer;
}

export const realTrips = (name: string): RealTrip[] =>
  readFileSync(realDataPath('routes', `${name}.jsonl`), 'utf8')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line) as RealTrip);

/** The peers were given no time of day, so this is an hour at which few timed rules hold anywhere. */
export const THREE_ROUTES: RouteOptions = {
  avoidTolls: false,
  avoidHighways: false,
  alternatives: 3,
  isReroute: false,
  departAtMs: Date.parse('2027-01-12T04:00:00Z'),
};
