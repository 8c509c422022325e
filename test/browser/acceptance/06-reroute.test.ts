import { movePoint } from '@driver-alert/core';
import { expect, test } from '../support';
import { linesAbout, maneuverCard, navigateTo } from '../support/driving';
import { holdRequest } from '../support/requests';

const drawnRoutes = async (phone) => (await phone.mapFeatures('routes')).map(({ id }) => id);

test('three fixes 60 m off the route bring a new route, drawn and announced', async ({ town }) => {
  const ana = await town.phone('Ana', { at: movePoint(town.at('A'), 100, 180) });
  await navigateTo(ana, 'Town Library');
  await expect.poll(() => drawnRoutes(ana)).toHaveLength(1);
  const [first] = await drawnRoutes(ana);

  const release = await holdRequest(ana, '**/routes');
  for (const offM of [60, 61, 62]) {
    await ana.moveTo({ ...movePoint(town.at('A'), offM, 90), speedMps: 8, headingDeg: 90 });
  }
  await expect(maneuverCard(ana)).toContainText('Rerouting…');
  await ana.screenshot('navigation-rerouting');
  await release('continue');

  await expect.poll(() => linesAbout(ana, /^New route\./)).toHaveLength(1);
  await expect.poll(() => drawnRoutes(ana)).toEqual([expect.not.stringContaining(first)]);
  await expect(maneuverCard(ana)).toContainText(/Main Street|Park Avenue/);
});
