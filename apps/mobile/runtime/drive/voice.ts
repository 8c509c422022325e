import { isQueued } from '@driver-alert/core';
import type { Connected } from '../account';
import { track, type Engine } from './engine';

interface Request {
  settle: () => void;
  listen?: (signal: AbortSignal) => Promise<void>;
}

/** Speaks what the engine's queue lets through, and lends the assistant a place in that queue. */
export function createVoice({ device }: Connected, { store, send, onEffect }: Engine) {
  const requests = new Map<string, Request>();
  let listening: AbortController | undefined;
  let lastPrompt: string | null = null;

  onEffect((effect) => {
    if (effect.kind === 'interrupt') {
      listening?.abort();
      device.speech.stop();
    }
    if (effect.kind !== 'speak' && effect.kind !== 'listen') return;
    const finish = () => send({ kind: 'voiceDone', ticket: effect.ticket });
    if (effect.kind === 'speak') {
      if (effect.channel !== 'assistant') lastPrompt = effect.text;
      void device.speech.speak(effect.text).then(finish);
    } else {
      listening = new AbortController();
      requests.get(effect.id)?.listen?.(listening.signal).then(finish, finish);
    }
  });

  track(
    store,
    ({ speech }) => speech,
    (speech) => {
      for (const [id, { settle }] of requests) {
        if (isQueued(speech, id)) continue;
        requests.delete(id);
        settle();
      }
    },
  );

  const ask = (text: string | null, listen?: Request['listen']) =>
    new Promise<void>((settle) => {
      const id = device.newId();
      requests.set(id, { settle, listen });
      send({ kind: 'askForVoice', id, text });
    });

  return {
    /** Resolves once the line has been said to its end, or hushed. */
    say: (text: string) => ask(text),

    /**
     * Runs `hear` when nobody speaks. A turn or a hazard aborts it, and it runs again afterwards.
     * Resolves to what it heard, or to undefined if hushed.
     */
    listen: async <Heard>(hear: (signal: AbortSignal) => Promise<Heard>) => {
      let heard: Heard | undefined;
      await ask(null, async (signal) => {
        const result = await hear(signal);
        if (!signal.aborted) heard = result;
      });
      return heard;
    },

    hush: () => send({ kind: 'hush' }),

    /** The last turn or alert that was spoken. */
    lastPrompt: () => lastPrompt,
  };
}
