import { DANGER_KINDS, formatDistance } from '@driver-alert/core';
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
  engine.onEffect((effect) => {
    if (effect.kind !== 'hazardAlert' && effect.kind !== 'warningAlert') return;
    if (device.foreground.get()) {
      device.haptic('warning');
      return;
    }
    const distance = formatDistance(effect.distanceM, profile.getState().user.units, device.locale);
    const title = DANGER_KINDS[effect.type].label;
    device.notifications.show({ id: 'alert', title, body: `${distance} ahead`, path: '/' });
  });
}
