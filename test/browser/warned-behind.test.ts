import { measurePath, pointAlong } from '@driver-alert/core';
import { expect, test } from './support';
import { alertBanner, linesAbout, maneuverCard, routeCards } from './support/driving';

test.use({ map: 'montevideo' });

test('one driver reports a crash, and the driver navigating behind is warned', async ({ town }) => {
  const [ana, bruno] = await Promise.all([town.phone('Ana'), town.phone('Bruno')]);
  await bruno.tap('Where to?');
  await bruno.page.getByLabel('Search places and addresses').fill('teatro solis');
  const theatre = bruno.page.getByRole('button', { name: /^Teatro Sol[ií]s/ }).first();
  await expect(theatre).toBeVisible();
  await bruno.screenshot('search-results');
  await theatre.click();
  await expect(routeCards(bruno).first()).toContainText('No hazards');
  await bruno.screenshot('routes');
  await bruno.tap('Start');
  await bruno.driveRoute({ kph: 40, forM: 60 });
  await expect(maneuverCard(bruno)).toBeVisible();
  await bruno.screenshot('navigation');

  const { polyline, alongM } = await bruno.page.evaluate(() => {
    const { drive } = simulation.runtime.session.store.getState().account;
    return { ...drive.trip.getState().plan.route, ...drive.guidance.getState() };
  });
  await ana.moveTo({ ...pointAlong(measurePath(polyline), alongM + 220), speedMps: 8 });
  await ana.tap('Report');
  // With his polls cut off, only the push can tell him, which takes no longer than the report.
  await bruno.page.route('**/hazards?*', () => undefined);
  await ana.tap('Crash');
  const reportedAtMs = Date.now();
  await expect.poll(() => bruno.mapFeatures('hazards'), { intervals: [50] }).toHaveLength(1);
  const [{ id }] = await bruno.mapFeatures('hazards');
  test
    .info()
    .annotations.push({ type: 'ms from tap to map', description: `${Date.now() - reportedAtMs}` });
  await bruno.page.unrouteAll();

  await expect(alertBanner(bruno)).toContainText('Crash');
  await expect(alertBanner(ana)).toBeHidden();
  await ana.page.close();
  await bruno.expectAccessible();
  await bruno.screenshot('navigation-alert');
  await bruno.tap('Yes');
  await expect(alertBanner(bruno)).toBeHidden();
  await expect
    .poll(async () => (await ana.call('listMyReports', {})).reports[0].hazard)
    .toMatchObject({ id, confirmCount: 1 });

  await bruno.driveRoute({ everyS: 4 });
  await expect(bruno.page.getByRole('dialog', { name: 'You have arrived' })).toBeVisible();
  await bruno.screenshot('arrived');
  expect(await linesAbout(bruno, /^Crash/)).toHaveLength(1);
  expect(await linesAbout(bruno, /^New route|arrived/)).toEqual([expect.stringMatching(/Teatro/)]);
  await bruno.tap('Done');
  await expect(bruno.button('Where to?')).toBeVisible();
});
