import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@driver-alert/core';
import { expect, test } from './support';

test('settings reach the account or stay on the phone, and outlast a restart', async ({ town }) => {
  const ana = await town.phone('Ana');
  const radio = (name: string) => ana.page.getByRole('radio', { name, exact: true });
  await ana.tap('Settings');
  await expect(radio('800 m')).toBeChecked();
  await ana.screenshot('settings');
  await ana.expectAccessible();

  await ana.tap(/^Ana /);
  await ana.page.getByLabel('Display name').fill('  Ana  Lima ');
  await ana.screenshot('settings-name');
  await ana.tap('Save');
  for (const name of ['Miles', '1 mi', 'Alerts only']) await radio(name).click();
  await ana.page.getByRole('switch', { name: 'E-mail me' }).click();
  await ana.screenshot('settings-middle');
  await ana.tap(/^Alert types/);
  await ana.page.getByRole('switch', { name: 'Pothole' }).click();
  await ana.screenshot('alert-types');
  await ana.expectAccessible();

  await expect
    .poll(async () => (await ana.call('getMe', {})).user)
    .toMatchObject({
      displayName: 'Ana Lima',
      units: 'imperial',
      mailUnread: false,
      alertPrefs: { distanceM: 1600, types: expect.not.arrayContaining(['pothole']) },
    });
  await ana.tap('Back');
  await expect(ana.page).toHaveURL('/settings');
  await ana.restart();
  await expect(radio('Alerts only')).toBeChecked();
  await expect(ana.text('6 of 7')).toBeVisible();
  await ana.button('Delete account').scrollIntoViewIfNeeded();
  await ana.screenshot('settings-end');
});

test('My reports shows what became of each report', async ({ town }) => {
  const ana = await town.phone('Ana', { path: '/my-reports' });
  await expect(ana.text('No reports yet')).toBeVisible();
  await ana.screenshot('my-reports-empty');
  for (const type of ['police', 'pothole']) {
    await ana.call('reportHazard', {
      body: { id: randomUUID(), type, ...town.at('A'), headingDeg: 0 },
    });
  }
  await town.pass(2 * HOUR_MS);

  for (const name of ['Back', 'Settings', 'My reports']) await ana.tap(name);
  await expect(ana.page.getByRole('main')).toContainText(
    /Pothole.*2 h ago.*Active.*Police.*Ended/s,
  );
  await ana.screenshot('my-reports');
  await ana.expectAccessible();
});

test.describe('on a March afternoon', () => {
  test.use({ startTime: '2030-03-13T15:00:00Z' });

  test('the map turns to night at dusk, unless the user has chosen a theme', async ({ town }) => {
    const ana = await town.phone('Ana');
    const style = () => ana.page.evaluate(() => [...simulation.maps][0]?.getStyle().name);
    await expect.poll(style).toMatch(/day/i);
    await town.pass(4 * HOUR_MS);
    await expect.poll(style).toMatch(/night/i);

    await ana.tap('Settings');
    await ana.page.getByRole('radio', { name: 'Day' }).click();
    await ana.tap('Back');
    await expect.poll(style).toMatch(/day/i);
    await expect.poll(() => ana.mapFeatures('car')).toHaveLength(1);
  });
});
