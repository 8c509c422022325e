import {
  isMoving,
  isReckoned,
  isVague,
  SECOND_MS,
  shownCarOf,
  type Sighting,
} from '@driver-alert/core';
import type { Connected } from '../account';
import { track, type Engine } from './engine';

const FRESH_FIX_MS = 10 * SECOND_MS;

/**
 * Tells where a report made now would lie, or null where the car may be far from its last fix: it
 * lost the signal on the move, or the app has been out of sight and has had no fix since.
 */
export function watchSighting({ clock, device, onDispose }: Connected, { store }: Engine) {
  let fixAtMs = 0;
  let openedAtMs = 0;
  track(
    store,
    ({ car }) => car,
    () => (fixAtMs = clock.steadyMs()),
  );
  onDispose(device.foreground.subscribe((isOpen) => isOpen && (openedAtMs = clock.steadyMs())));

  return (): Sighting | null => {
    const state = store.getState();
    const car = shownCarOf(state);
    if (!car || isVague(car)) return null;
    // Some receivers fall silent in a standing car, and in a tunnel a route goes on placing it.
    const canWait = !isMoving(car) || (state.navigation && isReckoned(state.navigation));
    const unwatchedMs = (canWait ? openedAtMs : clock.steadyMs()) - fixAtMs;
    const { lat, lng, headingDeg } = car;
    return unwatchedMs <= FRESH_FIX_MS ? { lat, lng, headingDeg } : null;
  };
}
