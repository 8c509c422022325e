import { distanceBetweenM, MINUTE_MS, movePoint } from '@driver-alert/core';
import { daily, listBusiness } from '../../server/support/market';
import { expect, test } from '../support';

test('a mobile business moves live, and turns grey after 11 silent minutes', async ({ town }) => {
  const [stand, corner] = [movePoint(town.at('A'), 40, 0), movePoint(town.at('A'), 160, 0)];
  await listBusiness(await town.person('Diego'), { ...stand, hours: daily('00:00', '24:00') });
  const [diego, ana] = await Promise.all([
    town.phone('Diego', { at: stand, path: '/my-business' }),
    town.phone('Ana'),
  ]);
  const marker = async () => (await ana.mapFeatures('trucks'))[0];
  await expect.poll(marker).toMatchObject({ image: 'business-food_truck-open' });

  await diego.page.getByRole('switch', { name: 'Serving now' }).click();
  await diego.page.getByRole('switch', { name: 'Share live location' }).click();
  await expect(diego.text(/^Until /)).toBeVisible();
  await diego.screenshot('my-business-sharing');
  await diego.setLocked(true);
  await diego.moveTo(corner);
  await expect
    .poll(async () => distanceBetweenM((await marker()) ?? stand, corner))
    .toBeLessThan(2);
  await expect.poll(marker).toMatchObject({ image: 'business-food_truck-serving' });
  await ana.screenshot('truck-live');

  await diego.moveTo(null);
  await town.pass(11 * MINUTE_MS);
  await expect.poll(marker).toMatchObject({
    image: 'business-food_truck-stale',
    label: expect.stringMatching(/Last seen 1\d min ago/),
  });
  await ana.tapPin('trucks');
  await expect(ana.text(/Last seen 1\d min ago/)).toBeVisible();
  await ana.screenshot('truck-stale');
});
