import type { FastifyServerOptions } from 'fastify';
import type { ServerParts } from '../parts';

/**
 * An error's message may quote anything: a mail server repeats the address, a database the row.
 * So the log gets an error's kind, its code and where it was thrown, and never its words.
 */
function describeError(error: unknown) {
  if (!(error instanceof Error)) return { type: typeof error, message: '', stack: '' };
  const { name, message, stack = '', code = '' } = error as NodeJS.ErrnoException;
  const frames = stack.replace(message, '').match(/^ +at .*:\d+:\d+\)?$/gm) ?? [];
  return { type: name, message: code, stack: frames.join('\n') };
}

export const loggerOptions = ({
  settings,
  logStream,
}: ServerParts): FastifyServerOptions['logger'] => ({
  level: settings.LOG_LEVEL,
  stream: logStream,
  redact: { paths: ['path', 'url'], remove: true },
  serializers: {
    err: describeError,
    // Fastify's own holds the URL, with its coordinates, and the client's address.
    req: ({ method, routeOptions }) => ({ method, route: routeOptions.url }),
  },
});
