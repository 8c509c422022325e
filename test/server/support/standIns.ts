import {
  bboxAround,
  bboxContains,
  distanceBetweenM,
  encodePolyline,
  type RoutingProvider,
} from '@driver-alert/core';
import type { Region } from '@driver-alert/server/region/region';

export const CENTRE = { lat: 40.705, lng: -74.015 };

const locality = {
  bounds: bboxAround(CENTRE, 50_000),
  centre: CENTRE,
  countryCode: 'US',
  timeZone: 'America/New_York',
  drivingSide: 'right',
  units: 'imperial',
} as const;
const identity = { name: 'Testville', currency: 'USD' };
const none = async () => [];

/** A town with nothing on its map, which takes no time to open. */
export const fixedRegion: Region = {
  manifest: { ...identity, id: 'fixed', format: 1, files: [], counts: {}, locality },
  town: { ...identity, ...locality, regionId: 'fixed' },
  places: {
    search: none,
    nearest: none,
    postalCodes: none,
    warningsIn: none,
    at: async () => null,
  },
  tile: async () => new Uint8Array(),
  travelTimesS: async (trips) => trips.map(({ from, to }) => distanceBetweenM(from, to) / 10),
  setCrashes: () => undefined,
};

/** One straight road from anywhere in Testville to anywhere else, driven at 10 m/s. */
export const fixedRoutes: RoutingProvider = {
  async route(from, to) {
    const { bounds } = fixedRegion.town;
    if (![from, to].every((end) => bboxContains(bounds, end))) return { refusal: 'outside_region' };
    const distanceM = distanceBetweenM(from, to);
    const route = {
      id: 'straight',
      name: 'Straight Street',
      polyline: encodePolyline([from, to]),
      distanceM,
      durationS: distanceM / 10,
      delayS: 0,
      hasTolls: false,
      hasHighways: false,
      hasFerry: false,
      steps: [],
      speedLimits: [],
    };
    return { routes: [route] };
  },
};
