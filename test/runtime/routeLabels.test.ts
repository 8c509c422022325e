import { distanceBetweenM, encodePolyline, measurePath, movePoint } from '@driver-alert/core';
import { labelSpots } from '@driver-alert/mobile/features/routes/labelSpots';
import { expect, test } from 'vitest';
import { north } from '../server/support/hazards';

const at = ([northM, eastM = 0]) => movePoint(north(northM), eastM, 90);
const pathThrough = (...corners) => measurePath(encodePolyline(corners.map(at)));

test('each route has its label on a stretch of its own', () => {
  const west = pathThrough([0], [1000], [2000], [3000]);
  const east = pathThrough([0], [1000], [1000, 300], [2000, 300], [2000], [3000]);
  const [first, second] = labelSpots([west, east]);
  expect(first.lng).toBeCloseTo(north(0).lng, 5);
  expect(distanceBetweenM(first, north(1500))).toBeLessThan(501);
  expect(second.lng).toBeGreaterThan(at([0, 100]).lng);
});

test("where routes part only at the end, labels keep clear of the destination's pin and each other", () => {
  const straight = pathThrough([0], [2800], [3000]);
  const round = pathThrough([0], [2800], [2800, 100], [3000, 100], [3000]);
  const [first, second] = labelSpots([straight, round]);
  // On a phone these 3 km span about 300 dp. The pin is 53 dp tall, and a label 32.
  const apartDp = (a, b) => distanceBetweenM(a, b) / 10;
  expect(apartDp(first, second)).toBeGreaterThan(32);
  for (const label of [first, second]) expect(apartDp(label, north(3000))).toBeGreaterThan(60);
});
