import type { Question, Reply, Sighting, Situation } from '@driver-alert/core';
import type { Connected } from '../account';
import type { createDrive } from '../drive/drive';

export type Driving = Connected & { drive: ReturnType<typeof createDrive> };

/** Gathers what the dialogue needs to know, and remembers what "undo" and "repeat" refer to. */
export function watchSituation(account: Driving) {
  const { drive, outbox, clock } = account;
  let lastReport: Situation['lastReport'];
  let lastAnswer: { reply: Reply; afterPrompt: string | null } | undefined;

  // Every report passes through the outbox, so one that was tapped can be undone by voice too.
  outbox.store.subscribe(({ pending }, before) => {
    const write = pending.at(-1);
    if (!write || before.pending.includes(write)) return;
    if (write.name === 'undoReport') lastReport = undefined;
    if (write.name === 'reportHazard') lastReport = { ...write.request.body, atMs: clock.nowMs() };
  });

  function lastSaid(question: Question | undefined): Reply | undefined {
    const prompt = drive.lastPrompt();
    const isPromptNewer = prompt !== null && prompt !== lastAnswer?.afterPrompt;
    return isPromptNewer && !question ? { text: prompt } : lastAnswer?.reply;
  }

  return {
    noteAnswer: (reply: Reply) => void (lastAnswer = { reply, afterPrompt: drive.lastPrompt() }),
    forgetReport: () => (lastReport = undefined),

    read(question: Question | undefined, sighting?: Sighting | null): Situation {
      const { user, town } = account.profile.getState();
      const alert = drive.lastAlert();
      return {
        nowMs: clock.nowMs(),
        units: user.units,
        locale: account.device.locale,
        sighting: sighting ?? drive.sighting(),
        reportableTypes: town.hazardTypes,
        destination: drive.trip.getState().plan?.destination ?? null,
        guidance: drive.guidance.getState(),
        hasOffer: drive.trip.getState().offer !== null,
        saved: drive.places.getState(),
        ahead: () => ({
          hazards: drive.hazardsAhead(),
          isStale:
            account.nearby.hazards.getState().isStale || !account.device.network.online.get(),
        }),
        lastAlert: alert && {
          ...alert,
          hasVoted: account.reports.own.getState().votedIds.includes(alert.id),
        },
        lastReport,
        lastSaid: lastSaid(question),
        question,
      };
    },
  };
}
