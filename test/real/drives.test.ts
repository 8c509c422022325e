/** Recorded drives through the engine, judged by the plain rules worked out with geolib alone. */
import { readFileSync } from 'node:fs';
import {
  angleBetweenDeg,
  bearingBetweenDeg,
  DEFAULT_ALERT_PREFS,
  distanceBetweenM,
  movePoint,
} from '@driver-alert/core';
import { parse } from 'csv-parse/sync';
import { getDistanceFromLine } from 'geolib';
import { describe, expect, test } from 'vitest';
import { readGpx } from '../../dev/replay/gpx';
import { replay } from '../../dev/replay/replay';
import { hazardAt, planThrough } from '../../packages/core/test/drive/support';
import { realDataPath } from '../support/realRegion';

const readDrives = (file) => readFileSync(realDataPath('drives', file), 'utf8');
const readTable = (file) => parse(readDrives(file), { columns: true });
const fixAt = (point, timeMs) => ({
  ...point,
  timeMs,
  speedMps: null,
  headingDeg: null,
  accuracyM: null,
});

const pointsIn = (wkt) =>
  [...wkt.matchAll(/([\d.]+) ([\d.]+)/g)].map(([, lng, lat]) => ({ lat: +lat, lng: +lng }));

const segmentsOf = (line) => {
  let startM = 0;
  return line.slice(1).flatMap((to, index) => {
    const [from, lengthM] = [line[index], distanceBetweenM(line[index], to)];
    startM += lengthM;
    return lengthM > 0 ? { from, to, lengthM, startM: startM - lengthM } : [];
  });
};

function footOn({ from, to, startM, lengthM }, point) {
  const offsetM = getDistanceFromLine(point, from, to, 0.01);
  const intoM = Math.sqrt(Math.max(0, distanceBetweenM(from, point) ** 2 - offsetM ** 2));
  return { offsetM, alongM: startM + Math.min(lengthM, intoM) };
}

/** With hindsight: the order-keeping assignment of fixes to segments with the least total offset. */
function align(fixes, segments) {
  let best = segments.map(() => ({ costM: 0, feet: [] }));
  const nearestM = [];
  for (const fix of fixes) {
    const feet = segments.map((segment) => footOn(segment, fix));
    nearestM.push(Math.min(...feet.map(({ offsetM }) => offsetM)));
    let before = best[0];
    best = best.map((ending, index) => {
      if (ending.costM < before.costM) before = ending;
      return { costM: before.costM + feet[index].offsetM, feet: [...before.feet, feet[index]] };
    });
  }
  const { feet } = best.reduce((a, b) => (b.costM < a.costM ? b : a));
  return feet.map(({ alongM }, index) => ({ alongM, offRouteM: nearestM[index] }));
}

/** One every so many metres along a line, facing along it. */
function hazardsAlong(segments, everyM) {
  return segments.flatMap(({ from, to, startM, lengthM }) => {
    const headingDeg = bearingBetweenDeg(from, to);
    const hazards = [];
    const firstM = (Math.floor(startM / everyM) + 1) * everyM;
    for (let alongM = firstM; alongM <= startM + lengthM; alongM += everyM) {
      const point = movePoint(from, alongM - startM, headingDeg);
      hazards.push({ ...hazardAt(point, { id: `at ${alongM} m`, headingDeg }), alongM });
    }
    return hazards;
  });
}

const fixesWith = (log, kind) => log.filter(({ effect }) => effect.kind === kind);

