import type { Destination, LatLng } from '@driver-alert/core';
import { router } from 'expo-router';
import { useAccount } from '../../runtime';
import { closeMapSheet } from '../map';

/** A pin is not worth a long wait for its name. */
const NAMING_TIMEOUT_MS = 1500;

/** What any Navigate button does: goes back to the map, and opens Route options there. */
export function useShowRoutes(): (destination: Destination) => void {
  const { drive } = useAccount();
  return ({ name, detail, lat, lng, businessId }) => {
    closeMapSheet();
    drive.showRoutes({ name, detail, lat, lng, businessId });
    if (router.canDismiss()) router.dismissTo('/');
  };
}

/** Opens Route options for a bare point, named after what stands there. */
export function useRouteToPoint(): (point: LatLng) => void {
  const { api } = useAccount();
  const showRoutes = useShowRoutes();
  return (point) =>
    void api('describePoint', { query: point }, { timeoutMs: NAMING_TIMEOUT_MS })
      .catch(() => ({ place: null }))
      .then(({ place }) =>
        showRoutes({ ...point, name: place?.name ?? 'Dropped pin', detail: place?.detail }),
      );
}
