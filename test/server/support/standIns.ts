import {
  bboxAround,
  bboxContains,
  distanceBetweenM,
  encodePolyline,
  type RoutingProvider,
} from '@driver-alert/core';
import type { Mail } from '@driver-alert/server/parts';

export const CENTRE = { lat: 40.705, lng: -74.015 };

export const fixedRegion = {
  town: {
    name: 'Testville',
    regionId: 'fixed',
    bounds: bboxAround(CENTRE, 50_000),
    centre: CENTRE,
    countryCode: 'US',
    drivingSide: 'right',
    units: 'imperial',
    currency: 'USD',
  },
} as const;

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

export const codeIn = (mailText: string) => /[#&]code=(\w+)/.exec(mailText)![1]!;

export function createMailbox() {
  const mails: Mail[] = [];
  const mailsTo = (email: string) => mails.filter(({ to }) => to === email);
  return {
    send: async (mail: Mail) => void mails.push(mail),
    mailsTo,
    lastCode: (email: string) => codeIn(mailsTo(email).at(-1)!.text),
  };
}
