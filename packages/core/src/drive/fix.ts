import type { LatLng } from '../geo';
import { MINUTE_MS } from '../units';

/** A fix that is older still means that the clock was set back. */
const LATE_FIX_MS = MINUTE_MS;

/** The stated accuracy beyond which a fix cannot tell the road, and cannot tell the district. */
const ACCURACY_M = { vague: 80, useless: 300 };

/** One reading of the position. What the receiver did not say is null. */
export interface Fix extends LatLng {
  timeMs: number;
  speedMps: number | null;
  /** The course over ground. */
  headingDeg: number | null;
  accuracyM: number | null;
}

/** A repeat of the last fix, or one that it has overtaken. */
export function isOldNews(last: Fix, fix: Fix): boolean {
  const ageMs = last.timeMs - fix.timeMs;
  if (ageMs === 0) return fix.lat === last.lat && fix.lng === last.lng;
  return ageMs > 0 && ageMs < LATE_FIX_MS;
}

export const isVague = ({ accuracyM }: Fix): boolean => (accuracyM ?? 0) > ACCURACY_M.vague;

/** In a tunnel a phone falls back on masts, and seems to leap about the town. */
export const isFromMasts = ({ accuracyM }: Fix): boolean => (accuracyM ?? 0) > ACCURACY_M.useless;
