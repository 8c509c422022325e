/** Every sentence that the assistant says. They are written for the ear, and shown as they are. */
import {
  describeDanger,
  describeManeuver,
  type DangerAhead,
  type Destination,
  type Guidance,
  type VoiceMode,
} from '../drive';
import { HAZARD_KINDS, type HazardType, type Sighting } from '../hazards';
import { counted } from '../text';
import {
  SECOND_MS,
  speakDistance,
  speakDuration,
  speakTimeOfDay,
  speedInUnits,
  type Units,
} from '../units';
import { MAX_SPOKEN_PLACES, NEARBY_LABELS, type NearbyCategory } from './nearby';
import type { Weather } from './provider';

export interface OfferedPlace extends Destination {
  id: string;
  distanceM: number;
  openNow: boolean | null;
  /** What a stop there adds to the trip under way. */
  detourS?: number;
}

/** What a reply leaves open. The assistant listens for the answer by itself. */
export type Question =
  | { kind: 'whichPlace'; places: OfferedPlace[] }
  | { kind: 'shouldReport'; type: HazardType; sighting: Sighting }
  | { kind: 'shouldUndo' }
  | { kind: 'whatThen' };

export interface Reply {
  text: string;
  question?: Question;
  /** Its source has to be credited wherever it is shown. */
  isWeather?: true;
}

export const REPLIES = {
  notUnderstood: {
    text: "Sorry, I didn't understand. You can say “nearest gas station”, “weather”, or “navigate to” a place.",
    question: { kind: 'whatThen' },
  },
  unavailable: { text: "I can't get that right now." },
  noPosition: { text: "I can't report that without your location." },
  noList: { text: "There's no list to choose from." },
  homeUnset: { text: "You haven't saved a home address. You can add one in Search." },
  workUnset: { text: "You haven't saved a work address. You can add one in Search." },
  notNavigating: { text: "You're not navigating anywhere." },
  navigationEnded: { text: 'Navigation ended.' },
  nothingToRepeat: { text: "I haven't said anything yet." },
  nothingToUndo: { text: "There's no recent report to undo." },
  noAlert: { text: "There's no recent alert about that." },
  alreadyVoted: { text: "You've already answered that one." },
  ownReport: { text: "You can't vote on your own report." },
  still_there: { text: 'Thanks. Marked as still there.' },
  gone: { text: 'Thanks. Marked as gone.' },
} satisfies Record<string, Reply>;

export const VOICE_REPLIES: Record<VoiceMode, Reply> = {
  all: { text: 'The voice is back on.' },
  alerts: { text: 'Alerts only. Say “unmute” to hear directions again.' },
  off: { text: 'Muted. Say “unmute” to hear directions and alerts again.' },
};

const NUMBER_WORDS = ['one', 'two', 'three'];
const SPOKEN_SPEED_UNIT: Record<Units, string> = {
  metric: 'kilometers per hour',
  imperial: 'miles per hour',
};

const labelOf = (type: HazardType) => HAZARD_KINDS[type].label;

export const isOnTheWay = (detourS: number): boolean => detourS < 60;

function describePlace(place: OfferedPlace, all: OfferedPlace[], units: Units): string {
  const { name, detail, distanceM, detourS, openNow } = place;
  const hasNamesake = all.some((other) => other !== place && other.name === name);
  const street = hasNamesake && detail?.split(',')[0];
  const detour =
    detourS !== undefined &&
    (isOnTheWay(detourS) ? 'on your way' : `adds ${speakDuration(detourS)}`);
  return [name, street, speakDistance(distanceM, units), detour, openNow === false && 'closed']
    .filter(Boolean)
    .join(', ');
}

export function placesReply(places: OfferedPlace[], units: Units): Reply {
  const lines = places.map(
    (place, at) => `Number ${NUMBER_WORDS[at]!}: ${describePlace(place, places, units)}.`,
  );
  return {
    text: [...lines, places.length === 1 ? 'Go there?' : 'Which one?'].join(' '),
    question: { kind: 'whichPlace', places },
  };
}

