import { LIMITS, MAX_POINTS_AHEAD, RefusedError, type ApiRequest } from '@driver-alert/contract';
import {
  isMoving,
  MAX_SPOKEN_PLACES,
  noneNearbyReply,
  notFoundReply,
  onlyPlaceNamed,
  placesReply,
  placesToSpeak,
  pointAlong,
  REPLIES,
  reportedReply,
  settingOffLine,
  undoneReply,
  VOICE_REPLIES,
  weatherReply,
  whereReply,
  type Decision,
  type Destination,
  type Reply,
} from '@driver-alert/core';
import { serverProvider } from './provider';
import type { Driving } from './situation';

/** How far along the route a stop is looked for, besides around the car. */
const STOP_LOOKOUT_M = 15_000;

/** Carries out what the dialogue has decided, and words the outcome. */
export function createActions(account: Driving) {
  const { api, drive, reports } = account;
  const provider = serverProvider(api);
  const units = () => account.profile.getState().user.units;

  function here() {
    const { lat, lng } = drive.car.getState() ?? account.whereabouts.getState().here;
    return { lat, lng };
  }

  function tripAhead(): ApiRequest<'findStops'>['body']['trip'] {
    const { plan, path } = drive.trip.getState();
    const guidance = drive.guidance.getState();
    if (!plan || !path || !guidance) return undefined;
    const { destination, avoidTolls, avoidHighways } = plan;
    const stepM = Math.min(STOP_LOOKOUT_M, guidance.remainingM) / MAX_POINTS_AHEAD;
    const ahead = Array.from({ length: MAX_POINTS_AHEAD }, (_, at) =>
      pointAlong(path, guidance.alongM + (at + 1) * stepM),
    );
    return { to: { lat: destination.lat, lng: destination.lng }, ahead, avoidTolls, avoidHighways };
  }

  const go = ({ name, detail, lat, lng, businessId }: Destination, isStop = false) => {
    const destination = { name, detail, lat, lng, businessId };
    const opening = settingOffLine(destination, isStop);
    return drive.navigateTo(destination, { isStop, opening }).then(
      () => null,
      (error: unknown) => ({ text: (error as Error).message }),
    );
  };

  /** Resolves to null where nothing is left to say, and the overlay makes way for the road. */
  async function carryOut(decision: Decision, isWanted: () => boolean): Promise<Reply | null> {
    switch (decision.kind) {
      case 'close':
        return null;
      case 'say':
        return decision.reply;
      case 'nearest': {
        const { category, query } = decision;
        const car = drive.car.getState();
        const from = { ...here(), headingDeg: car && isMoving(car) ? car.headingDeg : null };
        const { places } = await api('findStops', {
          body: { category, query, from, trip: tripAhead() },
        });
        return places.length > 0 ? placesReply(places, units()) : noneNearbyReply(category);
      }
      case 'search': {
        const q = decision.query.slice(0, LIMITS.queryLength);
        const { places } = await api('searchPlaces', { query: { q, ...here() } });
        const named = onlyPlaceNamed(q, places);
        if (named && isWanted()) return go(named);
        return places.length > 0
          ? placesReply(placesToSpeak(places.slice(0, MAX_SPOKEN_PLACES)), units())
          : notFoundReply(q);
      }
      case 'go':
        return go(decision.destination, decision.isStop);
      case 'answerOffer':
        drive.answerOffer(decision.isAccepted);
        return null;
      case 'locate':
        return whereReply((await api('describePoint', { query: here() })).place);
      case 'weather': {
        const { lat, lng } = decision.destination ?? here();
        const { countryCode } = account.profile.getState().town;
        return weatherReply(await provider.weather(lat, lng), decision.destination, {
          units: units(),
          countryCode,
        });
      }
      case 'question':
        // An answer is only ever spoken and shown. It is never read as an order.
        return { text: (await provider.ask(decision.text)).answer };
      case 'report':
        return reports.file(decision.type, decision.sighting).outcome.then(
          (sent) => reportedReply(decision.type, sent !== null),
          (error: unknown) =>
            error instanceof RefusedError ? { text: error.message } : REPLIES.unavailable,
        );
      case 'undo':
        reports.undo(decision.id);
        return undoneReply(decision.type);
      case 'vote':
        reports.vote(decision.hazardId, decision.vote);
        drive.dismissAlert(decision.hazardId);
        return REPLIES[decision.vote];
      case 'setVoice':
        account.settings.setState({ voice: decision.mode });
        return VOICE_REPLIES[decision.mode];
      case 'endNavigation':
        drive.endTrip();
        return REPLIES.navigationEnded;
    }
  }

  return (...task: Parameters<typeof carryOut>) =>
    carryOut(...task).catch((): Reply => REPLIES.unavailable);
}
