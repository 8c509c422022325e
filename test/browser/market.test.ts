import { movePoint } from '@driver-alert/core';
import { PER_REPLY } from '@driver-alert/server/limits';
import { askAbout, flag, say, sell } from '../server/support/market';
import { expect, test } from './support';
import { holdRequest } from './support/requests';

// Pages so short that each list here has to load a second.
const usualLimits = { ...PER_REPLY };
test.beforeAll(() => Object.assign(PER_REPLY, { itemsInList: 2, conversations: 1 }));
test.afterAll(() => Object.assign(PER_REPLY, usualLimits));

test('a draft outlasts a failed upload and a restart, and its item can be edited and deleted', async ({
  town,
}) => {
  const carla = await town.phone('Carla', {
    path: '/sell',
    permissions: { notifications: 'undetermined' },
  });
  const { page } = carla;
  const myItems = async () => (await carla.call('listMyItems', {})).items;

  await page.getByLabel('Price').fill('1000001');
  await carla.tap('Publish');
  for (const error of [
    'Add at least one photo',
    'Use at least 3 characters',
    'at most 1,000,000',
    'Choose a category',
  ]) {
    await expect(carla.text(error)).toBeVisible();
  }
  await carla.screenshot('item-editor-errors');

  await page.getByRole('radio', { name: 'Sports and bikes' }).click();
  await carla.tap(/Change on the map/);
  await carla.screenshot('item-pickup');
  await carla.tap('Use this spot');
  await carla.tap('Camera');
  await carla.screenshot('camera');
  await carla.tap('Take photo');
  await expect(carla.button('Photo 1')).toBeVisible();
  const broken = { name: 'broken.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('No photo') };
  await carla.pickPhotos('Library', 2, [broken]);
  await expect(carla.text("This file can't be read as a photo.")).toBeVisible();
  await expect(carla.text('3 of 6')).toBeVisible();
  await page.getByLabel('Title').fill('Road bike');
  await page.getByLabel('Price').fill('1.200,50');
  await carla.setLink('offline');
  await carla.tap('Publish');
  await expect(carla.text('Your draft is kept')).toBeVisible();

  await carla.setLink('online');
  await carla.setPermission('camera', 'denied');
  await carla.restart();
  await expect(page.getByLabel('Title')).toHaveValue('Road bike');
  await expect(carla.text('photos come from the library')).toBeVisible();
  await expect(carla.button('Camera')).toBeHidden();
  await carla.tap('Publish');
  await expect(carla.text('1 / 3')).toBeVisible();
  await carla.tap('Not now');
  await carla.screenshot('item-gallery');

  await carla.tap('Road bike, photo 1');
  await carla.tap('Show photo 2');
  await expect(carla.text('2 of 3')).toBeVisible();
  await carla.screenshot('photo-viewer');
  const { width, height } = page.viewportSize();
  const photo = page.getByRole('img', { name: 'Photo 2', exact: true });
  const zoom = async () => (await photo.boundingBox())?.width / width;
  // On a loaded machine, two taps can come too far apart to be a double one.
  await expect(async () => {
    await page.mouse.dblclick(width / 2, height / 2);
    await expect.poll(zoom, { timeout: 3000 }).toBeCloseTo(3);
  }).toPass();
  await carla.tap('Back');

  await carla.tap('Edit');
  const [listed] = await myItems();
  expect(listed.priceCents).toBe(120_050);
  expect(listed.photoUrls).toHaveLength(3);

  await page.getByLabel('Price').fill('0');
  await carla.tap('Photo 3');
  await carla.tap('Make it the cover');
  await carla.tap('Save');
  await expect(carla.text(/^Free$/)).toBeVisible();
  expect((await myItems())[0].photoUrls[0]).toBe(listed.photoUrls[2]);

  await carla.tap('Edit');
  await expect(carla.text('Edit item')).toBeVisible();
  await carla.tap('Mark sold');
  await expect(carla.button('List again')).toBeVisible();
  await carla.screenshot('item-editor-end');
  await test.step('a question goes with the screen that asked it', async () => {
    await carla.tap('Delete item');
    await expect(carla.text('Delete this item?')).toBeVisible();
    await page.goBack();
    await expect(carla.text('Delete this item?')).toBeHidden();
    await carla.tap('Edit');
    await expect(carla.text('Edit item')).toBeVisible();
  });
  await carla.tap('Delete item');
  await carla.tap('Delete');
  await expect.poll(myItems).toEqual([]);
});

test('the list goes by distance, and narrows by keyword, category, price and radius', async ({
  town,
}) => {
  const carla = await town.person('Carla');
  const away = (distanceM) => ({ ...movePoint(town.at('A'), distanceM, 0), currency: 'EUR' });
  await sell(carla, { title: 'Far sofa', priceCents: 30_000, ...away(8000) });
  await sell(carla, { title: 'Near drill', priceCents: 0, category: 'tools', ...away(500) });
  await sell(carla, { title: 'Café table', priceCents: 2550, ...away(3000) });
  const ana = await town.phone('Ana');
  const titles = ana.text(/sofa|drill|table/);

  const release = await holdRequest(ana, '**/items/nearby*');
  await ana.tap('Market');
  await expect(ana.page.getByLabel('Loading')).toBeVisible();
  await ana.screenshot('list-loading');
  await ana.page.route('**/items/nearby*', (request) => request.abort());
  await release('abort');
  await expect(ana.text("This didn't load")).toBeVisible();
  await ana.screenshot('list-failed');
  await ana.page.unroute('**/items/nearby*');
  await ana.page.route('**/photos/**', (request) => request.abort());
  await ana.tap('Try again');
  await expect(titles).toHaveText(['Near drill', 'Café table', 'Far sofa']);

  await test.step('photos that failed load again when the link returns', async () => {
    const photos = ana.page.locator('img[src*="/photos/"]');
    await expect(photos).toHaveCount(0);
    await ana.setLink('offline');
    await ana.page.unroute('**/photos/**');
    await ana.setLink('online');
    await expect
      .poll(() => photos.evaluateAll((all) => all.map((photo) => photo.naturalWidth > 0)))
      .toEqual([true, true, true]);
  });
  await ana.expectAccessible();
  await ana.screenshot('market');
  await ana.page.getByLabel('Search items').fill('CAFE ');
  await expect(titles).toHaveText(['Café table']);
  await ana.page.getByRole('checkbox', { name: 'Tools' }).click();
  await ana.screenshot('market-no-match');
  await ana.tap('Show everything');

  await ana.tap('Within 25 km');
  await ana.page.getByRole('radio', { name: '5 km', exact: true }).click();
  await ana.page.getByLabel('Lowest price').fill('25,50');
  await ana.expectAccessible();
  await ana.screenshot('market-filters');
  await ana.setLink('offline');
  await ana.tap('Show items');
  await expect(ana.text("This will load once you're connected.")).toBeVisible();
  await ana.screenshot('market-offline');
  await ana.setLink('online');
  await expect(titles).toHaveText(['Café table']);
  await expect(ana.button('From €25.50')).toBeVisible();
});

test('with notifications refused a message shows in the app, and its sender can be blocked', async ({
  town,
}) => {
  const seller = await town.person('Carla');
  const desk = await sell(seller, town.at('B'));
  for (const name of ['Ana', 'Diego']) {
    await say(seller, await askAbout(await town.person(name), desk), `Hello ${name}`);
  }
  const carla = await town.phone('Carla', { permissions: { notifications: 'denied' } });
  const bruno = await town.person('Bruno');
  const thread = await askAbout(bruno, desk);
  await say(bruno, thread, '<b>Half</b> the price?');
  await expect(carla.text('<b>Half</b> the price?')).toBeVisible();
  await carla.tap('Open');

  await carla.setLink('offline');
  await carla.page.getByRole('textbox', { name: 'Message' }).fill('No.');
  await carla.tap('Send');
  await expect(carla.text('Unsent')).toBeVisible();
  await carla.screenshot('thread-unsent');
  await carla.setLink('online');
  await expect(carla.text('· Sent')).toBeVisible();

  await carla.tap('More');
  await carla.screenshot('thread-menu');
  await carla.tap('Block user');
  await carla.setLink('offline');
  await carla.tap('Block');
  await expect(carla.text("It will be sent once you're connected")).toBeVisible();
  await carla.setLink('online');
  await expect(carla.text('You blocked Bruno.')).toBeVisible();
  await expect(say(bruno, thread)).rejects.toThrow();
  await carla.screenshot('thread-closed');

  await carla.tap('Back');
  await carla.tap('Chats');
  await expect(carla.text(/^You: /)).toHaveText(['You: No.', 'You: Hello Diego', 'You: Hello Ana']);
  await carla.tap('Back');
  await carla.tap('Settings');
  await carla.tap('Blocked users');
  await carla.screenshot('blocked');
  await expect(carla.text("It will be sent once you're connected")).toBeHidden();
  await expect(carla.button('Unblock')).toBeVisible();
  await carla.setLink('offline');
  await carla.tap('Unblock');
  await expect(carla.text("It will be sent once you're connected")).toBeVisible();
  await carla.setLink('online');
  await expect(carla.text("You haven't blocked anyone")).toBeVisible();
  await carla.expectAccessible();
});

test('a flagged listing is removed by a moderator, and its seller is told', async ({ town }) => {
  const carla = await town.phone('Carla', { path: '/inbox' });
  const item = await sell(carla, town.at('B'));
  const marta = await town.phone('Marta', { path: `/market/${item.id}` });

  await marta.tap('Report listing');
  await marta.tap('Send to moderators');
  await expect(marta.text('Give a reason')).toBeVisible();
  await marta.page.getByRole('radio', { name: 'Scam' }).click();
  await marta.screenshot('flag');
  await marta.tap('Send to moderators');

  await marta.tap('Back');
  await marta.tap('Settings');
  await marta.tap('Review flags');
  await expect(marta.page.getByRole('article')).toContainText(/Oak desk.*Carla · trust 0.*Scam/);
  await marta.expectAccessible();
  await marta.screenshot('review');
  await marta.tap('Remove');
  await marta.page.getByLabel('Note').fill('Not a real desk');
  await marta.screenshot('decision');
  await marta.tap('Remove item');
  await expect(marta.text('Nothing to review')).toBeVisible();
  await marta.screenshot('review-empty');
  await marta.page.getByRole('radio', { name: 'Decided' }).click();
  await expect(marta.page.getByRole('article')).toContainText(/trust -5.*Removed by Marta/);
  await marta.screenshot('review-decided');

  await expect(carla.text('Not a real desk')).toHaveCSS('-webkit-line-clamp', 'none');
  await carla.expectAccessible();
  await carla.screenshot('inbox');
  await carla.tap(/was removed/);
  await expect(carla.page).toHaveURL('/my-items');
  const ana = await town.person('Ana');
  await expect(ana.call('getItem', { params: item })).rejects.toMatchObject({ status: 404 });

  await test.step("a flagged user's case shows what they wrote", async () => {
    await say(carla, await askAbout(carla, await sell(ana, town.at('B'))), 'Or else.');
    await flag(ana, 'user', carla, 'Harassment');
    await marta.page.getByRole('radio', { name: 'Waiting' }).click();
    await expect(marta.page.getByRole('article')).toContainText(/Harassment.*Or else\.Carla/);
    await marta.screenshot('review-user');
  });
});
