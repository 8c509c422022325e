/** What to do about an utterance, given what was asked last and how the drive stands. */
import type { DangerAhead, Destination, Guidance, VoiceMode } from '../drive';
import type { HazardType, HazardVote, PartInHazard, Sighting } from '../hazards';
import { MINUTE_MS, type Units } from '../units';
import type { Intent } from './intent';
import { parseIntent } from './parse/parseIntent';
import { pickByName } from './pickByName';
import {
  aheadReply,
  arrivalReply,
  chooseAgainReply,
  limitReply,
  nextTurnReply,
  REPLIES,
  shouldReportReply,
  typeDisabledReply,
  whereReply,
  type OfferedPlace,
  type Question,
  type Reply,
} from './replies';

/** Long enough to open the assistant again; short enough that "undo" still means that report. */
const UNDO_WINDOW_MS = 2 * MINUTE_MS;

export interface Situation {
  nowMs: number;
  units: Units;
  locale: string;
  /** The car when the driver began to speak; null with no position. */
  sighting: Sighting | null;
  reportableTypes: readonly HazardType[];
  destination: Destination | null;
  guidance: Guidance | null;
  /** A faster route waits for the driver's answer. */
  hasOffer: boolean;
  saved: Record<'home' | 'work', Destination | null>;
  ahead: () => { hazards: DangerAhead[]; isStale: boolean };
  /** The hazards that a vote may mean, nearest first. */
  alerted: { id: string; type: string; part: PartInHazard | null }[];
  lastReport: { id: string; type: HazardType; atMs: number } | undefined;
  /** The last thing that the app said, as the assistant or as the guide. */
  lastSaid: Reply | undefined;
  question: Question | undefined;
}

export type Decision =
  | Extract<Intent, { kind: 'nearest' | 'question' }>
  | { kind: 'say'; reply: Reply }
  | { kind: 'search'; query: string }
  | { kind: 'go'; destination: Destination; isStop?: boolean }
  | { kind: 'answerOffer'; isAccepted: boolean }
  | { kind: 'locate' }
  /** Null for the weather here. */
  | { kind: 'weather'; destination: Destination | null }
  | { kind: 'report'; type: HazardType; sighting: Sighting }
  | { kind: 'undo'; id: string; type: HazardType }
  | { kind: 'vote'; hazardId: string; vote: HazardVote }
  | { kind: 'setVoice'; mode: VoiceMode }
  | { kind: 'endNavigation' }
  | { kind: 'close' };

const CLOSE: Decision = { kind: 'close' };
const say = (reply: Reply): Decision => ({ kind: 'say', reply });

/** A place that was offered for its detour is a stop on the way, and the trip goes on after it. */
export const goTo = (place: OfferedPlace): Decision => ({
  kind: 'go',
  destination: place,
  ...(place.detourS !== undefined && { isStop: true }),
});

function decideReport(
  type: HazardType,
  isClear: boolean,
  { sighting, reportableTypes }: Situation,
): Decision {
  if (!reportableTypes.includes(type)) return say(typeDisabledReply(type));
  if (!sighting) return say(REPLIES.noPosition);
  return isClear ? { kind: 'report', type, sighting } : say(shouldReportReply(type, sighting));
}

function decideUndo({ lastReport, nowMs }: Situation): Decision {
  if (!lastReport || nowMs - lastReport.atMs > UNDO_WINDOW_MS) return say(REPLIES.nothingToUndo);
  return { kind: 'undo', id: lastReport.id, type: lastReport.type };
}

function decideVote(
  { vote, about }: Extract<Intent, { kind: 'vote' }>,
  { alerted }: Situation,
): Decision {
  // "The cop is gone" answers an alert of hidden police too.
  const meant = alerted.find(({ type }) => type.endsWith(about ?? ''));
  if (!meant) return say(REPLIES.noAlert);
  if (!meant.part) return { kind: 'vote', hazardId: meant.id, vote };
  return say(meant.part === 'voted' ? REPLIES.alreadyVoted : REPLIES.ownReport);
}

