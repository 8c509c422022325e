import { describe, expect, test } from 'vitest';
import { distanceBetweenM } from '../../src';
import { speakRoughDistance } from '../../src/drive/words';
import { at, hazardAt, itemAt, planThrough, startDrive } from './support';

const CORNER = at(0, 5000);
const ROAD = [at(0, 0), CORNER, at(900, 5000)];
const PLAN = planThrough(ROAD, { 1: ['right', 'Turn right onto Elm Street'] });
const turnPrompts = (drive) =>
  drive.effects('speak').filter(({ text }) => /turn right/i.test(text));

describe('prompts', () => {
  test.each([
    [30, [25, 7]],
    [120, [60, 25, 7]],
  ])('come by the time to the turn at %i km/h', (kph, leadsS) => {
    const drive = startDrive({ plan: PLAN }).along(ROAD, kph / 3.6);
    const heardS = turnPrompts(drive).map(
      ({ car }) => distanceBetweenM(car, CORNER) / car.speedMps,
    );
    expect(heardS).toEqual(leadsS.map((leadS) => expect.closeTo(leadS - 0.5, -0.1)));
  });

  test('tell a drive from start to end, each once, also through a wait at the corner', () => {
    const drive = startDrive({ plan: PLAN }).along([at(0, 0), at(0, 4990)]);
    drive.stand(60).along([at(0, 4990), ...ROAD.slice(1)]);
    expect(drive.said()).toEqual([
      'Head off. Continue for 5 kilometers.',
      'In 300 meters, turn right onto Elm Street.',
      'Turn right onto Elm Street.',
      'In 300 meters, you will arrive.',
      'You have arrived at the Depot.',
    ]);
  });

  test('do not name a turn twice in a breath as the car gathers speed', () => {
    const road = [at(0, 0), at(0, 400), at(900, 400)];
    const drive = startDrive({ plan: planThrough(road, { 1: ['right', 'Turn right'] }) });
    expect(drive.along(road.slice(0, 2)).said()).toEqual([
      'Head off. In 400 meters, turn right.',
      'Turn right.',
    ]);
  });

  test('keep to a roundabout, on screen and by voice, until its exit is taken', () => {
    const road = [at(0, 0), at(0, 900), at(40, 940), at(0, 980), at(-40, 940), at(-4000, 940)];
    const plan = planThrough(road, { 1: ['roundabout', 'Take the 3rd exit onto Ring Road (A4)'] });
    plan.route.steps[1].endIndex = 4;
    const drive = startDrive({ plan }).along(road.slice(0, 5));
    expect(drive.guidance()).toMatchObject({ step: { maneuver: 'roundabout' }, toStepM: 0 });
    expect(drive.said().at(-1)).toBe('Take the 3rd exit onto Ring Road.');
    expect(
      drive
        .along([road[4], at(-80, 940)])
        .said()
        .at(-1),
    ).toBe('Continue for 4 kilometers.');
  });

  test.each([
    ['exit_right', '--xx', ' Use the right two lanes.'],
    ['fork_left', 'x--', ' Use the left lane.'],
    ['fork_left', '-x-', ' Use the middle lane.'],
    ['fork_left', 'xx', ''],
    ['fork_left', 'x-x', ''],
    ['right', '--x', ''],
  ])('name the lanes ahead of %s over %s as "%s"', (maneuver, marks, advice) => {
    const plan = planThrough(ROAD, { 1: [maneuver, 'Turn off'] });
    plan.route.steps[1].lanes = [...marks].map((mark) => ({
      follow: mark === 'x' ? 'right' : null,
    }));
    expect(startDrive({ plan }).along(ROAD).said().slice(1, 3)).toEqual([
      `In 300 meters, turn off.${advice}`,
      'Turn off.',
    ]);
  });

  test('join two close turns by "then"', () => {
    const road = [at(0, 0), at(0, 2000), at(80, 2000), at(80, 3000)];
    const plan = planThrough(road, { 1: ['right', 'Turn right'], 2: ['left', 'Turn left'] });
    const drive = startDrive({ plan }).along([at(0, 0), at(0, 1990)]);
    expect(drive.guidance().thenStep.maneuver).toBe('left');
    expect(
      drive
        .along([at(0, 2000), at(80, 2000), at(80, 2100)])
        .said()
        .slice(1),
    ).toEqual([
      'In 300 meters, turn right, then turn left.',
      'Turn right, then turn left.',
      'Turn left.',
    ]);
  });

  test.each([
    [12, 'metric', '10 meters'],
    [212, 'metric', '200 meters'],
    [980, 'metric', '1 kilometer'],
    [1610, 'metric', '1.5 kilometers'],
    [150, 'imperial', '500 feet'],
    [420, 'imperial', 'a quarter mile'],
    [790, 'imperial', 'half a mile'],
    [1500, 'imperial', '1 mile'],
  ])('round %i m in %s units to %s', (distanceM, units, words) => {
    expect(speakRoughDistance(distanceM, units)).toBe(words);
  });
});

