import type {
  Crash,
  LatLng,
  RouteOptions,
  RouteOrigin,
  RoutingResult,
  TripOptions,
} from '@driver-alert/core';

export interface Router {
  /** Routes come fastest first. */
  route(from: RouteOrigin, to: LatLng, options: RouteOptions): RoutingResult;
  /** The duration of the best route, with no steps or geometry; null where there is none. */
  travelTimeS(from: RouteOrigin, to: LatLng, options: TripOptions): number | null;
  /** Takes the whole current set, and applies the difference from the last one. */
  setCrashes(crashes: readonly Crash[]): void;
}
