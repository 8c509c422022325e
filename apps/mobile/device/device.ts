import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { haptic } from './haptic';
import { location } from './location/location';
import { mapKit } from './map';
import { defaultServerUrl } from './network/defaultServerUrl';
import { online } from './network/online';
import { transport } from './network/transport';
import { notifications } from './notifications/notifications';
import { permissions } from './permissions/permissions';
import { CameraView } from './photos/CameraView';
import { photos } from './photos/photos';
import { foreground, keepAwake } from './screen';
import { secrets, storage } from './storage/stores';
import type { Clock, Device } from './types';
import { hear } from './voice/hear';
import { say } from './voice/say';
import { takeTurns } from './voice/takeTurns';

const clock: Clock = {
  now: () => Date.now(),
  every(intervalMs, listener) {
    const timer = setInterval(listener, intervalMs);
    return () => clearInterval(timer);
  },
};

/** The real adapters: a phone's, or a browser's where a file has a `.web` twin. */
export const device: Device = {
  clock,
  newId: randomUUID,
  locale: getLocales()[0].languageTag,
  defaultServerUrl,
  permissions,
  location,
  ...takeTurns({ say, hear }),
  network: { online, ...transport },
  secrets,
  storage,
  notifications,
  foreground,
  keepAwake,
  haptic,
  photos,
  CameraView,
  map: mapKit,
};
