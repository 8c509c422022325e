import { describe, expect, test } from 'vitest';
import {
  decide,
  HAZARD_TYPES,
  MINUTE_MS,
  onlyPlaceNamed,
  placesReply,
  placesToSpeak,
  REPLIES,
  weatherReply,
} from '../../src';

const sighting = { lat: 1, lng: 2, headingDeg: 90 };
const place = (name, detail, more?) => ({
  id: detail,
  name,
  detail,
  lat: 1,
  lng: 2,
  distanceM: 800,
  openNow: null,
  ...more,
});
const places = [
  place('ANCAP', 'Colonia 12, Montevideo'),
  place('ANCAP', 'Rambla Sur'),
  place('Crash Stop', 'Rivera'),
];

const heard = (text, situation?) =>
  decide(text, {
    nowMs: 0,
    units: 'metric',
    locale: 'en-US',
    sighting,
    reportableTypes: HAZARD_TYPES,
    destination: null,
    guidance: null,
    saved: { home: places[0], work: null },
    ...situation,
  });
const said = (text, situation?) => heard(text, situation).reply?.text;

describe('a list of places', () => {
  const choosing = { question: { kind: 'whichPlace', places } };

  test("is numbered, in the driver's units, with streets to tell namesakes apart", () => {
    expect(placesReply(places, 'imperial').text).toBe(
      'Number one: ANCAP, Colonia 12, 0.5 miles. Number two: ANCAP, Rambla Sur, 0.5 miles. Number three: Crash Stop, 0.5 miles. Which one?',
    );
  });

  test('has closed places last, and calls them closed', () => {
    const list = placesToSpeak([
      place('Esso', '', { openNow: false }),
      place('BP', '', { detourS: 130 }),
    ]);
    expect(placesReply(list, 'metric').text).toBe(
      'Number one: BP, 800 meters, adds 2 minutes. Number two: Esso, 800 meters, closed. Which one?',
    );
  });

  test.each([
    ['number two', 1],
    ['the third', 2],
    ['the last one', 2],
    ['and cap please', 0],
    ['the one on Rambla Sur', 1],
    ['take me to Crash Stop', 2],
    ['crash', 2],
  ])('"%s" picks from it', (text, index) => {
    expect(heard(text, choosing)).toEqual({ kind: 'go', destination: places[index] });
  });

  test.each(['number four', 'banana', 'yes'])(
    '"%s" is asked again, with the list still open',
    (text) => {
      expect(heard(text, choosing).reply.question).toEqual(choosing.question);
    },
  );

  test('can be left, or dropped for another request', () => {
    expect(['stop', 'no thanks', 'weather'].map((text) => heard(text, choosing).kind)).toEqual([
      'close',
      'close',
      'weather',
    ]);
  });

  test('is skipped only for the one place with the very name', () => {
    expect(onlyPlaceNamed('the crash stop', [places[2], places[0]])).toBe(places[2]);
    expect(onlyPlaceNamed('Colonia and Ejido', [place('Colonia & Ejido', '')])).toBeDefined();
    expect(onlyPlaceNamed('ancap', places)).toBeUndefined();
    expect(onlyPlaceNamed('crash shop', [places[2]])).toBeUndefined();
    expect(onlyPlaceNamed('ancap', [])).toBeUndefined();
  });
});

describe('a report', () => {
  test('needs a position, and a type that the town allows', () => {
    expect(heard('police ahead')).toEqual({ kind: 'report', type: 'police', sighting });
    expect(said('police ahead', { sighting: null })).toBe(REPLIES.noPosition.text);
    expect(said('police ahead', { reportableTypes: ['crash'] })).toBe(
      'Police reports are turned off in this town.',
    );
  });

  test('that is doubtful is filed only on a yes, where it was first spoken of', () => {
    const { question } = heard("I think there's a crash").reply;
    const later = { question, sighting: { ...sighting, lat: 5 } };
    expect(heard('yes', later)).toEqual({ kind: 'report', type: 'crash', sighting });
    expect(heard('no', later).kind).toBe('close');
  });

  const lastReport = { id: 'r', type: 'crash', atMs: 0 };

  test('can be undone for two minutes', () => {
    expect(heard('undo', { lastReport, nowMs: 2 * MINUTE_MS })).toMatchObject({
      kind: 'undo',
      id: 'r',
    });
    expect(said('undo', { lastReport, nowMs: 3 * MINUTE_MS })).toBe(REPLIES.nothingToUndo.text);
  });

  test('is not followed by another, nor undone, by what is said in the car after it', () => {
    const after = (text) => heard(text, { lastReport, question: { kind: 'shouldUndo' } }).kind;
    expect(['did you see that', 'thanks', 'no thanks', 'poor guy'].map(after)).toEqual(
      Array(4).fill('close'),
    );
    expect(['police are here', 'cancel'].map(after)).toEqual(['say', 'undo']);
  });
});

