/** Renders each screen with the platform's own components, against a real server. */
import './support/nativeModules';
import { bboxAround, movePoint } from '@driver-alert/core';
import { App } from '@driver-alert/mobile/App';
import { mapKit } from '@driver-alert/mobile/device/map';
import { transport } from '@driver-alert/mobile/device/network/transport';
import { CameraView } from '@driver-alert/mobile/device/photos/CameraView';
import { routeFiles } from '@driver-alert/mobile/routeFiles';
import { startRuntime } from '@driver-alert/mobile/runtime/runtime';
import {
  act,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native/pure';
import { router } from 'expo-router';
import { AccessibilityInfo, DeviceEventEmitter, Modal, Platform, Text, View } from 'react-native';
import { toast } from 'sonner-native';
import { createSimulatedPhone } from '../../dev/app/simulator/phone';

const { url, start, ids, mailed } = JSON.parse(process.env.PHONE_TEST_TOWN)[Platform.OS];

/** Each file in the routes folder that has no test of its own, so that a new screen is covered by itself. */
const SCREENS = routeFiles
  .keys()
  .map((file) => file.replace(/^\.|(index)?\.tsx?$/g, ''))
  .filter((path) => !/^\/([_+].*|sign-in|listen)?$/.test(path));

/** What shows that a screen has got its data from the server. */
const LOADED = {
  '/chats/': 'It is.',
  '/chats/[id]': 'Still available?',
  '/inbox': 'It is.',
  '/market/': 'Oak desk',
  '/market/[id]': 'Oak desk',
  '/my-business/': 'Taco Wheels',
  '/my-items': 'Bicycle',
  '/my-reports': 'Pothole',
  '/review': 'Oak desk',
};

globalThis.WebSocket = require('ws');
configure({ asyncUtilTimeout: 20_000 });

const phone = createSimulatedPhone({
  serverUrl: url,
  transport: { ...transport, fetch: globalThis.nodeFetch },
});
const device = { ...phone.device, CameraView, map: { ...mapKit, keepOffline: async () => {} } };
const { session, queries, ready } = startRuntime(device);
const complaints = jest.spyOn(console, 'error');

const press = (name) =>
  waitFor(() => fireEvent.press(screen.getByRole('button', { name, disabled: false })));

/** By Back on Android, and by its button on iOS. */
async function closeSheet(name) {
  await screen.findByRole('button', { name });
  act(() => undefined);
  if (Platform.OS === 'android') DeviceEventEmitter.emit('hardwareBackPress');
  else await press(name);
  await waitFor(() => expect(screen.queryByRole('button', { name })).toBeNull());
}

beforeAll(async () => {
  phone.moveTo(start);
  await ready;
  render(<App device={device} />);
  // Replies and fixes come when they will, as on a phone, and not inside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(() => {
  expect(complaints.mock.calls.splice(0)).toEqual([]);
});

afterAll(async () => {
  screen.unmount();
  // A toast's timer outlives the tree, and would keep Jest from exiting.
  toast.dismiss();
  await session.signOut();
});

test("a form's error reaches the screen reader as it appears", async () => {
  await press('Send me a code');
  const { props } = await screen.findByRole('alert');
  const announced = () =>
    AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([text]) => text);
  expect(props['aria-live']).toBe('polite');
  await waitFor(() => expect(announced()).toEqual(Platform.OS === 'ios' ? [props.children] : []));
});

test('/sign-in renders, and leads to the map', async () => {
  await screen.findByLabelText(/e-mail/i);
  await session.signIn(mailed);
  await screen.findByRole('button', { name: 'Report' });

  // The native map, and all that is on it, mounts once it has a size.
  const nativeEvent = { layout: { x: 0, y: 0, width: 390, height: 800 } };
  const map = screen.UNSAFE_getByType(mapKit.View);
  map.find(({ props }) => props.onLayout).props.onLayout({ nativeEvent });
  map.props.onViewport({ ...map.props.start, bounds: bboxAround(start, 2000) });
  await waitFor(() => screen.UNSAFE_getAllByType(mapKit.Source));
});

test('the report sheet renders, and files a report', async () => {
  await press('Report');
  await press('Police');
  await screen.findByRole('button', { name: 'Undo' });
});

