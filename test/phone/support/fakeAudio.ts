/** expo-audio, expo-speech and expo-speech-recognition, as their native source behaves. */
import { EventEmitter } from 'node:events';
import { Platform } from 'react-native';

function nativeEmitter() {
  const emitter = new EventEmitter();
  return {
    emit: (name, event?) => emitter.emit(name, event),
    removeAllListeners: (name) => emitter.removeAllListeners(name),
    addListener(name, listener) {
      emitter.on(name, listener);
      return { remove: () => emitter.off(name, listener) };
    },
  };
}

const players = [];
const RECORDING = { interruptionMode: 'doNotMix' };

export const audio = {
  mode: {},
  isActive: false,
  /** As during a call. */
  isRefused: false,
  isChiming: () => players.some(({ playing, loop }) => playing && !loop),
  endChime() {
    const chime = players.find(({ playing, loop }) => playing && !loop);
    chime.playing = false;
    if (Platform.OS === 'ios' && !chime.keepAudioSessionActive) audio.isActive = false;
    chime.emit('playbackStatusUpdate', { didJustFinish: true });
  },
  /** Another app's. iOS goes by the session, and Android by whether one of our players plays. */
  music() {
    if (!audio.isActive) return 'playing';
    if (audio.mode.interruptionMode !== 'duckOthers') return 'paused';
    return Platform.OS === 'ios' || players.some(({ playing }) => playing) ? 'ducked' : 'playing';
  },
};

export const expoAudio = {
  setAudioModeAsync: async (mode) => void (audio.mode = mode),
  async setIsAudioActiveAsync(isActive) {
    if (audio.isRefused) throw new Error('Session activation failed');
    audio.isActive = isActive;
    if (!isActive) for (const player of players) player.pause();
  },
  createAudioPlayer(_source, options) {
    const player = {
      ...nativeEmitter(),
      ...options,
      seekTo: async () => undefined,
      play: () => (player.playing = true),
      pause: () => (player.playing = false),
    };
    players.push(player);
    return player;
  },
};

export const synthesiser = {
  line: null,
  lineCount: 0,
  finish(callback = 'onDone') {
    const { line } = synthesiser;
    synthesiser.line = null;
    line?.[callback]();
  },
};

export const expoSpeech = {
  speak(text, options) {
    synthesiser.line = { text, ...options };
    synthesiser.lineCount++;
    recognition.hasHeardTheApp ||= recognition.options !== null;
  },
  stop: async () => synthesiser.finish('onStopped'),
};

const recogniser = nativeEmitter();

export const recognition = {
  /** Null while the microphone is off. */
  options: null,
  installedLocales: ['en-US'],
  hasHeardTheApp: false,
  hear: (transcript) => recogniser.emit('result', { results: [{ transcript }] }),
  end(error?) {
    if (error) recogniser.emit('error', { error });
    recognition.options = null;
    recogniser.emit('end');
  },
};

export const expoRecognition = {
  ExpoSpeechRecognitionModule: {
    ...recogniser,
    supportsOnDeviceRecognition: () => true,
    getSupportedLocales: async () => ({ installedLocales: recognition.installedLocales }),
    /** It takes the session for recording, and never gives it back. */
    start(options) {
      recognition.options = options;
      recognition.hasHeardTheApp ||= synthesiser.line !== null;
      Object.assign(audio, { mode: RECORDING, isActive: true });
    },
    abort: () => recognition.end('aborted'),
  },
};
