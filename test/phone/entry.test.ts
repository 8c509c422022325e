/** The real entry point and device, started as the system starts them for a fix: with no screen. */
import './support/nativeModules';
import { device } from '@driver-alert/mobile/device/device';
import NetInfo from '@react-native-community/netinfo';
import * as Notifications from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';
import { isTaskDefined } from 'expo-task-manager';

jest.mock('@driver-alert/mobile/App', () => ({}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(async () => undefined),
  scheduleNotificationAsync: jest.fn(async () => undefined),
  getPermissionsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));
jest.mock('expo-secure-store', () => {
  const items = new Map();
  const keychain = { isLocked: false };
  return {
    keychain,
    AFTER_FIRST_UNLOCK: 'after first unlock',
    setItemAsync: async (key, value, options) => items.set(key, { value, ...options }),
    async getItemAsync(key) {
      const { value, keychainAccessible } = items.get(key);
      if (keychain.isLocked && keychainAccessible !== 'after first unlock') throw new Error('Shut');
      return value;
    },
  };
});
jest.useFakeTimers();

test('the entry point defines the location task before anything is rendered', () => {
  expect(isTaskDefined('location')).toBe(false);
  require('@driver-alert/mobile');
  expect(isTaskDefined('location')).toBe(true);
});

test('the token can be read while the phone is locked', async () => {
  await device.secrets.set('token', 'secret');
  SecureStore.keychain.isLocked = true;
  expect(await device.secrets.get('token')).toBe('secret');
});

test('no third party is asked whether the phone is online', () => {
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  const [tell] = NetInfo.addEventListener.mock.lastCall;
  tell({ isConnected: true, isInternetReachable: false });
  expect(device.network.online.get()).toBe(true);
  tell({ isConnected: false });
  expect(device.network.online.get()).toBe(false);
});

test('a tap on a notification that starts the app opens its screen, once', () => {
  device.notifications.show({ id: '1', title: 'Ana', body: 'Hello', path: '/chats/1' });
  const [request] = Notifications.scheduleNotificationAsync.mock.lastCall;
  Notifications.getLastNotificationResponse.mockReturnValue({ notification: { request } });
  Notifications.clearLastNotificationResponse.mockImplementation(() =>
    Notifications.getLastNotificationResponse.mockReturnValue(null),
  );
  const opened = [];
  device.notifications.onTap((path) => opened.push(path));
  device.notifications.onTap((path) => opened.push(path));
  expect(opened).toEqual(['/chats/1']);
});

test.each([
  [true, 'undetermined'],
  [false, 'denied'],
])('notifications that are off, and can be asked for: %s, are %s', async (canAskAgain, state) => {
  const answer = { status: 'denied', granted: false, canAskAgain };
  Notifications.getPermissionsAsync.mockResolvedValue(answer);
  expect(await device.permissions.check('notifications')).toBe(state);
});
