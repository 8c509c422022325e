import { LIMITS } from '@driver-alert/contract';
import { bboxAround, cellsIn, type BBox, type LatLng } from '@driver-alert/core';
import { createStore } from 'zustand';
import { shallow } from 'zustand/shallow';
import type { Events } from '../events';
import type { Scope } from '../scope';

/** Beyond the alert distance: half a minute of motorway, in which a new cell has time to load. */
const CAR_MARGIN_M = 1200;

/** A map that is zoomed out further shows the things this near its centre. */
const MAX_VIEW_RADIUS_M = 30_000;

/** Why cells are wanted: around the car, ahead on its route, on screen, or along offered routes. */
export type Interest = 'car' | 'route' | 'view' | 'preview';

export type Area = ReturnType<typeof createArea>;

/** The map cells that matter now. The server learns these, and no position. */
export function createArea(scope: Scope, events: Events) {
  // In the order in which they get the socket's limited cells.
  const store = createStore<Record<Interest, number[]>>(() => ({
    car: [],
    route: [],
    view: [],
    preview: [],
  }));

  /** Replaces the cells of one interest. Give them nearest first, and `[]` when it ends. */
  function want(interest: Interest, cells: number[]) {
    if (shallow(cells, store.getState()[interest])) return;
    const wanted = { ...store.getState(), [interest]: cells };
    events.watch([...new Set(Object.values(wanted).flat())].slice(0, LIMITS.watchedCells));
    store.setState(wanted);
  }

  scope.onDispose(
    scope.device.location.watch((fix) => {
      const reachM = scope.profile.getState().user.alertPrefs.distanceM + CAR_MARGIN_M;
      want('car', cellsIn(bboxAround(fix, reachM)));
    }),
  );

  // Behind a locked screen, only the drive needs data.
  const { foreground } = scope.device;
  let inView: number[] = [];
  const wantInView = () => want('view', foreground.get() ? inView : []);

  function view({ centre, bounds }: { centre: LatLng; bounds: BBox }) {
    const most = bboxAround(centre, MAX_VIEW_RADIUS_M);
    const box = {
      west: Math.max(bounds.west, most.west),
      south: Math.max(bounds.south, most.south),
      east: Math.min(bounds.east, most.east),
      north: Math.min(bounds.north, most.north),
    };
    inView = cellsIn(box);
    wantInView();
  }
  scope.onDispose(foreground.subscribe(wantInView));

  return { store, want, view };
}
