import { SECOND_MS } from '@driver-alert/core';
import { useEffect } from 'react';
import { shallow } from 'zustand/shallow';
import { useAccount, useDevice, useTown } from '../../runtime';

const RETRY_MS = 30 * SECOND_MS;

/** Keeps the map around the car and along its route on the phone, until the user signs out. */
export function useOfflineMap(): void {
  const { area, clock, serverUrl, onTick, isDisposed } = useAccount();
  const { map, network } = useDevice();
  const { regionId } = useTown();

  useEffect(() => {
    const keep = (cells: number[]) => map.keepOffline({ serverUrl, regionId, cells });
    let kept = new Set<number>();
    let dueAtMs = 0;
    let work = Promise.resolve();

    const stop = onTick(() => {
      if (!network.online.get() || clock.steadyMs() < dueAtMs) return;
      const { car, route } = area.store.getState();
      const wanted = new Set([...car, ...route]);
      if (car.length === 0 || shallow(wanted, kept)) return;
      dueAtMs = Infinity;
      work = keep([...wanted]).then(
        () => {
          kept = wanted;
          dueAtMs = 0;
        },
        () => {
          dueAtMs = clock.steadyMs() + RETRY_MS;
        },
      );
    });

    return () => {
      stop();
      if (isDisposed()) void work.then(() => keep([]));
    };
  }, [area, clock, serverUrl, onTick, isDisposed, map, network, regionId]);
}
