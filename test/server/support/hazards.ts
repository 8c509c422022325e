import { randomUUID } from 'node:crypto';
import { bboxAround, movePoint } from '@driver-alert/core';
import { CENTRE } from './standIns';

export const north = (distanceM: number) => movePoint(CENTRE, distanceM, 0);

/** Police at the centre of town, but for what `fields` says. */
export const report = (call, fields = {}) =>
  call('reportHazard', {
    body: { id: randomUUID(), type: 'police', ...CENTRE, headingDeg: 0, ...fields },
  });

export const vote = async (call, { id }, vote: string) =>
  (await call('voteOnHazard', { params: { id }, body: { vote } })).hazard;

export const hazardsNear = async (call, point = CENTRE, radiusM = 20_000) =>
  (await call('listHazards', { query: { bbox: bboxAround(point, radiusM) } })).hazards;
