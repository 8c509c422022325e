import { distanceBetweenM, MINUTE_MS, movePoint } from '@driver-alert/core';
import { daily, listBusiness, on } from '../../server/support/market';
import { expect, test } from '../support';

test('a mobile business moves live, and turns grey after 11 silent minutes', async ({ town }) => {
  const [stand, corner] = [movePoint(town.at('A'), 40, 0), movePoint(town.at('A'), 160, 0)];
  const truck = await listBusiness(await town.person('Diego'), {
    ...stand,
    hours: daily('00:00', '24:00'),
  });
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

  await test.step('its owner is warned until a position gets through', async () => {
    await diego.setLocked(false);
    await expect(diego.text('Check GPS and signal.')).toBeVisible();
    await diego.tap('Back');
    await expect(diego.text(/^Your live location isn't updating$/)).toBeVisible();
    await diego.screenshot('sharing-stale');
    await diego.moveTo(corner);
    await expect(diego.text('Sharing your live location')).toBeVisible();
  });

  await test.step('serving outside its hours, it is not called open', async () => {
    await diego.call('updateBusiness', on(truck, { hours: daily('19:00', '20:00') }));
    await diego.call('updateBusiness', on(truck, { trackingOn: true, servingNow: true }));
    await expect(ana.page.getByRole('dialog')).toContainText(
      /Outside hoursServing now.*Opens 7:00/,
    );
    await ana.screenshot('truck-outside-hours');
  });
});
