/** All that the app asks of the phone. An entry point builds one `Device` and hands it in. */
import type { Fix } from '@driver-alert/core';
import type { ComponentType, Ref } from 'react';
import type { MapKit } from './map/types';

export type Unsubscribe = () => void;

/** A value that changes by itself, in the shape that `useSyncExternalStore` reads. */
export interface Signal<Value> {
  get: () => Value;
  subscribe: (listener: (value: Value) => void) => Unsubscribe;
}

export interface Clock {
  now: () => number;
  /**
   * Calls back whenever `intervalMs` has passed on this clock. Timers sleep in the background,
   * where fixes are the only heartbeat.
   */
  every: (intervalMs: number, listener: () => void) => Unsubscribe;
}

export type PermissionName =
  'location' | 'backgroundLocation' | 'camera' | 'microphone' | 'notifications';

/** `unavailable`: this device has no such thing, as a browser has no background location. */
export type PermissionState = 'undetermined' | 'granted' | 'denied' | 'unavailable';

export interface Permissions {
  /** Never prompts. The answer can change while the app is in the background. */
  check: (name: PermissionName) => Promise<PermissionState>;
  /** Shows the system's prompt, where the system still allows one. */
  request: (name: PermissionName) => Promise<PermissionState>;
  /** Opens the page on which a refusal can be taken back. Null in a browser. */
  openSettings: (() => void) | null;
}

/** Why fixes have to go on with the screen locked. */
export type BackgroundNeed = 'drive' | 'tracking';

export interface LocationSource {
  /**
   * Hears a fix about once a second, moving or not, in the foreground and the background alike.
   * It may be called before permission is given, and never prompts: fixes start once it is.
   */
  watch: (listener: (fix: Fix) => void) => Unsubscribe;
  /**
   * Background updates run while any need is on, and only where `backgroundLocation` is granted.
   * They outlive the process, so say again at each start whether a need is on or off.
   */
  setBackgroundNeed: (need: BackgroundNeed, isOn: boolean) => void;
}

export interface Speech {
  /**
   * Says one English line after a chime, with other audio ducked. Resolves once it is over,
   * stopped or failed, and never rejects. It cuts off any line or listening that is under way.
   */
  speak: (text: string) => Promise<void>;
  stop: () => void;
}

export type Heard =
  | { kind: 'words'; text: string }
  /** `interrupted`: by `cancel`, or because a line had to be spoken. */
  | { kind: 'silence' | 'interrupted' | 'failed' };

export interface Recogniser {
  /** Listens for one utterance, and never rejects. It needs the `microphone` permission. */
  listen: (onPartial: (text: string) => void) => Promise<Heard>;
  cancel: () => void;
}

export interface SocketListeners {
  onOpen: () => void;
  onMessage: (text: string) => void;
  /** Called once, also where the socket never opened. */
  onClose: (code: number) => void;
}

export interface Socket {
  send: (text: string) => void;
  close: () => void;
}

export interface Network {
  /** Whether there is a link at all. The server may still be out of reach. */
  online: Signal<boolean>;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  /** As `fetch`, for a body that is a form, with the share sent so far from 0 to 1. */
  upload: (
    url: string,
    init: RequestInit,
    onProgress: (share: number) => void,
  ) => Promise<Response>;
  openSocket: (url: string, listeners: SocketListeners) => Socket;
}

export type Transport = Omit<Network, 'online'>;

/** The keychain. It can be read while the phone is locked. Keys are letters, digits and `._-`. */
export interface Secrets {
  get: (key: string) => Promise<string | null>;
  set: (key: string, value: string) => Promise<void>;
  remove: (key: string) => Promise<void>;
}

/** Durable by the time that a call returns. `set` throws where there is no room. */
export interface KeyValueStorage {
  get: (key: string) => string | null;
  set: (key: string, value: string) => void;
  remove: (key: string) => void;
  keys: () => string[];
}

export interface SystemNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
  /** The screen that a tap opens, such as `/chats/…`. */
  path: string;
}

export interface Notifications {
  /** Does nothing without the permission. */
  show: (notification: SystemNotification) => void;
  dismiss: (id: string) => void;
  dismissAll: () => void;
  /** Also tells, once, of the tap that started the app. */
  onTap: (listener: (path: string) => void) => Unsubscribe;
}

export type HapticKind = 'tap' | 'success' | 'warning';

/**
 * A photo is shrunk to a JPEG and kept on the device under an id, across restarts, until it is
 * discarded. A draft stores the id.
 */
export interface Photos {
  /**
   * Opens the system's picker, which needs no permission. Empty if the user backs out. A file that
   * can't be kept is left out, and `onFailure` hears why.
   */
  pick: (limit: number, onFailure: (cause: unknown) => void) => Promise<string[]>;
  /** An address that an image view can show. It is good for this run of the app only. */
  uriOf: (id: string) => Promise<string>;
  /** Adds the photo to a form that goes to `network.upload`. */
  appendTo: (form: FormData, field: string, id: string) => Promise<void>;
  discard: (id: string) => Promise<void>;
  discardAll: () => Promise<void>;
}

export interface CameraHandle {
  /** Takes a photo, and resolves to its id among `Device.photos`. */
  capture: () => Promise<string>;
}

/** A viewfinder with no controls, which fills its parent. It needs the `camera` permission. */
export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  onReady: () => void;
  onError: () => void;
}

/** The part of a device that works with no screen. */
export interface DeviceServices {
  clock: Clock;
  /** A random UUID. */
  newId: () => string;
  /** A BCP 47 tag, for numbers, prices and times. */
  locale: string;
  /** With no trailing slash. Null in a phone build that names no server. */
  defaultServerUrl: string | null;
  permissions: Permissions;
  location: LocationSource;
  speech: Speech;
  recogniser: Recogniser;
  network: Network;
  secrets: Secrets;
  storage: KeyValueStorage;
  notifications: Notifications;
  /** Whether the app is on the screen. */
  foreground: Signal<boolean>;
  /** Holds the screen on until the returned function is called. */
  keepAwake: () => Unsubscribe;
  haptic: (kind: HapticKind) => void;
  photos: Photos;
}

export interface Device extends DeviceServices {
  CameraView: ComponentType<CameraViewProps>;
  map: MapKit;
}
