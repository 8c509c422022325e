import type { Question, Reply, Sighting, Situation } from '@driver-alert/core';
import type { Connected } from '../account';
import type { createDrive } from '../drive/drive';
import { partIn } from '../reports';

export type Driving = Connected & { drive: ReturnType<typeof createDrive> };

/** Gathers what the dialogue needs to know, and remembers what "repeat" refers to. */
export function watchSituation(account: Driving) {
  const { drive, reports, clock } = account;
  let lastAnswer: { reply: Reply; afterPrompt: string | null } | undefined;

  function lastSaid(question: Question | undefined): Reply | undefined {
    const prompt = drive.voice.lastPrompt();
    const isPromptNewer = prompt !== null && prompt !== lastAnswer?.afterPrompt;
    return isPromptNewer && !question ? { text: prompt } : lastAnswer?.reply;
  }

  return {
    noteAnswer: (reply: Reply) =>
      void (lastAnswer = { reply, afterPrompt: drive.voice.lastPrompt() }),

    read(question: Question | undefined, sighting?: Sighting | null): Situation {
      const { user, town } = account.profile.getState();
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
        alerted: drive
          .alertedNearby()
          .map(({ id, type }) => ({ id, type, part: partIn(reports.own.getState(), id) })),
        lastReport: reports.last(),
        lastSaid: lastSaid(question),
        question,
      };
    },
  };
}
