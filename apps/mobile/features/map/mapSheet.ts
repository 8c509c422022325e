import { isMoving, SECOND_MS } from '@driver-alert/core';
import { useEffect, type ReactElement } from 'react';
import { createStore, useStore } from 'zustand';
import { useAccount } from '../../runtime';

const AUTO_CLOSE_MS = 15 * SECOND_MS;

const openSheet = createStore<{ sheet: ReactElement | null }>(() => ({ sheet: null }));

/** Raises a `Sheet` over the map, in place of any other. The map and its alerts stay in use. */
export const openMapSheet = (sheet: ReactElement): void => openSheet.setState({ sheet });

export const closeMapSheet = (): void => openSheet.setState({ sheet: null });

export const useMapSheet = (): ReactElement | null => useStore(openSheet, ({ sheet }) => sheet);

/** In a moving car, a sheet that is left open would hide the road. */
export function useClosesOnTheMove(): void {
  const { drive, clock } = useAccount();
  useEffect(() => {
    const closeAtMs = clock.steadyMs() + AUTO_CLOSE_MS;
    return drive.car.subscribe((car) => {
      if (car && isMoving(car) && clock.steadyMs() >= closeAtMs) closeMapSheet();
    });
  }, [drive, clock]);
}