export const noneNearbyReply = (category: NearbyCategory): Reply => ({
  text: `I found no ${NEARBY_LABELS[category]} nearby.`,
});

export const notFoundReply = (query: string): Reply => ({ text: `I couldn't find ${query}.` });

export function chooseAgainReply(places: OfferedPlace[]): Reply {
  const numbers = NUMBER_WORDS.slice(0, places.length).map((word) => `“number ${word}”`);
  return {
    text: `Say ${numbers.join(', ')} or “cancel”.`,
    question: { kind: 'whichPlace', places },
  };
}

export const settingOffLine = ({ name }: Destination, isStop: boolean): string =>
  isStop ? `Stopping at ${name} on the way.` : `Navigating to ${name}.`;

export const shouldReportReply = (type: HazardType, sighting: Sighting): Reply => ({
  text: `${labelOf(type)}: should I report it?`,
  question: { kind: 'shouldReport', type, sighting },
});

export const reportedReply = (type: HazardType, isSent: boolean): Reply => ({
  text: `${labelOf(type)} reported. ${isSent ? '' : "It will be sent when you're back online. "}Say “undo” to take it back.`,
  question: { kind: 'shouldUndo' },
});

export const typeDisabledReply = (type: HazardType): Reply => ({
  text: `${labelOf(type)} reports are turned off in this town.`,
});

export const undoneReply = (type: HazardType): Reply => ({
  text: `${labelOf(type)} report undone.`,
});

/** Britain drives in miles, and feels the cold in Celsius. */
export function weatherReply(
  { tempC, condition }: Weather,
  destination: Destination | null,
  { units, countryCode }: { units: Units; countryCode: string | null },
): Reply {
  const [degrees, scale] =
    units === 'imperial' && countryCode !== 'GB'
      ? [tempC * 1.8 + 32, 'Fahrenheit']
      : [tempC, 'Celsius'];
  const where = destination ? `At ${destination.name}` : 'Here';
  return {
    text: `${where} right now: ${condition}, ${counted(Math.round(degrees), 'degree')} ${scale}.`,
    isWeather: true,
  };
}

export function aheadReply(hazards: DangerAhead[], isStale: boolean, units: Units): Reply {
  const lines = hazards.slice(0, MAX_SPOKEN_PLACES).map((hazard) => describeDanger(hazard, units));
  if (hazards.length === 0) lines.push('No hazards reported ahead.');
  if (hazards.length > MAX_SPOKEN_PLACES)
    lines.push(`And ${hazards.length - MAX_SPOKEN_PLACES} more.`);
  if (isStale) lines.push('This may be out of date.');
  return { text: lines.join(' ') };
}

export function arrivalReply(
  { remainingS, remainingM }: Guidance,
  { nowMs, units, locale }: { nowMs: number; units: Units; locale: string },
): Reply {
  const time = speakTimeOfDay(nowMs + remainingS * SECOND_MS, locale);
  return {
    text: `You'll arrive at ${time}, in ${speakDuration(remainingS)}. ${speakDistance(remainingM, units)} to go.`,
  };
}

export const nextTurnReply = (guidance: Guidance | null, units: Units): Reply =>
  guidance?.step
    ? { text: describeManeuver(guidance.step, guidance.toStepM, units) }
    : REPLIES.notNavigating;

export const whereReply = (near: { name: string } | null): Reply => ({
  text: near ? `You're near ${near.name}.` : "I can't tell where you are.",
});

export function limitReply(guidance: Guidance | null, units: Units): Reply {
  if (!guidance) return { text: 'I know the speed limit only while navigating.' };
  if (guidance.limitKph === null) return { text: "I don't know the speed limit here." };
  return {
    text: `The limit is ${speedInUnits(guidance.limitKph, units)} ${SPOKEN_SPEED_UNIT[units]}.`,
  };
}
