import { MINUTE_MS, movePoint } from '@driver-alert/core';
import { sell } from '../../server/support/market';
import { expect, test } from '../support';

test('passing an item twice in an hour gives one alert', async ({ town }) => {
  await sell(await town.person('Carla'), movePoint(town.at('B'), 195, 270));
  const ana = await town.phone('Ana');
  const mentions = async () => (await ana.spoken()).filter((line) => line.includes('Oak desk'));

  await ana.drive([town.at('C')], { kph: 60, everyS: 5 });
  await expect.poll(mentions).toHaveLength(1);
  await expect(ana.text('For sale nearby')).toBeHidden();

  await ana.park();
  await town.pass(20 * MINUTE_MS);
  await expect(ana.text('For sale nearby')).toBeVisible();
  await ana.screenshot('drive-by-card');
  await ana.page.getByRole('status').filter({ hasText: 'Oak desk' }).getByLabel('Dismiss').click();

  await ana.drive([town.at('A')], { kph: 60, everyS: 5 });
  await ana.park();
  await ana.tap('Inbox, 1 unread');
  await expect(ana.button(/Oak desk/)).toHaveCount(1);
  expect(await mentions()).toHaveLength(1);
});
