import compress from '@fastify/compress';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import { MINUTE_MS, SECOND_MS } from '@driver-alert/core';
import fastify, { LogController, type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { MAX_BODY_BYTES, MAX_REQUEST_MS, SOCKET_LIMITS } from '../limits';
import type { ServerParts } from '../parts';
import { Refusal } from '../refusal';
import { sendRefusal } from './errors';
import { addHeaders } from './headers';
import { loggerOptions } from './logging';
import { OPENAPI_OPTIONS } from './openApi';
import { COMPRESS_FROM_BYTES } from './serialized';
import { serveWebApp } from './webApp';

/** For each endpoint, the clients whose request rates are remembered. */
const COUNTED_CLIENTS = 50_000;
/** A phone in a tunnel never answers a close, and must not hold up a stop. */
const SOCKET_CLOSE_MS = 2 * SECOND_MS;

/** A connection that is busy as the server closes would otherwise be kept alive afterwards. */
function closeConnectionsOnceAnswered(app: FastifyInstance): void {
  app.addHook('preClose', (done) => {
    const timer = setInterval(() => app.server.closeIdleConnections(), 20).unref();
    app.server.once('close', () => clearInterval(timer));
    done();
  });
}

/** Many clients name a content type on every request, also on one that has no body. */
function ignoreTypeOfAbsentBody(app: FastifyInstance): void {
  app.addHook('onRequest', ({ headers }, _reply, done) => {
    const hasBody = Number(headers['content-length']) > 0 || 'transfer-encoding' in headers;
    if (!hasBody) delete headers['content-type'];
    done();
  });
}

/** Fastify with all that every route shares. */
export async function createApp(parts: ServerParts): Promise<FastifyInstance> {
  const { TRUSTED_PROXIES } = parts.settings;
  const app = fastify({
    logger: loggerOptions(parts),
    logController: new LogController({ disableRequestLogging: true }),
    // Requests are not logged, so none needs a logger with an id of its own.
    childLoggerFactory: (logger) => logger,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: MAX_REQUEST_MS,
    trustProxy: TRUSTED_PROXIES.length > 0 && TRUSTED_PROXIES,
    frameworkErrors: sendRefusal,
    // During a stop, a request on a connection that is still open is served.
    return503OnClosing: false,
  });
  ignoreTypeOfAbsentBody(app);
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.removeContentTypeParser('text/plain');
  app.setErrorHandler(sendRefusal);
  closeConnectionsOnceAnswered(app);

  const options = { maxPayload: SOCKET_LIMITS.frameBytes, closeTimeout: SOCKET_CLOSE_MS };
  // A client's broken frame or lost signal is no news for the log.
  await app.register(websocket, { options, errorHandler: (_error, socket) => socket.close() });
  await addHeaders(app, parts.settings);
  await app.register(rateLimit, {
    global: false,
    timeWindow: MINUTE_MS,
    cache: COUNTED_CLIENTS,
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
    errorResponseBuilder: (_request, { after }) =>
      new Refusal('rate_limited', `Too many requests. Try again in ${after}.`),
  });
  // The build has compressed the web app, so it comes before the plugin that compresses the rest.
  await serveWebApp(app, parts.webAppDir);
  await app.register(compress, {
    threshold: COMPRESS_FROM_BYTES,
    encodings: ['gzip'],
    globalDecompression: false,
  });
  await app.register(swagger, OPENAPI_OPTIONS);
  return app;
}
