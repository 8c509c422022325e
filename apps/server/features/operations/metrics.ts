import { hash } from 'node:crypto';
import { SECOND_MS } from '@driver-alert/core';
import { collectDefaultMetrics, Counter, Gauge, Histogram, Registry } from 'prom-client';
import type { Setup } from '../../context';
import { bearerToken } from '../../http/routes';
import { Refusal } from '../../refusal';

/** Prometheus metrics. Routes are named by their pattern, so no label holds an id or a place. */
export function serveMetrics({ app, bus }: Setup, token: string): void {
  const register = new Registry();
  const registers = [register];
  collectDefaultMetrics({ register });

  const durations = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Time from a request to its reply.',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.001, 0.005, 0.025, 0.1, 0.5, 2, 8],
    registers,
  });
  app.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
    const labels = { method, route: routeOptions.url ?? 'none', status: reply.statusCode };
    durations.observe(labels, reply.elapsedTime / SECOND_MS);
    done();
  });

  const events = new Counter({
    name: 'driver_alert_events_total',
    help: 'Changes that this server has heard of.',
    labelNames: ['type'],
    registers,
  });
  bus.on('message', (message) => {
    if ('event' in message) events.inc({ type: message.event.type });
  });

  const sockets = new Gauge({ name: 'driver_alert_sockets', help: 'Open sockets.', registers });
  const hearsDatabase = new Gauge({
    name: 'driver_alert_database_up',
    help: '0 while this server has lost its connection to PostgreSQL.',
    registers,
  });

  app.get('/metrics', { schema: { hide: true } }, (request, reply) => {
    // Comparing hashes takes no longer for a guess that is nearly right.
    if (hash('sha256', bearerToken(request) ?? '') !== hash('sha256', token)) {
      throw new Refusal('forbidden', 'Metrics need METRICS_TOKEN as the bearer token.');
    }
    sockets.set(app.websocketServer.clients.size);
    hearsDatabase.set(Number(bus.isLive));
    reply.type(register.contentType);
    return register.metrics();
  });
}
