import { describe, expect, test } from 'vitest';
import { CRASH_DELAY_S, snapshotOf } from '../../src';
import { at, hazardAt, itemAt, planThrough, startDrive } from './support';

const north = (fromM, toM) => [at(0, fromM), at(0, toM)];
const isOn = (drive) => drive.state.trip !== null;

describe('a trip with no route', () => {
  test('starts by itself above 15 km/h', () => {
    const paces = [14, 16].map((kph) => isOn(startDrive().along(north(0, 50), kph / 3.6)));
    expect(paces).toEqual([false, true]);
  });

  test('does not start while the app is closed', () => {
    const drive = startDrive();
    const fix = { ...at(0, 0), timeMs: drive.nowMs, speedMps: 20, headingDeg: 0, accuracyM: 5 };
    expect(isOn(drive.send({ kind: 'fix', fix, isInBackground: true }))).toBe(false);
  });

  test('ends after 30 minutes at rest', () => {
    const drive = startDrive().along(north(0, 100));
    expect([isOn(drive.stand(29 * 60)), isOn(drive.stand(2 * 60))]).toEqual([true, false]);
  });

  test.each([
    ['goes on if the car has driven meanwhile', 40_000, 0],
    ['ends if the car has stood meanwhile', 150, 1],
  ])('outlasts a lost signal, and then %s', (_, northM, ends) => {
    const drive = startDrive().along(north(0, 100));
    expect(isOn(drive.withoutFixes(40 * 60))).toBe(true);
    expect(drive.along(north(northM, northM + 50)).effects('tripEnded')).toHaveLength(ends);
  });

  test('is not resumed on the next day', () => {
    const snapshot = snapshotOf(startDrive().along(north(0, 100)).state);
    const drive = startDrive();
    drive.nowMs += 12 * 3600_000;
    expect(isOn(drive.send({ kind: 'resumeTrip', plan: null, snapshot }))).toBe(false);
  });

  test('that was turned off stays off past a red light, until the next drive', () => {
    const drive = startDrive().along(north(0, 100)).send({ kind: 'endTrip' });
    expect(isOn(drive.along(north(100, 900)).stand(90).along(north(900, 1200)))).toBe(false);
    expect(isOn(drive.stand(6 * 60).along(north(1200, 1300)))).toBe(true);
  });

  test('does not start while a car that has arrived looks for a space', () => {
    const drive = startDrive({ plan: planThrough(north(0, 300)) });
    expect([isOn(drive.along(north(0, 500))), isOn(drive.along(north(500, 700)))]).toEqual([
      false,
      true,
    ]);
  });
});

test('a trip with a route outlasts any jam', () => {
  const drive = startDrive({ plan: planThrough(north(0, 900)) }).along(north(0, 100));
  expect(drive.stand(45 * 60).guidance().status).toBe('onRoute');
});

test('a fix that comes twice or late changes nothing', () => {
  const drive = startDrive({ plan: planThrough(north(0, 900)) }).along(north(0, 100));
  const { anchor, ...fix } = drive.fix({ ...at(60, 114), speedMps: 14, headingDeg: 0 }).state.car;
  for (const lateMs of [0, 0, 2000]) {
    drive.send({ kind: 'fix', fix: { ...fix, timeMs: fix.timeMs - lateMs } });
  }
  expect(drive.effects('reroute')).toEqual([]);
});

describe('a drive-by alert', () => {
  const told = (drive) => drive.effects('itemAlert').map(({ id }) => id);

  test("is for others' active items within 300 m", () => {
    const items = [
      itemAt(at(295, 500), { id: 'near' }),
      itemAt(at(305, 500), { id: 'far' }),
      itemAt(at(0, 500), { id: 'sold', state: 'sold' }),
      itemAt(at(0, 500), { id: 'own', sellerId: 'driver' }),
    ];
    const drive = startDrive({ items }).along(north(0, 1000));
    expect(told(drive)).toEqual(['near']);
    expect(drive.said()).toEqual(['For sale nearby: Oak table, 25 US dollars.']);
  });

  test('comes once in 24 hours', () => {
    const drive = startDrive({ items: [itemAt(at(200, 500))] }).along(north(0, 1000));
    drive.nowMs += 23.9 * 3600_000;
    expect(told(drive.along(north(1000, 0)))).toHaveLength(1);
    drive.nowMs += 0.1 * 3600_000;
    expect(told(drive.along(north(0, 1000)))).toHaveLength(2);
  });

  test('can be turned off', () => {
    const drive = startDrive({ items: [itemAt(at(0, 100))], prefs: { driveByAlerts: false } });
    expect(told(drive.along(north(0, 200)))).toEqual([]);
  });

  test('tells of all that gathered behind a hazard in one sentence', () => {
    const items = ['Bike', 'Lamp', 'Sofa', 'Drill'].map((title, index) =>
      itemAt(at(0, 295 + 6 * index), { id: title, title }),
    );
    const drive = startDrive({ items, hazards: [hazardAt(at(0, 700))] }).along(north(0, 200));
    expect(drive.said().slice(1)).toEqual(['4 items for sale nearby: Bike, Lamp and 2 more.']);
  });

  test('in a street full of items, each alerts and the voice speaks once in 40 s', () => {
    const items = Array.from('ABCDEFGHI', (title, index) =>
      itemAt(at(0, 350 + 90 * index), { id: title, title }),
    );
    const drive = startDrive({ items }).along(north(0, 1500), 10);
    expect(told(drive)).toEqual([...'ABCDEFGHI']);
    expect(drive.said()).toEqual([
      'For sale nearby: A, 25 US dollars.',
      '4 items for sale nearby: B, C and 2 more.',
      '4 items for sale nearby: F, G and 2 more.',
    ]);
  });

  test('keeps its card until the car stops, and hides it again above 10 km/h', () => {
    const drive = startDrive({ items: [itemAt(at(0, 400))] }).along(north(0, 900));
    const isShown = () => drive.state.driveBy.areCardsShown;
    drive.along(north(900, 920), 2.5);
    expect([drive.state.driveBy.cardIds, isShown()]).toEqual([['item'], false]);
    drive.stand(1).along(north(920, 930), 2.5);
    expect(isShown()).toBe(true);
    drive.along(north(930, 940), 3);
    expect(isShown()).toBe(false);
  });
});

