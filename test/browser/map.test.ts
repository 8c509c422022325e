import { randomUUID } from 'node:crypto';
import {
  distanceBetweenM,
  HAZARD_TYPES,
  MINUTE_MS,
  movePoint,
  SECOND_MS,
} from '@driver-alert/core';
import { expect, test } from './support';
import { openHazardSheet } from './support/hazards';

const camera = (phone) =>
  phone.page.evaluate(() => {
    const [map] = simulation.maps;
    return (
      map && {
        ...map.getCenter(),
        zoom: map.getZoom(),
        pitch: map.getPitch(),
        bearing: map.getBearing(),
      }
    );
  });

const expectCentredOn = (phone, point) =>
  expect
    .poll(async () => distanceBetweenM((await camera(phone)) ?? { lat: 0, lng: 0 }, point))
    .toBeLessThan(10);

async function drag({ page }) {
  await page.mouse.move(100, 250);
  await page.mouse.down();
  await page.mouse.move(220, 330, { steps: 4 });
  await page.mouse.up();
}

test('the tilted map follows the car, lets go at a pan, and draws nothing at rest', async ({
  town,
}) => {
  const ana = await town.phone('Ana');
  await ana.moveTo({ ...town.at('D'), headingDeg: 90, speedMps: 3 });
  await expectCentredOn(ana, town.at('D'));
  expect(await camera(ana)).toMatchObject({
    bearing: expect.closeTo(90),
    pitch: expect.closeTo(45),
  });

  await drag(ana);
  await expect(ana.button('Recenter')).toBeVisible();
  await ana.screenshot('map-panned');
  await ana.moveTo(town.at('B'));
  await town.pass(2 * SECOND_MS);
  expect(distanceBetweenM(await camera(ana), town.at('B'))).toBeGreaterThan(300);
  await ana.tap('Recenter');
  await expectCentredOn(ana, town.at('B'));

  const framesDuringTwoFixes = () =>
    ana.page.evaluate(async () => {
      let frames = 0;
      [...simulation.maps][0].on('render', () => frames++);
      const fixes = [];
      await new Promise((resolve) =>
        simulation.phone.device.location.watch((fix) => fixes.push(fix) > 2 && resolve()),
      );
      return frames;
    });
  await expect.poll(framesDuringTwoFixes).toBe(0);
});

test('a report is made where the first tap was, and Undo takes it back', async ({ town }) => {
  const ana = await town.phone('Ana');
  const reports = async () => (await ana.call('listMyReports', {})).reports;
  await ana.moveTo({ ...town.at('A'), headingDeg: 10, speedMps: 3 });
  await ana.tap('Report');
  await expect(ana.button('Crash')).toBeVisible();
  await ana.moveTo({ ...town.at('D'), headingDeg: 90, speedMps: 3 });
  await ana.tap('Crash');
  await expect.poll(reports).toMatchObject([{ hazard: { ...town.at('A'), headingDeg: 10 } }]);

  await ana.tap('Undo');
  await expect.poll(reports).toEqual([]);
  await expect.poll(() => ana.mapFeatures('hazards')).toEqual([]);

  await test.step('in a moving car the sheet closes by itself', async () => {
    await ana.tap('Report');
    await expect(ana.button('Crash')).toBeVisible();
    await town.pass(15 * SECOND_MS);
    await expect(ana.button('Crash')).toBeHidden();
  });
});

test('a server out of reach shows the stale badge, and a report too old to send leaves a notice', async ({
  town,
}) => {
  const ana = await town.phone('Ana');
  await expect(ana.text('No hazards reported nearby')).toBeVisible();
  await ana.page.route('**/hazards*', (route) => route.abort());
  await town.pass(30 * SECOND_MS);
  await ana.tap('Report');
  await ana.tap('Police');
  await expect(ana.text('Alerts may be out of date · 1 report waiting')).toBeVisible();
  await expect(ana.text('No hazards reported nearby')).toBeHidden();

  await town.pass(16 * MINUTE_MS);
  const notice = ana.text("Your report wasn't sent. There was no connection for 15 minutes.");
  await expect(notice).toBeVisible();
  await ana.screenshot('map-report-dropped');
  await ana.tap('Dismiss');
  await expect(notice).toBeHidden();
});

