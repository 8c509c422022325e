import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  alertedNearby,
  angleBetweenDeg,
  distanceBetweenM,
  hazardsAhead,
  snapshotOf,
} from '../../src';
import { at, hazardAt, planThrough, startDrive } from './support';

const north = (fromM, toM) => [at(0, fromM), at(0, toM)];

describe('with no route', () => {
  test('a hazard ahead alerts once, and one behind never', () => {
    const hazards = [hazardAt(at(0, 500), { id: 'north' }), hazardAt(at(0, -500), { id: 'south' })];
    const drive = startDrive({ hazards }).along(north(0, 900));
    expect(drive.alerted()).toEqual(['north']);
    expect(drive.said()).toEqual(['Police ahead, in 500 meters.']);
  });

  test.each([
    [0, 795, true],
    [0, 805, false],
    [295, 305, true],
    [305, 295, false],
    [-305, 295, false],
  ])('ahead means within 800 m and 45°: %i m across, %i m on', (eastM, northM, alerts) => {
    const drive = startDrive({ hazards: [hazardAt(at(eastM, northM))] });
    drive.fix({ ...at(0, 0), speedMps: 14, headingDeg: 0 });
    expect(drive.alerted().length > 0).toBe(alerts);
  });

  test("the driver's own types and distance hold", () => {
    const hazards = [hazardAt(at(0, 900)), hazardAt(at(0, 1000), { id: 'crash', type: 'crash' })];
    const prefs = { alertPrefs: { types: ['crash'], distanceM: 300 } };
    const alerts = startDrive({ hazards, prefs }).along(north(0, 1100)).effects('hazardAlert');
    expect(alerts).toMatchObject([{ id: 'crash', distanceM: expect.closeTo(293, -1.3) }]);
  });

  test('a hazard that has ended is silent', () => {
    const hazards = [
      hazardAt(at(0, 500), { id: 'late', expiresAt: '2027-01-08T11:59:00Z' }),
      hazardAt(at(0, 500), { id: 'removed', state: 'removed' }),
    ];
    expect(startDrive({ hazards }).along(north(0, 600)).alerted()).toEqual([]);
  });

  test('a hazard alerts on any of its sightings, once', () => {
    const otherSightings = [at(0, 700), at(0, 800)].map((spot) => ({ ...spot, headingDeg: 0 }));
    const hazards = [hazardAt(at(120, 750), { headingDeg: 180, otherSightings })];
    const drive = startDrive({ hazards, plan: planThrough(north(0, 2000)) }).along(north(0, 900));
    expect(drive.effects('hazardAlert')).toMatchObject([{ distanceM: 700 }]);
  });

  test.each([
    [[180], 'Police on the other side, in 500 meters.'],
    [[170, 200], 'Police on the other side, in 500 meters.'],
    [[180, 0], 'Police ahead, in 500 meters.'],
    [[180, null], 'Police ahead, in 500 meters.'],
    [[90], 'Police ahead, in 500 meters.'],
  ])('a hazard sighted at headings %j is worded: %s', (headings, words) => {
    const [first, ...otherSightings] = headings.map((headingDeg) => ({
      ...at(8, 500),
      headingDeg,
    }));
    const hazards = [hazardAt(first, { ...first, otherSightings })];
    expect(startDrive({ hazards }).along(north(0, 100)).said()).toEqual([words]);
  });

  test('a car that has had no heading has nothing ahead', () => {
    const drive = startDrive({ hazards: [hazardAt(at(0, 100))] });
    drive.send({ kind: 'startTrip', plan: null }).fix({ ...at(0, 0), speedMps: 0, headingDeg: 0 });
    expect(drive.alerted()).toEqual([]);
  });

  test('a fix from masts neither ends an alert nor raises one across town', () => {
    const hazards = [hazardAt(at(0, 700)), hazardAt(at(1500, 600), { id: 'across town' })];
    const drive = startDrive({ hazards }).along(north(0, 100));
    drive.fix({ ...at(1200, 400), accuracyM: 900 }).along(north(130, 200));
    expect([drive.alerted(), drive.state.alerts.length]).toEqual([['hazard'], 1]);
  });

  test('a spoken vote means the hazard just passed, not the one that alerted last', () => {
    const hazards = [500, 1200, 1600].map((northM) => hazardAt(at(0, northM), { id: northM }));
    const drive = startDrive({ hazards });
    const meantAfter = (road) => alertedNearby(drive.along(road).state).map(({ id }) => id);
    expect([north(0, 600), north(600, 3600)].map(meantAfter)).toEqual([[500, 1200], []]);
  });

  test('the question stays a little after the hazard is passed, unless the car turned away', () => {
    const passing = startDrive({ hazards: [hazardAt(at(0, 600))] }).along(north(0, 650));
    expect(passing.state.alerts).toMatchObject([{ passedAtMs: expect.any(Number) }]);
    expect(passing.along(north(650, 850)).state.alerts).toEqual([]);

    const turning = startDrive({ hazards: [hazardAt(at(0, 600))] });
    expect(turning.along([...north(0, 200), at(30, 200)]).state.alerts).toEqual([]);
  });
});

