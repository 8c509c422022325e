import type { Heard } from '@driver-alert/mobile/device';
import { takeTurns, type Voice } from '@driver-alert/mobile/device/voice/takeTurns';
import type { PhoneStore } from './state';

/** Notes each line that the app speaks, and hears what `say` is given. */
export function simulateVoice(store: PhoneStore, loudspeaker: Voice['say']) {
  let listener: ((text: string) => void) | undefined;

  const voice = takeTurns({
    async say(text, signal) {
      store.setState(({ spoken }) => ({ spoken: [...spoken, text] }));
      if (store.getState().isAloud) await loudspeaker(text, signal);
    },
    async hear(onPartial, signal) {
      if (store.getState().permissions.microphone !== 'granted') return { kind: 'failed' };
      const heard = await new Promise<Heard>((resolve) => {
        signal.addEventListener('abort', () => resolve({ kind: 'interrupted' }));
        listener = (text) => {
          if (text) onPartial(text);
          resolve(text ? { kind: 'words', text } : { kind: 'silence' });
        };
        store.setState({ isListening: true });
      });
      listener = undefined;
      store.setState({ isListening: false });
      return heard;
    },
  });

  /** Speaks to the phone, which hears it only while it listens. An empty text is silence. */
  const say = (text: string) => listener?.(text);

  return { ...voice, say };
}
