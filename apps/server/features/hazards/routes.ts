import { HAZARD_KINDS, HOUR_MS, SECOND_MS } from '@driver-alert/core';
import type { Setup } from '../../context';
import { Refusal } from '../../refusal';
import { createAreaReader } from './area';
import { listOwnReports, undoReport } from './ownReports';
import { fileReport } from './reports';
import { expireHazards, sweepHazards } from './sweeps';
import { voteOnHazard } from './votes';

export function hazardRoutes(setup: Setup): void {
  const { route, schedule, writeAs, db, clock, settings } = setup;
  const hazardsIn = createAreaReader(setup);

  route('listHazards', ({ query }) => hazardsIn(query));

  route('reportHazard', ({ user, body }) => {
    if (settings.DISABLED_HAZARD_TYPES.includes(body.type)) {
      const message = `${HAZARD_KINDS[body.type].label} reports are turned off here.`;
      throw new Refusal('type_disabled', message);
    }
    return writeAs(user, (tx) => fileReport(tx, body));
  });

  route('voteOnHazard', async ({ user, params, body }) => ({
    hazard: await writeAs(user, (tx) => voteOnHazard(tx, params.id, body.vote)),
  }));

  route('listMyReports', ({ user }) => listOwnReports(db, user.id, clock.now()));

  route('undoReport', async ({ user, params }) => ({
    hazard: await writeAs(user, (tx) => undoReport(tx, params.id)),
  }));

  schedule({ name: 'expire hazards', everyMs: 15 * SECOND_MS, run: () => expireHazards(setup) });
  schedule({ name: 'sweep hazards', everyMs: HOUR_MS, run: () => sweepHazards(setup) });
}
