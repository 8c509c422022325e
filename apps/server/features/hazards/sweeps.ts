import { setImmediate as yieldToOthers } from 'node:timers/promises';
import { DAY_MS, HAZARD_TYPES } from '@driver-alert/core';
import type { Context } from '../../context';
import type { Tx } from '../../db/writes';
import { lockHazards, saveHazard } from './changes';
import { selectActive } from './queries';

/** From its first report. The longest-lived hazard ends after 14 days. */
const HAZARD_KEPT_MS = 30 * DAY_MS;
/** Small, so that no transaction holds up a report. */
const BATCH_ROWS = 50;

async function inBatches(context: Context, step: (tx: Tx) => Promise<unknown[]>): Promise<void> {
  while ((await context.write(step)).length === BATCH_ROWS) await yieldToOthers();
}

export const expireHazards = (context: Context) =>
  inBatches(context, async (tx) => {
    const due = await selectActive(tx.db)
      .select('id')
      // Naming the types lets the index, which starts with the type, find the times.
      .where('type', 'in', HAZARD_TYPES)
      .where('expiresAtMs', '<=', tx.nowMs)
      .limit(BATCH_ROWS)
      .execute();
    const ids = due.map(({ id }) => id);
    for (const row of await lockHazards(tx, ids)) {
      // Saving ends it or, where a release has lengthened its lifetime, moves its end.
      if (row.state === 'active') await saveHazard(tx, row, row);
    }
    return due;
  });

/** A hazard takes its reports and votes with it. */
export async function sweepHazards(context: Context): Promise<void> {
  const cutoffMs = context.clock.now() - HAZARD_KEPT_MS;
  await inBatches(context, ({ db }) => {
    const old = db.selectFrom('hazards').select('id').where('createdAtMs', '<=', cutoffMs);
    return db
      .deleteFrom('hazards')
      .where('id', 'in', old.limit(BATCH_ROWS))
      .returning('id')
      .execute();
  });
  await context.db
    .deleteFrom('reports')
    .where('hazardId', 'is', null)
    .where('createdAtMs', '<=', cutoffMs)
    .execute();
}
