import {
  getVersion,
  GPUInitializationError,
  Map as GlMap,
  setWorkerUrl,
  type MapMouseEvent,
  type MapOptions,
} from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { toEdges } from './coordinates';
import { GlContext, type LoadedMap } from './glContext';
import { retryFailedLoads } from './retryFailedLoads';
import type { CameraMove, MapViewProps, PointCamera, Viewport } from './types';

/** Half of the 44 dp square within which the native map finds a pressed feature. */
const PRESS_REACH_DP = 22;

setWorkerUrl(`/maplibre-gl-worker-${getVersion()}.mjs`);

const toOptions = ({ centre, zoom, bearingDeg, pitchDeg }: PointCamera) => ({
  center: centre,
  zoom,
  bearing: bearingDeg,
  pitch: pitchDeg,
});

/** Where WebGL is off there is no map, and alerts and guidance go on without one. */
function openMap(container: HTMLElement, options: Omit<MapOptions, 'container'>) {
  try {
    return new GlMap({ container, ...options });
  } catch (error) {
    if (!(error instanceof GPUInitializationError)) throw error;
    container.textContent = "This browser can't draw the map.";
    Object.assign(container.style, { display: 'grid', placeItems: 'center', color: 'gray' });
    return undefined;
  }
}

function carryOut(map: GlMap, move: CameraMove) {
  const { padding, durationMs: duration } = move;
  if ('bounds' in move) {
    // `fitBounds` adds its own padding to the map's.
    map.setPadding(padding);
    map.fitBounds(toEdges(move.bounds), { bearing: 0, pitch: 0, duration, linear: true });
  } else {
    const easing = move.easing === 'linear' && { easing: (share: number) => share };
    map.easeTo({ ...toOptions(move), padding, duration, ...easing });
  }
}

function viewportOf(map: GlMap): Viewport {
  const [[west, south], [east, north]] = map.getBounds().toArray();
  const { lat, lng } = map.getCenter();
  return {
    centre: { lat, lng },
    zoom: map.getZoom(),
    bearingDeg: map.getBearing(),
    pitchDeg: map.getPitch(),
    bounds: { west, south, east, north },
  };
}

/** Hands a press to the topmost source under the finger, or else near it. False if there is none. */
function pressFeature({ map, pressHandlers }: LoadedMap, { point: { x, y } }: MapMouseEvent) {
  const within = (reach: number) =>
    map
      .queryRenderedFeatures([
        [x - reach, y - reach],
        [x + reach, y + reach],
      ])
      .find(({ source }) => pressHandlers.has(source));
  const feature = within(1) ?? within(PRESS_REACH_DP);
  if (feature) pressHandlers.get(feature.source)?.(feature);
  return feature !== undefined;
}

export function MapView(props: MapViewProps) {
  const { move, styleLayers } = props;
  const container = useRef<HTMLDivElement>(null);
  const [{ label, styleUrl, start, isStill }] = useState(props);
  const [loaded, setLoaded] = useState<LoadedMap | null>(null);
  const latest = useEffectEvent(() => props);

  useEffect(() => {
    if (!container.current) return;
    const map = openMap(container.current, {
      style: styleUrl,
      ...toOptions(start),
      interactive: !isStill,
      attributionControl: false,
      renderWorldCopies: false,
      locale: { 'Map.Title': label },
    });
    if (!map) return;
    const context: LoadedMap = { map, pressHandlers: new Map() };
    const reportViewport = () => latest().onViewport?.(viewportOf(map));
    const onGesture = ({ originalEvent }: { originalEvent?: unknown }) => {
      if (originalEvent) latest().onGesture?.();
    };
    map.on('style.load', () => setLoaded(context));
    map.on('movestart', onGesture);
    map.on('wheel', onGesture);
    map.on('moveend', reportViewport);
    map.on('click', (event) => {
      if (!pressFeature(context, event)) latest().onPress?.();
    });
    map.on('contextmenu', ({ lngLat: { lat, lng } }) => latest().onLongPress?.({ lat, lng }));
    // A screen under another has no size, so a box that was fitted then has to be fitted again.
    map.on('resize', () => {
      const { move } = latest();
      if (move && 'bounds' in move) carryOut(map, move);
    });
    retryFailedLoads(map, styleUrl);
    reportViewport();
    return () => map.remove();
  }, [label, styleUrl, start, isStill]);

  useEffect(() => {
    if (loaded && move) carryOut(loaded.map, move);
  }, [loaded, move]);

  useEffect(() => {
    for (const [id, isShown] of Object.entries(styleLayers ?? {})) {
      loaded?.map.setLayoutProperty(id, 'visibility', isShown ? 'visible' : 'none');
    }
  }, [loaded, styleLayers]);

  return (
    <>
      <div ref={container} style={{ position: 'absolute', inset: 0 }} />
      <GlContext value={loaded}>{props.children}</GlContext>
    </>
  );
}
