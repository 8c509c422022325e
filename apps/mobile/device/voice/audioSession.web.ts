/** A page has no say over other audio, so all that is left to do is the chime. */
import { SECOND_MS } from '@driver-alert/core';
import { Asset } from 'expo-asset';
import chimeSound from '../../assets/chime.wav';
import { waitAtMost } from '../deadline';

let chime: HTMLAudioElement | undefined;

export const takeAudio = (signal: AbortSignal): Promise<void> =>
  waitAtMost(SECOND_MS, signal, (done) => {
    chime ??= new Audio(Asset.fromModule(chimeSound).uri);
    chime.onended = done;
    chime.play().catch(done);
  });

export const releaseAudio = (): Promise<void> => Promise.resolve();
