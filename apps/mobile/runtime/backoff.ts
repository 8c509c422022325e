import { SECOND_MS } from '@driver-alert/core';

const FIRST_WAIT_MS = SECOND_MS;
const LONGEST_WAIT_MS = 30 * SECOND_MS;

/** Waits that double. It sets no timer, since timers sleep in the background: ask it on each tick. */
export function createBackoff(steadyMs: () => number) {
  let failures = 0;
  let dueAtMs = 0;
  return {
    isDue: () => steadyMs() >= dueAtMs,
    fail() {
      const waitMs = Math.min(LONGEST_WAIT_MS, FIRST_WAIT_MS * 2 ** failures++);
      // Spread out, so that a town's phones don't all return to a restarted server at once.
      dueAtMs = steadyMs() + waitMs * (0.5 + Math.random() / 2);
    },
    reset() {
      failures = 0;
      dueAtMs = 0;
    },
  };
}
