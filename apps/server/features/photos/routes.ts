import { endpoints, idParams, LIMITS, thumbnailUrl } from '@driver-alert/contract';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@driver-alert/core';
import multipart from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import pLimit from 'p-limit';
import type { Setup } from '../../context';
import { Refusal } from '../../refusal';
import { encodePhoto } from './encode';
import { photoUrlOf, storePhoto, sweepPhotos } from './uploads';

/** Leaves half of Node's four worker threads to compression and name look-ups. */
const ENCODED_AT_ONCE = 2;
const MAX_WAITING_BYTES = 20 * LIMITS.photoBytes;

/** `private`, so that no proxy keeps a photo that has been deleted. */
const CACHE_CONTROL = `private, max-age=${(30 * DAY_MS) / SECOND_MS}, immutable`;

async function readUpload(request: FastifyRequest): Promise<Buffer> {
  const field = endpoints.uploadPhoto.upload;
  // Whatever fails here is a form that is broken or cut off.
  const part = await request.file({ throwFileSizeLimit: false }).catch(() => undefined);
  const bytes = await part?.toBuffer().catch(() => undefined);
  if (part?.file.truncated) {
    throw new Refusal('too_large', `A photo can be at most ${LIMITS.photoBytes / 2 ** 20} MB.`);
  }
  if (bytes && part?.fieldname === field) return bytes;
  throw new Refusal('invalid_request', `Send one file, as the multipart field "${field}".`);
}

export async function photoRoutes({ app, route, schedule, db, write, writeAs }: Setup) {
  await app.register(multipart, {
    limits: { fileSize: LIMITS.photoBytes, files: 1, parts: 10, fieldSize: 1024 },
  });

  const inTurn = pLimit(ENCODED_AT_ONCE);
  let waitingBytes = 0;

  route('uploadPhoto', async ({ user, request }) => {
    const upload = await readUpload(request);
    if (waitingBytes > MAX_WAITING_BYTES) {
      throw new Refusal('rate_limited', 'The server is busy with photos. Try again shortly.');
    }
    waitingBytes += upload.length;
    const sizes = await inTurn(encodePhoto, upload).finally(() => (waitingBytes -= upload.length));
    return { url: await writeAs(user, (tx) => storePhoto(tx, user.id, sizes)) };
  });

  function serve(path: string, size: 'full' | 'thumbnail') {
    const schema = { summary: 'Read a photo, as JPEG', params: idParams, security: [] };
    app.get<{ Params: { id: string } }>(path, { schema }, async ({ params }, reply) => {
      const photo = await db
        .selectFrom('photos')
        .select(size)
        .where('id', '=', params.id)
        .executeTakeFirstOrThrow(() => new Refusal('not_found', 'This photo is gone.'));
      reply.type('image/jpeg').header('cache-control', CACHE_CONTROL);
      return photo[size];
    });
  }
  serve(photoUrlOf(':id'), 'full');
  serve(thumbnailUrl(photoUrlOf(':id')), 'thumbnail');

  schedule({ name: 'sweep photos', everyMs: 10 * MINUTE_MS, run: () => write(sweepPhotos) });
}
