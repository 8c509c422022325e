import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { distanceBetweenM, isSpeeding, movePoint, shownCarOf, snapshotOf } from '../../src';
import { at, hazardAt, planThrough, readingsAlong, startDrive } from './support';

const ROAD = [at(0, 0), at(0, 5000)];
const northward = (eastM, northM, fields = {}) => ({
  ...at(eastM, northM),
  speedMps: 14,
  headingDeg: 0,
  ...fields,
});
const underWay = (plan = planThrough(ROAD)) => startDrive({ plan }).along([at(0, 0), at(0, 500)]);
const offTheRoute = () => underWay().along([at(60, 510), at(60, 530)]);
const timesOf = (effects) => effects.map(({ atMs }) => (atMs - effects[0].atMs) / 1000);

describe('leaving the route', () => {
  test.each([
    [[60, 60, 60], 1],
    [[41, 41, 41], 1],
    [[60, 60], 0],
    [[39, 39, 39, 39], 0],
    [[60, 60, 0, 60, 60], 0],
  ])('takes three fixes in a row more than 40 m off: %j', (offsetsM, reroutes) => {
    const drive = underWay();
    offsetsM.forEach((eastM, index) => drive.fix(northward(eastM, 514 + 14 * index)));
    expect(drive.effects('reroute')).toHaveLength(reroutes);
  });

  test.each([
    [60, 70, 0],
    [400, 1000, 0],
    [60, 50, 1],
    [400, 150, 1],
  ])('does not count fixes vaguer than they are far: %i m off, ±%i m', (offM, accuracyM, count) => {
    const drive = underWay().along([at(offM, 510), at(offM, 600)], 14, { accuracyM });
    expect(drive.effects('reroute')).toHaveLength(count);
  });

  test('is not what a car does in a car park 80 m from the first road', () => {
    const drive = startDrive({ plan: planThrough(ROAD) });
    drive.along([at(80, 0), at(110, 0), at(110, -40), at(70, -40), at(70, 0)], 3);
    expect(drive.guidance().status).toBe('joining');
    drive.along([at(70, 0), at(0, 0), at(0, 200)], 5);
    expect(drive.effects('reroute')).toEqual([]);
    expect(drive.guidance().status).toBe('onRoute');
  });

  test('is noticed once the car has left the car park by another way', () => {
    const drive = startDrive({ plan: planThrough(ROAD) }).along([at(80, 0), at(220, 0)]);
    expect(drive.effects('reroute')).toHaveLength(1);
  });

  test("is noticed in a car that sets off far from the route's start, and keeps its distance", () => {
    const drive = startDrive({ plan: planThrough(ROAD) }).along([at(3000, -400), at(3000, 0)]);
    expect(drive.effects('reroute')).toHaveLength(1);
  });

  test('includes turning round and driving back along it', () => {
    const [{ from }] = underWay()
      .along([at(0, 500), at(0, 400)])
      .effects('reroute');
    expect(from.headingDeg).toBeCloseTo(180);
  });

  test("after a missed turn asks for a route that goes on in the car's direction", () => {
    const drive = underWay(planThrough([at(0, 0), at(0, 600), at(900, 600)]));
    const [{ from, ticket }] = drive.along([at(0, 510), at(0, 680)]).effects('reroute');
    expect(from.headingDeg).toBeCloseTo(0);

    const onward = [at(0, 680), at(0, 900), at(900, 900)];
    const { route } = planThrough(onward, { 1: ['right', 'Turn right'] });
    drive.send({ kind: 'routeAnswer', ticket, route });
    expect(drive.said().at(-1)).toBe('New route. In 200 meters, turn right.');
  });
});

