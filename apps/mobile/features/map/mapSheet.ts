import { isMoving, SECOND_MS } from '@driver-alert/core';
import { useEffect, type ReactElement } from 'react';
import { createStore, useStore } from 'zustand';
import { useAccount } from '../../runtime';

/** In a moving car, a sheet that is left open would hide the road, the limit and End. */
const AUTO_CLOSE_MS = 15 * SECOND_MS;

interface OpenSheet {
  sheet: ReactElement | null;
  /** It has an end of its own, and is not cut short in a moving car. */
  closesItself: boolean;
}

const openSheet = createStore<OpenSheet>(() => ({ sheet: null, closesItself: false }));

/** Raises a `Sheet` over the map, in place of any other. The map and its alerts stay in use. */
export const openMapSheet = (sheet: ReactElement, { closesItself = false } = {}): void =>
  openSheet.setState({ sheet, closesItself });

export const closeMapSheet = (): void => openSheet.setState({ sheet: null });

export const useMapSheet = (): ReactElement | null => useStore(openSheet, ({ sheet }) => sheet);

/** For a sheet whose subject can end while it is open. */
export function useClosesWhen(hasEnded: boolean): void {
  useEffect(() => {
    if (hasEnded) closeMapSheet();
  }, [hasEnded]);
}

export function useSheetsCloseOnTheMove(): void {
  const { drive, clock } = useAccount();
  const sheet = useStore(openSheet, (open) => !open.closesItself && open.sheet);
  useEffect(() => {
    if (!sheet) return;
    const closeAtMs = clock.steadyMs() + AUTO_CLOSE_MS;
    return drive.car.subscribe((car) => {
      if (car && isMoving(car) && clock.steadyMs() >= closeAtMs) closeMapSheet();
    });
  }, [drive, clock, sheet]);
}
