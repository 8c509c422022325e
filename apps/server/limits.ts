/** The server's own limits. Those that a client has to know are in the contract. */
import type { EndpointName } from '@driver-alert/contract';
import { MINUTE_MS } from '@driver-alert/core';

export const MAX_BODY_BYTES = 64 * 1024;
/** To receive a request: enough for the largest photo over a poor connection. */
export const MAX_REQUEST_MS = 3 * MINUTE_MS;
/** Routes, searches or tiles that wait for their thread. */
export const MAX_WAITING_REGION_CALLS = 1000;

/** For each endpoint by itself, by account, or by client address before sign-in. */
export const DEFAULT_REQUESTS_PER_MINUTE = 600;

export const REQUESTS_PER_MINUTE: Partial<Record<EndpointName, number>> = {
  requestLink: 10,
  verifyCode: 30,
  findRoutes: 120,
  uploadPhoto: 30,
  createItem: 20,
  openConversation: 30,
  sendMessage: 120,
  flag: 20,
  searchPlaces: 300,
  findStops: 30,
  getWeather: 30,
  ask: 10,
};

export const TILES_PER_MINUTE = 12_000;
export const SIGN_IN_MAILS_PER_HOUR = 6;

export const SOCKET_LIMITS = {
  frameBytes: 4 * 1024,
  framesPerMinute: 600,
  /** By client address, of which a mobile network gives one to many phones. */
  connectionsPerMinute: 1200,
  /** On each server. One more closes the oldest, which a phone may have lost in a tunnel. */
  perUser: 10,
  /** A client that leaves more than this unread is dropped. */
  unreadBytes: 256 * 1024,
};

/** What one account may hold. The oldest unused uploads and unused pins make room for new ones. */
export const PER_USER = { items: 500, pins: 1000, unusedPhotos: 100, blocks: 1000 } as const;

/** The most that one reply carries. */
export const PER_REPLY = {
  hazardsOnMap: 2000,
  ownReports: 200,
  itemsOnMap: 300,
  businessesOnMap: 200,
  itemsInList: 20,
  conversations: 200,
  messages: 50,
  notices: 100,
  cases: 50,
  /** Of flags, and of actions. */
  entriesInCase: 50,
  /** The newest of a case. */
  flagsWithMessages: 10,
  messagesOfFlag: 20,
} as const;

export const scaledLimit = (limit: number, settings: { RATE_LIMIT_FACTOR: number }): number =>
  Math.ceil(limit * settings.RATE_LIMIT_FACTOR);
