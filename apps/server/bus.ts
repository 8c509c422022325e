import { EventEmitter } from 'node:events';
import type { ServerEvent } from '@driver-alert/contract';

/** What a write tells the other parts of the service, once it has committed. */
export type BusMessage =
  | { to: 'user'; userId: string; event: ServerEvent }
  /** A socket that watches several of the cells gets the event once. */
  | { to: 'cells'; cells: number[]; event: ServerEvent }
  | { to: 'servers'; endedSessionIds: string[] };

interface BusEvents {
  /** Each message once, on every server, in the order of the commits. */
  message: [BusMessage];
  /** For caches: each message at least once, and on its own server before the write returns. */
  invalidate: [BusMessage];
  /** Messages may have been missed, so nothing that was kept can be trusted. */
  gap: [];
}

export class Bus extends EventEmitter<BusEvents> {
  /** False while this server cannot hear the others. */
  isLive = false;

  hear(messages: BusMessage[]): void {
    this.invalidate(messages);
    for (const message of messages) this.emit('message', message);
  }

  invalidate(messages: BusMessage[]): void {
    for (const message of messages) this.emit('invalidate', message);
  }

  setLive(isLive: boolean): void {
    this.isLive = isLive;
    this.emit('gap');
  }
}
