import { promisify } from 'node:util';
import zlib from 'node:zlib';
import type { FastifyReply } from 'fastify';

const gzip = promisify(zlib.gzip);

/** Compressing a driver's poll would cost several times what answering it does. */
export const COMPRESS_FROM_BYTES = 64 * 1024;

/** Whether the client takes gzip. If so, the reply is marked as being in it. */
export function agreeOnGzip(reply: FastifyReply): boolean {
  const isTaken = reply.request.headers['accept-encoding']?.includes('gzip') ?? false;
  reply.headers({ vary: 'accept-encoding', ...(isTaken && { 'content-encoding': 'gzip' }) });
  return isTaken;
}

/** A reply that is JSON already. Compressing one pays only where many callers share it. */
export class Serialized {
  private gzipped?: Promise<Buffer>;

  constructor(
    readonly json: string | Buffer,
    private readonly isShared = false,
  ) {}

  /** It is compressed once, however often it is sent. */
  bodyFor(reply: FastifyReply): string | Buffer | Promise<Buffer> {
    reply.type('application/json; charset=utf-8');
    if (!this.isShared || !agreeOnGzip(reply)) return this.json;
    return (this.gzipped ??= gzip(this.json, { level: zlib.constants.Z_BEST_SPEED }));
  }
}
