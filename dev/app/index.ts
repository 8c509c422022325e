/** The real app on a simulated phone. Each tab has its own storage, and so is a phone of its own. */
import '@expo/metro-runtime';
import { App } from '@driver-alert/mobile/App';
import type { Device } from '@driver-alert/mobile/device';
import { transport } from '@driver-alert/mobile/device/network/transport';
import { photos } from '@driver-alert/mobile/device/photos/photos';
import { webStorage } from '@driver-alert/mobile/device/storage/webStorage';
import { say } from '@driver-alert/mobile/device/voice/say';
import { startRuntime } from '@driver-alert/mobile/runtime/runtime';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { maps, observedMapKit } from './observedMap';
import { SimulatedCamera } from './SimulatedCamera';
import type { SavedWorld } from './simulation';
import { createCar } from './simulator/car';
import { createSimulatedPhone } from './simulator/phone';

const saved = JSON.parse(sessionStorage.getItem('world') ?? '{}') as SavedWorld;

const phone = createSimulatedPhone({
  serverUrl: location.origin,
  transport,
  locale: navigator.language,
  state: saved.phone,
  storage: webStorage(sessionStorage, 'app:'),
  keychain: webStorage(sessionStorage, 'secret:'),
  loudspeaker: say,
  photos,
});
phone.clock.setOffsetMs(saved.clockOffsetMs ?? 0);

const readRoute = () =>
  runtime.session.store.getState().account?.drive.trip.getState().plan?.route.polyline ?? null;
const car = createCar(phone, readRoute, saved.car);

const device: Device = { ...phone.device, CameraView: SimulatedCamera, map: observedMapKit };
const runtime = startRuntime(device);
window.simulation = { phone, car, runtime, maps };

addEventListener('pagehide', () => {
  const { backgroundNeeds, isListening, wakeLocks, ...lasting } = phone.store.getState();
  const world: SavedWorld = {
    phone: lasting,
    car: car.store.getState(),
    clockOffsetMs: phone.clock.offsetMs(),
  };
  sessionStorage.setItem('world', JSON.stringify(world));
});

registerRootComponent(() => createElement(App, { device }));
