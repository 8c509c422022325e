import { distanceBetweenM, movePoint } from '@driver-alert/core';
import { daily, listBusiness, upload } from '../server/support/market';
import { expect, test } from './support';

test('an owner lists a business with an address, a photo and copied hours past midnight', async ({
  town,
}) => {
  const diego = await town.phone('Diego', { path: '/my-business' });
  const { page } = diego;
  const field = (name) => page.getByRole('textbox', { name, exact: true });
  const mine = async () => (await diego.call('getMyBusiness', {})).business;
  await diego.screenshot('my-business-empty');
  await diego.tap('List your business');
  await diego.tap('Publish');
  for (const error of ['Use at least 2 characters', 'Choose a category', 'Choose where it is']) {
    await expect(diego.text(error)).toBeVisible();
  }
  await diego.screenshot('business-editor-errors');

  await field('Name').fill('  Night   Owl ');
  await page.getByRole('radio', { name: 'Food truck' }).click();
  await expect(page.getByRole('radio', { name: 'Mobile' })).toBeChecked();
  await page.getByRole('radio', { name: 'Restaurant' }).click();
  await expect(page.getByRole('radio', { name: 'Fixed' })).toBeChecked();
  await diego.tap('Find address');
  await field('Street and number').fill('second st');
  await expect(diego.button(/^Second Street/)).toBeVisible();
  await diego.screenshot('business-address');
  await diego.tap(/^Second Street/);
  await diego.screenshot('business-editor');

  await diego.tap(/^Friday/);
  await field('Opens').fill('6pm');
  await field('Closes').fill('2');
  await diego.tap('Done');
  await expect(diego.text('Add AM or PM')).toBeVisible();
  await field('Closes').fill('2 am');
  await page.getByRole('checkbox', { name: 'Sat' }).click();
  await diego.screenshot('business-hours');
  await diego.expectAccessible();
  await diego.tap('Done');
  await diego.pickPhotos('Library');
  await expect(diego.button('Photo 1')).toBeVisible();
  await diego.screenshot('business-editor-hours');

  await diego.restart();
  await expect(field('Address')).toHaveValue('Second Street');
  await diego.tap('Publish');
  await expect(diego.text('Your business is on the map')).toBeVisible();
  await expect
    .poll(mine)
    .toMatchObject({ name: 'Night Owl', photoUrl: expect.stringContaining('/photos/') });
  const business = await mine();
  expect(distanceBetweenM(business, town.at('B'))).toBeLessThan(1010);
  expect(business.hours.filter(({ day }) => day === 0 || day > 4)).toEqual([
    { day: 0, open: '00:00', close: '02:00' },
    { day: 5, open: '18:00', close: '24:00' },
    { day: 6, open: '00:00', close: '02:00' },
    { day: 6, open: '18:00', close: '24:00' },
  ]);

  await diego.tap('Edit');
  await expect(diego.button(/^Saturday 6:00\sPM – 2:00\sAM/)).toBeVisible();
  await field('Name').fill('Early Bird');
  await diego.tap('Back');
  await expect(diego.text("Your changes aren't saved yet")).toBeVisible();
  await diego.screenshot('my-business-unsaved');
  await diego.tap('Edit');
  await diego.tap('Save');
  await expect(diego.text('Early Bird')).toBeVisible();
  await expect(diego.text("Your changes aren't saved yet")).toBeHidden();
  await diego.screenshot('my-business');
  await diego.tap('Delete business');
  await diego.tap('Delete');
  await expect(diego.button('List your business')).toBeVisible();
  expect(await mine()).toBeNull();
});

test('a driver sees what is open, hides a layer, and writes or drives to a business', async ({
  town,
}) => {
  const [carla, diego] = [await town.person('Carla'), await town.person('Diego')];
  const fixedAt = (bearingDeg) => ({
    isMobile: false,
    ...movePoint(town.at('A'), 120, bearingDeg),
  });
  const cafe = await listBusiness(diego, {
    ...fixedAt(25),
    name: 'Café Sol',
    category: 'restaurant',
    address: '12 Main Street',
    hours: daily('00:00', '23:30'),
    photoUrl: await upload(diego),
  });
  await listBusiness(carla, { ...fixedAt(335), name: 'Page One', category: 'shop', hours: [] });
  const ana = await town.phone('Ana');
  const images = async () => (await ana.mapFeatures('businesses')).map(({ image }) => image).sort();
  await expect.poll(images).toEqual(['business-restaurant-open', 'business-shop-closed']);
  const food = ana.page.getByRole('checkbox', { name: 'Food' });
  await food.click();
  await expect.poll(images).toEqual(['business-shop-closed']);
  await food.click();

  await ana.tapPin('businesses', cafe.id);
  await expect(ana.text('12 Main Street')).toBeVisible();
  await ana.screenshot('business-detail');
  await ana.tap(/^Closes 11:30/);
  await expect(ana.text('Wednesday')).toBeVisible();
  await ana.screenshot('business-detail-hours');
  await ana.expectAccessible();
  await expect.poll(images).toContain('business-restaurant-open');

  await ana.setLink('offline');
  await ana.tap('Message');
  await ana.tap('Are you open today?');
  await ana.tap('Send');
  await expect(ana.text('Unsent')).toBeVisible();
  await ana.screenshot('thread-first-unsent');
  await ana.setLink('online');
  await expect(ana.text('· Sent')).toBeVisible();
  await expect(ana.page.getByRole('heading', { name: 'Diego' })).toBeVisible();
  await ana.tap('Back');
  await ana.tap('Navigate');
  await expect(ana.button(/^Start/)).toBeVisible();
});
