export { RouteLines } from './RouteLines';
export { RouteOptionsSheet } from './RouteOptionsSheet';
export { useFormatArrival } from './useFormatArrival';
export { useRouteToPoint, useShowRoutes } from './useShowRoutes';
