/**
 * An item shows at a pin some way off its pickup point, which is often the seller's home. A pin is
 * drawn once and used again for all that the seller lists near that point: fresh draws could be
 * averaged. So a pin is never more than 150 m from its item.
 */
import { movePoint, nearestWithin, type LatLng } from '../geo';

const PIN_MIN_OFFSET_M = 40;
export const PIN_MAX_OFFSET_M = 100;
export const PIN_REUSE_M = 50;

/** Every spot of the ring is as likely as any other. `random` gives numbers in [0, 1). */
export function drawPin(pickup: LatLng, random: () => number): LatLng {
  const [inner, outer] = [PIN_MIN_OFFSET_M ** 2, PIN_MAX_OFFSET_M ** 2];
  return movePoint(pickup, Math.sqrt(inner + random() * (outer - inner)), random() * 360);
}

/** Of the points that a seller's pins were drawn for, the one whose pin serves this pickup. */
export function findReusablePin<Point extends LatLng>(
  pickup: LatLng,
  drawnFor: readonly Point[],
): Point | undefined {
  return nearestWithin(PIN_REUSE_M, pickup, drawnFor);
}
