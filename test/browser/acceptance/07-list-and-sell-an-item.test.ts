import { expect, test } from '../support';

test('a listed item gets a pin, which goes when it is sold', async ({ town }) => {
  const carla = await town.phone('Carla');
  const { page } = carla;
  await carla.tap('Market');
  await expect(carla.text('No items near you — list the first one')).toBeVisible();
  await carla.screenshot('market-empty');

  await carla.tap('+ Sell');
  await carla.pickPhotos('Library');
  await page.getByLabel('Title').fill('  Oak desk ');
  await page.getByLabel('Price').fill('25');
  await page.getByRole('radio', { name: 'Furniture' }).click();
  await carla.expectAccessible();
  await carla.screenshot('item-editor');
  await carla.tap('Publish');
  await expect(carla.button('Mark sold')).toBeVisible();
  await carla.screenshot('item-own');

  await carla.tap('Back');
  await carla.tap('Back');
  await expect.poll(() => carla.mapFeatures('items')).toMatchObject([{ price: '€25' }]);
  await carla.screenshot('item-pin');

  await carla.tap('Market');
  await carla.tap('My items');
  await carla.tap(/Oak desk/);
  await carla.tap('Mark sold');
  await expect(carla.button('List again')).toBeVisible();
  await carla.tap('Back');
  await expect(carla.button(/Oak desk/)).toContainText('Sold');
  await carla.expectAccessible();
  await carla.screenshot('my-items');

  await carla.tap('Back');
  await carla.tap('Back');
  await expect.poll(() => carla.mapFeatures('items')).toEqual([]);
});
