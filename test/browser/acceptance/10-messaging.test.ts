import { sell } from '../../server/support/market';
import { expect, test } from '../support';

test("a buyer's message reaches the seller's conversations and notifications", async ({ town }) => {
  const carla = await town.phone('Carla', { path: '/chats' });
  await expect(carla.text('No conversations yet')).toBeVisible();
  await carla.screenshot('conversations-empty');
  const item = await sell(carla, { ...town.at('B'), description: 'Solid oak, 140 by 70 cm.' });

  const ana = await town.phone('Ana', { path: `/market/${item.id}` });
  await expect(ana.text('Solid oak')).toBeVisible();
  await ana.expectAccessible();
  await ana.screenshot('item');
  await ana.tap('Message seller');
  await expect(ana.text('No messages yet')).toBeVisible();
  await ana.screenshot('thread-empty');
  await ana.page.getByRole('textbox', { name: 'Message' }).fill('Still available?');
  await ana.tap('Send');

  await expect(carla.button(/Ana.*Oak desk/)).toContainText('Still available?');
  await expect.poll(carla.notifications).toMatchObject([{ body: 'Still available?' }]);
  await expect(ana.text('Delivered')).toBeVisible();
  await carla.expectAccessible();
  await carla.screenshot('conversations');

  await test.step('the notification opens the thread, and the pickup point leads there', async () => {
    await carla.tapNotification((await carla.notifications())[0].id);
    await expect(ana.text('· Read')).toBeVisible();
    await carla.tap('Send the pickup point');
    await carla.tap('Send it');
    await expect(ana.button('Navigate to pickup')).toBeVisible();
    await ana.expectAccessible();
    await ana.screenshot('thread');
    await ana.tap('Navigate to pickup');
    await expect(ana.page.getByRole('dialog', { name: 'Pickup: Oak desk' })).toContainText('1 km');
  });
});
