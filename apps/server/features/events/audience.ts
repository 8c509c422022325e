import { SIGNED_OUT_CLOSE_CODE, type ServerEvent } from '@driver-alert/contract';
import type { WebSocket } from '@fastify/websocket';
import type { BusMessage } from '../../bus';
import type { Caller } from '../../http/routes';
import { SOCKET_LIMITS } from '../../limits';

export const CLOSE_CODES = { brokeRule: 1008, tryAgain: 1013, signedOut: SIGNED_OUT_CLOSE_CODE };

const AS_TEXT = { binary: false };

class Groups<Key> {
  readonly #members = new Map<Key, Set<WebSocket>>();

  of(key: Key): Iterable<WebSocket> {
    return this.#members.get(key) ?? [];
  }

  add(key: Key, socket: WebSocket): void {
    this.#members.set(key, (this.#members.get(key) ?? new Set<WebSocket>()).add(socket));
  }

  remove(key: Key, socket: WebSocket): void {
    const members = this.#members.get(key);
    members?.delete(socket);
    if (members?.size === 0) this.#members.delete(key);
  }
}

/** The event is encoded once, however many get it. */
export function send(sockets: Iterable<WebSocket>, event: ServerEvent): void {
  let frame: Buffer | undefined;
  for (const socket of sockets) {
    if (socket.bufferedAmount > SOCKET_LIMITS.unreadBytes) socket.terminate();
    else socket.send((frame ??= Buffer.from(JSON.stringify(event))), AS_TEXT);
  }
}

/** The signed-in sockets of this server, by whose they are and by what they watch. */
export class Audience {
  readonly #members = new Map<WebSocket, { caller: Caller; cells: number[] }>();
  readonly #byUser = new Groups<string>();
  readonly #bySession = new Groups<string>();
  readonly #byCell = new Groups<number>();

  join(socket: WebSocket, caller: Caller): void {
    const [oldest, ...newer] = this.#byUser.of(caller.id);
    if (oldest && newer.length + 1 >= SOCKET_LIMITS.perUser) {
      this.dismiss([oldest], CLOSE_CODES.tryAgain);
    }
    this.#members.set(socket, { caller, cells: [] });
    this.#byUser.add(caller.id, socket);
    this.#bySession.add(caller.sessionId, socket);
  }

  watch(socket: WebSocket, cells: number[]): void {
    const member = this.#members.get(socket);
    if (!member) return;
    for (const cell of member.cells) this.#byCell.remove(cell, socket);
    for (const cell of cells) this.#byCell.add(cell, socket);
    member.cells = cells;
  }

  leave(socket: WebSocket): void {
    const caller = this.#members.get(socket)?.caller;
    if (!caller) return;
    this.watch(socket, []);
    this.#byUser.remove(caller.id, socket);
    this.#bySession.remove(caller.sessionId, socket);
    this.#members.delete(socket);
  }

  dismiss(sockets: Iterable<WebSocket>, code: number): void {
    for (const socket of sockets) {
      this.leave(socket);
      socket.close(code);
    }
  }

  deliver(message: BusMessage): void {
    switch (message.to) {
      case 'user':
        send(this.#byUser.of(message.userId), message.event);
        break;
      case 'cells':
        send(new Set(message.cells.flatMap((cell) => [...this.#byCell.of(cell)])), message.event);
        break;
      case 'servers':
        for (const id of message.endedSessionIds) {
          this.dismiss(this.#bySession.of(id), CLOSE_CODES.signedOut);
        }
    }
  }
}