describe('the one voice', () => {
  const threeHazards = (northsM) =>
    ['pothole', 'police', 'crash'].map((type, index) =>
      hazardAt(at(0, northsM[index]), { id: type, type }),
    );
  const openings = (texts) => texts.map((text) => text.split(' ')[0]);

  test('says the turn in time, then the hazards nearest first, then the item', () => {
    const drive = startDrive({ plan: PLAN }).along([at(0, 0), at(0, 4645)]);
    drive.send({ kind: 'hazards', hazards: threeHazards([4980, 4850, 4900]) });
    drive.send({ kind: 'items', items: [itemAt(at(100, 4700))] });
    drive.along([at(0, 4659), at(0, 4890)]);
    expect(openings(drive.said().slice(1))).toEqual(['In', 'Police', 'Crash', 'Pothole', 'For']);
    expect(distanceBetweenM(turnPrompts(drive)[0].car, at(0, 4659))).toBeLessThan(1);
  });

  test('says no hazard that was passed while it waited', () => {
    const drive = startDrive({ plan: PLAN }).along([at(0, 0), at(0, 4645)]);
    drive.send({ kind: 'hazards', hazards: threeHazards([4680, 4690, 4850]) });
    drive.along([at(0, 4659), at(0, 4890)]);
    expect(drive.alerted()).toHaveLength(3);
    expect(drive.said().slice(2)).toEqual(['Crash ahead, in 150 meters.']);
  });

  test.each([
    ['all', ['turn', 'hazard', 'item', 'assistant']],
    ['alerts', ['hazard', 'item', 'assistant']],
    ['off', ['assistant']],
  ])('set to "%s" speaks for %j, and banners come all the same', (voice, channels) => {
    const around = { hazards: [hazardAt(at(0, 600))], items: [itemAt(at(0, 600))] };
    const drive = startDrive({ plan: PLAN, prefs: { voice }, ...around });
    drive.along([at(0, 0), at(0, 550)]).send({ kind: 'askForVoice', id: 'a', text: 'Sunny.' });
    expect(drive.effects('speak').map(({ channel }) => channel)).toEqual(channels);
    expect(drive.state.alerts).toHaveLength(1);
  });

  test.each([
    ['speaking', 'One, Fuel Stop. Two, Corner Gas.', 'speak'],
    ['listening', null, 'listen'],
  ])("cuts the assistant's %s for a hazard, and gives it back", (_, text, kind) => {
    const drive = startDrive({ hazards: [hazardAt(at(0, 910))] }).along([at(0, 0), at(0, 100)]);
    drive.send({ kind: 'askForVoice', id: 'a', text }).along([at(0, 114), at(0, 200)]);
    const voice = drive.log.filter((effect) => /speak|listen|interrupt/.test(effect.kind));
    expect(voice).toMatchObject([{ kind }, { kind: 'interrupt' }, { channel: 'hazard' }, { kind }]);
  });

  test('does not listen while it speaks, nor tell of an item while it listens', () => {
    const drive = startDrive({ hazards: [hazardAt(at(0, 500))], items: [itemAt(at(0, 450))] });
    drive.along([at(0, 0), at(0, 1)]).send({ kind: 'askForVoice', id: 'a', text: null });
    expect(drive.effects('listen')).toEqual([]);
    drive.along([at(0, 14), at(0, 200)]);
    expect([drive.effects('listen').length, drive.said().length]).toEqual([1, 1]);
    expect(drive.send({ kind: 'hush' }).said()[1]).toMatch(/^For sale/);
  });

  test('goes on after a line whose end is never reported', () => {
    const drive = startDrive().send({ kind: 'askForVoice', id: 'a', text: 'One.' });
    drive.send({ kind: 'askForVoice', id: 'b', text: 'Two.' }).nowMs += 10_000;
    expect(drive.send({ kind: 'tick' }).said()).toEqual(['One.', 'Two.']);
  });

  test('falls silent at End', () => {
    const drive = startDrive({ plan: PLAN }).send({ kind: 'endTrip' });
    expect(drive.effects('interrupt')).toHaveLength(1);
  });
});
