/** The one socket to the server: kept open, watched for a dead link, and opened again with backoff. */
import {
  EVENTS_PATH,
  REQUEST_TIMEOUT_MS,
  serverEventSchema,
  SIGNED_OUT_CLOSE_CODE,
  type ClientFrame,
  type ServerEvent,
} from '@driver-alert/contract';
import { SECOND_MS } from '@driver-alert/core';
import mitt from 'mitt';
import type { Socket } from '../device';
import { createBackoff } from './backoff';
import type { Scope } from './scope';

/** Within the 30 s after which some carriers and proxies drop a quiet connection. */
const PING_INTERVAL_MS = 25 * SECOND_MS;

type EventsByType = { [Event in ServerEvent as Event['type']]: Event };

export type Events = ReturnType<typeof createEvents>;

/** A frame that this app does not know, as a newer server may send, reads as nothing. */
function readEvent(text: string): ServerEvent | undefined {
  try {
    return serverEventSchema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

export function createEvents(scope: Scope) {
  const { device, clock } = scope;
  const emitter = mitt<EventsByType>();
  const backoff = createBackoff(clock.steadyMs);
  let socket: Socket | undefined;
  let isLive = false;
  let cells: number[] = [];
  let pingAtMs = 0;
  let answerByMs = Infinity;

  const send = (frame: ClientFrame) => socket?.send(JSON.stringify(frame));

  function connect() {
    if (socket || !device.network.online.get() || !backoff.isDue()) return;
    answerByMs = clock.steadyMs() + REQUEST_TIMEOUT_MS;
    const url = scope.serverUrl.replace(/^http/, 'ws') + EVENTS_PATH;
    const opened: Socket = device.network.openSocket(url, {
      onOpen() {
        if (socket === opened) send({ type: 'hello', token: scope.token });
      },
      onMessage(text) {
        if (socket !== opened) return;
        answerByMs = Infinity;
        const event = readEvent(text);
        if (event) emitter.emit(event.type, event);
      },
      onClose(code) {
        if (socket !== opened) return;
        disconnect();
        if (code === SIGNED_OUT_CLOSE_CODE) scope.refuseToken();
      },
    });
    socket = opened;
  }

  function disconnect() {
    const closing = socket;
    socket = undefined;
    isLive = false;
    backoff.fail();
    closing?.close();
  }

  function ping() {
    pingAtMs = clock.steadyMs() + PING_INTERVAL_MS;
    answerByMs = clock.steadyMs() + REQUEST_TIMEOUT_MS;
    send({ type: 'ping' });
  }

  function connectNow() {
    backoff.reset();
    connect();
  }

  emitter.on('ready', () => {
    isLive = true;
    backoff.reset();
    send({ type: 'watch', cells });
    ping();
    // Nothing that was missed is replayed.
    void scope.queries.invalidateQueries();
  });
  emitter.on('pong', ({ now }) => clock.setServerTime(Date.parse(now)));

  scope.onTick(() => {
    if (!socket) connect();
    else if (clock.steadyMs() > answerByMs) disconnect();
    else if (isLive && clock.steadyMs() >= pingAtMs) ping();
  });
  scope.onDispose(device.network.online.subscribe((isUp) => (isUp ? connectNow() : disconnect())));
  scope.onDispose(device.foreground.subscribe((isOpen) => isOpen && connectNow()));
  scope.onDispose(disconnect);
  connect();

  return {
    /** `ready` comes with each new connection: whatever was pushed before it may have been missed. */
    on: emitter.on.bind(emitter),
    isLive: () => isLive,
    watch: (watched: number[]) => {
      cells = watched;
      if (isLive) send({ type: 'watch', cells });
    },
  };
}
