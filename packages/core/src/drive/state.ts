import type { AlertPrefs } from '../accounts';
import type { Units } from '../units';
import type { Alert } from './alerts';
import type { Car } from './car';
import { indexHazards, indexWarnings, type Dangers } from './dangers';
import { NO_DRIVE_BY, type DriveBy } from './driveBy';
import type { Navigation } from './navigation';
import { SILENCE, type SpeechQueue, type VoiceMode } from './speech';
import type { Pause, Trip } from './trip';

export interface DrivePrefs {
  alertPrefs: AlertPrefs;
  units: Units;
  voice: VoiceMode;
  /** Whether fixed speed cameras and level crossings alert. */
  roadWarnings: boolean;
  driveByAlerts: boolean;
  /** Whose items never alert. */
  userId: string | null;
}

/** Never changed in place: a part that an event leaves alone keeps its identity. */
export interface DriveState {
  prefs: DrivePrefs;
  car: Car | null;
  trip: Trip | null;
  /** Set only during a trip. */
  navigation: Navigation | null;
  /** Set only between trips. */
  pause: Pause | null;
  /** When the car last moved or, if that is later, when a trip last began or ended. */
  movedAtMs: number;
  hazards: Dangers;
  warnings: Dangers;
  /** When the driver reported each hazard that is theirs. */
  filedAtMs: ReadonlyMap<string, number>;
  /** Those ahead, nearest first, after any that were just passed. */
  alerts: readonly Alert[];
  driveBy: DriveBy;
  speech: SpeechQueue;
  /** The last number given to a route request or to a turn at the voice. */
  lastTicket: number;
}

export const createDriveState = (prefs: DrivePrefs): DriveState => ({
  prefs,
  car: null,
  trip: null,
  navigation: null,
  pause: null,
  movedAtMs: 0,
  hazards: indexHazards([]),
  warnings: indexWarnings([]),
  filedAtMs: new Map(),
  alerts: [],
  driveBy: NO_DRIVE_BY,
  speech: SILENCE,
  lastTicket: 0,
});
