import { expect, test } from '../support';
import { reportAt, routeCards, showRoutesTo } from '../support/driving';

const tollRoad = { highway: 'trunk', toll: 'yes', maxspeed: '80' };

test.use({
  map: {
    gridM: 250,
    drawing: `
      I
      |
      Z
      C-F
      | |
      M |
      | |
      B-E
      A`,
    ways: {
      AB: { highway: 'primary', name: 'South Street' },
      BMC: { ...tollRoad, name: 'Turnpike' },
      BEFC: { highway: 'primary', name: 'Old Road', maxspeed: '70' },
      CZ: { highway: 'primary', name: 'North Street' },
      ZI: { ...tollRoad, name: 'Island Bridge' },
    },
    nodes: {
      Z: { amenity: 'library', name: 'Town Library' },
      I: { tourism: 'hotel', name: 'Island Hotel' },
    },
  },
});

const avoidTolls = ({ page }) => page.getByRole('checkbox', { name: 'Avoid tolls' });

test('Avoid tolls reloads the routes, and none shows the toll flag', async ({ town }) => {
  await reportAt(await town.person('Bruno'), 'police', town.at('M'));
  const ana = await town.phone('Ana');
  await showRoutesTo(ana, 'town lib', 'Town Library');
  await expect(routeCards(ana).first()).toHaveText(/min1.5 km1 hazardToll$/);
  await ana.expectAccessible();
  await ana.screenshot('routes-toll');

  await avoidTolls(ana).click();
  await expect(routeCards(ana)).toHaveText([/min2.5 kmNo hazards$/]);
  await expect(ana.text('via Old Road')).toBeVisible();

  await test.step('where every way has a toll, it says so and offers to allow them', async () => {
    await ana.tap('Close');
    await showRoutesTo(ana, 'Island Hotel');
    await expect(ana.text('There is no route without the roads that you avoid.')).toBeVisible();
    await ana.screenshot('routes-avoided');
    await ana.tap('Allow tolls');
    await expect(routeCards(ana).first()).toContainText('Toll');
    await expect(avoidTolls(ana)).not.toBeChecked();
  });
});
