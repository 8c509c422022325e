import { randomUUID } from 'node:crypto';
import { movePoint } from '@driver-alert/core';
import { expect, test } from '../support';
import { openHazardSheet } from '../support/hazards';

test('three Gone votes expire a camera report, and it leaves every map', async ({ town }) => {
  const [ana, bruno] = await Promise.all([town.phone('Ana'), town.phone('Bruno')]);
  const id = randomUUID();
  const place = movePoint(town.at('A'), 100, 0);
  await ana.call('reportHazard', { body: { id, type: 'mobile_camera', ...place, headingDeg: 0 } });
  for (const name of ['Carla', 'Diego']) {
    const voter = await town.person(name);
    await voter.call('voteOnHazard', { params: { id }, body: { vote: 'gone' } });
  }
  await expect.poll(() => ana.mapFeatures('hazards')).toHaveLength(1);

  await openHazardSheet(bruno);
  await expect(bruno.text('2 voted gone')).toBeVisible();
  await bruno.tap('Gone');

  for (const phone of [ana, bruno])
    await expect.poll(() => phone.mapFeatures('hazards')).toEqual([]);
  await expect(bruno.page.getByRole('dialog')).toBeHidden();
  const { reports } = await ana.call('listMyReports', {});
  expect(reports).toMatchObject([{ hazard: { state: 'expired', goneCount: 3 } }]);
});
