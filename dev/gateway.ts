/**
 * One address for the API, the dev panel and the app. It takes its port before any of them
 * exists, so that they can be told the address, and a taken port is known at once.
 */
import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo, Socket } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { createProxyServer } from 'httpxy';

/** An app in this process, the address of another process, or nothing as yet. */
type Destination = FastifyInstance | string | undefined;

export async function openGateway(host: string, port: number) {
  let choose: ((request: IncomingMessage) => Destination) | undefined;
  const proxy = createProxyServer();
  const sockets = new Set<Socket>();

  const server = createServer((request, response) => {
    const to = choose?.(request);
    const refuse = () => {
      if (!response.headersSent) response.writeHead(503, { refresh: '2' });
      response.end('Starting...');
    };
    if (to === undefined) refuse();
    else if (typeof to === 'string') proxy.web(request, response, { target: to }).catch(refuse);
    else to.routing(request, response);
  });
  server.on('upgrade', (request, socket: Socket, head) => {
    const to = choose?.(request);
    const refuse = () => socket.destroy();
    if (to === undefined) refuse();
    else if (typeof to === 'string') proxy.ws(request, socket, { target: to }, head).catch(refuse);
    else to.server.emit('upgrade', request, socket, head);
  });
  server.on('connection', (socket) => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
  });
  // An idle connection that is closed just as a client uses it again fails a request.
  server.keepAliveTimeout = 0;
  await once(server.listen(port, host), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    route: (chooser: NonNullable<typeof choose>) => void (choose = chooser),
    close: async () => {
      for (const socket of sockets) socket.destroy();
      await once(server.close(), 'close');
    },
  };
}
