/** What jest-expo leaves to the project: stand-ins for native code, under the app's real adapters. */
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-audio', () => require('./fakeAudio').expoAudio);
jest.mock('expo-speech', () => require('./fakeAudio').expoSpeech);
jest.mock('expo-speech-recognition', () => require('./fakeAudio').expoRecognition);
jest.mock('expo-crypto', () => require('node:crypto'));

jest.mock('expo-sqlite/kv-store', () => {
  const values = new Map();
  return {
    Storage: {
      getItemSync: (key) => values.get(key) ?? null,
      setItemSync: (key, value) => values.set(key, value),
      removeItemSync: (key) => values.delete(key),
      getAllKeysSync: () => [...values.keys()],
    },
  };
});

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `driveralert://${path}`,
  resolveScheme: () => 'driveralert',
  addEventListener: () => ({ remove: () => undefined }),
}));

jest.mock('@driver-alert/mobile/routeFiles', () => {
  const { readdirSync } = require('node:fs');
  const { join } = require('node:path');
  const folder = join(__dirname, '../../../apps/mobile/routes');
  const files = readdirSync(folder, { recursive: true }).filter((file) => /\.tsx?$/.test(file));
  const keys = () => files.map((file) => `./${file.replaceAll('\\', '/')}`);
  return { routeFiles: Object.assign((key) => require(join(folder, key)), { keys }) };
});

// MapLibre's own components run, over native modules that do nothing.
const { NativeModules } = require('react-native');
const idle = new Proxy({}, { get: () => () => ({ remove: () => undefined }) });
for (const name of [
  'Camera',
  'GeoJSONSource',
  'Images',
  'Location',
  'Log',
  'MapView',
  'Network',
  'Offline',
  'StaticMap',
  'TransformRequest',
  'VectorSource',
]) {
  NativeModules[`MLRN${name}Module`] = idle;
}
