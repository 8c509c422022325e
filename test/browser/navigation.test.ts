import { randomUUID } from 'node:crypto';
import { movePoint } from '@driver-alert/core';
import { sell } from '../server/support/market';
import { expect, test } from './support';
import {
  alertBanner,
  linesAbout,
  maneuverCard,
  navigateTo,
  reportAt,
  routeCards,
  searchFor,
  showRoutesTo,
} from './support/driving';
import { holdRequest } from './support/requests';

const overlap = (a, b) =>
  a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;

test('a trip goes on after a restart with no network, and warns of nothing twice', async ({
  town,
}) => {
  const bruno = await town.person('Bruno');
  await reportAt(bruno, 'hidden_police', movePoint(town.at('A'), 700, 0), 180);
  await reportAt(bruno, 'mobile_camera', movePoint(town.at('A'), 850, 0));
  await reportAt(bruno, 'pothole', movePoint(town.at('A'), 1500, 0));
  const ana = await town.phone('Ana');
  await navigateTo(ana, 'Town Library');
  await ana.driveRoute({ forM: 200, kph: 53 });
  const sign = ana.page.getByRole('img', { name: 'Speed limit 50, exceeded' });
  await expect(sign).toBeVisible();
  await ana.screenshot('navigation-two-alerts');

  const upright = ana.page.viewportSize();
  const onItsSide = { width: upright.height, height: upright.width };
  await test.step('a tall phone names the next alert too', async () => {
    await ana.resize({ width: 390, height: 800 });
    await expect(alertBanner(ana)).toHaveText(
      /^Hidden police\d+ mOn the other sideStill there\?YesGoneThen mobile camera · \d+ m$/,
    );
  });

  await test.step('on a small phone, a toast covers nothing that a driver needs', async () => {
    await ana.resize({ width: 360, height: 640 });
    await ana.tap('Report');
    await ana.tap('Road hazard');
    // The toast may move once, as the sheet closes.
    await expect(async () => {
      const toast = await ana.page.getByRole('status').filter({ hasText: 'Undo' }).boundingBox();
      for (const needed of [sign, ana.button('Report'), ana.button('Yes'), maneuverCard(ana)]) {
        expect(overlap(toast, await needed.boundingBox())).toBe(false);
      }
    }).toPass({ timeout: 20_000 });
  });

  await test.step('on its side, a small phone still shows every control whole', async () => {
    await ana.resize({ width: 640, height: 360 });
    await expect(alertBanner(ana)).toHaveText(
      /^Hidden police\d+ mOn the other sideStill there\?YesGone$/,
    );
    for (const name of ['Yes', 'Report', 'End']) {
      await expect(ana.button(name)).toBeInViewport({ ratio: 1 });
    }
    await ana.resize(onItsSide);
    await ana.screenshot('navigation-landscape');
    await ana.resize(upright);
  });

  await ana.setLink('offline');
  await ana.restart();
  await expect(maneuverCard(ana)).toContainText('1.8 kmTown Library');
  const heardBefore = (await ana.spoken()).length;
  await ana.driveRoute({ forM: 600, kph: 52 });
  await expect(ana.page.getByRole('img', { name: 'Speed limit 50', exact: true })).toBeVisible();
  await expect(alertBanner(ana)).toContainText('Pothole');
  expect((await ana.spoken()).slice(heardBefore).join()).not.toMatch(/police|camera/);

  await ana.moveTo(null);
  await town.pass(20_000);
  await expect(maneuverCard(ana)).toContainText('GPS lost');
  await ana.screenshot('navigation-gps-lost');

  await ana.moveTo({ ...town.at('B'), speedMps: 8, headingDeg: 90 });
  await ana.drive([town.at('E')], { forM: 200 });
  await expect(maneuverCard(ana)).toContainText('Off the route');
  await ana.screenshot('navigation-off-route');
  await ana.setLink('online');
  await town.pass(30_000);
  await expect.poll(() => linesAbout(ana, /^New route/)).toHaveLength(1);

  await ana.tap('Route overview');
  await expect.poll(() => ana.mapFeatures('route-marks')).toMatchObject([{ name: 'Town Library' }]);
  await ana.screenshot('navigation-overview');
  await ana.resize(onItsSide);
  await expect
    .poll(async () => (await ana.button('End').boundingBox())?.x)
    .toBeLessThan(onItsSide.width / 2);
  await ana.tap('Back to the road');
  await ana.tap('End');
  await ana.restart();
  await expect(ana.button('Where to?')).toBeVisible();
});