test("a vote goes to the nearest alert that it may mean, once, and not to the driver's own", () => {
  const police = { id: 'h', type: 'hidden_police', part: null };
  const alerted = [{ id: 'c', type: 'crash', part: null }, police];
  expect(heard('the cop is gone', { alerted })).toEqual({
    kind: 'vote',
    hazardId: 'h',
    vote: 'gone',
  });
  expect(heard('gone', { alerted }).hazardId).toBe('c');
  expect(said('the pothole is gone', { alerted })).toBe(REPLIES.noAlert.text);
  expect(said('still there', { alerted: [] })).toBe(REPLIES.noAlert.text);
  expect(
    ['voted', 'reported'].map((part) => said('gone', { alerted: [{ ...police, part }] })),
  ).toEqual([REPLIES.alreadyVoted.text, REPLIES.ownReport.text]);
});

test('questions about the drive are answered from it, and no limit is guessed', () => {
  const guidance = { remainingS: 3900, remainingM: 80_000, limitKph: 88.51392 };
  const ahead = () => ({
    hazards: [{ type: 'crash', distanceM: 1500, isOtherSide: false }],
    isStale: true,
  });
  expect(said('when do we arrive', { guidance })).toMatch(
    /^You'll arrive at \d+:\d\d\s[AP]M, in 1 hour 5 minutes. 80 kilometers to go.$/,
  );
  expect(said("what's the limit", { guidance, units: 'imperial' })).toBe(
    'The limit is 55 miles per hour.',
  );
  expect(said("what's the limit", { guidance: { limitKph: null } })).toBe(
    "I don't know the speed limit here.",
  );
  expect(said("what's ahead", { ahead })).toBe(
    'Crash ahead, in 1.5 kilometers. This may be out of date.',
  );
});

test('what needs a trip or a saved place says so when there is none', () => {
  for (const text of ['eta', 'end navigation', 'weather at the destination'])
    expect(said(text)).toBe(REPLIES.notNavigating.text);
  expect(said('go to work')).toBe(REPLIES.workUnset.text);
  expect(heard('go home')).toEqual({ kind: 'go', destination: places[0] });
});

test('what is not understood gets the three top intents', () => {
  expect(said('purple monkey')).toMatch(
    /didn't understand.*nearest gas station.*weather.*navigate/,
  );
});

test('the temperature is in Fahrenheit with imperial units, but not in Britain', () => {
  const inCountry = (countryCode) =>
    weatherReply({ tempC: -0.2, condition: 'fog' }, null, { units: 'imperial', countryCode }).text;
  expect(['US', 'GB'].map(inCountry)).toEqual([
    'Here right now: fog, 32 degrees Fahrenheit.',
    'Here right now: fog, 0 degrees Celsius.',
  ]);
});

test('a place that was offered for its detour becomes a stop, and any other the destination', () => {
  const offered = [place('Esso', 'Rivera', { detourS: 0 }), place('Zoo', 'Rivera')];
  const choosing = { question: { kind: 'whichPlace', places: offered } };
  expect(['one', 'two'].map((text) => heard(text, choosing).isStop)).toEqual([true, undefined]);
});

test('the next turn and the position come from the drive, never from a language model', () => {
  const guidance = {
    step: { maneuver: 'left', instruction: 'Turn left onto Ejido' },
    toStepM: 410,
  };
  for (const text of ["what's my next turn?", 'where do I turn', 'which exit should I take'])
    expect(said(text, { guidance })).toBe('In 400 meters, turn left onto Ejido.');
  for (const text of ['Where am I?', 'what street is this', 'tell me where we are'])
    expect(heard(text)).toEqual({ kind: 'locate' });
  expect(said('where am I', { sighting: null })).toBe("I can't tell where you are.");
});

test('a faster route is taken or declined by voice, while it is on offer', () => {
  const answers = ['take it', 'no'].map((text) => heard(text, { hasOffer: true }));
  expect(answers).toEqual([true, false].map((isAccepted) => ({ kind: 'answerOffer', isAccepted })));
  expect(heard('take it')).toEqual({ kind: 'close' });
});

test('muting the directions leaves the alerts on', () => {
  for (const text of ['alerts only', 'mute the directions'])
    expect(heard(text)).toEqual({ kind: 'setVoice', mode: 'alerts' });
});
