import {
  alertedNearby,
  guidanceOf,
  hazardsAhead,
  shownCarOf,
  snapshotOf,
  type Plan,
} from '@driver-alert/core';
import type { Connected } from '../account';
import { createDriveBy } from './driveBy';
import { createEngine, type Engine } from './engine';
import { feedEngine, readPrefs } from './inputs';
import { createPlaces } from './places';
import { signalAlerts, stayAwakeOnTrips } from './presence';
import { createPreview } from './preview';
import { resumeAndKeepTrip } from './resume';
import { serveRoutes } from './routing';
import { watchSighting } from './sighting';
import { createVoice } from './voice';

/** How far "what is ahead?" looks. */
const LOOKOUT_M = 5000;

/** Only `car` and `guidance` change with every fix, and `alerts` while one is up. */
const sliceUp = ({ slice }: Engine) => ({
  /** As it is drawn: on the line of the route that it follows. */
  car: slice(shownCarOf),
  trip: slice(({ trip, navigation, pause }) => ({
    isOn: trip !== null,
    plan: navigation?.course.plan ?? null,
    path: navigation?.course.path ?? null,
    /** A faster route that waits for the driver's answer. */
    offer: navigation?.detour?.stage === 'offered' ? navigation.detour : null,
    arrivedAt: pause?.arrivedAt ?? null,
  })),
  guidance: slice(guidanceOf),
  /** Those that were just passed, then those ahead, nearest first. */
  alerts: slice(({ alerts }) => alerts.filter(({ isDismissed }) => !isDismissed)),
});

/** The drive loop: the engine, fed by the phone, with its effects carried out. */
export function createDrive(account: Connected) {
  const engine = createEngine(readPrefs(account), account.clock.nowMs);
  const { send } = engine;
  const { places, remember } = createPlaces(account);
  const voice = createVoice(account, engine);
  const driveBy = createDriveBy(account, engine);

  function setOff(plan: Plan, opening?: string) {
    if (account.isDisposed()) return;
    remember(plan.destination);
    send({ kind: 'startTrip', plan, opening });
  }

  const endTrip = () => send({ kind: 'endTrip' });

  serveRoutes(account, engine);
  signalAlerts(account, engine);
  resumeAndKeepTrip(account, engine);
  // After resuming, or a start by the background task would first switch that task off.
  stayAwakeOnTrips(account, engine);
  feedEngine(account, engine);
  account.onDispose(endTrip);
  account.onDispose(voice.hush);

  return {
    ...sliceUp(engine),
    ...createPreview(account, engine, setOff),
    sighting: watchSighting(account, engine),
    places,
    driveBy,
    voice,
    startAlerts: () => send({ kind: 'startTrip', plan: null }),
    endTrip,
    /** Returns the way back into the trip as it now is, which needs no network. */
    keepTrip: () => {
      const state = engine.store.getState();
      const [snapshot, plan] = [snapshotOf(state), state.navigation?.course.plan ?? null];
      return () => {
        if (snapshot) send({ kind: 'resumeTrip', plan, snapshot });
      };
    },
    answerOffer: (isAccepted: boolean) => send({ kind: 'answerOffer', isAccepted }),
    dismissAlert: (id: string) => send({ kind: 'dismissAlert', id }),
    dismissArrival: () => send({ kind: 'dismissArrival' }),
    hazardsAhead: () => hazardsAhead(engine.store.getState(), LOOKOUT_M, account.clock.nowMs()),
    alertedNearby: () => alertedNearby(engine.store.getState()),
  };
}
