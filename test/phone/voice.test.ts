/** The real speech and recogniser adapters, over a model of the audio session that they share. */
import { hear } from '@driver-alert/mobile/device/voice/hear';
import { say } from '@driver-alert/mobile/device/voice/say';
import { takeTurns } from '@driver-alert/mobile/device/voice/takeTurns';
import { Platform } from 'react-native';
import { audio, recognition, synthesiser } from './support/fakeAudio';

jest.mock('expo-audio', () => require('./support/fakeAudio').expoAudio);
jest.mock('expo-speech', () => require('./support/fakeAudio').expoSpeech);
jest.mock('expo-speech-recognition', () => require('./support/fakeAudio').expoRecognition);
jest.useFakeTimers();

const { speech, recogniser } = takeTurns({ say, hear });
const settle = () => jest.advanceTimersByTimeAsync(0);
const ignore = () => undefined;

async function startSpeaking(text) {
  const said = speech.speak(text);
  await settle();
  audio.endChime();
  await settle();
  return { said };
}

afterEach(async () => {
  speech.stop();
  recogniser.cancel();
  await settle();
  audio.isRefused = false;
});

test('a prompt is heard with the silent switch on and the screen locked', async () => {
  await startSpeaking('Turn left');
  expect(synthesiser.line?.text).toBe('Turn left');
  expect(audio.mode).toMatchObject({ playsInSilentMode: true, shouldPlayInBackground: true });
});

test('music ducks for the whole of a prompt, and comes back after it', async () => {
  const { said } = await startSpeaking('Turn left');
  expect(audio.music()).toBe('ducked');
  synthesiser.finish();
  await said;
  expect(audio.music()).toBe('playing');
});

test('a chime sounds to its end before the first word', async () => {
  void speech.speak('Turn left');
  await settle();
  expect([audio.isChiming(), synthesiser.line]).toEqual([true, null]);
  audio.endChime();
  await settle();
  expect(synthesiser.line?.text).toBe('Turn left');
});

test('the voice is English on a phone in any language', async () => {
  await startSpeaking('Turn left');
  expect(synthesiser.line.language).toBe(Platform.select({ android: 'en', ios: 'en-US' }));
});

test('a prompt is still spoken where the audio session is refused', async () => {
  audio.isRefused = true;
  void speech.speak('Turn left');
  await settle();
  expect(synthesiser.line?.text).toBe('Turn left');
});

test('an engine that never calls back holds up neither the music nor the next prompt', async () => {
  const said = speech.speak('Turn left');
  await jest.advanceTimersByTimeAsync(10_000);
  await said;
  expect([audio.music(), synthesiser.line]).toEqual(['playing', null]);
});

test('a prompt that is stopped during its chime is never spoken', async () => {
  const said = speech.speak('Turn left');
  await settle();
  const before = synthesiser.lineCount;
  speech.stop();
  await said;
  expect([synthesiser.lineCount, audio.music()]).toEqual([before, 'playing']);
});

test('listening gives the words as they come, and then gives the audio back', async () => {
  const partials = [];
  const heard = recogniser.listen((text) => partials.push(text));
  await settle();
  expect(audio.music()).toBe('paused');
  recognition.hear('nearest');
  recognition.hear('nearest gas station ');
  recognition.end();
  expect(await heard).toEqual({ kind: 'words', text: 'nearest gas station' });
  expect(partials).toEqual(['nearest', 'nearest gas station']);
  expect(audio.music()).toBe('playing');
});

test('a prompt ends the listening first, and restores the session for speech', async () => {
  const heard = recogniser.listen(ignore);
  await settle();
  recognition.hear('report');
  await startSpeaking('Crash ahead');
  expect(await heard).toEqual({ kind: 'interrupted' });
  expect([recognition.options, audio.music()]).toEqual([null, 'ducked']);
  expect(synthesiser.line?.text).toBe('Crash ahead');
});

test("the recogniser never hears the app's own voice", async () => {
  await startSpeaking('Which one?');
  void recogniser.listen(ignore);
  await settle();
  expect(recognition.options).not.toBeNull();
  expect(recognition.hasHeardTheApp).toBe(false);
});

test.each([
  [['en-US'], true],
  [['de-DE'], false],
])('with the models %j, recognition stays on the phone: %s', async (models, isOnDevice) => {
  recognition.installedLocales = models;
  void recogniser.listen(ignore);
  await settle();
  expect(recognition.options.requiresOnDeviceRecognition).toBe(isOnDevice);
});

test.each([
  ['', 'no-speech', 'silence'],
  ['', 'network', 'failed'],
  ['report police', 'interrupted', 'interrupted'],
])('after "%s", the error %s counts as %s', async (words, error, kind) => {
  const heard = recogniser.listen(ignore);
  await settle();
  recognition.hear(words);
  recognition.end(error);
  expect(await heard).toEqual({ kind });
});

test('road noise does not keep the microphone open', async () => {
  const heard = recogniser.listen(ignore);
  await settle();
  recognition.hear('go home');
  await jest.advanceTimersByTimeAsync(15_000);
  expect([await heard, recognition.options]).toEqual([{ kind: 'words', text: 'go home' }, null]);
});
