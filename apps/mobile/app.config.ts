import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

/** A store takes each id once, so a town that publishes the app sets its own. */
const APP_ID = process.env.APP_ID ?? 'org.driveralert.app';

const BLUE = '#0A5BD8';
const NOTIFICATION_ICON = './assets/notification.png';

const WHY = {
  location: 'Your position places your reports, and finds the hazards and routes ahead of you.',
  backgroundLocation:
    'Alerts and guidance go on with the screen locked during a drive, as does live location while your business shares it.',
  camera: 'The camera takes photos of what you sell, or of your business.',
  photos: 'You choose photos of what you sell, or of your business.',
  microphone: 'The assistant listens after you tap the microphone.',
  recognition: 'What you say to the assistant is turned into text, on this phone where it can be.',
};

const config: ExpoConfig = {
  name: 'Driver Alert',
  slug: 'driver-alert',
  version: '1.0.0',
  scheme: 'driveralert',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APP_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_ID,
    // The phone's storage holds home, work and the current trip.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: BLUE,
    },
    // Expo's template and libraries ask for these. The system's photo picker needs none.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { favicon: './assets/favicon.png', themeColor: BLUE },
  plugins: [
    ['expo-router', { root: './routes' }],
    '@maplibre/maplibre-react-native',
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 240, backgroundColor: BLUE }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: WHY.location,
        locationAlwaysAndWhenInUsePermission: WHY.backgroundLocation,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        androidForegroundServiceIcon: NOTIFICATION_ICON,
      },
    ],
    [
      'expo-speech-recognition',
      { microphonePermission: WHY.microphone, speechRecognitionPermission: WHY.recognition },
    ],
    ['expo-camera', { cameraPermission: WHY.camera, barcodeScannerEnabled: false }],
    ['expo-image-picker', { photosPermission: WHY.photos }],
    ['expo-notifications', { icon: NOTIFICATION_ICON, color: BLUE }],
  ],
};

/**
 * Expo's plugins add background fetch and push, which the app does not use. expo-audio's would add
 * `audio` together with a media service on Android, so it is left out and the mode is set here.
 */
const withOnlyNeededCapabilities: ConfigPlugin = (base) =>
  withEntitlementsPlist(
    withInfoPlist(base, (mod) => {
      mod.modResults.UIBackgroundModes = ['audio', 'location'];
      return mod;
    }),
    (mod) => {
      delete mod.modResults['aps-environment'];
      return mod;
    },
  );

// Of the changes to one file, the first that is registered runs last.
export default withOnlyNeededCapabilities(config);
