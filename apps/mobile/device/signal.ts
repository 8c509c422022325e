import { createStore } from 'zustand/vanilla';
import type { Signal } from './types';

/** A signal, and the function that changes it. Listeners hear only of a value that differs. */
export function createSignal<Value>(initial: Value): [Signal<Value>, (value: Value) => void] {
  const store = createStore<Value>(() => initial);
  return [
    { get: store.getState, subscribe: store.subscribe },
    (value) => store.setState(value, true),
  ];
}
