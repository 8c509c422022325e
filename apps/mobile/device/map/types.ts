/** One description of a map, which MapLibre Native draws on a phone and MapLibre GL in a browser. */
import type { BBox, LatLng } from '@driver-alert/core';
import type { Feature, GeoJSON } from 'geojson';
import type {
  CircleLayerSpecification,
  LineLayerSpecification,
  SymbolLayerSpecification,
} from 'maplibre-gl';
import type { ComponentType, ReactNode } from 'react';

/** In dp. */
export type Padding = Record<'top' | 'right' | 'bottom' | 'left', number>;

export interface PointCamera {
  centre: LatLng;
  zoom: number;
  bearingDeg: number;
  pitchDeg: number;
}

/** A box is shown flat, with north up. */
export type CameraMove = (PointCamera | { bounds: BBox }) & {
  padding: Padding;
  /** 0 jumps. */
  durationMs: number;
  /** `linear` moves join into one steady motion. */
  easing: 'linear' | 'ease';
};

export interface Viewport extends PointCamera {
  bounds: BBox;
}

/** A map that fills its parent. */
export interface MapViewProps {
  label: string;
  /** Read once, as are `start` and `isStill`. For another style, mount another map. */
  styleUrl: string;
  start: PointCamera;
  /** Takes no gestures. */
  isStill?: boolean;
  /** Each new value is carried out once. */
  move?: CameraMove | null;
  /** Shows or hides symbol layers of the style itself. Its keys must stay the same. */
  styleLayers?: Record<string, boolean>;
  /** The user has begun to move the map. */
  onGesture?: () => void;
  onViewport?: (viewport: Viewport) => void;
  /** A press that no source took. */
  onPress?: () => void;
  onLongPress?: (point: LatLng) => void;
  children?: ReactNode;
}

export type SymbolLayer = Omit<SymbolLayerSpecification, 'source'>;

/** Write a list of strings as `['literal', […]]`: Android reads a bare one as an expression. */
export type MapLayer =
  SymbolLayer | Omit<LineLayerSpecification, 'source'> | Omit<CircleLayerSpecification, 'source'>;

/** Sources stack in the order in which they mount, so one with nothing to show stays, empty. */
export interface MapSourceProps {
  id: string;
  /** Compared by identity, as is `layers`. */
  data: GeoJSON;
  /** Their properties may change; their ids and order may not. */
  layers: MapLayer[];
  /** A layer of the style under which these go. */
  beforeId?: string;
  cluster?: { radius: number; maxZoom: number };
  onPress?: (feature: Feature) => void;
}

/** From a whole town on the screen, down to the tiles that hold every detail. */
export const MIN_OFFLINE_ZOOM = 10;

export interface OfflineArea {
  serverUrl: string;
  regionId: string;
  cells: number[];
}

export interface MapKit {
  View: ComponentType<MapViewProps>;
  Source: ComponentType<MapSourceProps>;
  /** Keeps these cells' map for use with no network, and lets go of the rest. One call at a time. */
  keepOffline: (area: OfflineArea) => Promise<void>;
}
