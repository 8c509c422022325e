import type { Heard, Recogniser, Speech } from '../types';

/** A platform's voice. Each call ends soon after its signal aborts, with the audio given back. */
export interface Voice {
  say: (text: string, signal: AbortSignal) => Promise<void>;
  hear: (onPartial: (text: string) => void, signal: AbortSignal) => Promise<Heard>;
}

const INTERRUPTED: Heard = { kind: 'interrupted' };
const FAILED: Heard = { kind: 'failed' };

/**
 * Speaking and listening share one audio session, and the recogniser must not hear the app. So a
 * new turn cuts off the last one, and starts only when that one has let go.
 */
export function takeTurns(voice: Voice): { speech: Speech; recogniser: Recogniser } {
  let current: { kind: keyof Voice; controller: AbortController } | undefined;
  let idle: Promise<unknown> = Promise.resolve();

  function take<Result>(
    kind: keyof Voice,
    run: (signal: AbortSignal) => Promise<Result>,
    instead: { interrupted: Result; failed: Result },
  ): Promise<Result> {
    current?.controller.abort();
    current = { kind, controller: new AbortController() };
    const { signal } = current.controller;
    const turn = idle
      .then(() => (signal.aborted ? instead.interrupted : run(signal)))
      .catch(() => instead.failed)
      .then((result) => (signal.aborted ? instead.interrupted : result));
    idle = turn;
    return turn;
  }

  function end(kind: keyof Voice): void {
    if (current?.kind === kind) current.controller.abort();
  }

  return {
    speech: {
      speak: (text) =>
        take('say', (signal) => voice.say(text, signal), {
          interrupted: undefined,
          failed: undefined,
        }),
      stop: () => end('say'),
    },
    recogniser: {
      listen: (onPartial) =>
        take('hear', (signal) => voice.hear(onPartial, signal), {
          interrupted: INTERRUPTED,
          failed: FAILED,
        }),
      cancel: () => end('hear'),
    },
  };
}