test('a confirmed crash ahead brings the offer of a faster route', async ({ town }) => {
  const ana = await town.phone('Ana', { at: town.at('S') });
  await navigateTo(ana, 'Fuel Stop');
  await ana.driveRoute({ forM: 100 });
  await expect(maneuverCard(ana)).toContainText('Second Street');
  const spot = movePoint(town.at('A'), 500, 0);
  for (const name of ['Bruno', 'Carla']) await reportAt(await town.person(name), 'crash', spot);

  await expect(ana.page.getByRole('dialog', { name: /^Save \d+ min/ })).toBeVisible();
  expect(await linesAbout(ana, /A faster route saves/)).toHaveLength(1);
  await ana.screenshot('faster-route');
  await ana.tap('Take it');
  await expect(maneuverCard(ana)).toContainText('First Street');

  await test.step("a toast on the voice takes the last one's place", async () => {
    await ana.tap('Voice on');
    await ana.tap('Voice for alerts only');
    expect(await ana.text(/^Voice /).allTextContents()).toEqual(['Voice off']);
  });

  await ana.tap(/Trip options$/);
  await ana.screenshot('trip-options');
  await ana.page.route('**/routes', (request) => request.abort(), { times: 1 });
  await ana.tap('Routes');
  await expect(ana.text('Routes unavailable')).toBeVisible();
  await expect.poll(() => ana.mapFeatures('routes')).toMatchObject([{ isChosen: true }]);
  await ana.tap('Close');

  await ana.tap(/Trip options$/);
  await ana.tap('Add stop');
  await searchFor(ana, 'Town Library');
  await expect(routeCards(ana).first()).toBeChecked();
  await ana.screenshot('routes-add-stop');
  const upright = ana.page.viewportSize();
  await ana.resize({ width: 430, height: 932 });
  const times = async () => (await ana.mapFeatures('route-marks')).filter(({ label }) => label);
  await expect.poll(times).toHaveLength(3);
  await ana.resize({ width: 640, height: 360 });
  await expect(ana.button('Add stop')).toBeInViewport({ ratio: 1 });
  await ana.tap('Add stop');
  // 4.9 km round the crash to the stop, and 2 km on from there.
  await expect(ana.button(/Trip options$/)).toHaveText(/ · 6.9 kmStop at \d+:\d\d\s[AP]M$/);
  await ana.screenshot('navigation-stop-landscape');
  await ana.resize(upright);
  await ana.screenshot('navigation-stop');
  await ana.tap(/Trip options$/);
  await expect(ana.page.getByRole('dialog', { name: 'Town Library' })).toContainText(
    'Then Fuel Stop',
  );
  await ana.tap('Close');

  await test.step('a price tag opens a sheet, and leaves the guidance in view', async () => {
    const pin = await sell(await town.person('Carla'), town.at('S'));
    await ana.moveTo({ ...movePoint(pin, 60, 180), headingDeg: 0 });
    const sheet = ana.page.getByRole('dialog', { name: '1 item here' });
    // The camera may still be on its way to the car.
    await expect(async () => {
      await ana.tapPin('items');
      await expect(sheet).toContainText('Oak desk', { timeout: 2000 });
    }).toPass({ timeout: 30_000 });
    await expect(maneuverCard(ana)).toBeInViewport({ ratio: 1 });
    expect(overlap(await sheet.boundingBox(), await maneuverCard(ana).boundingBox())).toBe(false);
    await ana.screenshot('navigation-item');
  });
});

