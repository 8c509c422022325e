/** How screens read the runtime. Any other store is read with zustand's `useStore` and a selector. */
import type { ApiReply, ApiRequest, EndpointName, Town, User } from '@driver-alert/contract';
import { formatDistance, SECOND_MS, type LatLng } from '@driver-alert/core';
import { useMutation, useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { createContext, use, useEffect, useState, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import type { Device } from '../device';
import type { Account } from './account';
import type { WriteName } from './outbox/writes';
import { endpointQuery } from './queries';
import { startRuntime, type Runtime } from './runtime';
import type { Settings } from './settings';

export const DeviceContext = createContext<Device | null>(null);
export const AccountContext = createContext<Account | null>(null);

export function useDevice(): Device {
  const device = use(DeviceContext);
  if (!device) throw new Error('This component has to be inside <App>.');
  return device;
}

export const useRuntime = (): Runtime => startRuntime(useDevice());

/** Every screen but Sign-in is rendered only while there is an account. */
export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('This component needs a signed-in user.');
  return account;
}

export const useUser = (): User => useStore(useAccount().profile, ({ user }) => user);
export const useTown = (): Town => useStore(useAccount().profile, ({ town }) => town);

/** Where the user is, to 100 m. It is known even with location refused. */
export const useHere = (): LatLng => useStore(useAccount().whereabouts, ({ here }) => here);

export function useSetting<Name extends keyof Settings>(name: Name) {
  const { settings } = useRuntime();
  const value = useStore(settings, (all) => all[name]);
  return [value, (next: Settings[Name]) => settings.setState({ [name]: next })] as const;
}

export function useIsOnline(): boolean {
  const { online } = useDevice().network;
  return useSyncExternalStore(online.subscribe, online.get);
}

/** The server's time, renewed at an interval. */
export function useNowMs(intervalMs = 15 * SECOND_MS): number {
  const { clock, device } = useAccount();
  const [nowMs, setNowMs] = useState(clock.nowMs);
  useEffect(
    () => device.clock.every(intervalMs, () => setNowMs(clock.nowMs())),
    [clock, device, intervalMs],
  );
  return nowMs;
}

/** Writes a distance in the user's units and locale. */
export function useFormatDistance(): (distanceM: number) => string {
  const { profile, device } = useAccount();
  const units = useStore(profile, ({ user }) => user.units);
  return (distanceM) => formatDistance(distanceM, units, device.locale);
}

export function useEndpoint<Name extends EndpointName>(
  name: Name,
  request: ApiRequest<Name>,
  options?: Omit<UseQueryOptions<ApiReply<Name>>, 'queryKey' | 'queryFn'>,
) {
  return useQuery({ ...endpointQuery(useAccount().api, name, request), ...options });
}

/** A mutation through the outbox. Its result is the reply, or null where the write had to wait. */
export function useWrite<Name extends WriteName>(name: Name) {
  const { outbox } = useAccount();
  return useMutation({ mutationFn: (request: ApiRequest<Name>) => outbox.submit(name, request) });
}
