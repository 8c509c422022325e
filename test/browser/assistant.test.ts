import { bboxAround, MINUTE_MS } from '@driver-alert/core';
import { expect, test } from './support';

test('a report spoken offline, from the deep link, is read back and sent on reconnecting', async ({
  town,
}) => {
  const ana = await town.phone('Ana', { path: '/listen' });
  const hazards = async () =>
    (await ana.call('listHazards', { query: { bbox: bboxAround(town.at('A'), 500) } })).hazards;

  await expect(ana.text('Listening…')).toBeVisible();
  await ana.moveTo(town.at('A'));
  await ana.setLink('offline');
  await ana.say("Um, there's been an accident");
  await expect.poll(ana.spoken).toEqual([expect.stringMatching(/^Crash reported.*back online/)]);
  await ana.screenshot('assistant-offline-report');
  await ana.say('');
  expect(await hazards()).toEqual([]);

  await expect(ana.text('Listening…')).toBeHidden();
  await town.pass(MINUTE_MS);
  await expect(ana.button('Voice assistant')).toBeVisible();
  await ana.setLink('online');
  await expect.poll(hazards).toMatchObject([{ type: 'crash' }]);
});

test('the wake button tells the weather at the destination, and the detour to a station', async ({
  town,
}) => {
  const ana = await town.phone('Ana');
  await ana.tap('Voice assistant');
  await ana.say('');
  await expect(ana.text('Nothing heard')).toBeVisible();
  await ana.screenshot('assistant-nothing-heard');
  await ana.tap(/Speak|Voice assistant/);
  await ana.say('Take me to the town library');
  await expect(ana.button('End')).toBeVisible();

  await ana.tap('Voice assistant');
  await ana.say("What's the weather like when we get there?");
  await expect
    .poll(ana.spoken)
    .toContain('At Town Library right now: partly cloudy, 21 degrees Celsius.');
  await ana.screenshot('assistant-weather');

  await ana.tap(/Speak|Voice assistant/);
  await ana.say("I'm low on petrol");
  await expect(ana.button(/Fuel Stop.*\+\d min/)).toBeVisible();
  await ana.screenshot('assistant-detour');
  await ana.tap('Report');
  await expect.poll(async () => (await ana.state()).isListening).toBe(false);
});

test('with the microphone refused, typed requests take the same path', async ({ town }) => {
  const ana = await town.phone('Ana', {
    path: '/listen',
    permissions: { microphone: 'undetermined' },
    promptAnswer: 'denied',
  });
  const field = ana.page.getByLabel('Type a request');
  await expect(ana.page).toHaveURL('/');
  await ana.tap('Continue');

  await field.fill('weather');
  await ana.tap('Send');
  await expect(ana.text(/MET Norway/)).toBeVisible();
  await ana.screenshot('assistant-text');
  await ana.expectAccessible();

  await field.fill('nearest gas station');
  await field.press('Enter');
  await ana.tap(/Fuel Stop/);
  await expect(ana.button('End')).toBeVisible();

  await test.step('the field fits the room that a keyboard leaves, either way up', async () => {
    await ana.tap('Voice assistant');
    for (const room of [
      { width: 360, height: 330 },
      { width: 640, height: 150 },
    ]) {
      await ana.resize(room);
      await expect(ana.button('Report')).toBeHidden();
      await expect(field).toBeInViewport({ ratio: 1 });
    }
  });
});
