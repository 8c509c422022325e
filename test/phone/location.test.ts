/** The real location adapter, over a model of the system's location service. */
import { createSignal } from '@driver-alert/mobile/device/signal';
import { createLocationSystem } from './support/fakeLocation';

jest.useFakeTimers();
const settle = () => jest.advanceTimersByTimeAsync(0);
const T = Date.parse('2030-03-13T14:00:00Z');

/** Starts a new process on a phone in this state. */
async function launch(state = {}, restored = Promise.resolve()) {
  const system = Object.assign(createLocationSystem(), state);
  const [foreground, setForeground] = createSignal(system.isForeground);
  jest.resetModules();
  jest.doMock('expo-location', () => system.expoLocation);
  jest.doMock('expo-task-manager', () => system.expoTaskManager);
  jest.doMock('@driver-alert/mobile/device/screen', () => ({ foreground }));
  const { location, defineLocationTask } = require('@driver-alert/mobile/device/location/location');
  const { notePromptAnswered } = require('@driver-alert/mobile/device/permissions/answered');

  const fixes = [];
  defineLocationTask(restored.then(() => location.watch((fix) => fixes.push(fix))));
  await settle();

  const after =
    (act) =>
    async (...args) => {
      act(...args);
      await settle();
    };
  return {
    system,
    fixes,
    need: after(location.setBackgroundNeed),
    answerPrompt: after(notePromptAnswered),
    read: after(system.read),
    setLocked: after((isLocked) => setForeground((system.isForeground = !isLocked))),
  };
}

test('background updates run only while a drive or tracking needs them', async () => {
  const { system, need } = await launch();
  expect(system.task).toBeNull();
  await need('drive', true);
  await need('tracking', true);
  await need('drive', false);
  expect(system.task.foregroundService.notificationBody).toMatch(/^Your business/);
  await need('tracking', false);
  expect(system.task).toBeNull();
});

test('each fix comes once, on the screen and behind it', async () => {
  const { fixes, need, read, setLocked } = await launch();
  await need('drive', true);
  await read(T);
  await setLocked(true);
  await read(T + 1000);
  expect(fixes.map(({ timeMs }) => timeMs)).toEqual([T, T + 1000]);
});

test('a parked truck still reports: no distance filter, and no pause', async () => {
  const { system, need } = await launch();
  await need('tracking', true);
  expect(system.task).toMatchObject({ distanceInterval: 0, pausesUpdatesAutomatically: false });
});

test('with no need, a locked phone uses no location at all', async () => {
  const { system, setLocked } = await launch();
  await setLocked(true);
  expect([system.watchers.size, system.task]).toEqual([0, null]);
});

test('started with no screen, the task stays on and its fixes wait for the restored trip', async () => {
  let restore;
  const { system, fixes, need, read } = await launch(
    { isForeground: false, task: { name: 'location' } },
    new Promise((resolve) => (restore = resolve)),
  );
  await read(T);
  await need('tracking', false);
  await need('drive', true);
  restore();
  await settle();
  expect(fixes).toHaveLength(1);
  expect(system.task).not.toBeNull();
});

test('a task that the last run left behind ends where nothing needs it', async () => {
  const { system } = await launch({ isForeground: false, task: { name: 'location' } });
  expect(system.task).toBeNull();
});

test('on Android one run of the task is always under way, so that timers and speech go on', async () => {
  const { system, need, read } = await launch();
  await need('drive', true);
  let hasEnded = false;
  void system.read(T).then(() => (hasEnded = true));
  await jest.advanceTimersByTimeAsync(3000);
  expect(hasEnded).toBe(require('react-native').Platform.OS !== 'android');
  await read(T + 3000);
  expect(hasEnded).toBe(true);
});

test('on Android timers go on through a tunnel, and no unbroken runs last ten minutes', async () => {
  const { system, need } = await launch();
  await need('drive', true);
  let [runs, busyS, longestBusyS] = [0, 0, 0];
  for (let timeS = 0; timeS < 23 * 60; timeS += 5) {
    runs++;
    void system.read(T + timeS * 1000).then(() => runs--);
    await jest.advanceTimersByTimeAsync(5000);
    busyS = runs > 0 ? busyS + 5 : 0;
    longestBusyS = Math.max(longestBusyS, busyS);
  }
  expect(longestBusyS).toBeLessThan(10 * 60);
  await jest.advanceTimersByTimeAsync(120_000);
  expect(runs).toBe(require('react-native').Platform.OS === 'android' ? 1 : 0);
});

test('fixes start once each permission is given', async () => {
  const { system, need, answerPrompt } = await launch({
    mayLocate: false,
    mayLocateInBackground: false,
  });
  await need('drive', true);
  system.mayLocate = true;
  await answerPrompt();
  expect([system.watchers.size, system.task]).toEqual([1, null]);
  system.mayLocateInBackground = true;
  await answerPrompt();
  expect([system.watchers.size, system.task?.name]).toEqual([1, 'location']);
});

test("fixes start once the phone's location is switched on", async () => {
  const { system } = await launch({ isSwitchedOn: false });
  system.isSwitchedOn = true;
  await jest.advanceTimersByTimeAsync(5000);
  expect(system.watchers.size).toBe(1);
});

test('fixes go on after the clock is set back', async () => {
  const { fixes, read } = await launch();
  await read(T);
  await read(T - 3_600_000);
  expect(fixes).toHaveLength(2);
});

test.each([
  [
    { speed: -1, heading: -1, accuracy: -1 },
    { speedMps: null, headingDeg: null, accuracyM: null },
  ],
  [
    { speed: 0, heading: 0 },
    { speedMps: 0, headingDeg: null },
  ],
  [
    { speed: null, heading: NaN },
    { speedMps: null, headingDeg: null },
  ],
  [
    { speed: 12, heading: 0 },
    { speedMps: 12, headingDeg: 0 },
  ],
])('the reading %j is the fix %j', async (coords, fix) => {
  const { fixes, read } = await launch();
  await read(T, coords);
  expect(fixes).toMatchObject([fix]);
});