test('home and recent destinations are kept on the phone', async ({ town }) => {
  const ana = await town.phone('Ana');
  await ana.tap('Where to?');
  await ana.tap(/^Home/);
  await searchFor(ana, 'Town Library');
  await ana.page.getByLabel('Search places and addresses').fill('xqzw');
  await expect(ana.text('Nothing found')).toBeVisible();
  await ana.screenshot('search-empty');
  await ana.tap('Clear');
  await ana.setLink('offline');
  await ana.tap('Gas');
  await expect(ana.text("You're offline")).toBeVisible();
  await ana.screenshot('search-offline');
  await ana.setLink('online');
  await ana.tap(/^Fuel Stop/);
  await test.step('a thumb that lands twice on Start does not hit End', async () => {
    await ana.button('Start').click({ trial: true });
    const { x, y, width, height } = await ana.button('Start').boundingBox();
    const thumb = [x + width - 40, y + height / 2];
    // Read in the page as End appears, so that a slow machine cannot outwait the shield.
    const watch = await ana.page.evaluateHandle(
      (thumb) => ({
        order: new Promise((resolve) => {
          new MutationObserver(() => {
            const texts = document.elementsFromPoint(...thumb).map((each) => each.textContent);
            if (texts.includes('End')) resolve(texts.slice(0, 2));
          }).observe(document.body, { childList: true, subtree: true });
        }),
      }),
      thumb,
    );
    await ana.button('Start').click({ position: { x: width - 40, y: height / 2 } });
    expect(await watch.evaluate(({ order }) => order)).toEqual(['', 'End']);
  });
  await ana.tap('End');

  await ana.restart();
  await ana.tap('Where to?');
  await expect(ana.button(/^Fuel Stop/)).toBeVisible();
  await ana.expectAccessible();
  await ana.screenshot('search');
  await ana.tap(/^Home/);
  await expect(ana.page.getByRole('dialog', { name: 'Town Library' })).toContainText('2 km');
});

test('Route options says why there are no routes, and recovers', async ({ town }) => {
  const ana = await town.phone('Ana');
  const release = await holdRequest(ana, '**/routes');
  await showRoutesTo(ana, 'Fuel Stop');
  await expect(ana.page.getByRole('dialog').getByLabel('Loading')).toBeVisible();
  await ana.screenshot('routes-loading');
  await release('abort');
  await expect(ana.text('Routes unavailable')).toBeVisible();
  await ana.screenshot('routes-unavailable');
  await ana.tap('Try again');
  await expect(routeCards(ana).first()).toBeChecked();

  await test.step('a tap on the map chooses another route', async () => {
    // A small map leaves out the labels that have no room.
    const screen = ana.page.viewportSize();
    await ana.resize({ width: 390, height: 800 });
    await expect(async () => {
      const { x, y } = (await ana.mapFeatures('route-marks')).find(({ index }) => index === 1);
      await ana.page.mouse.click(x, y);
      await expect(routeCards(ana).nth(1)).toBeChecked({ timeout: 2000 });
    }).toPass({ timeout: 30_000 });
    await ana.resize(screen);
  });

  await ana.setLink('offline');
  await ana.page.getByRole('checkbox', { name: 'Avoid highways' }).click();
  await expect(ana.text("New routes can't be found while you're offline.")).toBeVisible();
  await ana.screenshot('routes-offline');
  await ana.setLink('online');
  await expect(routeCards(ana).first()).toBeVisible();
});

test('Route options says when a business will have closed by the arrival', async ({ town }) => {
  const ana = await town.phone('Ana', { at: town.at('S') });
  const [day, close] = await ana.page.evaluate((closingMs) => {
    const closing = new Date(closingMs);
    return [closing.getDay(), closing.toTimeString().slice(0, 5)];
  }, town.clock.now() + 120_000);
  const shop = {
    name: 'Corner Bakery',
    category: 'shop',
    isMobile: false,
    address: '',
    photoUrl: null,
  };
  const body = {
    id: randomUUID(),
    ...shop,
    ...town.at('F'),
    hours: [{ day, open: '00:00', close }],
  };
  await (await town.person('Diego')).call('createBusiness', { body });

  await showRoutesTo(ana, 'Corner Bakery');
  await expect(ana.text('Closed when you arrive')).toBeVisible();
  await ana.screenshot('routes-closed');
});

test('with background location refused, a notice says that the app must stay open', async ({
  town,
}) => {
  const permissions = { backgroundLocation: 'undetermined' };
  const ana = await town.phone('Ana', { permissions, promptAnswer: 'denied' });
  await ana.page.getByRole('switch', { name: 'Alerts off' }).click();
  await ana.screenshot('background-why');
  await ana.tap('Continue');
  await expect(ana.text('Alerts work only while the app is open')).toBeVisible();
  await expect(ana.page.getByRole('switch', { name: 'Alerts on' })).toBeChecked();
  await ana.screenshot('foreground-only');
});
