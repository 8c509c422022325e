import {
  createClient,
  isRefusal,
  REQUEST_TIMEOUT_MS,
  type Client,
  type Town,
  type User,
} from '@driver-alert/contract';
import { SECOND_MS } from '@driver-alert/core';
import type { QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand';
import type { DeviceServices, Unsubscribe } from '../device';
import { createClock } from './clock';
import type { Permissions } from './permissions';
import type { Settings } from './settings';
import { createShelf } from './stored';

const TICK_MS = SECOND_MS;

export interface Profile {
  user: User;
  town: Town;
}

export interface SignIn {
  serverUrl: string;
  token: string;
  profile: Profile;
}

/** What is there with or without an account. */
export interface Phone {
  device: DeviceServices;
  settings: StoreApi<Settings>;
  permissions: Permissions;
  queries: QueryClient;
  isStorageFull: StoreApi<boolean>;
}

/** All that one user's account keeps on the phone. */
export const shelfOf = ({ device, isStorageFull }: Phone, user: User) =>
  createShelf(device.storage, `account.${user.id}.`, () => isStorageFull.setState(true));

export type Scope = ReturnType<typeof createScope>;

/** The ground that each part of a signed-in account stands on. Signing out disposes of it. */
export function createScope(phone: Phone, signIn: SignIn, onTokenRefused: () => void) {
  const { device } = phone;
  const { serverUrl, token, profile } = signIn;
  const client = createClient({ serverUrl, token, fetch: device.network.fetch });
  const shelf = shelfOf(phone, profile.user);
  const clock = createClock(device.clock, shelf.open);

  const tickListeners = new Set<() => void>();
  const tick = () => tickListeners.forEach((listener) => listener());
  const cleanups = [shelf.erase, device.clock.every(TICK_MS, tick), device.location.watch(tick)];
  let isDisposed = false;

  /** Called each second, and with each fix: in the background, fixes are the only heartbeat. */
  function onTick(listener: () => void): Unsubscribe {
    tickListeners.add(listener);
    return () => tickListeners.delete(listener);
  }

  function refuseToken() {
    if (!isDisposed) onTokenRefused();
  }

  const api: Client = async (name, request, { signal, timeoutMs = REQUEST_TIMEOUT_MS } = {}) => {
    // The client's own timer may sleep in the background, where a hung request would hold up all.
    const watchdog = new AbortController();
    const deadlineMs = clock.steadyMs() + timeoutMs;
    const stopWatching = onTick(() => {
      if (!device.foreground.get() && clock.steadyMs() > deadlineMs) watchdog.abort();
    });
    try {
      return await client(name, request, { signal: signal ?? watchdog.signal, timeoutMs });
    } catch (error) {
      if (isRefusal(error, 'signed_out')) refuseToken();
      throw error;
    } finally {
      stopWatching();
    }
  };

  return {
    ...phone,
    serverUrl,
    token,
    profile: createStore(() => profile),
    api,
    clock,
    stored: shelf.open,
    onTick,
    refuseToken,
    isDisposed: () => isDisposed,
    onDispose: (cleanup: () => void) => void cleanups.push(cleanup),
    dispose: () => {
      isDisposed = true;
      tickListeners.clear();
      for (const cleanup of cleanups.splice(0).reverse()) cleanup();
    },
  };
}
