import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { encodePolyline, toIsoTime } from '@driver-alert/core';
import fc from 'fast-check';
import { afterAll, describe, expect, test } from 'vitest';
import { readGpx } from '../../dev/replay/gpx';
import { replay } from '../../dev/replay/replay';
import { routesFile } from '../../dev/replay/replies';
import { at, hazardAt, itemAt, readingsAlong } from '../../packages/core/test/drive/support';

const START_MS = Date.parse('2027-01-08T12:00:00Z');
const gpxOf = (points) => `<gpx version="1.1"><trk><trkseg>${points}</trkseg></trk></gpx>`;
const trackAlong = (line) =>
  gpxOf(
    readingsAlong(line)
      .map(({ lat, lng }, second) => {
        const time = toIsoTime(START_MS + second * 1000);
        return `<trkpt lat="${lat}" lon="${lng}"><time>${time}</time></trkpt>`;
      })
      .join('\n'),
  );

const ROAD = [at(0, 0), at(0, 2000)];
const routeWith = (fields) => ({
  routes: [{ id: 1, polyline: encodePolyline(ROAD), durationS: 140, distanceM: 2000, ...fields }],
});

describe('the command', () => {
  const dir = mkdtempSync(join(tmpdir(), 'replay-'));
  afterAll(() => rmSync(dir, { recursive: true }));

  function run(track, replies) {
    const save = (name, text) => (writeFileSync(join(dir, name), text), join(dir, name));
    const options = Object.entries(replies).flatMap(([name, reply]) => [
      `--${name}`,
      save(`${name}.json`, `\uFEFF${JSON.stringify(reply)}`),
    ]);
    const command = ['--import', 'tsx', 'dev/replay/main.ts', save('drive.gpx', track), ...options];
    return spawnSync(process.execPath, command, { encoding: 'utf8' });
  }

  test('prints each effect with its fix, from files written by hand', () => {
    const { otherSightings, ...hazard } = hazardAt(at(0, 1000));
    const steps = [
      { instruction: 'Head north', distanceM: 1405, maneuver: 'depart' },
      { instruction: 'Keep left', distanceM: 595, maneuver: 'keep-left' },
    ];
    const { status, stdout } = run(trackAlong(ROAD), {
      route: routeWith({ steps }),
      hazards: { hazards: [hazard] },
      items: { items: [itemAt(at(0, 705))] },
    });
    const lines = stdout.trim().split('\n').map(JSON.parse);
    expect(status).toBe(0);
    expect(lines.filter(({ effect }) => /Alert|arrived|reroute/.test(effect))).toMatchObject([
      { fix: 15, effect: 'hazardAlert', id: 'hazard' },
      { fix: 29, effect: 'itemAlert', id: 'item' },
      { fix: expect.closeTo(140, -0.5), effect: 'arrived' },
    ]);
    expect(lines.find(({ text }) => text === 'Keep left.')).toMatchObject({
      fix: 94,
      effect: 'speak',
    });
  });

  test('names the file and the field that are wrong, in one line', () => {
    const { status, stdout, stderr } = run(trackAlong(ROAD), {
      route: routeWith({ polyline: '' }),
    });
    expect([status, stdout]).toEqual([1, '']);
    expect(stderr).toMatch(/^.*route\.json: routes\[0\]\.polyline: Expected an encoded .*\n$/);
  });
});

describe('a replay', () => {
  const plan = routesFile.parse(routeWith({ steps: [] }));
  const kindsOf = (fixes) => replay(fixes, { plan }).map(({ effect }) => effect.kind);

  test('follows a route with no steps, through a gap in the track', () => {
    const kinds = kindsOf(readGpx(trackAlong(ROAD)).filter((_, index) => index < 9 || index > 130));
    expect(kinds.filter((kind) => /arrived|reroute/.test(kind))).toEqual(['arrived']);
  });

  test("speaks steps that have full stops and maneuver words of their writer's own", () => {
    const steps = [
      { instruction: 'Head north.', distanceM: 1000, maneuver: 'START' },
      { instruction: 'Keep left.', distanceM: 1000, maneuver: 'KEEP_LEFT' },
      { instruction: 'You have arrived.', distanceM: 0, maneuver: 'FINISH' },
    ];
    const log = replay(readGpx(trackAlong(ROAD)), { plan: routesFile.parse(routeWith({ steps })) });
    expect(log.flatMap(({ effect }) => effect.text ?? []).slice(-3)).toEqual([
      'Keep left.',
      'In 300 meters, you will arrive.',
      'You have arrived at your destination.',
    ]);
  });

  test('leaves a reroute unanswered, and arrives once the car is back on the route', () => {
    const astray = [at(0, 0), at(0, 500), at(90, 500), at(90, 1000), at(0, 1000), at(0, 2000)];
    expect(kindsOf(readGpx(trackAlong(astray))).join()).toMatch(/(reroute,){2,}arrived/);
  });
});

describe('a GPX file', () => {
  const point = (inside = '') => `<trkpt lat="48.5" lon="-11">${inside}</trkpt>`;

  test.each([
    ['1.0', '<course>90</course><speed>12.5</speed><hdop>2</hdop>'],
    [
      '1.1',
      '<extensions xmlns:x="x"><x:Point><x:speed>12.5</x:speed><x:course>90</x:course></x:Point><accuracy>10</accuracy></extensions>',
    ],
  ])('of version %s gives speed, course and accuracy', (_, inside) => {
    expect(readGpx(gpxOf(point(inside)))).toMatchObject([
      { lat: 48.5, lng: -11, speedMps: 12.5, headingDeg: 90, accuracyM: 10 },
    ]);
  });

  test.each(['2027-01-08T12:00:00Z', '2027-01-08T09:00:00.000-03:00', '\n 2027-01-08T12:00:00 '])(
    'may give the time as %j',
    (time) => expect(readGpx(gpxOf(point(`<time>${time}</time>`)))[0].timeMs).toBe(START_MS),
  );

  test('with no times is driven at 50 km/h', () => {
    const fixes = readGpx(gpxOf(ROAD.map(({ lat, lng }) => `<trkpt lon='${lng}' lat='${lat}'/>`)));
    expect(fixes.map(({ timeMs }) => timeMs)).toEqual([0, 144_000]);
  });

  test('gives the points of all its tracks, and no waypoint', () => {
    const track = `<trk><trkseg>${point()}</trkseg><trkseg>${point()}</trkseg></trk>`;
    expect(readGpx(`<gpx><wpt lat="1" lon="1"/>${track}${track}</gpx>`)).toHaveLength(4);
  });

  test.each([
    [gpxOf('<trkpt lat="48,5" lon="11"/>'), 'Track point 0 has no valid lat: "48,5".'],
    [gpxOf(`${point()}<trkpt lat="48.5"/>`), 'Track point 1 has no valid lon: "".'],
    [gpxOf(point('<time>01/02/2027</time>')), 'no valid ISO 8601 time'],
    ['<kml/>', 'holds no GPX track points'],
    ['lat,lon', 'not well-formed XML'],
  ])('that is wrong is refused with the cause: %s', (text, message) => {
    expect(() => readGpx(text)).toThrow(message);
  });

  test('that is cut off anywhere is refused, and not read in part', () => {
    const text = trackAlong([at(0, 0), at(0, 50)]);
    const readUpTo = (length) => expect(() => readGpx(text.slice(0, length))).toThrow();
    fc.assert(fc.property(fc.nat(text.length - 2), (length) => void readUpTo(length)));
  });
});
