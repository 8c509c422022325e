import type { PermissionResponse } from 'expo';
import { Camera } from 'expo-camera';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { ExpoSpeechRecognitionModule as Recognition } from 'expo-speech-recognition';
import { Linking } from 'react-native';
import { bestEffort } from '../bestEffort';
import type { PermissionName, Permissions } from '../types';
import { notePromptAnswered } from './answered';

type Ask = () => Promise<PermissionResponse>;

const SYSTEM: Record<PermissionName, { check: Ask; request: Ask }> = {
  location: {
    check: Location.getForegroundPermissionsAsync,
    request: Location.requestForegroundPermissionsAsync,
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

export const permissions: Permissions = {
  async check(name) {
    if (isMissing(name)) return 'unavailable';
    const { status, granted, canAskAgain } = await SYSTEM[name].check();
    // Android 13 and later call notifications denied before anyone has asked.
    return name === 'notifications' && !granted && canAskAgain ? 'undetermined' : status;
  },
  async request(name) {
    if (isMissing(name)) return 'unavailable';
    const { status } = await SYSTEM[name].request();
    notePromptAnswered();
    return status;
  },
  openSettings: () => void bestEffort(Linking.openSettings()),
};
