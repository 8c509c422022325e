import { once } from 'node:events';
import { EVENTS_PATH, serverEventSchema } from '@driver-alert/contract';
import { WebSocket } from 'ws';

/** A client of `/events` that checks each frame against the contract and keeps them all. */
export async function openSocket(serverUrl: string) {
  const raw = new WebSocket(serverUrl.replace('http', 'ws') + EVENTS_PATH);
  const events = [];
  const taken = new Set();
  raw.on('message', (data) => events.push(JSON.parse(String(data))));
  raw.on('error', () => undefined);
  /** The close code. */
  const closed = new Promise<number>((resolve) => raw.once('close', resolve));
  await once(raw, 'open');

  /** The first event of this type that no earlier call has returned, as it came over the wire. */
  async function next(type: string) {
    for (;;) {
      const event = events.find((each) => each.type === type && !taken.has(each));
      if (event) {
        serverEventSchema.parse(event);
        taken.add(event);
        return event;
      }
      if (raw.readyState === raw.CLOSED) throw new Error(`Closed with ${await closed}`);
      await Promise.race([once(raw, 'message'), closed]);
    }
  }
  const send = (frame: unknown) => raw.send(JSON.stringify(frame));
  const ask = (frame: unknown, answer: string) => (send(frame), next(answer));

  return {
    raw,
    events,
    closed,
    next,
    send,
    hello: (token: string) => ask({ type: 'hello', token }, 'ready'),
    watch: (cells: number[]) => ask({ type: 'watch', cells }, 'watching'),
    /** Returns once all that the server had sent by now has arrived. */
    flush: () => ask({ type: 'ping' }, 'pong'),
  };
}