test('with location refused a postal code centres the map, with no network, and alerts stay off', async ({
  town,
}) => {
  const ana = await town.phone('Ana', {
    permissions: { location: 'undetermined' },
    promptAnswer: 'denied',
  });
  await expect(ana.text('Use your location?')).toBeVisible();
  await expect(ana.text('Location is off')).toBeHidden();
  await ana.screenshot('location-why');
  await ana.tap('Continue');

  await ana.setLink('offline');
  await ana.page.getByLabel('Postal code').fill('00000');
  await ana.tap('Show on map');
  await expect(ana.text("This postal code isn't known")).toBeVisible();
  await ana.screenshot('location-postal-code');
  await ana.page.getByLabel('Postal code').fill('90210');
  await ana.tap('Show on map');
  const beverlyHills = { lat: 34.0901, lng: -118.4065 };
  await expectCentredOn(ana, beverlyHills);

  await ana.restart();
  await expectCentredOn(ana, beverlyHills);
  await expect(ana.text('Location is off, so alerts are off')).toBeVisible();
  await expect(ana.text("You're outside the map of Testville")).toBeVisible();
  await ana.screenshot('location-off');
  await ana.tap('Report');
  await expect(ana.text('Alerts, reports and guidance need your precise location')).toBeVisible();
  await ana.tap('Close');

  await ana.setPermission('location', 'granted');
  await expectCentredOn(ana, town.at('A'));
  await expect(ana.text('Location is off')).toBeHidden();
});

test('crowded hazards cluster, a pin opens its sheet, and the layer toggle is remembered', async ({
  town,
}) => {
  const bruno = await town.person('Bruno');
  for (const [index, type] of HAZARD_TYPES.entries()) {
    const place = movePoint(town.at('A'), 70 + 10 * index, 50 * index);
    await bruno.call('reportHazard', {
      body: { id: randomUUID(), type, ...place, headingDeg: 0 },
    });
  }
  const ana = await town.phone('Ana');
  await expect.poll(() => ana.mapFeatures('hazards')).toHaveLength(HAZARD_TYPES.length);
  await ana.screenshot('map');
  await ana.expectAccessible();

  await ana.tap('Report');
  for (const tile of await ana.page.getByRole('dialog').getByRole('button').all()) {
    await expect(tile).toBeInViewport({ ratio: 1 });
  }
  await ana.screenshot('report-sheet');
  await ana.expectAccessible();
  await ana.tap('Close');

  await ana.page.evaluate(() => [...simulation.maps][0].setZoom(11) && null);
  await expect
    .poll(() => ana.mapFeatures('hazards'))
    .toMatchObject([{ point_count: HAZARD_TYPES.length }]);
  await ana.screenshot('map-cluster');
  await ana.tapPin('hazards');
  await expect.poll(async () => (await camera(ana)).zoom).toBe(13);
  await ana.tap('Recenter');
  await expect.poll(() => ana.mapFeatures('hazards')).toHaveLength(HAZARD_TYPES.length);

  await openHazardSheet(ana);
  await expect(ana.text('Not confirmed yet')).toBeVisible();
  await ana.screenshot('hazard-sheet');
  await ana.expectAccessible();
  await ana.tap('Still there');
  await expect(ana.text('Confirmed by 1')).toBeVisible();

  await ana.moveTo({ ...town.at('A'), headingDeg: 0, speedMps: 3 });
  await town.pass(15 * SECOND_MS);
  await expect(ana.page.getByRole('dialog')).toBeHidden();
  await ana.park();
  await town.pass(20 * SECOND_MS);

  const chip = ana.page.getByRole('checkbox', { name: 'Hazards' });
  await chip.click();
  await expect.poll(() => ana.mapFeatures('hazards')).toEqual([]);
  await ana.restart();
  await expect(chip).not.toBeChecked();
});
