import { SECOND_MS } from '@driver-alert/core';
import {
  createAudioPlayer,
  setAudioModeAsync,
  setIsAudioActiveAsync,
  type AudioPlayer,
} from 'expo-audio';
import chimeSound from '../../assets/chime.wav';
import silenceSound from '../../assets/silence.wav';
import { waitAtMost } from '../deadline';

const CHIME_LIMIT_MS = 1.5 * SECOND_MS;

let players: { chime: AudioPlayer; silence: AudioPlayer } | undefined;

function createPlayers() {
  // Otherwise iOS would end the session, and the words with it, as the chime ends.
  const options = { keepAudioSessionActive: true };
  const silence = createAudioPlayer(silenceSound, options);
  silence.loop = true;
  return { chime: createAudioPlayer(chimeSound, options), silence };
}

/** Ducks other audio until `releaseAudio`, and plays a chime, on which a car's stereo wakes. */
export async function takeAudio(signal: AbortSignal): Promise<void> {
  // Set each time, since the recogniser leaves the session set up for recording.
  await setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'duckOthers',
  });
  await setIsAudioActiveAsync(true);
  const { chime, silence } = (players ??= createPlayers());
  // On Android speech takes no audio focus, and expo-audio holds it only while something plays.
  silence.play();

  await chime.seekTo(0);
  await waitAtMost(CHIME_LIMIT_MS, signal, (done) => {
    chime.addListener('playbackStatusUpdate', ({ didJustFinish }) => {
      if (didJustFinish) done();
    });
    chime.play();
  });
  chime.removeAllListeners('playbackStatusUpdate');
  // Android's player stays on "play" at the end, and would sound again at the next seek.
  chime.pause();
}

/** Pauses the players, and lets other audio come back. */
export const releaseAudio = (): Promise<void> => setIsAudioActiveAsync(false);
