import { measurePath, type Path, type Route } from '@driver-alert/core';

const paths = new WeakMap<Route, Path>();

/** A route on offer is measured once, for its card, its label and the map's frame. */
export function pathOf(route: Route): Path {
  const path = paths.get(route) ?? measurePath(route.polyline);
  paths.set(route, path);
  return path;
}
