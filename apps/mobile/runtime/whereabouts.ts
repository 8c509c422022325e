import { distanceBetweenM, type LatLng } from '@driver-alert/core';
import type { Scope } from './scope';

/** Lists sorted by distance should not reload with each fix. */
const STEP_M = 100;

interface Whereabouts {
  /** The last known position, or else the postal code's, or else the town's centre. */
  here: LatLng;
  /** Set while a postal code stands in for the position. */
  postalCode: string | null;
}

/** Roughly where the user is, with or without their location. For the car itself, ask the drive. */
export function createWhereabouts({ device, profile, stored, onDispose }: Scope) {
  const store = stored<Whereabouts>('whereabouts', 1, {
    here: profile.getState().town.centre,
    postalCode: null,
  });
  let hasFix = false;
  onDispose(
    device.location.watch(({ lat, lng }) => {
      if (hasFix && distanceBetweenM(store.getState().here, { lat, lng }) < STEP_M) return;
      hasFix = true;
      store.setState({ here: { lat, lng }, postalCode: null });
    }),
  );
  return store;
}