describe('the drives around Hof, each on its own route', () => {
  const rows = readTable('hof-fixes.csv');
  const drives = readTable('hof-routes.csv').map(({ id, WKT }) => {
    const fixes = rows
      .filter((row) => row.id === id)
      .map((row) => fixAt(pointsIn(row.geometry)[0], Date.parse(row.time)));
    const segments = segmentsOf(pointsIn(WKT));
    const hazards = hazardsAlong(segments, 170);
    const log = replay(fixes, { plan: planThrough(pointsIn(WKT)), hazards });
    const lengthM = segments.at(-1).startM + segments.at(-1).lengthM;
    return { id, fixes, truth: align(fixes, segments), lengthM, hazards, log };
  });

  test('reroute only after three fixes in a row more than 40 m off the route', () => {
    const reroutes = drives.flatMap(({ id, log, truth }) =>
      fixesWith(log, 'reroute').map(({ fix }) => {
        const isDemanded = truth.slice(fix - 2, fix + 1).every(({ offRouteM }) => offRouteM > 40);
        return { id, fix, isDemanded };
      }),
    );
    console.log(`${drives.length} drives, ${reroutes.length} reroutes`);
    expect(drives.length).toBeGreaterThan(100);
    expect(reroutes.filter(({ isDemanded }) => !isDemanded)).toEqual([]);
  });

  test('arrive once, at the end and not before', () => {
    const faults = drives.flatMap(({ id, log, truth, lengthM }) => {
      const leftM = fixesWith(log, 'arrived').map(({ fix }) => lengthM - truth[fix].alongM);
      return leftM.length === 1 && leftM[0] <= 45 ? [] : { id, leftM };
    });
    expect(faults).toEqual([]);
  });

  test('warn in time of 99% of the hazards that are ever within 800 m and 45° ahead', () => {
    const outcomes = drives.flatMap(({ fixes, truth, hazards, log }) =>
      hazards.flatMap((hazard) => {
        const isEverAhead = fixes.some((fix, index) => {
          const last = fixes[index - 1];
          if (!last || distanceBetweenM(last, fix) === 0) return false;
          return (
            truth[index].alongM < hazard.alongM &&
            distanceBetweenM(fix, hazard) <= DEFAULT_ALERT_PREFS.distanceM &&
            angleBetweenDeg(bearingBetweenDeg(last, fix), bearingBetweenDeg(fix, hazard)) <= 45
          );
        });
        const alert = fixesWith(log, 'hazardAlert').find(({ effect }) => effect.id === hazard.id);
        return isEverAhead ? [!!alert && truth[alert.fix].alongM < hazard.alongM] : [];
      }),
    );
    const warned = outcomes.filter(Boolean).length;
    console.log(`${warned} of ${outcomes.length} hazards alerted before they were reached`);
    expect(warned / outcomes.length).toBeGreaterThanOrEqual(0.99);
  });

  test('warn of none twice, and of none once it is passed', () => {
    const faults = drives.flatMap(({ id, truth, hazards, log }) =>
      hazards.flatMap((hazard) => {
        const alerts = fixesWith(log, 'hazardAlert').filter(
          ({ effect }) => effect.id === hazard.id,
        );
        const leadsM = alerts.map(({ fix }) => hazard.alongM - truth[fix].alongM);
        return leadsM.length > 1 || leadsM[0] < -1 ? { id, hazard: hazard.id, leadsM } : [];
      }),
    );
    expect(faults).toEqual([]);
  });
});

test.each([
  ['Munich', () => [readGpx(readDrives('munich.gpx'))]],
  [
    'Porto',
    () =>
      readTable('porto-taxis.csv').map(({ TIMESTAMP, POLYLINE }) =>
        JSON.parse(POLYLINE).map(([lng, lat], index) =>
          fixAt({ lat, lng }, (+TIMESTAMP + 15 * index) * 1000),
        ),
      ),
  ],
])(
  'free drives in %s warn of most hazards on their way, and of none twice a trip',
  (town, read) => {
    let [placed, alerted] = [0, 0];
    for (const fixes of read()) {
      const hazards = hazardsAlong(segmentsOf(fixes), 170);
      const log = replay(fixes, { hazards });
      // A taxi that waits for over half an hour drives back on a second trip.
      const told = new Set();
      for (const { effect } of log) {
        if (effect.kind === 'tripEnded') told.clear();
        if (effect.kind !== 'hazardAlert') continue;
        expect(told.has(effect.id)).toBe(false);
        told.add(effect.id);
      }
      placed += hazards.length;
      alerted += new Set(fixesWith(log, 'hazardAlert').map(({ effect }) => effect.id)).size;
    }
    console.log(`${town}: ${alerted} of ${placed} hazards alerted`);
    expect(alerted / placed).toBeGreaterThan(0.9);
  },
);
