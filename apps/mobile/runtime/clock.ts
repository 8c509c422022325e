import { SECOND_MS } from '@driver-alert/core';
import type { Clock } from '../device';
import type { OpenStored } from './stored';

/** A smaller difference may be nothing but the time that the server's answer was under way. */
const MIN_OFFSET_MS = 10 * SECOND_MS;

export function createClock(phone: Clock, stored: OpenStored) {
  const saved = stored('clock', 1, { offsetMs: 0 });
  let steadyMs = 0;
  let readAtMs = phone.now();
  return {
    /** The server's time, to compare with any time that the server gave. */
    nowMs: () => phone.now() + saved.getState().offsetMs,

    /** For waits: it never runs backwards, whatever the phone's clock is set to. */
    steadyMs: () => {
      const phoneMs = phone.now();
      steadyMs += Math.max(0, phoneMs - readAtMs);
      readAtMs = phoneMs;
      return steadyMs;
    },

    setServerTime: (serverMs: number) => {
      const differenceMs = serverMs - phone.now();
      const offsetMs = Math.abs(differenceMs) < MIN_OFFSET_MS ? 0 : differenceMs;
      if (offsetMs !== saved.getState().offsetMs) saved.setState({ offsetMs });
    },
  };
}
