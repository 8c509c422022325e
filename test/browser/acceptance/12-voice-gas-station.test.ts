import { expect, test } from '../support';

test.use({ map: 'montevideo' });

test('voice gas station: three are read aloud with distances, and "number one" starts navigation', async ({
  town,
}) => {
  const ana = await town.phone('Ana');
  const { places } = await ana.call('searchPlaces', { query: { q: 'gas', ...town.at('A') } });

  await ana.tap('Voice assistant');
  await expect(ana.text('Listening…')).toBeVisible();
  await ana.screenshot('assistant-listening');
  await ana.say('nearest gas station');

  await expect(ana.text('“nearest gas station”').first()).toBeVisible();
  await expect
    .poll(ana.spoken)
    .toEqual([
      expect.stringMatching(
        /^Number one: .+ \d+ meters\. Number two: .+ \d+ meters\. Number three: .+ \d+ meters\. Which one\?$/,
      ),
    ]);
  expect((await ana.spoken())[0]).toContain(`Number one: ${places[0].name},`);
  await ana.screenshot('assistant-stations');
  await ana.expectAccessible();

  await ana.say('number one');
  await expect(ana.button('End')).toBeVisible();
  await expect.poll(ana.spoken).toContain(`Navigating to ${places[0].name}.`);
  await ana.screenshot('assistant-wake-button');
});
