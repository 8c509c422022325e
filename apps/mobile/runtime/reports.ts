import {
  toIsoTime,
  type HazardType,
  type HazardVote,
  type PartInHazard,
  type Sighting,
} from '@driver-alert/core';
import { noop } from '@tanstack/react-query';
import type { Events } from './events';
import type { Outbox } from './outbox/outbox';
import type { Scope } from './scope';

/** More than anyone reports or votes on within a hazard's life. */
const MAX_REMEMBERED = 500;

/** Hazards say nothing of who reported them, so the phone remembers its user's own. */
interface OwnHazards {
  /** When the user filed each, or had a report of theirs merged in. */
  reportedAtMs: Record<string, number>;
  votedIds: string[];
}

export function partIn(own: OwnHazards, hazardId: string): PartInHazard | null {
  if (hazardId in own.reportedAtMs) return 'reported';
  return own.votedIds.includes(hazardId) ? 'voted' : null;
}

/** What the user says about hazards: reports, their undoing, and votes. */
export function createReports(scope: Scope, events: Events, outbox: Outbox) {
  const { device, api, clock } = scope;
  const own = scope.stored<OwnHazards>('ownHazards', 1, { reportedAtMs: {}, votedIds: [] });
  let last: { id: string; type: HazardType; atMs: number } | undefined;

  const rememberVotes = (ids: string[]) =>
    own.setState(({ votedIds }) => ({
      votedIds: [...new Set([...votedIds, ...ids])].slice(-MAX_REMEMBERED),
    }));

  const rememberReports = (times: [hazardId: string, atMs: number][]) =>
    own.setState(({ reportedAtMs }) => ({
      reportedAtMs: Object.fromEntries(
        [...Object.entries(reportedAtMs), ...times].slice(-MAX_REMEMBERED),
      ),
    }));

  const forget = (hazardId: string) =>
    own.setState(({ reportedAtMs, votedIds }) => ({
      reportedAtMs: Object.fromEntries(
        Object.entries(reportedAtMs).filter(([id]) => id !== hazardId),
      ),
      votedIds: votedIds.filter((id) => id !== hazardId),
    }));

  /** After an undo, only the server knows whether the user still has a part in that hazard. */
  async function learnFromServer(undoneHazardId?: string) {
    const { reports, votedHazardIds } = await api('listMyReports', {});
    if (undoneHazardId) forget(undoneHazardId);
    rememberReports(
      reports.reverse().map(({ hazard, createdAt }) => [hazard.id, Date.parse(createdAt)]),
    );
    rememberVotes(votedHazardIds);
  }

  function noLongerLast(reportId: string) {
    if (last?.id === reportId) last = undefined;
  }

  events.on('ready', () => void learnFromServer().catch(noop));
  outbox.onSent('undoReport', ({ hazard }) => void learnFromServer(hazard?.id).catch(noop));
  outbox.onSent('reportHazard', ({ hazard }) => rememberReports([[hazard.id, clock.nowMs()]]));

  return {
    own,

    /** The latest report, tapped or spoken, unless it was refused or undone. */
    last: () => last,

    /** `outcome` is that of `outbox.submit`. */
    file: (type: HazardType, { lat, lng, headingDeg }: Sighting) => {
      const id = device.newId();
      // A new hazard takes its report's id, and its event may come before the reply.
      rememberReports([[id, clock.nowMs()]]);
      const body = { id, type, lat, lng, headingDeg, createdAt: toIsoTime(device.clock.now()) };
      const outcome = outbox.submit('reportHazard', { body }, { id });
      last = { id, type, atMs: clock.nowMs() };
      outcome.catch(() => noLongerLast(id));
      return { id, outcome };
    },

    undo: (reportId: string) => {
      const queued = outbox.store.getState().pending.find(({ id }) => id === reportId);
      outbox.discard(reportId);
      noLongerLast(reportId);
      if (queued?.wasTried !== false) outbox.enqueue('undoReport', { params: { id: reportId } });
    },

    vote: (hazardId: string, vote: HazardVote) => {
      rememberVotes([hazardId]);
      outbox.enqueue('voteOnHazard', { params: { id: hazardId }, body: { vote } });
    },
  };
}
