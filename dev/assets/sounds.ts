import wavefile from 'wavefile';

const SAMPLE_RATE_HZ = 22_050;
const DURATION_S = 0.5;
const PEAK = 0.4 * 2 ** 15;

/** A struck bell: a quick rise, so that it does not click, and a long fall. */
const bell = (pitchHz: number, timeS: number) =>
  timeS < 0
    ? 0
    : Math.sin(2 * Math.PI * pitchHz * timeS) * Math.min(1, timeS / 0.005) * Math.exp(-14 * timeS);

function wav(wave: (timeS: number) => number): Uint8Array {
  const samples = Int16Array.from(
    { length: SAMPLE_RATE_HZ * DURATION_S },
    (_, index) => PEAK * wave(index / SAMPLE_RATE_HZ),
  );
  const file = new wavefile.WaveFile();
  file.fromScratch(1, SAMPLE_RATE_HZ, '16', samples);
  return file.toBuffer();
}

export const SOUNDS = {
  /** A rising fourth. */
  chime: wav((timeS) => bell(784, timeS) + bell(1047, timeS - 0.13)),
  silence: wav(() => 0),
};
