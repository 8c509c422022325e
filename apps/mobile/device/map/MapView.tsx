import {
  Camera,
  Layer,
  Map,
  type CameraRef,
  type CameraStop,
  type ViewStateChangeEvent,
} from '@maplibre/maplibre-react-native';
import { useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { fromLngLat, toEdges, toLngLat } from './coordinates';
import type { CameraMove, MapViewProps, PointCamera, Viewport } from './types';

const toViewState = ({ centre, zoom, bearingDeg, pitchDeg }: PointCamera) => ({
  center: toLngLat(centre),
  zoom,
  bearing: bearingDeg,
  pitch: pitchDeg,
});

const toStop = (move: CameraMove): CameraStop => ({
  ...('bounds' in move
    ? { bounds: toEdges(move.bounds), bearing: 0, pitch: 0 }
    : toViewState(move)),
  padding: move.padding,
  duration: move.durationMs,
  easing: move.easing,
});

/**
 * iOS works out a stop's zoom, and fits its box, for the pitch and bearing that the map has before
 * it. A route's ends would be cut off, so there the map takes the new ones first.
 */
function toStops(move: CameraMove, shownPitchDeg: number): CameraStop[] {
  const stop = toStop(move);
  const { pitch = 0, bearing, padding } = stop;
  const turnsFirst = 'bounds' in move || Math.abs(pitch - shownPitchDeg) > 1;
  return Platform.OS === 'ios' && turnsFirst ? [{ pitch, bearing, padding }, stop] : [stop];
}

function toViewport({ center, zoom, bearing, pitch, bounds }: ViewStateChangeEvent): Viewport {
  const [west, south, east, north] = bounds;
  return {
    centre: fromLngLat(center),
    zoom,
    bearingDeg: bearing,
    pitchDeg: pitch,
    bounds: { west, south, east, north },
  };
}

/**
 * `userInteraction` is also set for the app's own animations: on Android always, on iOS when one
 * cuts off another. A finger's move is the one that is not `animated`.
 */
const isGesture = ({ userInteraction, animated }: ViewStateChangeEvent) =>
  userInteraction && !animated;

export function MapView(props: MapViewProps) {
  const { move, isStill, styleLayers = {}, onGesture, onViewport, onPress, onLongPress } = props;
  const [initialViewState] = useState(() => toViewState(props.start));
  const camera = useRef<CameraRef>(null);
  const shownPitchDeg = useRef(initialViewState.pitch);
  const [isLoaded, setIsLoaded] = useState(false);

  // The native camera drops a move that comes before its map is there.
  useEffect(() => {
    if (!isLoaded || !move) return;
    for (const stop of toStops(move, shownPitchDeg.current)) void camera.current?.setStop(stop);
  }, [isLoaded, move]);

  function report(view: ViewStateChangeEvent) {
    shownPitchDeg.current = view.pitch;
    onViewport?.(toViewport(view));
  }

  return (
    <Map
      accessibilityLabel={props.label}
      style={StyleSheet.absoluteFill}
      mapStyle={props.styleUrl}
      // A surface cannot be clipped to round corners, and lags behind a scrolling page.
      androidView={isStill ? 'texture' : 'surface'}
      attribution={false}
      logo={false}
      compass={false}
      dragPan={!isStill}
      touchZoom={!isStill}
      doubleTapZoom={!isStill}
      doubleTapHoldZoom={!isStill}
      touchRotate={!isStill}
      touchPitch={!isStill}
      onDidFinishLoadingStyle={() => setIsLoaded(true)}
      onRegionWillChange={({ nativeEvent }) => {
        if (isGesture(nativeEvent)) onGesture?.();
        // While the camera follows a car each move cuts off the last, and iOS tells of no end.
        report(nativeEvent);
      }}
      onRegionDidChange={({ nativeEvent }) => report(nativeEvent)}
      onPress={() => onPress?.()}
      onLongPress={({ nativeEvent }) => onLongPress?.(fromLngLat(nativeEvent.lngLat))}
    >
      <Camera ref={camera} initialViewState={initialViewState} />
      {Object.entries(styleLayers).map(([id, isShown]) => (
        <Layer
          key={id}
          id={id}
          type="symbol"
          layout={{ visibility: isShown ? 'visible' : 'none' }}
        />
      ))}
      {props.children}
    </Map>
  );
}
