/** The app's runtime on a simulated phone, against a real server. Time moves only when told. */
import { transport } from '@driver-alert/mobile/device/network/transport';
import { startRuntime } from '@driver-alert/mobile/runtime/runtime';
import { expect, onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';
import { createSimulatedPhone } from '../../../dev/app/simulator/phone';
import { createMemoryStorage } from '../../../dev/app/simulator/storage';
import { createMovableClock } from '../../../dev/clock';
import { CENTRE } from '../../server/support/standIns';

// Unlike a browser's, this socket throws an error that nobody listens for.
vi.stubGlobal(
  'WebSocket',
  class extends WebSocket {
    constructor(url) {
      super(url);
      this.on('error', () => undefined);
    }
  },
);

export const eventually = (read) => expect.poll(read, { timeout: 20_000, interval: 5 });

function copyOf(storage) {
  const copy = createMemoryStorage();
  for (const key of storage.keys()) copy.set(key, storage.get(key));
  return copy;
}

export async function startApp(town, { skewMs = 0, ...parts } = {}) {
  /** A test may replace `fetch`, and may keep the socket's frames from arriving. */
  const wire = { fetch: transport.fetch, isDeaf: false, requests: [], sockets: 0 };
  let underWay = 0;
  const settle = () => eventually(() => underWay).toBe(0);
  const phone = createSimulatedPhone({
    serverUrl: town.url,
    clock: createMovableClock(() => town.clock.now() - town.clock.offsetMs() + skewMs),
    transport: {
      ...transport,
      async fetch(url, init) {
        wire.requests.push(`${init.method} ${decodeURIComponent(url.replace(town.url, ''))}`);
        underWay++;
        try {
          const response = await wire.fetch(url, init);
          const body = await response.json();
          return { ok: response.ok, status: response.status, json: async () => body };
        } finally {
          setImmediate(() => underWay--);
        }
      },
      openSocket(url, listeners) {
        wire.sockets++;
        const onMessage = (text) => wire.isDeaf || listeners.onMessage(text);
        return transport.openSocket(url, { ...listeners, onMessage });
      },
    },
    ...parts,
  });
  phone.clock.setOffsetMs(town.clock.offsetMs());
  phone.moveTo(CENTRE);
  const runtime = startRuntime(phone.device);
  await runtime.ready;
  const account = () => runtime.session.store.getState().account;
  onTestFinished(async () => {
    account()?.dispose();
    await settle();
  });

  const app = {
    phone,
    wire,
    settle,
    runtime,
    session: runtime.session,
    get account() {
      return account();
    },
    hazards: () => account().nearby.hazards.getState(),
    outbox: () => account().outbox.store.getState(),
    next: (type) => new Promise((resolve) => account().events.on(type, resolve)),

    async signIn(name) {
      const email = `${name}@example.org`;
      await runtime.session.requestCode(email);
      await runtime.session.signIn({ email, code: town.mailbox.lastCode(email) });
      await app.next('pong');
      await settle();
      // What was under way as the socket opened is asked for again at the next tick.
      phone.moveTo(CENTRE);
      await settle();
      return app;
    },

    /** Returns a list that gathers the replies to the map's polls. */
    recordPolls() {
      const replies = [];
      wire.fetch = async (url, init) => {
        const response = await fetch(url, init);
        if (url.includes('checksum')) replies.push(await response.clone().json());
        return response;
      };
      return replies;
    },

    pass(durationMs) {
      town.clock.advance(durationMs);
      phone.clock.advance(durationMs);
    },

    /** Ends the process, and starts another on what it had stored. */
    restart(link = 'online') {
      phone.setLink('offline');
      const stores = { storage: copyOf(phone.storage), keychain: copyOf(phone.keychain) };
      return startApp(town, { skewMs, ...stores, state: { link } });
    },
  };
  return app;
}

export const signedInApp = async (town, options?) => (await startApp(town, options)).signIn('ana');
