/** The real entry point and device, started as the system starts them for a fix: with no screen. */
import './support/nativeModules';
import { device } from '@driver-alert/mobile/device/device';
import NetInfo from '@react-native-community/netinfo';
import { render } from '@testing-library/react-native';
import { registerRootComponent, reloadAppAsync } from 'expo';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';
import { isTaskDefined } from 'expo-task-manager';
import { createElement } from 'react';
import { Platform } from 'react-native';

jest.mock('@driver-alert/mobile/App', () => ({ App: () => null }));
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  registerRootComponent: jest.fn(),
  reloadAppAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));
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

test('a second window on Android reloads the app, since the first took the voice with it', () => {
  require('@driver-alert/mobile');
  const root = createElement(registerRootComponent.mock.lastCall[0]);
  render(root).unmount();
  expect(reloadAppAsync).not.toHaveBeenCalled();
  render(root).unmount();
  expect(reloadAppAsync).toHaveBeenCalledTimes(Platform.select({ android: 1, ios: 0 }));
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

test.each([
  [{ ios: { accuracy: 'full' } }, 'granted'],
  [{ android: { accuracy: 'fine' } }, 'granted'],
  [{ ios: { accuracy: 'reduced' } }, 'denied'],
  [{ android: { accuracy: 'coarse' } }, 'denied'],
])('location that is allowed as %j counts as %s', async (details, state) => {
  const answer = { status: 'granted', granted: true, canAskAgain: true, ...details };
  Location.getForegroundPermissionsAsync.mockResolvedValue(answer);
  expect(await device.permissions.check('location')).toBe(state);
});

test('a lapsed "Only this time" is asked for again, and a refusal just made is not', async () => {
  const answer = { status: 'denied', granted: false, canAskAgain: true };
  Location.getForegroundPermissionsAsync.mockResolvedValue(answer);
  Location.requestForegroundPermissionsAsync.mockResolvedValue(answer);
  expect(await device.permissions.check('location')).toBe('undetermined');
  await device.permissions.request('location');
  expect(await device.permissions.check('location')).toBe('denied');
});
