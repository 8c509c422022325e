import cors from '@fastify/cors';
import { DAY_MS, SECOND_MS } from '@driver-alert/core';
import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';
import type { Settings } from '../settings';

/** For a file whose address changes whenever its content does. */
export const CACHE_FOR_GOOD = 'public, max-age=31536000, immutable';

/**
 * One town's web app may sign in to another town's server. That is safe because a session is a
 * bearer token, which no browser sends by itself.
 */
export async function addHeaders(app: FastifyInstance, settings: Settings): Promise<void> {
  const anyServer = ['https:', 'http:', 'blob:', 'data:'];
  // Made once. Helmet's Fastify plugin would work the policy out again for each request.
  const secure = helmet({
    contentSecurityPolicy: {
      directives: {
        connectSrc: [...anyServer, 'wss:', 'ws:'],
        imgSrc: anyServer,
        mediaSrc: ["'self'", 'blob:', 'data:'],
        workerSrc: ["'self'", 'blob:'],
        upgradeInsecureRequests: null,
      },
    },
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    strictTransportSecurity: settings.PUBLIC_URL.startsWith('https:') && {
      includeSubDomains: false,
    },
  });
  app.addHook('onRequest', (request, reply, done) => {
    // The reply to a call with a token is never shown as a page, and drivers get one twice a minute.
    if (request.headers.authorization?.startsWith('Bearer')) {
      reply.header('x-content-type-options', 'nosniff');
      done();
    } else secure(request.raw, reply.raw, () => done());
  });

  await app.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    maxAge: DAY_MS / SECOND_MS,
  });
}
