export type { Account } from './account';
export type { SavedPlaceName } from './drive/places';
export { ROUTE_FAILURES, type RouteFailure } from './drive/routing';
export type { AssistantPhase } from './assistant/assistant';
export * from './hooks';
export { WRITE_RULES, writesTo } from './outbox/writes';
export { endpointQuery } from './queries';
export { startRuntime } from './runtime';
export type { MapLayerName } from './settings';
