/** What the one map looks at. Features say what they need; `useCameraMove` makes moves of it. */
import type { BBox, LatLng, Path } from '@driver-alert/core';
import { useEffect } from 'react';
import { createStore, useStore } from 'zustand';
import type { Padding, PointCamera, Viewport } from '../../device';

const CLUSTER_ZOOM_STEP = 2;

interface MapView {
  /** The user has taken the camera. */
  isLetGo: boolean;
  /** Where a press has sent it since. */
  target: PointCamera | null;
  /** A box to show in place of the car. */
  frame: BBox | null;
  /** Those in the box, which most pins would only clutter. */
  routes: readonly Path[] | null;
  isDriving: boolean;
  /** How much of each edge lies under cards and sheets. */
  covered: Padding;
  viewport: Viewport | null;
}

export const mapView = createStore<MapView>(() => ({
  isLetGo: false,
  target: null,
  frame: null,
  routes: null,
  isDriving: false,
  covered: { top: 0, right: 0, bottom: 0, left: 0 },
  viewport: null,
}));

export const letGo = (): void => mapView.setState({ isLetGo: true, target: null });

export const recentre = (): void => mapView.setState({ isLetGo: false, target: null });

export const setMapCovered = (covered: Padding): void => mapView.setState({ covered });

export function zoomInOn(centre: LatLng): void {
  const { viewport } = mapView.getState();
  if (!viewport) return;
  const { zoom, bearingDeg, pitchDeg } = viewport;
  const target = { centre, zoom: zoom + CLUSTER_ZOOM_STEP, bearingDeg, pitchDeg };
  mapView.setState({ isLetGo: true, target });
}

function useRequest<Name extends 'frame' | 'routes' | 'isDriving'>(
  name: Name,
  value: MapView[Name],
) {
  useEffect(() => {
    if (!value) return;
    mapView.setState({ [name]: value, isLetGo: false });
    return () => mapView.setState({ [name]: mapView.getInitialState()[name], isLetGo: false });
  }, [name, value]);
}

/** Shows a box whole, clear of cards and sheets, while one is given. It is compared by identity. */
export const useMapFrame = (box: BBox | null): void => useRequest('frame', box);

/** As `useMapFrame`, with only the pins that bear on these routes. */
export function useRouteFrame(view: { box: BBox; routes: readonly Path[] } | null): void {
  useMapFrame(view?.box ?? null);
  useRequest('routes', view?.routes ?? null);
}

export const useShownRoutes = (): readonly Path[] | null =>
  useStore(mapView, ({ routes }) => routes);

/** Follows from closer behind the car, with the road ahead filling the screen. */
export const useDrivingView = (isOn: boolean): void => useRequest('isDriving', isOn);