describe('a reroute', () => {
  const other = planThrough([at(60, 500), at(60, 5000)], {}, { id: 'other' }).route;
  const routeIdOf = (drive) => drive.state.navigation.course.plan.route.id;

  test('that starts by turning the car round says how to set off', () => {
    const drive = offTheRoute();
    const { route } = planThrough([at(60, 530), at(60, 0)], { 0: ['depart', 'Make a U-turn'] });
    drive.send({ kind: 'routeAnswer', ticket: drive.effects('reroute')[0].ticket, route });
    expect(drive.said().at(-1)).toMatch(/^New route\. Make a U-turn\./);
    expect(shownCarOf(drive.state).headingDeg).toBe(drive.state.car.headingDeg);
  });

  test('is asked for one at a time, further and further apart while none is answered', () => {
    const drive = offTheRoute().along([at(60, 540), at(60, 2800)]);
    expect(timesOf(drive.effects('reroute'))).toEqual([0, 12, 26, 44, 70, 110, 150]);
  });

  test('that fails is tried again with backoff, and the driver is told once', () => {
    const drive = offTheRoute();
    expect(drive.guidance().status).toBe('rerouting');
    for (const reading of readingsAlong([at(60, 540), at(60, 1500)])) {
      const { ticket } = drive.effects('reroute').at(-1);
      drive.send({ kind: 'routeAnswer', ticket, route: null }).fix(reading);
    }
    expect(timesOf(drive.effects('reroute'))).toEqual([0, 2, 6, 14, 30, 60]);
    expect(drive.said().filter((text) => text.includes('left the route'))).toHaveLength(1);
    expect(drive.guidance().status).toBe('offRoute');
  });

  test('is announced once on a road that the map lacks', () => {
    const drive = offTheRoute();
    for (let northM = 540; northM < 1500; northM += 14) {
      const { route } = planThrough([at(0, northM), at(0, 5000)]);
      drive.send({ kind: 'routeAnswer', ticket: drive.effects('reroute').at(-1).ticket, route });
      drive.fix(northward(60, northM));
    }
    expect(drive.said().filter((text) => text.startsWith('New route'))).toHaveLength(1);
  });

  test('takes no late answer to an older request', () => {
    const drive = offTheRoute().along([at(60, 540), at(60, 750)]);
    const [first, second] = drive.effects('reroute');
    drive.send({ kind: 'routeAnswer', ticket: first.ticket, route: other });
    expect(routeIdOf(drive)).toBe('route');
    drive.send({ kind: 'routeAnswer', ticket: second.ticket, route: other });
    expect(routeIdOf(drive)).toBe('other');
    expect(drive.guidance().alongM).toBeCloseTo(250, -1);
  });

  test('is dropped if the car is back on the route first', () => {
    const drive = offTheRoute().fix(northward(0, 550));
    drive.send({ kind: 'routeAnswer', ticket: drive.effects('reroute')[0].ticket, route: other });
    expect(routeIdOf(drive)).toBe('route');
  });
});

describe('with no fixes for two minutes in a tunnel', () => {
  test('progress, prompts and alerts go on at the last speed, and nothing reroutes', () => {
    const road = [at(0, 0), at(0, 2000), at(300, 4000)];
    const drive = underWay(planThrough(road, { 1: ['fork_right', 'Keep right'] }));
    drive.send({ kind: 'hazards', hazards: [hazardAt(at(0, 1800))] }).withoutFixes(120);
    expect(drive.guidance()).toMatchObject({ status: 'gpsLost', alongM: expect.closeTo(2180, 0) });
    expect(distanceBetweenM(shownCarOf(drive.state), at(27, 2178))).toBeLessThan(2);
    expect(drive.said()).toContain('Keep right.');
    expect(drive.alerted()).toEqual(['hazard']);

    drive.along([at(0, 1700), at(0, 1800)]);
    expect(drive.guidance()).toMatchObject({ status: 'onRoute', toStepM: expect.closeTo(200, 0) });
    expect(drive.effects('reroute')).toEqual([]);
  });

  test('there is no arrival without a fix, and a fix from masts is none', () => {
    const drive = underWay(planThrough([at(0, 0), at(0, 1000)])).withoutFixes(120);
    drive.fix({ ...at(0, 1000), accuracyM: 900 }).fix({ ...at(0, 2500), accuracyM: 900 });
    expect(drive.effects('arrived')).toEqual([]);
    expect(drive.fix(northward(0, 990)).effects('arrived')).toHaveLength(1);
  });
});

