import { glideCar, nextPose } from '@driver-alert/mobile/features/map/pose';
import { expect, test } from 'vitest';
import { north } from '../server/support/hazards';

const fix = (northM, timeMs, speedMps) => ({
  ...north(northM),
  timeMs,
  speedMps,
  headingDeg: 0,
  accuracyM: 5,
});
const start = nextPose(null, fix(0, 0, 0));

test("a parked car's drift gives the map nothing to draw", () => {
  expect(nextPose(start, fix(5, 1000, 0.2))).toBe(start);
});

test('the car glides for as long as its fixes are apart, even at a crawl', () => {
  expect(nextPose(start, fix(1, 900, 1))).toMatchObject({ ...north(1), glideMs: 900 });
});

test('a car that was out of sight jumps to where it is', () => {
  expect(nextPose(start, fix(2000, 120_000, 20)).glideMs).toBe(0);
});

test('the arrow turns the short way round', () => {
  const [from, to] = [350, 20].map((headingDeg) => ({ ...north(0), headingDeg }));
  expect(glideCar(from, to)(0.5).headingDeg % 360).toBe(5);
});

test('an arrow that already stands at its pose takes no frames to get there', () => {
  expect(glideCar(start, { ...start, glideMs: 1000 })).toBeNull();
});
