import { DANGER_KINDS, describeSide, formatDistance } from '@driver-alert/core';
import type { Unsubscribe } from '../../device';
import type { Connected } from '../account';
import { track, type Engine } from './engine';

/** For as long as a trip lasts and no longer, the screen stays on and fixes come in a pocket too. */
export function stayAwakeOnTrips({ device, onDispose }: Connected, engine: Engine): void {
  let letSleep: Unsubscribe | undefined;
  function hold(isOn: boolean) {
    device.location.setBackgroundNeed('drive', isOn);
    letSleep?.();
    letSleep = isOn ? device.keepAwake() : undefined;
  }
  onDispose(() => hold(false));
  onDispose(track(engine.store, ({ trip }) => trip !== null, hold));
}

/** An alert is felt as well as heard. Out of sight, a notification stands in for its banner. */
export function signalAlerts({ device, profile }: Connected, engine: Engine): void {
  const notifiedIds = new Set<string>();

  engine.onEffect((effect) => {
    if (effect.kind !== 'hazardAlert' && effect.kind !== 'warningAlert') return;
    if (device.foreground.get()) {
      device.haptic('warning');
      return;
    }
    const distance = formatDistance(effect.distanceM, profile.getState().user.units, device.locale);
    notifiedIds.add(effect.id);
    device.notifications.show({
      id: effect.id,
      title: DANGER_KINDS[effect.type].label,
      body: `${distance} ${describeSide(effect)}`,
      path: '/',
    });
  });

  engine.store.subscribe(({ alerts }) => {
    for (const id of notifiedIds) {
      if (alerts.some((alert) => alert.id === id && alert.passedAtMs === null)) continue;
      notifiedIds.delete(id);
      device.notifications.dismiss(id);
    }
  });
}
