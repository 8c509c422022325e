import { resolve } from 'node:path';
import files from '@fastify/static';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { Refusal } from '../refusal';
import { CACHE_FOR_GOOD } from './headers';

/** Expo's export puts a hash of the content in the names of its bundles and assets. */
const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?(\.\w+)+$/;

/** The screen that the mailed link opens. */
export const SIGN_IN_PATH = '/sign-in';

/** A mail scanner asks for no type, and would call the link broken if it got no page. */
const wantsPage = ({ method, url, headers: { accept = '' } }: FastifyRequest) =>
  (method === 'GET' || method === 'HEAD') && (accept.includes('text/html') || url === SIGN_IN_PATH);

/** A browser that opens any other path gets the app, which finds the screen by itself. */
export async function serveWebApp(app: FastifyInstance, dir: string | undefined): Promise<void> {
  if (dir !== undefined) {
    await app.register(files, {
      root: resolve(dir),
      preCompressed: true,
      cacheControl: false,
      setHeaders: (reply, path) =>
        void reply.header('cache-control', HASHED_NAME.test(path) ? CACHE_FOR_GOOD : 'no-cache'),
    });
  }
  app.setNotFoundHandler((request, reply) => {
    if (dir !== undefined && wantsPage(request)) return reply.sendFile('index.html');
    throw new Refusal('not_found', 'There is nothing at this address.');
  });
}