/** Undefined where the driver ignores the question and wants something else. */
function takeAnswer(
  question: Question,
  intent: Intent,
  text: string,
  situation: Situation,
): Decision | undefined {
  switch (question.kind) {
    case 'whichPlace': {
      const { places } = question;
      const go = (place?: OfferedPlace) => (place ? goTo(place) : say(chooseAgainReply(places)));
      if (intent.kind === 'choose')
        return go(intent.isLast ? places.at(-1) : places[intent.number - 1]);
      if (intent.kind === 'yes') return go(places.length === 1 ? places[0] : undefined);
      // "Stop" is an order before it is a part of "Fuel Stop 12".
      if (intent.kind === 'cancel' || intent.kind === 'no' || intent.kind === 'saved')
        return undefined;
      const named = pickByName(text, places);
      return named || (intent.kind === 'unknown' && !intent.perhaps) ? go(named) : undefined;
    }
    case 'shouldReport':
      return intent.kind === 'yes' ? { ...question, kind: 'report' } : undefined;
    case 'shouldUndo':
      if (intent.kind === 'cancel') return decideUndo(situation);
      // Nobody asked for the microphone, so what it hears now may be meant for a passenger.
      if (intent.kind === 'report') return decideReport(intent.hazardType, false, situation);
      return intent.kind === 'unknown' || intent.kind === 'question' ? CLOSE : undefined;
    case 'whatThen':
      return undefined;
  }
}

function act(intent: Intent, situation: Situation): Decision {
  const { units, destination, guidance } = situation;
  switch (intent.kind) {
    case 'nearest':
    case 'question':
      return intent;
    case 'navigate':
      return { kind: 'search', query: intent.query };
    case 'saved': {
      const saved = situation.saved[intent.place];
      return saved ? { kind: 'go', destination: saved } : say(REPLIES[`${intent.place}Unset`]);
    }
    case 'weather':
      if (intent.at === 'here') return { kind: 'weather', destination: null };
      return destination ? { kind: 'weather', destination } : say(REPLIES.notNavigating);
    case 'report':
      return decideReport(intent.hazardType, true, situation);
    case 'undo':
      return decideUndo(situation);
    case 'vote':
      return decideVote(intent, situation);
    case 'ahead': {
      const { hazards, isStale } = situation.ahead();
      return say(aheadReply(hazards, isStale, units));
    }
    case 'eta':
      return say(guidance ? arrivalReply(guidance, situation) : REPLIES.notNavigating);
    case 'limit':
      return say(limitReply(guidance, units));
    case 'nextTurn':
      return say(nextTurnReply(guidance, units));
    case 'whereAmI':
      return situation.sighting ? { kind: 'locate' } : say(whereReply(null));
    case 'repeat':
      return say(situation.lastSaid ?? REPLIES.nothingToRepeat);
    case 'mute':
      return { kind: 'setVoice', mode: 'off' };
    case 'alertsOnly':
      return { kind: 'setVoice', mode: 'alerts' };
    case 'unmute':
      return { kind: 'setVoice', mode: 'all' };
    case 'endNavigation':
      return destination ? { kind: 'endNavigation' } : say(REPLIES.notNavigating);
    case 'choose':
      return say(REPLIES.noList);
    case 'yes':
    case 'no':
      return situation.hasOffer
        ? { kind: 'answerOffer', isAccepted: intent.kind === 'yes' }
        : CLOSE;
    case 'cancel':
    case 'done':
      return CLOSE;
    case 'unknown':
      return intent.perhaps
        ? decideReport(intent.perhaps, false, situation)
        : say(REPLIES.notUnderstood);
  }
}

export function decide(text: string, situation: Situation): Decision {
  const intent = parseIntent(text);
  const { question } = situation;
  return (question && takeAnswer(question, intent, text, situation)) ?? act(intent, situation);
}