describe('at a light, with the position drifting and the course spinning', () => {
  const drift = fc.integer({ min: -7, max: 7 });
  const waiting = fc.array(fc.tuple(drift, drift, fc.nat(359)), { minLength: 60, maxLength: 90 });

  test.each([
    ['a receiver that gives speed and course', (headingDeg) => ({ speedMps: 1.2, headingDeg })],
    ['a receiver that gives a course alone', (headingDeg) => ({ headingDeg })],
    ['a receiver that gives positions alone', () => ({})],
  ])('nothing behind alerts and the car does not turn round: %s', (_, reading) => {
    fc.assert(
      fc.property(waiting, (seconds) => {
        const drive = startDrive().along(north(-200, 0));
        drive.send({ kind: 'hazards', hazards: [hazardAt(at(0, -300))] });
        for (const [eastM, northM, courseDeg] of seconds) {
          drive.fix({ ...at(eastM, northM), ...reading(courseDeg) });
          expect(angleBetweenDeg(drive.state.car.headingDeg, 0)).toBeLessThan(1);
        }
        expect(drive.alerted()).toEqual([]);
      }),
      { numRuns: 25 },
    );
  });
});

describe('on a route', () => {
  test('a hazard 150 m beyond the turn-off is silent', () => {
    const road = [...north(0, 1000), at(600, 1000)];
    const drive = startDrive({ plan: planThrough(road), hazards: [hazardAt(at(0, 1150))] });
    expect(drive.along(road).alerted()).toEqual([]);
  });

  test('a hazard alerts within 50 m of the route and not beyond', () => {
    const hazards = [hazardAt(at(48, 600), { id: 'on' }), hazardAt(at(-52, 600), { id: 'off' })];
    const drive = startDrive({ plan: planThrough(north(0, 1000)), hazards });
    expect(drive.along(north(0, 1000)).alerted()).toEqual(['on']);
  });

  test.each([100, 30])('a hazard on a far leg %i m away alerts on that leg', (apartM) => {
    const road = [...north(0, 2000), at(apartM, 2000), at(apartM, 0)];
    const hazards = [hazardAt(at(apartM, 700), { headingDeg: 180 })];
    const drive = startDrive({ plan: planThrough(road), hazards }).along(road);
    const alerts = drive.effects('hazardAlert');
    expect(alerts).toHaveLength(1);
    expect(distanceBetweenM(alerts[0].car, at(apartM, 1500))).toBeLessThan(15);
    expect(drive.said()).toContain('Police ahead, in 800 meters.');
  });

  test('a car that has left its route is warned of the road that it is on', () => {
    const hazards = [hazardAt(at(600, 300))];
    const drive = startDrive({ plan: planThrough(north(0, 2000)), hazards });
    expect(drive.along([...north(0, 300), at(500, 300)]).alerted()).toEqual(['hazard']);
  });

  test('what is ahead follows the route round its bends', () => {
    const road = [...north(0, 300), at(3000, 300)];
    const hazards = [hazardAt(at(2000, 300)), hazardAt(at(0, 900), { id: 'straight on' })];
    const { state, nowMs } = startDrive({ plan: planThrough(road), hazards }).along(north(0, 100));
    expect(hazardsAhead(state, 5000, nowMs)).toMatchObject([
      { id: 'hazard', distanceM: expect.closeTo(2200, -1) },
    ]);
  });
});

