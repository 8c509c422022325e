/** What goes into the drive engine, and what it asks of the world in return. */
import type { RoadWarning } from '../hazards';
import type { Route, RouteOrigin } from '../route';
import type { DangerAhead } from './ahead';
import type { Plan } from './course';
import type { DriveHazard } from './dangers';
import type { DriveItem } from './driveBy';
import type { Fix } from './fix';
import type { TripSnapshot } from './snapshot';
import type { Channel, Line } from './speech';
import type { DrivePrefs } from './state';

export type DriveInput =
  | { kind: 'fix'; fix: Fix; isInBackground?: boolean }
  /** Time has passed. Send one about every second in which no fix comes. */
  | { kind: 'tick' }
  | { kind: 'prefs'; prefs: DrivePrefs }
  // Each of these five replaces all that was known of its kind.
  | { kind: 'hazards'; hazards: readonly DriveHazard[] }
  | { kind: 'warnings'; warnings: readonly RoadWarning[] }
  | { kind: 'items'; items: readonly DriveItem[] }
  | { kind: 'ownReports'; filedAtMs: ReadonlyMap<string, number> }
  | { kind: 'noticedItems'; noticedAtMs: ReadonlyMap<string, number> }
  /** `opening` is the assistant's answer, which goes before the first prompt. */
  | { kind: 'startTrip'; plan: Plan | null; opening?: string }
  | { kind: 'resumeTrip'; plan: Plan | null; snapshot: TripSnapshot }
  | { kind: 'endTrip' }
  /** The answer to `reroute` or `seekFasterRoute`: the fastest route, or null for a failure. */
  | { kind: 'routeAnswer'; ticket: number; route: Route | null }
  | { kind: 'answerOffer'; isAccepted: boolean }
  | { kind: 'dismissAlert'; id: string }
  | { kind: 'dismissArrival' }
  | { kind: 'dismissItems'; ids: readonly string[] }
  /** The assistant wants to say a text or, with null, to listen. */
  | { kind: 'askForVoice'; id: string; text: string | null }
  /** The assistant wants nothing more. */
  | { kind: 'hush' }
  /** The answer to `speak` or `listen`. */
  | { kind: 'voiceDone'; ticket: number };

/** The engine has no clock: each event says what time it is. */
export type DriveEvent = DriveInput & { nowMs: number };

export type DriveEffect =
  | { kind: 'tripStarted' | 'tripEnded' | 'arrived' }
  | ({ kind: 'hazardAlert' | 'warningAlert' } & DangerAhead)
  | { kind: 'itemAlert'; id: string }
  | { kind: 'reroute' | 'seekFasterRoute'; ticket: number; from: RouteOrigin }
  | { kind: 'speak'; ticket: number; channel: Channel; text: string }
  | { kind: 'listen'; ticket: number; id: string }
  /** Cut off the speaking or listening that is under way. */
  | { kind: 'interrupt' };

/** One step as the engine's parts see it. */
export interface Moment {
  nowMs: number;
  prefs: DrivePrefs;
  emit: (effect: DriveEffect) => void;
  /** Queues a line, in place of a waiting one with the same id. */
  say: (line: Line) => void;
  /** A number that an answer quotes, so that a late answer can be told from the awaited one. */
  takeTicket: () => number;
}
