import { EVENTS_PATH } from '@driver-alert/contract';
import type { Setup } from '../../context';
import { scaledLimit, SOCKET_LIMITS } from '../../limits';
import { Refusal } from '../../refusal';
import { Audience, CLOSE_CODES } from './audience';
import { attend } from './connection';

export function eventRoutes(setup: Setup): void {
  const { app, bus, settings } = setup;
  const audience = new Audience();

  bus.on('message', (message) => audience.deliver(message));
  // A client that connects again refetches, and so catches up on whatever this server missed.
  bus.on('gap', () => audience.dismiss(app.websocketServer.clients, CLOSE_CODES.tryAgain));

  const rateLimit = { max: scaledLimit(SOCKET_LIMITS.connectionsPerMinute, settings) };
  app.route({
    method: 'GET',
    url: EVENTS_PATH,
    config: { rateLimit },
    wsHandler: (socket) => attend(socket, audience, setup),
    handler() {
      throw new Refusal('invalid_request', 'This is a WebSocket: it needs the Upgrade header.');
    },
  });
}
