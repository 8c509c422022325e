import { DAY_MS, toIsoTime } from '@driver-alert/core';
import type { Setup } from '../../context';
import type { Tx } from '../../db/writes';
import { DONE } from '../../http/routes';
import { PER_REPLY } from '../../limits';

const NOTICE_LIFETIME_MS = 90 * DAY_MS;

const sweepNotices = ({ db, nowMs }: Tx) =>
  db
    .deleteFrom('notices')
    .where('createdAtMs', '<=', nowMs - NOTICE_LIFETIME_MS)
    .execute();

export function inboxRoutes({ route, schedule, db, write, writeAs }: Setup): void {
  route('listNotices', async ({ user }) => {
    const rows = await db
      .selectFrom('notices')
      .selectAll()
      .where('userId', '=', user.id)
      .orderBy('createdAtMs', 'desc')
      .limit(PER_REPLY.notices)
      .execute();
    return { notices: rows.map((row) => ({ ...row, createdAt: toIsoTime(row.createdAtMs) })) };
  });

  route('markNoticesRead', async ({ user, body }) => {
    await writeAs(user, (tx) =>
      tx.db
        .updateTable('notices')
        .set({ read: true })
        .where('userId', '=', user.id)
        .where('read', '=', false)
        .where('createdAtMs', '<=', Date.parse(body.upTo))
        .execute(),
    );
    return DONE;
  });

  schedule({ name: 'sweep notices', everyMs: DAY_MS, run: () => write(sweepNotices) });
}
