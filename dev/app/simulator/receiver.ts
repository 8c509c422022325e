import type { Fix, LatLng } from '@driver-alert/core';
import type { Clock, LocationSource } from '@driver-alert/mobile/device';
import { signalOf, type PhoneState, type PhoneStore, type Position } from './state';

const AT_REST = { speedMps: 0, headingDeg: null, accuracyM: 5 };

/** As on a phone: behind a locked screen only an app that has asked, and may, gets fixes. */
const isDelivering = ({ permissions, isForeground, backgroundNeeds }: PhoneState) =>
  permissions.location === 'granted' &&
  (isForeground ||
    (permissions.backgroundLocation === 'granted' && Object.values(backgroundNeeds).some(Boolean)));

export function simulateReceiver(store: PhoneStore, clock: Clock) {
  const listeners = new Set<(fix: Fix) => void>();
  const delivering = signalOf(store, isDelivering);

  function deliver(listener: (fix: Fix) => void): void {
    const { position } = store.getState();
    if (position && delivering.get() && listeners.has(listener)) {
      listener({ ...position, timeMs: clock.now() });
    }
  }
  delivering.subscribe(() => listeners.forEach(deliver));

  const location: LocationSource = {
    watch(listener) {
      listeners.add(listener);
      queueMicrotask(() => deliver(listener));
      return () => listeners.delete(listener);
    },
    setBackgroundNeed: (need, isOn) =>
      store.setState((state) => ({ backgroundNeeds: { ...state.backgroundNeeds, [need]: isOn } })),
  };

  /** Gives one fix, now. Null loses the signal. */
  function moveTo(position: (LatLng & Partial<Position>) | null): void {
    store.setState({ position: position && { ...AT_REST, ...position } });
    listeners.forEach(deliver);
  }

  return { location, moveTo };
}
