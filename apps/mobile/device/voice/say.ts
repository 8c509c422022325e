import { SECOND_MS, speakingTimeMs } from '@driver-alert/core';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import { bestEffort } from '../bestEffort';
import { releaseAudio, takeAudio } from './audioSession';
import { waitAtMost } from '../deadline';
import type { Voice } from './takeTurns';

/** On Android expo-speech takes the whole tag for a language, and falls back to the phone's own. */
const LANGUAGE = Platform.OS === 'android' ? 'en' : 'en-US';

/** Time for an engine to start, and to speak at less than half the usual pace. */
const limitMs = (text: string) => 5 * SECOND_MS + 2.5 * speakingTimeMs(text);

export const say: Voice['say'] = async (text, signal) => {
  await bestEffort(takeAudio(signal));
  try {
    await waitAtMost(limitMs(text), signal, (done) =>
      Speech.speak(text, { language: LANGUAGE, onDone: done, onStopped: done, onError: done }),
    );
    await Speech.stop();
  } finally {
    await bestEffort(releaseAudio());
  }
};
