import {
  createDriveState,
  step,
  type DriveEffect,
  type DriveInput,
  type DrivePrefs,
  type DriveState,
} from '@driver-alert/core';
import { createStore, type StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';

export type Engine = ReturnType<typeof createEngine>;

/** Holds the drive's state outside React, so that it runs the same with no screen. */
export function createEngine(prefs: DrivePrefs, nowMs: () => number) {
  const store = createStore(() => createDriveState(prefs));
  const listeners: ((effect: DriveEffect) => void)[] = [];
  const inbox: DriveInput[] = [];
  let isStepping = false;

  /** An input that comes while another is carried out waits, so effects keep their order. */
  function send(input: DriveInput): void {
    inbox.push(input);
    if (isStepping) return;
    isStepping = true;
    try {
      for (let next = inbox.shift(); next; next = inbox.shift()) {
        const { state, effects } = step(store.getState(), { ...next, nowMs: nowMs() });
        store.setState(state, true);
        for (const effect of effects) for (const listener of listeners) listener(effect);
      }
    } finally {
      isStepping = false;
    }
  }

  /** A store of one part of the state, which tells its readers only when that part changes. */
  function slice<Slice>(select: (state: DriveState) => Slice): StoreApi<Slice> {
    const part = createStore<Slice>(() => select(store.getState()));
    store.subscribe((state) => {
      const next = select(state);
      if (!shallow(part.getState(), next)) part.setState(next, true);
    });
    return part;
  }

  const onEffect = (listener: (effect: DriveEffect) => void) => void listeners.push(listener);

  return { store, send, slice, onEffect };
}

/** Calls back with a part of a store now, and whenever that part changes. */
export function track<State, Part>(
  store: StoreApi<State>,
  select: (state: State) => Part,
  listener: (part: Part) => void,
): () => void {
  listener(select(store.getState()));
  return store.subscribe((state, before) => {
    if (select(state) !== select(before)) listener(select(state));
  });
}
