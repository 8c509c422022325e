import { decodePolyline, distanceBetweenM, routeSchema } from '@driver-alert/core';
import { openRouter, readManifest } from '@driver-alert/maps';
import { beforeAll, describe, expect, test } from 'vitest';
import { expectSameAsDijkstra } from '../../packages/maps/test/support/dijkstra';
import { realExtractNames, realRegion } from '../support/realRegion';
import { realTrips, THREE_ROUTES } from '../support/realTrips';

const isWithin = (share, value, reference) => Math.abs(value - reference) <= share * reference;
const sum = (values) => values.reduce((total, value) => total + value, 0);

/** Prints a mean over some trips, and gives it. */
function measure(what, trips, valueOf) {
  const mean = sum(trips.map((trip) => Number(valueOf(trip)))) / trips.length;
  console.log(`${what}: ${mean.toFixed(3)} over ${trips.length} trips`);
  return mean;
}

/** The length of each piece of a route's line, by its two ends. */
function piecesOf({ polyline }) {
  const line = decodePolyline(polyline);
  return line
    .slice(1)
    .map((to, i) => [
      `${line[i].lat},${line[i].lng} ${to.lat},${to.lng}`,
      distanceBetweenM(line[i], to),
    ]);
}

test.each(realExtractNames())('in %s every cost equals that of plain Dijkstra', async (name) => {
  const routed = expectSameAsDijkstra(await realRegion(name), { startCount: 8, endCount: 60 });
  expect(routed).toBeGreaterThan(3000);
});

describe('the trips that OSRM and Valhalla answered', () => {
  const all = [];
  let routed;

  beforeAll(async () => {
    for (const name of realExtractNames()) {
      const dir = await realRegion(name);
      const router = openRouter(dir, readManifest(dir).locality);
      for (const trip of realTrips(name)) {
        const ask = (options) =>
          router.route(trip.from, trip.to, { ...THREE_ROUTES, ...options }).routes;
        all.push({ ...trip, ask, routes: ask({}) });
      }
    }
    routed = all.filter((trip) => trip.routes);
  });

  const isNearAPeer = (share, field) => (trip) =>
    [trip.osrm, trip.valhalla].some((peer) => isWithin(share, trip.routes[0][field], peer[field]));

  test('99% have a route', () => {
    expect(measure('Routed', all, (trip) => !!trip.routes)).toBeGreaterThanOrEqual(0.99);
  });

  test("where the two agree, 95% are within 10% of one's distance", () => {
    const agreed = routed.filter(({ osrm, valhalla }) =>
      isWithin(0.05, valhalla.distanceM, osrm.distanceM),
    );
    expect(
      measure('Near in distance', agreed, isNearAPeer(0.1, 'distanceM')),
    ).toBeGreaterThanOrEqual(0.95);
  });

  test("95% are within 15% of one's time", () => {
    expect(measure('Near in time', routed, isNearAPeer(0.15, 'durationS'))).toBeGreaterThanOrEqual(
      0.95,
    );
  });

  // Not the other way round: neither counts a toll booth on a way that has no toll tag.
  test('a route that both take too, and find tolled, is never called free', () => {
    const tolled = routed.filter(({ osrm, valhalla, routes }) =>
      [osrm, valhalla].every(
        (peer) => peer.hasTolls && isWithin(0.002, routes[0].distanceM, peer.distanceM),
      ),
    );
    expect(measure('Flagged as tolled', tolled, (trip) => trip.routes[0].hasTolls)).toBe(1);
  });

  test('a trip has 2.2 routes on average', () => {
    expect(measure('Routes', routed, (trip) => trip.routes.length)).toBeGreaterThanOrEqual(2.2);
  });

  test('an alternative is little slower, mostly new, and drives no stretch twice', () => {
    for (const { routes } of routed) {
      const [{ durationS: bestS }] = routes;
      const pieces = routes.map(piecesOf);
      const repeats = pieces.map((own) => own.length - new Map(own).size);
      routes.forEach((route, index) => {
        expect(route.durationS).toBeGreaterThanOrEqual(routes[index - 1]?.durationS ?? 0);
        expect(route.durationS).toBeLessThan(Math.max(bestS * 1.3, bestS + 180) + 0.2);
        expect(repeats[index]).toBeLessThanOrEqual(repeats[0]);
        for (const faster of pieces.slice(0, index).map((other) => new Map(other))) {
          const sharedM = sum(pieces[index].map(([ends]) => faster.get(ends) ?? 0));
          expect(sharedM / route.distanceM).toBeLessThan(0.801);
        }
      });
    }
  });

  test('every route fits the contract, and its line and its steps add up to its length', () => {
    for (const route of routed.flatMap((trip) => trip.routes)) {
      const { steps, distanceM } = routeSchema.parse(route);
      const lengthsM = piecesOf(route).map(([, lengthM]) => lengthM);
      const indices = steps.map((step) => step.pointIndex);
      expect(indices).toEqual([...new Set(indices)].sort((a, b) => a - b));
      expect(indices.at(-1)).toBe(lengthsM.length);
      expect(Math.abs(sum(lengthsM) - distanceM)).toBeLessThan(1 + distanceM / 1000);
      expect(Math.abs(sum(steps.map((step) => step.distanceM)) - distanceM)).toBeLessThan(2);
    }
  });

  test.each([
    ['avoidTolls', 'hasTolls', 'noTollsM'],
    ['avoidHighways', 'hasHighways', 'noHighwaysM'],
  ])('%s leaves none, and finds a way where OSRM does', (toggle, flag, peerField) => {
    const affected = routed
      .filter((trip) => trip.routes[0][flag])
      .map((trip) => ({ ...trip, routes: trip.ask({ [toggle]: true }) }));
    expect(affected.flatMap((trip) => trip.routes ?? []).filter((route) => route[flag])).toEqual(
      [],
    );
    const possible = affected.filter((trip) => trip.osrm[peerField] !== null);
    expect(measure(`Routed with ${toggle}`, possible, (trip) => !!trip.routes)).toBeGreaterThan(
      0.98,
    );
  });
});
