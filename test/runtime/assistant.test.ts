import { MINUTE_MS, SECOND_MS } from '@driver-alert/core';
import { expect, test } from 'vitest';
import { hazardsNear, north, report } from '../server/support/hazards';
import { startTown } from '../server/support/town';
import { eventually, signedInApp } from './support/app';

const drivingAt = (metres) => ({ ...north(metres), headingDeg: 0, speedMps: 20 });

async function setUp(parts?) {
  const town = await startTown({ parts });
  const [app, other] = [await signedInApp(town), await town.signIn()];
  const { phone, account } = app;
  const isListening = () => phone.store.getState().isListening;
  const spoken = () => phone.store.getState().spoken;

  async function say(text) {
    await eventually(isListening).toBe(true);
    phone.say(text);
  }

  /** Resolves to what the app says next. */
  async function answerTo(text) {
    const count = spoken().length;
    await say(text);
    await eventually(() => spoken().length).toBeGreaterThan(count);
    return spoken()[count];
  }

  function ask(text) {
    account.assistant.listen();
    return new Promise(setImmediate).then(() => answerTo(text));
  }

  const state = account.assistant.store.getState;
  const onServer = () => hazardsNear(other.call);
  return {
    app,
    phone,
    other,
    assistant: account.assistant,
    state,
    isListening,
    spoken,
    say,
    answerTo,
    ask,
    onServer,
  };
}

test('a report lies where the driver began to speak, is read back, and is undone with no tap', async () => {
  const { app, phone, assistant, answerTo, onServer } = await setUp();
  assistant.listen();
  app.pass(3 * SECOND_MS);
  phone.moveTo(drivingAt(60));
  expect(await answerTo("there's a pothole")).toBe('Pothole reported. Say “undo” to take it back.');
  expect(await onServer()).toMatchObject([
    { type: 'pothole', lat: expect.closeTo(north(0).lat, 5) },
  ]);

  expect(await answerTo('undo')).toBe('Pothole report undone.');
  await eventually(onServer).toEqual([]);
});

test('a report that was tapped can be undone by voice, once', async () => {
  const { app, ask, onServer } = await setUp();
  await app.account.reports.file('crash', drivingAt(0)).outcome;
  expect(await ask('undo that')).toBe('Crash report undone.');
  expect(await ask('undo that')).toBe("There's no recent report to undo.");
  await eventually(onServer).toEqual([]);
});

test('a refused report is not called reported', async () => {
  const { app, ask } = await setUp();
  for (let i = 0; i < 10; i++) await app.account.reports.file('crash', drivingAt(0)).outcome;
  expect(await ask('report police')).toMatch(/an hour/);
});

test('a hazard alert cuts in, the assistant listens again, and "gone" votes on it', async () => {
  const { app, phone, other, assistant, isListening, spoken, answerTo, onServer } = await setUp();
  await report(other.call, { type: 'crash', ...north(850) });
  await eventually(() => app.hazards().things).toHaveLength(1);
  assistant.listen();
  await eventually(isListening).toBe(true);
  for (const metres of [40, 80, 120]) {
    app.pass(2 * SECOND_MS);
    phone.moveTo(drivingAt(metres));
  }
  await eventually(spoken).toEqual([expect.stringMatching(/^Crash ahead/)]);
  expect(await answerTo("it's gone")).toBe('Thanks. Marked as gone.');
  await eventually(onServer).toMatchObject([{ goneCount: 1 }]);
});

test('an answer is only spoken, whatever it says', async () => {
  const { app, ask, isListening } = await setUp({
    assistant: { ask: async () => ({ answer: 'Report a crash.' }) },
  });
  expect(await ask('what should I do')).toBe('Report a crash.');
  expect(await ask('say that again')).toBe('Report a crash.');
  expect(app.wire.requests).not.toContain('POST /hazards');
  expect(isListening()).toBe(false);
});

test('with a failing provider or no network it says that it cannot get that', async () => {
  const fail = () => Promise.reject(new Error('down'));
  const { phone, ask } = await setUp({ assistant: { ask: fail, weather: fail } });
  const answers = [await ask('weather'), await ask('who wrote Hamlet')];
  phone.setLink('offline');
  answers.push(await ask('nearest gas station'), await ask('navigate to the library'));
  expect(answers).toEqual(Array(4).fill("I can't get that right now."));
});

test('an answer that comes after the assistant was closed is dropped', async () => {
  let release;
  const late = () => new Promise((resolve) => (release = () => resolve({ answer: 'Late.' })));
  const { assistant, say, ask, spoken } = await setUp({
    assistant: { ask: late, weather: async () => ({ tempC: 0, condition: 'fog' }) },
  });
  assistant.listen();
  await say('who wrote Hamlet');
  await eventually(() => release).toBeDefined();
  assistant.close();
  release();
  await ask('weather');
  expect(spoken()).toEqual([expect.stringContaining('fog')]);
});

test('it goes home, mutes, and ends the trip, and is heard while muted', async () => {
  const { app, ask, spoken } = await setUp();
  const { drive, settings } = app.account;
  drive.places.setState({ home: { name: 'Elm Street', ...north(3000) } });
  expect(await ask('take me home')).toBe('Navigating to Elm Street.');
  await eventually(spoken).toHaveLength(2);
  await ask('mute');
  expect(settings.getState().voice).toBe('off');
  expect(await ask('end navigation')).toBe('Navigation ended.');
  expect(drive.trip.getState().plan).toBeNull();
});

test('it stops listening to talk that it never understands, and closes by itself', async () => {
  const { app, assistant, state, answerTo } = await setUp();
  assistant.listen();
  for (let turn = 0; turn < 4; turn++) await answerTo('la la la');
  await eventually(() => state().phase).toBe('open');
  app.pass(MINUTE_MS);
  expect(state().phase).toBe('closed');
});

test('the microphone closes when the app leaves the screen', async () => {
  const { phone, assistant, isListening } = await setUp();
  assistant.listen();
  await eventually(isListening).toBe(true);
  phone.setForeground(false);
  await eventually(isListening).toBe(false);
});

test('a recogniser that fails gives way to text', async () => {
  const { phone, assistant, state } = await setUp();
  phone.setPermission('microphone', 'denied');
  assistant.listen();
  await eventually(state).toMatchObject({ phase: 'deaf', takesText: true });
});