describe('there is no second alert in a trip', () => {
  const hazards = [hazardAt(at(0, 900))];

  test('after leaving the alert distance and coming back', () => {
    const drive = startDrive({ hazards }).along([...north(0, 400), at(0, -900), at(0, 800)]);
    expect(drive.alerted()).toEqual(['hazard']);
  });

  test('after a reroute', () => {
    const drive = startDrive({ hazards, plan: planThrough(north(0, 2000)) });
    const [{ ticket }] = drive.along([...north(0, 300), at(100, 300)]).effects('reroute');
    const detour = [at(100, 300), at(100, 500), ...north(500, 2000)];
    drive.send({ kind: 'routeAnswer', ticket, route: planThrough(detour).route });
    expect(drive.along(detour).alerted()).toEqual(['hazard']);
  });

  test.each([null, planThrough(north(0, 2000))])('after a restart of the app (%#)', (plan) => {
    const before = startDrive({ hazards, plan }).along(north(0, 400));
    const snapshot = JSON.parse(JSON.stringify(snapshotOf(before.state)));
    const after = startDrive({ hazards: [...hazards, hazardAt(at(0, 1500), { id: 'next' })] });
    after.send({ kind: 'resumeTrip', plan, snapshot }).along(north(450, 1000));
    expect([before.alerted(), after.alerted()]).toEqual([['hazard'], ['next']]);
  });

  test('nor on starting or ending a route while the alert is up', () => {
    const drive = startDrive({ hazards }).along(north(0, 300));
    drive.send({ kind: 'startTrip', plan: planThrough(north(300, 2000)) }).along(north(300, 500));
    expect(drive.send({ kind: 'endTrip' }).along(north(500, 800)).alerted()).toEqual(['hazard']);
  });

  test('but the next trip is warned again', () => {
    const drive = startDrive({ hazards }).along(north(0, 1200));
    drive.stand(31 * 60).along(north(1200, 1000));
    expect(drive.alerted()).toEqual(['hazard', 'hazard']);
  });
});

test.each([
  ['just now is silent', 0, []],
  ['yesterday alerts', 24 * 3600_000, ['hazard']],
])('a hazard that the driver reported %s', (_, agoMs, alerted) => {
  const drive = startDrive().along(north(0, 100));
  drive.send({ kind: 'ownReports', filedAtMs: new Map([['hazard', drive.nowMs - agoMs]]) });
  drive.send({ kind: 'hazards', hazards: [hazardAt(at(0, 130))] }).along(north(100, 120));
  expect(drive.state.alerts.map(({ id }) => id)).toEqual(alerted);
});

describe('fixed cameras and level crossings', () => {
  const warnings = [
    { id: 'first track', type: 'level_crossing', ...at(0, 1000) },
    { id: 'second track', type: 'level_crossing', ...at(0, 1020) },
    { id: 'side street', type: 'level_crossing', ...at(45, 1500) },
    { id: 'camera', type: 'speed_camera', ...at(8, 2000) },
  ];
  const warned = (drive) => drive.effects('warningAlert').map(({ id }) => id);

  test.each([null, planThrough(north(0, 3000))])('warn once, on this road only (%#)', (plan) => {
    const drive = startDrive({ warnings, plan }).along(north(0, 2200));
    expect(warned(drive)).toEqual(['first track', 'camera']);
  });

  test('can be turned off', () => {
    const drive = startDrive({ warnings, prefs: { roadWarnings: false } });
    expect(warned(drive.along(north(0, 2200)))).toEqual([]);
  });
});
