import type { ReactElement } from 'react';
import { createStore, useStore } from 'zustand';

const openSheet = createStore<{ sheet: ReactElement | null }>(() => ({ sheet: null }));

/** Raises a `Sheet` over the map, in place of any other. The map and its alerts stay in use. */
export const openMapSheet = (sheet: ReactElement): void => openSheet.setState({ sheet });

export const closeMapSheet = (): void => openSheet.setState({ sheet: null });

export const useMapSheet = (): ReactElement | null => useStore(openSheet, ({ sheet }) => sheet);
