import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  findDuplicate,
  hasHazardEnded,
  HAZARD_KINDS,
  HAZARD_TYPES,
  HAZARD_VOTES,
  hazardExpiryMs,
  MINUTE_MS,
  movePoint,
  trustEarned,
  withoutSighting,
  withSighting,
  withVote,
} from '../src';

const ORIGIN = { lat: 48.1, lng: 11.6 };
const unvoted = (type) => ({ type, createdAtMs: 0, confirmCount: 0, goneCount: 0 });
const anyVote = fc.constantFrom(...HAZARD_VOTES);
const anyHazard = fc
  .tuple(fc.constantFrom(...HAZARD_TYPES), fc.array(anyVote))
  .map(([type, votes]) => votes.reduce((hazard, vote) => withVote(hazard, vote), unvoted(type)));

test.for([
  ['police', 60],
  ['hidden_police', 60],
  ['mobile_camera', 60],
  ['crash', 120],
  ['crime_scene', 120],
  ['pothole', 7 * 24 * 60],
  ['road_hazard', 7 * 24 * 60],
])('a report of %s lasts %i minutes', ([type, minutes]) => {
  expect(hasHazardEnded(unvoted(type), minutes * MINUTE_MS - 1)).toBe(false);
  expect(hasHazardEnded(unvoted(type), minutes * MINUTE_MS)).toBe(true);
});

test('no votes take the expiry under one lifetime or over two', () => {
  fc.assert(
    fc.property(anyHazard, (hazard) => {
      const lifetimes = hazardExpiryMs(hazard) / HAZARD_KINDS[hazard.type].lifetimeMs;
      expect([1, 1.5, 2]).toContain(lifetimes);
    }),
  );
});

test('a vote that is taken back leaves no trace', () => {
  fc.assert(
    fc.property(anyHazard, anyVote, (hazard, vote) => {
      expect(withVote(withVote(hazard, vote), vote, -1)).toEqual(hazard);
    }),
  );
});

test.for([
  [0, 2, false, 0],
  [0, 3, true, -1],
  [2, 3, true, 1],
  [3, 3, false, 1],
  [3, 4, true, 1],
])('%i confirms and %i gone votes: ended %s, trust %i', ([confirmCount, goneCount, ...result]) => {
  const hazard = { ...unvoted('police'), confirmCount, goneCount };
  expect([hasHazardEnded(hazard, 0), trustEarned(hazard)]).toEqual(result);
});

test('a duplicate is of the nearest hazard within 150 m', () => {
  const anyDistanceM = fc.nat(300).map((metres) => metres + 0.5);
  fc.assert(
    fc.property(fc.uniqueArray(anyDistanceM), (distancesM) => {
      const hazards = distancesM.map((m) => ({ ...movePoint(ORIGIN, m, m * 7), distanceM: m }));
      const nearestM = Math.min(...distancesM);
      expect(findDuplicate(ORIGIN, hazards)?.distanceM).toBe(nearestM < 150 ? nearestM : undefined);
    }),
  );
});

test('the one sighting from another road outlasts any number from the busy one', () => {
  const onBusyRoad = (metres) => ({ ...movePoint(ORIGIN, metres, 0), headingDeg: 0 });
  const rare = fc.constantFrom(
    { ...ORIGIN, headingDeg: 180 },
    { ...ORIGIN, headingDeg: null },
    { ...movePoint(ORIGIN, 60, 90), headingDeg: 0 },
  );
  const busy = fc.array(fc.integer({ min: -150, max: 150 }), { minLength: 20, maxLength: 40 });
  fc.assert(
    fc.property(rare, busy, fc.nat(40), (lone, distancesM, turn) => {
      const kept = distancesM.map(onBusyRoad).toSpliced(turn, 0, lone).reduce(withSighting, []);
      expect(kept).toHaveLength(16);
      expect(kept).toContain(lone);
      expect(withoutSighting(kept, { ...lone })).toEqual(kept.filter((each) => each !== lone));
    }),
    { numRuns: 30 },
  );
});
