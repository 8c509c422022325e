import { HAZARD_KINDS, SECOND_MS } from '@driver-alert/core';
import {
  ExpoSpeechRecognitionModule as Recognition,
  type ExpoSpeechRecognitionErrorCode as ErrorCode,
  type ExpoSpeechRecognitionOptions,
} from 'expo-speech-recognition';
import { bestEffort } from '../bestEffort';
import type { Heard } from '../types';
import { releaseAudio } from './audioSession';
import { waitAtMost } from '../deadline';
import type { Voice } from './takeTurns';

const LANGUAGE = 'en-US';

/** Road noise can keep a recogniser from ever hearing the end of a sentence. */
const LISTEN_LIMIT_MS = 15 * SECOND_MS;
const ABORT_LIMIT_MS = SECOND_MS;

const OPTIONS: ExpoSpeechRecognitionOptions = {
  lang: LANGUAGE,
  interimResults: true,
  maxAlternatives: 1,
  contextualStrings: Object.values(HAZARD_KINDS).map(({ label }) => label),
  // The library's own mode, `measurement`, would leave the next prompts very quiet.
  iosCategory: {
    category: 'playAndRecord',
    categoryOptions: ['defaultToSpeaker', 'allowBluetooth'],
    mode: 'default',
  },
};

/** After these, what was heard stands. After any other it may be half a sentence. */
const HARMLESS_ERRORS: ErrorCode[] = ['no-speech', 'speech-timeout', 'aborted'];

/** Android can be able to, and still lack the language's model. */
async function worksOnDevice(): Promise<boolean> {
  if (!Recognition.supportsOnDeviceRecognition()) return false;
  const { installedLocales } = await Recognition.getSupportedLocales({});
  return installedLocales.includes(LANGUAGE);
}

export const hear: Voice['hear'] = async (onPartial, signal) => {
  const requiresOnDeviceRecognition = await worksOnDevice().catch(() => false);
  const session: { heard: Heard; isOver: boolean; onOver?: () => void } = {
    heard: { kind: 'silence' },
    isOver: signal.aborted,
  };
  const subscriptions = [
    Recognition.addListener('result', ({ results }) => {
      const text = results[0]?.transcript.trim();
      if (!text) return;
      session.heard = { kind: 'words', text };
      onPartial(text);
    }),
    Recognition.addListener('error', ({ error }) => {
      if (HARMLESS_ERRORS.includes(error)) return;
      session.heard = { kind: error === 'interrupted' ? 'interrupted' : 'failed' };
    }),
    Recognition.addListener('end', () => {
      session.isOver = true;
      session.onOver?.();
    }),
  ];
  const untilOver = (act: () => void) => (done: () => void) => {
    session.onOver = done;
    act();
  };

  try {
    const start = () => Recognition.start({ ...OPTIONS, requiresOnDeviceRecognition });
    await waitAtMost(LISTEN_LIMIT_MS, signal, untilOver(start));
    const abort = () => Recognition.abort();
    if (!session.isOver) await waitAtMost(ABORT_LIMIT_MS, null, untilOver(abort));
    return session.heard;
  } finally {
    for (const subscription of subscriptions) subscription.remove();
    // The recogniser never ends its session, and music would stay paused.
    await bestEffort(releaseAudio());
  }
};
