import type { ApiReply, ParsedRequest } from '@driver-alert/contract';
import {
  bboxAround,
  cellOf,
  cellsIn,
  findDuplicate,
  hazardExpiryMs,
  MAX_REPORT_AGE_MS,
  MERGE_DISTANCE_M,
  MINUTE_MS,
  REPORT_ALLOWANCE,
  reportAgeMs,
  withSighting,
  type HazardType,
  type Sighting,
} from '@driver-alert/core';
import type { UserTx } from '../../db/writes';
import { Refusal } from '../../refusal';
import { refuseSuspended } from '../accounts/service';
import { insertHazard, lockPlaces, saveHazard } from './changes';
import {
  countReportsSince,
  hazardsById,
  reportById,
  selectActive,
  stateAt,
  toHazard,
  type HazardRow,
} from './queries';
import { castVote, voteOf } from './votes';

type Report = ParsedRequest<'reportHazard'>['body'];
type Filed = ApiReply<'reportHazard'>;

/** What came of this report, if it has been here before. */
async function earlierResult(tx: UserTx, id: string): Promise<Filed | undefined> {
  const report = await reportById(tx.db, id);
  const [hazard] = await hazardsById(tx.db, [report?.hazardId ?? id]);
  if (!report && !hazard) return undefined;
  if (report?.userId !== tx.user.id) throw new Refusal('conflict', 'This id is taken.');
  if (!hazard) throw new Refusal('conflict', 'This report was taken back.');
  return { hazard: toHazard(hazard, tx.nowMs), merged: report.merged };
}

/** When it was filed, by the server's clock. */
function filingTimeMs({ createdAt, sentAt }: Report, nowMs: number): number {
  if (createdAt === undefined) return nowMs;
  const ageMs = reportAgeMs(Date.parse(createdAt), sentAt ? Date.parse(sentAt) : nowMs);
  if (ageMs > MAX_REPORT_AGE_MS) {
    const message = `This report is more than ${MAX_REPORT_AGE_MS / MINUTE_MS} minutes old.`;
    throw new Refusal('report_too_old', message);
  }
  return nowMs - ageMs;
}

async function checkAllowance({ db, nowMs, user }: UserTx): Promise<void> {
  const { reports, withinMs } = REPORT_ALLOWANCE;
  if ((await countReportsSince(db, user.id, nowMs - withinMs)) >= reports) {
    throw new Refusal('report_limit', `You can file at most ${reports} reports an hour.`);
  }
}

/** Any two reports that could merge share one of these locks, across a cell's border too. */
async function lockDuplicate(tx: UserTx, type: HazardType, sighting: Sighting) {
  // A metre more, so that rounding cannot put a match outside the box.
  const box = bboxAround(sighting, MERGE_DISTANCE_M + 1);
  const cells = cellsIn(box);
  await lockPlaces(
    tx,
    cells.map((cell) => ({ type, cell })),
  );
  const nearby = await selectActive(tx.db)
    .selectAll()
    .where('cell', 'in', cells)
    .where('type', '=', type)
    .where((eb) => eb.between('lat', box.south, box.north))
    .where((eb) => eb.between('lng', box.west, box.east))
    .execute();
  const active = nearby.filter((row) => stateAt(row, tx.nowMs) === 'active');
  return findDuplicate(sighting, active);
}

async function mergeInto(tx: UserTx, original: HazardRow, sighting: Sighting) {
  const confirmed = original.reporterId !== tx.user.id && !(await voteOf(tx, original.id));
  const counted = confirmed ? await castVote(tx, original, 'still_there') : original;
  const otherSightings = withSighting(original.otherSightings, sighting);
  return { hazard: await saveHazard(tx, original, { ...counted, otherSightings }), confirmed };
}

export function newHazard(
  first: Sighting & Pick<HazardRow, 'id' | 'type' | 'reporterId' | 'createdAtMs'>,
): HazardRow {
  const unvoted = { ...first, confirmCount: 0, goneCount: 0 };
  return {
    ...unvoted,
    cell: cellOf(first),
    expiresAtMs: hazardExpiryMs(unvoted),
    state: 'active',
    otherSightings: [],
    revision: 1,
  };
}

export async function fileReport(tx: UserTx, report: Report): Promise<Filed> {
  const { id, type, lat, lng, headingDeg } = report;
  const earlier = await earlierResult(tx, id);
  if (earlier) return earlier;
  refuseSuspended(tx.user);
  const createdAtMs = filingTimeMs(report, tx.nowMs);
  await checkAllowance(tx);

  const sighting = { lat, lng, headingDeg: headingDeg && Math.round(headingDeg) % 360 };
  const original = await lockDuplicate(tx, type, sighting);
  const first = { ...sighting, id, type, createdAtMs, reporterId: tx.user.id };
  const { hazard, confirmed } = original
    ? await mergeInto(tx, original, sighting)
    : { hazard: await insertHazard(tx, newHazard(first)), confirmed: false };
  const merged = original !== undefined;

  await tx.db
    .insertInto('reports')
    .values({
      id,
      userId: tx.user.id,
      hazardId: hazard.id,
      sighting: JSON.stringify(sighting),
      merged,
      confirmed,
      createdAtMs,
      receivedAtMs: tx.nowMs,
    })
    .execute();
  return { hazard, merged };
}
