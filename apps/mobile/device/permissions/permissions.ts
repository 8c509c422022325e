import type { PermissionResponse } from 'expo';
import { Camera } from 'expo-camera';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { ExpoSpeechRecognitionModule as Recognition } from 'expo-speech-recognition';
import { Linking } from 'react-native';
import { bestEffort } from '../bestEffort';
import type { PermissionName, Permissions } from '../types';
import { notePromptAnswered } from './answered';
import { ifPrecise } from './ifPrecise';

type Ask = () => Promise<PermissionResponse>;

const SYSTEM: Record<PermissionName, { check: Ask; request: Ask }> = {
  location: {
    check: () => Location.getForegroundPermissionsAsync().then(ifPrecise),
    request: () => Location.requestForegroundPermissionsAsync().then(ifPrecise),
  },
  backgroundLocation: {
    check: Location.getBackgroundPermissionsAsync,
    request: Location.requestBackgroundPermissionsAsync,
  },
  camera: {
    check: Camera.getCameraPermissionsAsync,
    request: Camera.requestCameraPermissionsAsync,
  },
  microphone: {
    check: () => Recognition.getPermissionsAsync(),
    request: () => Recognition.requestPermissionsAsync(),
  },
  notifications: {
    check: Notifications.getPermissionsAsync,
    request: Notifications.requestPermissionsAsync,
  },
};

/** An Android phone may have no speech service, and then the microphone is of no use. */
const isMissing = (name: PermissionName) =>
  name === 'microphone' && !Recognition.isRecognitionAvailable();

/** Since the app started. */
const refused = new Set<PermissionName>();

export const permissions: Permissions = {
  async check(name) {
    if (isMissing(name)) return 'unavailable';
    const { status, granted, canAskAgain } = await SYSTEM[name].check();
    // Android also says denied once an "Only this time" has lapsed, and of notifications at first.
    return !granted && canAskAgain && !refused.has(name) ? 'undetermined' : status;
  },
  async request(name) {
    if (isMissing(name)) return 'unavailable';
    const { status, granted } = await SYSTEM[name].request();
    if (!granted) refused.add(name);
    notePromptAnswered();
    return status;
  },
  openSettings: () => void bestEffort(Linking.openSettings()),
};