test.each([
  ['hazards', /Crash|Pothole|Police/],
  ['trucks', /Taco Wheels/],
])('a pin among the %s opens its sheet', async (id, name) => {
  const source = () => screen.UNSAFE_getAllByType(mapKit.Source).find((one) => one.props.id === id);
  // A report that is still on its way has a pin, and no sheet yet.
  const pin = () => source().props.data.features.find(({ properties }) => !properties.isQueued);
  await waitFor(() => expect(pin()).toBeDefined());
  source().props.onPress(pin());
  await screen.findByRole('heading', { name });
  await closeSheet('Close');
});

test('Route options, Navigation and the alert banner render', async () => {
  await press(/Where to/);
  fireEvent.changeText(await screen.findByPlaceholderText(/./), 'library');
  await press(/^Town Library/);
  await press('Start');
  await screen.findByRole('button', { name: /^End/ });
  phone.moveTo({ ...start, headingDeg: 0, speedMps: 14 });
  await screen.findByText('Still there?');
  // VoiceOver passes over a labelled view that is not marked as one element.
  const pictures = screen.root.findAll(({ props }) => props.role === 'img');
  expect(new Set(pictures.map(({ props }) => props.accessible))).toEqual(new Set([true]));
});

test('a fix renders again only the figures that it changes', async () => {
  await press('Gone');
  await screen.findByText('Thanks for your vote');
  await waitFor(() => expect(queries.isFetching()).toBe(0));
  const [texts, views] = [Text, View].map(({ prototype }) => jest.spyOn(prototype, 'render'));
  /** `act` renders before it returns, so that nothing but the fix can come between. */
  function renderedBy(northM, speedMps) {
    act(() => undefined);
    [texts, views].forEach((spy) => spy.mockClear());
    act(() => phone.moveTo({ ...movePoint(start, northM, 0), headingDeg: 0, speedMps }));
    return texts.mock.contexts.map(({ props }) => String(props.children));
  }

  // The next two drift back, so that the time of arrival cannot tip into another minute.
  renderedBy(10, 14);
  expect(renderedBy(9, 14)).toEqual([]);
  // The one view is the map's, whose camera follows the car.
  expect(views.mock.calls.length).toBeLessThanOrEqual(1);
  expect(renderedBy(8, 12)).toEqual(['43', 'km/h', '50']);
  expect(renderedBy(80, 12)).toEqual([
    '1.9 km',
    expect.stringMatching(/M$/),
    expect.stringMatching(/1.9 km$/),
  ]);
  [texts, views].forEach((spy) => spy.mockRestore());
  await press(/^End/);
});

test('Route options and the arrival can each be closed', async () => {
  const { drive } = session.store.getState().account;
  const home = { ...movePoint(start, 160, 0), name: 'Home' };
  drive.showRoutes(home);
  await closeSheet('Close');
  await drive.navigateTo(home);
  for (const northM of [120, 160]) {
    phone.moveTo({ ...movePoint(start, northM, 0), headingDeg: 0, speedMps: 12 });
  }
  await closeSheet('Done');
});

test.each(SCREENS)('%s renders', async (path) => {
  router.navigate(path.replace(/(\w+)\/\[id]/, (_, kind) => `${kind}/${ids[kind]}`));
  await screen.findByRole('button', { name: 'Back' });
  if (path in LOADED) await screen.findAllByText(LOADED[path], { exact: false });
  await waitFor(() => expect(queries.isFetching()).toBe(0));
  await press('Back');
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Back' })).toBeNull());
});

test("a tap on an alert's notification returns to the one map, with no sheet left over", async () => {
  router.navigate('/settings');
  await press('Sign out');
  // What Android's Back calls while a modal is up.
  (await waitFor(() => screen.UNSAFE_getByType(Modal))).props.onRequestClose();
  await waitFor(() => expect(screen.queryByText('Cancel')).toBeNull());
  await press('Sign out');
  await screen.findByText('Cancel');
  phone.store.setState({ notifications: [{ id: 'alert', path: '/' }] });
  phone.tapNotification('alert');
  await screen.findByRole('button', { name: 'Report' });
  expect(router.canGoBack()).toBe(false);
  expect(screen.queryByText('Cancel')).toBeNull();
});

test('/listen opens the assistant over the map', async () => {
  router.navigate('/listen');
  await waitFor(() => expect(phone.store.getState().isListening).toBe(true));
  phone.say('nearest gas station');
  await screen.findByRole('button', { name: /Fuel Stop/ });
});
