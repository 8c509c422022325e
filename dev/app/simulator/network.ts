import type { Network, Transport } from '@driver-alert/mobile/device';
import { signalOf, type PhoneStore } from './state';

const ABNORMAL_CLOSE_CODE = 1006;

/** The real transport, behind a link that can be cut or stalled. */
export function simulateNetwork(store: PhoneStore, transport: Transport): Network {
  const link = signalOf(store, (state) => state.link);

  const crossLink = ({ signal }: RequestInit) =>
    new Promise<void>((resolve, reject) => {
      const fail = () => reject(new TypeError('Network request failed'));
      if (link.get() === 'online') resolve();
      else if (link.get() === 'offline' || signal?.aborted) fail();
      else signal?.addEventListener('abort', fail);
    });

  /** The link can also go while the server is at work, and lose only the answer. */
  async function roundTrip(init: RequestInit, send: () => Promise<Response>) {
    await crossLink(init);
    const response = await send();
    await crossLink(init);
    return response;
  }

  const openSocket: Network['openSocket'] = (url, listeners) => {
    let isClosed = false;
    const onClose = (code: number) => {
      if (isClosed) return;
      isClosed = true;
      stopWatching();
      listeners.onClose(code);
    };
    const socket =
      link.get() === 'online' ? transport.openSocket(url, { ...listeners, onClose }) : null;
    const drop = () => {
      socket?.close();
      queueMicrotask(() => onClose(ABNORMAL_CLOSE_CODE));
    };
    const stopWatching = link.subscribe((now) => {
      if (now !== 'online') drop();
    });
    if (!socket) drop();
    return { send: (text) => socket?.send(text), close: drop };
  };

  return {
    online: signalOf(store, (state) => state.link !== 'offline'),
    fetch: (url, init) => roundTrip(init, () => transport.fetch(url, init)),
    upload: (url, init, onProgress) =>
      roundTrip(init, () => transport.upload(url, init, onProgress)),
    openSocket,
  };
}