describe('progress never jumps, and arrival comes at the end', () => {
  const shapes = {
    'crosses itself': [[0, 0], [0, 600], [200, 600], [200, 300], [-300, 300]],
    'ends beside its start': [[0, 0], [0, 400], [400, 400], [400, 0], [15, 0]],
    'ends at its start': [[0, 0], [0, 300], [300, 300], [300, 0], [0, 0]],
    'comes back along the same road': [[0, 0], [0, 600], [0, 100]],
    'passes its end on the other carriageway': [[0, 0], [0, 700], [-14, 700], [-14, 350]],
    'climbs by hairpins': [[0, 0], [300, 10], [0, 35], [300, 60], [0, 85]],
  }; // prettier-ignore
  const noise = fc.infiniteStream(fc.tuple(fc.nat(8), fc.nat(359)));

  test.each(Object.entries(shapes))('on a route that %s', (_, corners) => {
    const road = corners.map(([eastM, northM]) => at(eastM, northM));
    const plan = planThrough(road);
    fc.assert(
      fc.property(noise, (errors) => {
        const drive = startDrive({ plan });
        for (const [second, reading] of readingsAlong(road).entries()) {
          drive.fix({ ...reading, ...movePoint(reading, ...errors.next().value) });
          const alongM = drive.guidance()?.alongM ?? plan.route.distanceM;
          expect(Math.abs(alongM - 14 * second)).toBeLessThan(50);
        }
        expect(drive.effects('arrived')).toHaveLength(1);
        expect(drive.effects('reroute')).toEqual([]);
      }),
      { numRuns: 15 },
    );
  });

  test('but a driver who leaves out a loop is followed', () => {
    const road = shapes['crosses itself'].map(([eastM, northM]) => at(eastM, northM));
    const drive = startDrive({ plan: planThrough(road) });
    drive.along([at(0, 0), at(0, 300), at(-150, 300)]);
    expect(drive.guidance().remainingM).toBeCloseTo(150, -1);
    expect(drive.effects('reroute')).toEqual([]);
  });

  test('also across a restart on the way back along the same road', () => {
    const plan = planThrough([at(0, 0), at(0, 900), at(0, 100)]);
    const before = startDrive({ plan }).along([at(0, 0), at(0, 900), at(0, 500)]);
    const after = startDrive().send({
      kind: 'resumeTrip',
      plan,
      snapshot: snapshotOf(before.state),
    });
    expect(after.fix(at(0, 400)).guidance().remainingM).toBeCloseTo(300, -1);
  });
});

describe('the car has arrived', () => {
  const short = () => underWay(planThrough([at(0, 0), at(0, 600)], { 1: ['arrive_left', ''] }));

  test('when it parks 25 m short, and not 60 m short', () => {
    const drive = short()
      .along([at(0, 510), at(0, 540)])
      .stand(10);
    expect(drive.effects('arrived')).toEqual([]);
    drive.along([at(0, 540), at(0, 575)]).stand(10);
    expect(drive.effects('arrived')).toHaveLength(1);
    expect(drive.said().at(-1)).toBe('You have arrived at the Depot, on the left.');
    expect(drive.state.trip).toBeNull();
  });

  test('when it passes the end between two fixes, and not when it turns off before', () => {
    expect(short().fix(northward(0, 750)).effects('arrived')).toHaveLength(1);
    expect(short().fix(northward(200, 520)).effects('arrived')).toEqual([]);
  });

  test('at once, on a route to where it stands', () => {
    const drive = startDrive({ plan: planThrough([at(0, 0), at(0, 0)], {}) });
    expect(drive.fix(at(5, 0)).effects('arrived')).toHaveLength(1);
  });
});

test('a limit shows only on the stretch that has one', () => {
  const road = [0, 600, 1200, 1800].map((northM) => at(0, northM));
  const speedLimits = [
    { fromIndex: 0, toIndex: 1, kph: 50 },
    { fromIndex: 2, toIndex: 3, kph: 88.5 },
  ];
  const drive = underWay(planThrough(road, {}, { speedLimits }));
  expect(drive.guidance().limitKph).toBe(50);
  expect(drive.along([at(0, 500), at(0, 900)]).guidance().limitKph).toBeNull();
  expect(drive.along([at(0, 900), at(0, 1300)]).guidance().limitKph).toBe(88.5);
  expect(drive.along([at(0, 1300), at(150, 1300)]).guidance().limitKph).toBeNull();
});

test('speeding starts above 5% over the limit', () => {
  expect([52.4, 52.6].map((kph) => isSpeeding(kph / 3.6, 50))).toEqual([false, true]);
});

test('the time left follows the pace of each step', () => {
  const plan = planThrough([at(0, 0), at(0, 1000), at(1000, 1000)], { 1: ['right', 'Turn right'] });
  [plan.route.steps[0].durationS, plan.route.steps[1].durationS] = [40, 200];
  plan.route.durationS = 240;
  expect(underWay(plan).guidance().remainingS).toBeCloseTo(220, 0);
});
