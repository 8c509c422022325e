/**
 * Waits until `start` calls back, the signal aborts or the time is up. Audio engines can die
 * without a word, and one lost callback must not silence the rest of the drive.
 */
export const waitAtMost = (
  limitMs: number,
  signal: AbortSignal | null,
  start: (done: () => void) => void,
): Promise<void> =>
  new Promise((resolve) => {
    const timer = setTimeout(resolve, limitMs);
    const done = () => {
      clearTimeout(timer);
      resolve();
    };
    signal?.addEventListener('abort', done);
    if (signal?.aborted) done();
    else start(done);
  });
