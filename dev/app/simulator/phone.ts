/** A phone with no screen whose world is under control. It runs in Node and in a browser alike. */
import type {
  DeviceServices,
  KeyValueStorage,
  PermissionName,
  PermissionState,
  Photos,
  Transport,
} from '@driver-alert/mobile/device';
import { secretsIn } from '@driver-alert/mobile/device/storage/webStorage';
import type { Voice } from '@driver-alert/mobile/device/voice/takeTurns';
import { createStore } from 'zustand/vanilla';
import { createMovableClock, type MovableClock } from '../../clock';
import { simulateNetwork } from './network';
import { simulateReceiver } from './receiver';
import { NEW_PHONE, signalOf, type Link, type PhoneState } from './state';
import { createMemoryStorage } from './storage';
import { simulateVoice } from './voice';

interface PhoneParts {
  serverUrl: string;
  transport: Transport;
  locale?: string;
  state?: Partial<PhoneState>;
  clock?: MovableClock;
  /** Hand the same two stores to a second phone, and it is the first one restarted. */
  storage?: KeyValueStorage;
  keychain?: KeyValueStorage;
  /** A line lasts until this resolves. */
  loudspeaker?: Voice['say'];
  photos?: Photos;
}

const done = () => Promise.resolve();
const noSuchPhoto = () => Promise.reject(new Error('This phone has no photos.'));
const NO_PHOTOS: Photos = {
  pick: () => Promise.resolve([]),
  uriOf: noSuchPhoto,
  appendTo: noSuchPhoto,
  discard: done,
  discardAll: done,
};

export function createSimulatedPhone(parts: PhoneParts) {
  const {
    clock = createMovableClock(),
    storage = createMemoryStorage(),
    keychain = createMemoryStorage(),
  } = parts;
  const store = createStore<PhoneState>(() => ({
    ...NEW_PHONE,
    ...parts.state,
    permissions: { ...NEW_PHONE.permissions, ...parts.state?.permissions },
  }));
  const { location, moveTo } = simulateReceiver(store, clock);
  const { speech, recogniser, say } = simulateVoice(store, parts.loudspeaker ?? done);
  const tapListeners = new Set<(path: string) => void>();

  const storePermission = (name: PermissionName, state: PermissionState) =>
    store.setState(({ permissions }) => ({ permissions: { ...permissions, [name]: state } }));
  const check = (name: PermissionName) => Promise.resolve(store.getState().permissions[name]);
  const notificationsBut = (id: string) =>
    store.getState().notifications.filter((shown) => shown.id !== id);

  const device: DeviceServices = {
    clock,
    newId: () => crypto.randomUUID(),
    locale: parts.locale ?? 'en-US',
    defaultServerUrl: parts.serverUrl,
    permissions: {
      check,
      request(name) {
        const { permissions, promptAnswer } = store.getState();
        if (permissions[name] === 'undetermined') storePermission(name, promptAnswer);
        return check(name);
      },
      openSettings: null,
    },
    location,
    speech,
    recogniser,
    network: simulateNetwork(store, parts.transport),
    secrets: secretsIn(keychain),
    storage,
    notifications: {
      show(notification) {
        if (store.getState().permissions.notifications !== 'granted') return;
        store.setState({ notifications: [...notificationsBut(notification.id), notification] });
      },
      dismiss: (id) => store.setState({ notifications: notificationsBut(id) }),
      dismissAll: () => store.setState({ notifications: [] }),
      onTap(listener) {
        tapListeners.add(listener);
        return () => tapListeners.delete(listener);
      },
    },
    foreground: signalOf(store, (state) => state.isForeground),
    keepAwake() {
      store.setState(({ wakeLocks }) => ({ wakeLocks: wakeLocks + 1 }));
      return () => store.setState(({ wakeLocks }) => ({ wakeLocks: wakeLocks - 1 }));
    },
    haptic: () => undefined,
    photos: parts.photos ?? NO_PHOTOS,
  };

  return {
    device,
    store,
    clock,
    storage,
    keychain,
    moveTo,
    say,
    setLink: (link: Link) => store.setState({ link }),
    setForeground: (isForeground: boolean) => store.setState({ isForeground }),

    /** As a user does it: by leaving for the system's settings, and coming back. */
    setPermission: (name: PermissionName, state: PermissionState) => {
      const { isForeground } = store.getState();
      store.setState({ isForeground: false });
      storePermission(name, state);
      store.setState({ isForeground });
    },

    tapNotification: (id: string) => {
      const tapped = store.getState().notifications.find((shown) => shown.id === id);
      if (!tapped) return;
      store.setState({ notifications: notificationsBut(id), isForeground: true });
      for (const listener of tapListeners) listener(tapped.path);
    },
  };
}

export type SimulatedPhone = ReturnType<typeof createSimulatedPhone>;
