import type { LatLng } from '../geo';

/** One reading of the position. What the receiver did not say is null. */
export interface Fix extends LatLng {
  timeMs: number;
  speedMps: number | null;
  /** The course over ground. */
  headingDeg: number | null;
  accuracyM: number | null;
}
