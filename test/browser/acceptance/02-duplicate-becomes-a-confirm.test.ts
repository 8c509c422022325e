import { randomUUID } from 'node:crypto';
import { bboxAround, movePoint } from '@driver-alert/core';
import { expect, test } from '../support';
import { openHazardSheet } from '../support/hazards';

test('a second report of police 100 m away confirms the first', async ({ town }) => {
  const body = { id: randomUUID(), type: 'police', ...town.at('A'), headingDeg: 0 };
  await (await town.person('Ana')).call('reportHazard', { body });
  const bruno = await town.phone('Bruno', { at: movePoint(body, 100, 180) });

  await bruno.tap('Report');
  await bruno.tap('Police');

  await expect
    .poll(() => bruno.call('listHazards', { query: { bbox: bboxAround(body, 500) } }))
    .toMatchObject({ hazards: [{ id: body.id, confirmCount: 1 }] });
  await expect.poll(() => bruno.mapFeatures('hazards')).toMatchObject([{ id: body.id }]);
  await openHazardSheet(bruno);
  await expect(bruno.text('Confirmed by 1')).toBeVisible();
});
