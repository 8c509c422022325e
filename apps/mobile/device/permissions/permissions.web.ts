import { ExpoSpeechRecognitionModule as Recognition } from 'expo-speech-recognition';
import type { PermissionName, Permissions, PermissionState } from '../types';
import { notePromptAnswered } from './answered';

interface BrowserPermission {
  name: PermissionDescriptor['name'];
  isSupported: () => boolean;
  /** A browser prompts only when the thing itself is used. */
  prompt: () => Promise<PermissionState>;
}

const promptForPosition = () =>
  new Promise<PermissionState>((resolve) => {
    navigator.geolocation.getCurrentPosition(
      () => resolve('granted'),
      (error) => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'granted'),
      // The time runs from the user's answer, which is all that is wanted here.
      { timeout: 1, maximumAge: Infinity },
    );
  });

async function promptForMedia(constraints: MediaStreamConstraints): Promise<PermissionState> {
  try {
    const stream = await navigator.mediaDevices.getUserMedia(constraints);
    for (const track of stream.getTracks()) track.stop();
    return 'granted';
  } catch (error) {
    return (error as DOMException).name === 'NotAllowedError' ? 'denied' : 'unavailable';
  }
}

const BROWSER: Partial<Record<PermissionName, BrowserPermission>> = {
  location: { name: 'geolocation', isSupported: () => isSecureContext, prompt: promptForPosition },
  camera: {
    name: 'camera',
    isSupported: () => isSecureContext,
    prompt: () => promptForMedia({ video: true }),
  },
  microphone: {
    name: 'microphone',
    isSupported: () => isSecureContext && Recognition.isRecognitionAvailable(),
    prompt: () => promptForMedia({ audio: true }),
  },
  notifications: {
    name: 'notifications',
    isSupported: () => 'Notification' in window,
    prompt: async () =>
      (await Notification.requestPermission()) === 'granted' ? 'granted' : 'denied',
  },
};

/** A browser goes on saying `prompt` after an answer that holds for this visit only. */
const answers: Partial<Record<PermissionName, PermissionState>> = {};

export const permissions: Permissions = {
  async check(name) {
    const permission = BROWSER[name];
    if (!permission?.isSupported()) return 'unavailable';
    const status = await navigator.permissions.query({ name: permission.name }).catch(() => null);
    return status && status.state !== 'prompt' ? status.state : (answers[name] ?? 'undetermined');
  },
  async request(name) {
    const permission = BROWSER[name];
    if (!permission?.isSupported()) return 'unavailable';
    const answer = await permission.prompt();
    answers[name] = answer;
    notePromptAnswered();
    return answer;
  },
  openSettings: null,
};
