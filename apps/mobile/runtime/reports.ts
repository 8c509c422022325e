import { toIsoTime, type HazardType, type HazardVote, type Sighting } from '@driver-alert/core';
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

/** What the user says about hazards: reports, their undoing, and votes. */
export function createReports(scope: Scope, events: Events, outbox: Outbox) {
  const { device, api, clock } = scope;
  const own = scope.stored<OwnHazards>('ownHazards', 1, { reportedAtMs: {}, votedIds: [] });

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

  async function learnFromServer() {
    const { reports, votedHazardIds } = await api('listMyReports', {});
    rememberReports(
      reports.reverse().map(({ hazard, createdAt }) => [hazard.id, Date.parse(createdAt)]),
    );
    rememberVotes(votedHazardIds);
  }

  events.on('ready', () => void learnFromServer().catch(() => undefined));
  outbox.onSent('reportHazard', ({ hazard }) => rememberReports([[hazard.id, clock.nowMs()]]));

  return {
    own,

    /** `outcome` is that of `outbox.submit`. */
    file: (type: HazardType, { lat, lng, headingDeg }: Sighting) => {
      const id = device.newId();
      // A new hazard takes its report's id, and its event may come before the reply.
      rememberReports([[id, clock.nowMs()]]);
      const body = { id, type, lat, lng, headingDeg, createdAt: toIsoTime(device.clock.now()) };
      return { id, outcome: outbox.submit('reportHazard', { body }, { id }) };
    },

    undo: (reportId: string) => {
      const queued = outbox.store.getState().pending.find(({ id }) => id === reportId);
      outbox.discard(reportId);
      if (queued?.wasTried !== false) outbox.enqueue('undoReport', { params: { id: reportId } });
    },

    vote: (hazardId: string, vote: HazardVote) => {
      rememberVotes([hazardId]);
      outbox.enqueue('voteOnHazard', { params: { id: hazardId }, body: { vote } });
    },
  };
}
