import { placeDemo } from '../../dev/demo/content';
import { createPanelServer, isForPanel } from '../../dev/panelServer';
import { expect, test } from './support';

test('in the dev panel, on any region, a first alert is two clicks away', async ({ town }) => {
  // With no timers, the demo's truck does not outlive the test.
  const clock = { ...town.clock, every: () => () => undefined };
  const demo = await placeDemo({ ...town.server, clock }, town.at('S'));
  const parts = { town: town.server, demo, timeZone: 'UTC', onClockMoved: () => undefined };
  const panel = await createPanelServer(parts);
  town.gateway.route((request) => (isForPanel(request) ? panel : town.server.app));

  const { page, tap } = await town.newPhone({ at: null });
  const app = page.frameLocator('iframe');
  await tap(/^Ana/);
  await tap('Start the demo drive');
  await expect(app.getByText('Still there?').first()).toBeVisible();
  await expect(page.getByRole('list', { name: 'Spoken lines' })).toContainText('Police ahead');

  await tap('Offline');
  await expect(app.getByText(/^Offline/)).toBeVisible();
  await tap('+1 day');
  await expect(page.getByRole('region', { name: 'Clock' })).toContainText('Thursday');

  const notGpx = { name: 'drive.gpx', mimeType: 'text/xml', buffer: Buffer.from('<gpx/>') };
  await page.getByLabel('Play a GPX file').setInputFiles(notGpx);
  await expect(page.getByRole('alert')).toContainText('no GPX track points');
});
