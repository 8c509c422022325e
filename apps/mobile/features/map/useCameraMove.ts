import type { LatLng } from '@driver-alert/core';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import type { CameraMove, Padding, PointCamera } from '../../device';
import { mapView } from './mapView';
import type { Pose } from './pose';

const TRANSITION_MS = 600;
const FRAME_MARGIN_DP = 40;
/** Below the car's centre, so that the map's credit does not lie on it. */
const LEAST_BEHIND_DP = 60;

/** `carAt` is how far down the car stands, between the screen's top and the bottom panel. */
const BROWSING = { zoom: 15.8, pitchDeg: 45, carAt: 0.6 };
const DRIVING = { zoom: 16.8, pitchDeg: 55, carAt: 0.83 };

/** At this speed the camera has drawn back by `FAST_ZOOM_OUT`, to show as many seconds ahead. */
const FAST_MPS = 33;
const FAST_ZOOM_OUT = 1.5;

export const browsingCamera = (centre: LatLng): PointCamera => ({
  centre,
  zoom: BROWSING.zoom,
  pitchDeg: BROWSING.pitchDeg,
  bearingDeg: 0,
});

function behindCar(pose: Pose, isDriving: boolean): PointCamera {
  const camera = { ...browsingCamera(pose), bearingDeg: pose.headingDeg ?? 0 };
  if (!isDriving) return camera;
  const zoom = DRIVING.zoom - FAST_ZOOM_OUT * Math.min(1, pose.paceMps / FAST_MPS);
  return { ...camera, zoom, pitchDeg: DRIVING.pitchDeg };
}

/** Where cards and a sheet leave only a strip of the map, the margin shrinks with it. */
function withMargin({ top, right, bottom, left }: Padding, height: number): Padding {
  const margin = Math.max(0, Math.min(FRAME_MARGIN_DP, (height - top - bottom) / 4));
  return {
    // A pin stands above its point.
    top: top + 1.4 * margin,
    right: right + margin,
    bottom: bottom + margin,
    left: left + margin,
  };
}

/** The move that the map should make now. It stays the same object until there is another. */
export function useCameraMove(pose: Pose | null, here: LatLng): CameraMove | null {
  const { isLetGo, target, frame, isDriving, covered } = useStore(
    mapView,
    useShallow(({ viewport, ...wishes }) => wishes),
  );
  const { height } = useWindowDimensions();
  const jumps = useReducedMotion();
  const durationMs = jumps ? 0 : TRANSITION_MS;

  const following = useMemo((): CameraMove => {
    const openDp = height - covered.bottom;
    const behindDp = Math.max(
      LEAST_BEHIND_DP,
      openDp * (1 - (isDriving ? DRIVING : BROWSING).carAt),
    );
    // A banner moves the car only where it would otherwise come close.
    const padding = { ...covered, top: Math.max(covered.top, Math.round(openDp - 2 * behindDp)) };
    const camera = pose ? behindCar(pose, isDriving) : browsingCamera(here);
    return pose && pose.glideMs > 0 && !jumps
      ? { ...camera, padding, durationMs: pose.glideMs, easing: 'linear' }
      : { ...camera, padding, durationMs, easing: 'ease' };
  }, [pose, here, isDriving, height, covered, jumps, durationMs]);

  const framing = useMemo(
    (): CameraMove | null =>
      frame && { bounds: frame, padding: withMargin(covered, height), durationMs, easing: 'ease' },
    [frame, covered, height, durationMs],
  );

  const sent = useMemo(
    (): CameraMove | null =>
      target && { ...target, padding: mapView.getState().covered, durationMs, easing: 'ease' },
    [target, durationMs],
  );

  return isLetGo ? sent : (framing ?? following);
}
