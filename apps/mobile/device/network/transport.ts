/** Requests and sockets, on the web's own interfaces, which React Native has too. */
import type { Network, Transport } from '../types';

/** Only XMLHttpRequest tells how much of a body has gone out. */
const upload: Network['upload'] = (url, { method = 'POST', headers, body, signal }, onProgress) =>
  new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open(method, url);
    new Headers(headers).forEach((value, name) => request.setRequestHeader(name, value));
    request.upload.onprogress = ({ loaded, total }) => {
      if (total > 0) onProgress(Math.min(1, loaded / total));
    };
    request.onloadend = () => {
      if (request.status === 0) reject(new TypeError('The upload did not get through.'));
      else resolve(new Response(request.responseText || null, { status: request.status }));
    };
    request.send(body as FormData);
    signal?.addEventListener('abort', () => request.abort());
    if (signal?.aborted) request.abort();
  });

const openSocket: Network['openSocket'] = (url, { onOpen, onMessage, onClose }) => {
  const socket = new WebSocket(url);
  socket.onopen = onOpen;
  socket.onmessage = ({ data }) => onMessage(String(data));
  socket.onclose = ({ code }) => onClose(code);
  return {
    send(text) {
      if (socket.readyState === WebSocket.OPEN) socket.send(text);
    },
    close: () => socket.close(),
  };
};

export const transport: Transport = { fetch: (url, init) => fetch(url, init), upload, openSocket };
