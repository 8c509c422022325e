import { HAZARD_TYPES, type HazardType } from '../hazards';

export interface AlertPrefs {
  types: HazardType[];
  distanceM: number;
}

export const MIN_ALERT_DISTANCE_M = 100;
export const MAX_ALERT_DISTANCE_M = 3000;

export const DEFAULT_ALERT_PREFS: AlertPrefs = { types: HAZARD_TYPES, distanceM: 800 };
