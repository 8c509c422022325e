import { MINUTE_MS } from '@driver-alert/core';
import { expect, test } from '../support';

const sentReports = async (phone) => (await phone.call('listMyReports', {})).reports;

/** Resolves to a check that a time is that of the report. */
async function reportCrash(town, phone) {
  const beforeMs = town.clock.now();
  await phone.tap('Report');
  await phone.tap('Crash');
  await expect(phone.text('Offline · 1 report waiting')).toBeVisible();
  return (time: string) => Math.abs(Date.parse(time) - beforeMs) < MINUTE_MS;
}

test('a crash reported offline reaches the server with its original time', async ({ town }) => {
  const ana = await town.phone('Ana');
  await ana.setLink('offline');
  const isOriginalTime = await reportCrash(town, ana);
  await ana.screenshot('map-offline');
  await town.pass(4 * MINUTE_MS);
  expect(await sentReports(ana)).toEqual([]);

  await ana.setLink('online');

  await expect.poll(() => sentReports(ana)).toMatchObject([{ hazard: { type: 'crash' } }]);
  expect(isOriginalTime((await sentReports(ana))[0].hazard.createdAt)).toBe(true);
  await expect(ana.text('Offline')).toBeHidden();
});

test('the app, its map and the queued report all outlast a reload with no network', async ({
  town,
}) => {
  const ana = await town.phone('Ana', { serviceWorkers: 'allow' });
  const context = ana.page.context();
  // The map is kept one file at a time, and the car's own tile need not be among the first.
  const { lat, lng } = town.at('A');
  const x = Math.floor(((lng + 180) / 360) * 2 ** 14);
  const y = Math.floor((1 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / Math.PI) * 2 ** 13);
  const isReadyForOffline = () =>
    ana.page.evaluate(async (tile) => {
      const kept = await (await caches.open('map')).keys();
      return !!navigator.serviceWorker.controller && kept.some(({ url }) => url.includes(tile));
    }, `/14/${x}/${y}`);
  await expect.poll(isReadyForOffline).toBe(true);
  await (await context.newCDPSession(ana.page)).send('Network.clearBrowserCache');
  await Promise.all([ana.setLink('offline'), context.setOffline(true)]);
  const isOriginalTime = await reportCrash(town, ana);

  await ana.restart();

  await expect(ana.text('Offline · 1 report waiting')).toBeVisible();
  await expect.poll(() => ana.mapFeatures('hazards')).toMatchObject([{ isQueued: true }]);
  await expect
    .poll(() => ana.mapFeatures('region'))
    .toContainEqual(expect.objectContaining({ name: 'Main Street' }));

  await town.pass(4 * MINUTE_MS);
  await context.setOffline(false);
  await ana.setLink('online');
  await expect.poll(() => sentReports(ana)).toHaveLength(1);
  expect(isOriginalTime((await sentReports(ana))[0].hazard.createdAt)).toBe(true);
});
