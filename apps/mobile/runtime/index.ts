export type { Account } from './account';
export * from './hooks';
export { WRITE_RULES, writesTo } from './outbox/writes';
export { endpointQuery } from './queries';
export { startRuntime } from './runtime';
export type { MapLayerName } from './settings';