describe('a faster route', () => {
  const ROAD = north(0, 6000);
  const wayRound = (eastM) =>
    planThrough([at(0, 300), at(0, 600), at(eastM, 600), at(eastM, 6000), at(0, 6000)]).route;

  function learnOf(fields, plan = planThrough(ROAD)) {
    const crash = { type: 'crash', confirmCount: 1, headingDeg: 0, ...fields };
    const hazards = [hazardAt(at(0, 4000), crash)];
    const drive = startDrive({ plan }).along(north(0, 200));
    drive.send({ kind: 'hazards', hazards }).along(north(200, 300));
    const answer = (route) =>
      drive.send({
        kind: 'routeAnswer',
        ticket: drive.effects('seekFasterRoute')[0].ticket,
        route,
      });
    return { drive, hazards, answer };
  }

  test('is offered when a crash is confirmed ahead, and followed only once accepted', () => {
    const drive = learnOf({}).answer(wayRound(420));
    expect(drive.state.navigation.detour.savedS).toBeCloseTo(CRASH_DELAY_S - 60, 0);
    expect(drive.said().at(-1)).toMatch(/A faster route saves \d+ minutes/);
    expect(drive.guidance().remainingM).toBeCloseTo(5700, -1);
    drive.send({ kind: 'answerOffer', isAccepted: true });
    expect(drive.guidance().remainingM).toBeCloseTo(6540, -1);
  });

  test.each([
    ['unconfirmed', { confirmCount: 0 }],
    ['on the other carriageway', { headingDeg: 180 }],
    ['on a cross street', { headingDeg: 90 }],
    ['behind', at(0, 100)],
    ['on another road', at(300, 4000)],
  ])('is not sought for a crash that is %s', (_, fields) => {
    expect(learnOf(fields).drive.effects('seekFasterRoute')).toEqual([]);
  });

  test('is not sought for a crash that the chosen route already allows for', () => {
    const { drive } = learnOf({}, planThrough(ROAD, {}, { delayS: CRASH_DELAY_S }));
    expect(drive.effects('seekFasterRoute')).toEqual([]);
  });

  test('is not offered if it saves under a minute', () => {
    const drive = learnOf({}).answer(wayRound(7 * (CRASH_DELAY_S - 30)));
    expect(drive.state.navigation.detour).toBeNull();
  });

  test('is withdrawn once its turning is passed, and not offered again', () => {
    const { drive, hazards, answer } = learnOf({});
    answer(wayRound(420)).along(north(300, 700));
    expect(drive.state.navigation.detour).toBeNull();
    drive.send({ kind: 'hazards', hazards }).along(north(700, 900));
    expect(drive.effects('seekFasterRoute')).toHaveLength(1);
  });

  test('that is taken while it is being read out is not read out again', () => {
    const drive = learnOf({}).answer(wayRound(420));
    drive.send({ kind: 'answerOffer', isAccepted: true }).along(north(300, 500));
    expect(drive.said().filter((text) => text.includes('saves'))).toHaveLength(1);
  });

  /** What the time left has on top of driving the rest at the planned pace. */
  const delayOf = (drive) => {
    const { remainingS, remainingM } = drive.guidance();
    return Math.abs(Math.round(remainingS - remainingM / 14));
  };

  test.each([
    ['is declined', wayRound(420)],
    ['saves too little', wayRound(4000)],
    ['cannot be asked for', null],
  ])("that %s leaves the crash's delay in the time left, up to the crash", (_, route) => {
    const drive = learnOf({}).answer(route).send({ kind: 'answerOffer', isAccepted: false });
    const stretches = [north(300, 310), north(310, 3990), north(3990, 4010)];
    expect(stretches.map((stretch) => delayOf(drive.along(stretch, 40)))).toEqual([300, 300, 0]);
  });

  test('that does not exist leaves the driver told of the delay', () => {
    expect(learnOf({}).answer(wayRound(0)).said().at(-1)).toBe(
      'There is a crash on your route. It adds about 5 minutes.',
    );
  });

  test('is not needed once the crash has cleared, and its delay goes too', () => {
    const allowedFor = { delayS: CRASH_DELAY_S, durationS: 6000 / 14 + CRASH_DELAY_S };
    for (const plan of [planThrough(ROAD), planThrough(ROAD, {}, allowedFor)]) {
      const { drive } = learnOf({}, plan);
      expect(delayOf(drive)).toBe(300);
      expect(delayOf(drive.send({ kind: 'hazards', hazards: [] }))).toBe(0);
    }
  });
});
