interface Timer {
  dueMs: number;
  fire: () => void;
}

/**
 * A clock that can be moved on, for the server and the simulated phones. It runs with `source`;
 * give it one that stands still, and it moves only when told.
 */
export function createMovableClock(source: () => number = () => Date.now()) {
  let offsetMs = 0;
  const timers = new Set<Timer>();
  const now = () => source() + offsetMs;

  /** A timer that the jump passes fires once, however many of its intervals went by. */
  function setOffsetMs(value: number): void {
    const backMs = Math.max(0, offsetMs - value);
    offsetMs = value;
    for (const timer of timers) {
      timer.dueMs -= backMs;
      if (timer.dueMs <= now()) timer.fire();
    }
  }

  function every(intervalMs: number, listener: () => void): () => void {
    let timeout: ReturnType<typeof setTimeout> | undefined;
    const wait = () => {
      clearTimeout(timeout);
      const leftMs = timer.dueMs - now();
      if (leftMs > 0) timeout = setTimeout(wait, leftMs);
      else timer.fire();
    };
    const timer: Timer = {
      dueMs: now() + intervalMs,
      fire() {
        timer.dueMs = now() + intervalMs;
        wait();
        listener();
      },
    };
    timers.add(timer);
    wait();
    return () => {
      timers.delete(timer);
      clearTimeout(timeout);
    };
  }

  return {
    now,
    every,
    setOffsetMs,
    offsetMs: () => offsetMs,
    advance: (byMs: number) => setOffsetMs(offsetMs + byMs),
  };
}

export type MovableClock = ReturnType<typeof createMovableClock>;
