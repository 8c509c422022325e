import type { Fix } from '@driver-alert/core';
import type {
  BackgroundNeed,
  PermissionName,
  PermissionState,
  Signal,
  SystemNotification,
} from '@driver-alert/mobile/device';
import type { StoreApi } from 'zustand/vanilla';

export type Position = Omit<Fix, 'timeMs'>;

/** `stalled`: the phone has a link, and nothing comes back over it. */
export type Link = 'online' | 'stalled' | 'offline';

/** The world as one simulated phone finds it, and all that the app has made the phone do. */
export interface PhoneState {
  link: Link;
  isForeground: boolean;
  permissions: Record<PermissionName, PermissionState>;
  /** What the user will answer to the system's next permission prompt. */
  promptAnswer: 'granted' | 'denied';
  /** Null where the receiver has no fix. */
  position: Position | null;
  backgroundNeeds: Record<BackgroundNeed, boolean>;
  spoken: string[];
  /** Whether lines go on to the loudspeaker. */
  isAloud: boolean;
  isListening: boolean;
  notifications: SystemNotification[];
  wakeLocks: number;
}

export type PhoneStore = StoreApi<PhoneState>;

export const NEW_PHONE: PhoneState = {
  link: 'online',
  isForeground: true,
  permissions: {
    location: 'granted',
    backgroundLocation: 'granted',
    camera: 'granted',
    microphone: 'granted',
    notifications: 'granted',
  },
  promptAnswer: 'granted',
  position: null,
  backgroundNeeds: { drive: false, tracking: false },
  spoken: [],
  isAloud: true,
  isListening: false,
  notifications: [],
  wakeLocks: 0,
};

export function signalOf<Value>(
  store: PhoneStore,
  select: (state: PhoneState) => Value,
): Signal<Value> {
  return {
    get: () => select(store.getState()),
    subscribe: (listener) =>
      store.subscribe((state, before) => {
        if (select(state) !== select(before)) listener(select(state));
      }),
  };
}
