import { clientFrameSchema, type ClientFrame } from '@driver-alert/contract';
import { MINUTE_MS, SECOND_MS, toIsoTime } from '@driver-alert/core';
import type { WebSocket } from '@fastify/websocket';
import type { Setup } from '../../context';
import { scaledLimit, SOCKET_LIMITS } from '../../limits';
import { CLOSE_CODES, send, type Audience } from './audience';

const HELLO_WITHIN_MS = 10 * SECOND_MS;
/** Under the minute after which proxies and mobile networks drop a silent connection. */
const HEARTBEAT_MS = 45 * SECOND_MS;

function readFrame(data: Buffer): ClientFrame | undefined {
  try {
    return clientFrameSchema.parse(JSON.parse(data.toString()));
  } catch {
    return undefined;
  }
}

/** Serves one socket, from its hello until it closes or falls silent. */
export function attend(socket: WebSocket, audience: Audience, setup: Setup): void {
  const { authenticate, bus, clock, settings } = setup;
  let hasGreeted = false;
  let wasHeard = true;
  let minute = { startMs: clock.now(), frames: 0 };
  let timer = setTimeout(() => socket.terminate(), HELLO_WITHIN_MS);
  /** Frames are answered in order, also those sent before the hello was. */
  let answered = Promise.resolve();

  const dismiss = (code: number) => audience.dismiss([socket], code);

  function beat() {
    if (wasHeard) socket.ping();
    else socket.terminate();
    wasHeard = false;
  }

  async function greet(token: string) {
    const caller = await authenticate(token);
    if (socket.readyState !== socket.OPEN) return;
    if (caller) audience.join(socket, caller);
    // Asked again: a sign-out during the first lookup found no socket to close.
    if (!caller || !(await authenticate(token))) dismiss(CLOSE_CODES.signedOut);
    else if (!bus.isLive) dismiss(CLOSE_CODES.tryAgain);
    else send([socket], { type: 'ready' });
  }

  async function answer(frame: ClientFrame) {
    if (frame.type === 'hello') await greet(frame.token);
    else if (frame.type === 'ping') send([socket], { type: 'pong', now: toIsoTime(clock.now()) });
    else {
      audience.watch(socket, frame.cells);
      send([socket], { type: 'watching' });
    }
  }

  function isTooTalkative() {
    if (clock.now() - minute.startMs >= MINUTE_MS) minute = { startMs: clock.now(), frames: 0 };
    return ++minute.frames > scaledLimit(SOCKET_LIMITS.framesPerMinute, settings);
  }

  socket.on('message', (data: Buffer) => {
    const frame = isTooTalkative() ? undefined : readFrame(data);
    // The first frame is a hello, and no other is.
    if (!frame || (frame.type === 'hello') === hasGreeted) {
      dismiss(CLOSE_CODES.brokeRule);
      return;
    }
    if (!hasGreeted) {
      clearTimeout(timer);
      timer = setInterval(beat, HEARTBEAT_MS);
    }
    hasGreeted = wasHeard = true;
    answered = answered.then(() => answer(frame)).catch(() => dismiss(CLOSE_CODES.tryAgain));
  });
  socket.on('pong', () => (wasHeard = true));
  socket.on('close', () => {
    clearTimeout(timer);
    audience.leave(socket);
  });
}
