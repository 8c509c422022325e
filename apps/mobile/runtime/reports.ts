import type { ApiRequest } from '@driver-alert/contract';
import { toIsoTime, type HazardType, type Sighting } from '@driver-alert/core';
import type { Events } from './events';
import type { Outbox } from './outbox/outbox';
import type { Scope } from './scope';

/** More than anyone reports or votes on within a hazard's life. */
const MAX_REMEMBERED = 500;

type Vote = ApiRequest<'voteOnHazard'>['body']['vote'];

/** Hazards say nothing of who reported them, so the phone remembers its user's own. */
interface OwnHazards {
  /** Filed by the user, or with a report of theirs merged in. */
  reportedIds: string[];
  votedIds: string[];
}

/** What the user says about hazards: reports, their undoing, and votes. */
export function createReports({ device, api, stored }: Scope, events: Events, outbox: Outbox) {
  const own = stored<OwnHazards>('ownHazards', 1, { reportedIds: [], votedIds: [] });

  const remember = (list: keyof OwnHazards, ids: string[]) =>
    own.setState((state) => ({
      [list]: [...new Set([...state[list], ...ids])].slice(-MAX_REMEMBERED),
    }));

  async function learnFromServer() {
    const { reports, votedHazardIds } = await api('listMyReports', {});
    remember('reportedIds', reports.map(({ hazard }) => hazard.id).reverse());
    remember('votedIds', votedHazardIds);
  }

  events.on('ready', () => void learnFromServer().catch(() => undefined));
  outbox.onSent('reportHazard', ({ hazard }) => remember('reportedIds', [hazard.id]));

  return {
    own,

    /** `outcome` is that of `outbox.submit`. */
    file: (type: HazardType, { lat, lng, headingDeg }: Sighting) => {
      const id = device.newId();
      // A new hazard takes its report's id, and its event may come before the reply.
      remember('reportedIds', [id]);
      const body = { id, type, lat, lng, headingDeg, createdAt: toIsoTime(device.clock.now()) };
      return { id, outcome: outbox.submit('reportHazard', { body }, { id }) };
    },

    undo: (reportId: string) => {
      const queued = outbox.store.getState().pending.find(({ id }) => id === reportId);
      outbox.discard(reportId);
      if (queued?.wasTried !== false) outbox.enqueue('undoReport', { params: { id: reportId } });
    },

    vote: (hazardId: string, vote: Vote) => {
      remember('votedIds', [hazardId]);
      outbox.enqueue('voteOnHazard', { params: { id: hazardId }, body: { vote } });
    },
  };
}
