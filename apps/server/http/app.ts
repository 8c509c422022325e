import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@driver-alert/core';
import fastify, { LogController, type FastifyInstance } from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import { MAX_BODY_BYTES, SOCKET_LIMITS } from '../limits';
import type { ServerParts } from '../parts';
import { Refusal } from '../refusal';
import { sendRefusal } from './errors';
import { loggerOptions } from './logging';

/** Fastify with all that every route shares. */
export async function createApp(parts: ServerParts): Promise<FastifyInstance> {
  const app = fastify({
    logger: loggerOptions(parts),
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_BODY_BYTES,
    trustProxy: parts.settings.TRUSTED_PROXIES,
    frameworkErrors: sendRefusal,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendRefusal);

  await app.register(websocket, {
    options: { maxPayload: SOCKET_LIMITS.frameBytes },
    // A client's broken frame or lost signal is no news for the log.
    errorHandler: (_error, socket) => socket.terminate(),
  });
  // Any town's web app may call: a session is a bearer token, which no browser sends by itself.
  await app.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    // The app sets its clock by it.
    exposedHeaders: 'date',
    maxAge: DAY_MS / SECOND_MS,
  });
  await app.register(rateLimit, {
    global: false,
    timeWindow: MINUTE_MS,
    errorResponseBuilder: (_request, { after }) =>
      new Refusal('rate_limited', `Too many requests. Try again in ${after}.`),
  });
  await app.register(swagger, { openapi: {}, transform: jsonSchemaTransform });
  return app;
}
