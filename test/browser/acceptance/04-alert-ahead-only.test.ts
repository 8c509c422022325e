import { movePoint } from '@driver-alert/core';
import { expect, test } from '../support';
import { alertBanner, reportAt } from '../support/driving';

test('only the hazard ahead alerts, and it alerts once', async ({ town }) => {
  const start = town.at('A');
  const bruno = await town.person('Bruno');
  await reportAt(bruno, 'police', movePoint(start, 500, 0));
  await reportAt(bruno, 'pothole', movePoint(start, 500, 180));
  const ana = await town.phone('Ana');
  const alerts = ana.page.getByRole('switch', { name: /^Alerts/ });
  await expect(alerts).not.toBeChecked();

  await ana.drive([town.at('B')], { forM: 100 });
  await expect(alerts).toBeChecked();
  await expect(alertBanner(ana)).toContainText(/Police\d+ mStill there\?YesGone/);
  await ana.expectAccessible();
  await ana.screenshot('free-drive-alert');

  await ana.drive([town.at('B')], { everyS: 6 });
  await expect(alertBanner(ana)).toBeHidden();
  expect(await ana.spoken()).toEqual([expect.stringMatching(/^Police ahead/)]);

  await alerts.click();
  await ana.drive([town.at('C')], { forM: 100 });
  await expect(alerts).not.toBeChecked();
});
