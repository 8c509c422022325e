import { bboxAround, DAY_MS, distanceBetweenM } from '@driver-alert/core';
import { expect, test } from '../support';
import { openHazardSheet } from '../support/hazards';

test('two taps put a pothole at the current position, for seven days', async ({ town }) => {
  const ana = await town.phone('Ana');
  await expect(ana.text('No hazards reported nearby')).toBeVisible();

  await ana.tap('Report');
  await ana.tap('Pothole');

  await expect
    .poll(() => ana.mapFeatures('hazards'))
    .toMatchObject([{ image: 'hazard-pothole', isQueued: false }]);
  const [pin] = await ana.mapFeatures('hazards');
  expect(distanceBetweenM(pin, town.at('A'))).toBeLessThan(2);

  const { hazards } = await ana.call('listHazards', { query: { bbox: bboxAround(pin, 500) } });
  expect(hazards.map((one) => Date.parse(one.expiresAt) - Date.parse(one.createdAt))).toEqual([
    7 * DAY_MS,
  ]);
  await openHazardSheet(ana);
  await expect(ana.text('Expires in 7 days')).toBeVisible();
  await expect(ana.text('You reported this')).toBeVisible();
  await expect(ana.text('No hazards reported nearby')).toBeHidden();
});
