import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { MAP_FONT, MAP_PATHS, MAP_THEMES, MAX_TILE_ZOOM } from '@driver-alert/contract';
import { glyphRange, mapSprite, mapStyle } from '@driver-alert/maps';
import type { FastifyReply } from 'fastify';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import type { Setup } from '../../context';
import { CACHE_FOR_GOOD } from '../../http/headers';
import { agreeOnGzip } from '../../http/serialized';
import { scaledLimit, TILES_PER_MINUTE } from '../../limits';

const [gzip, gunzip] = [promisify(zlib.gzip), promisify(zlib.gunzip)];

const KEPT_BYTES = 128 * 1024 * 1024;
/** What keeping a file takes besides its bytes, of which an empty tile has none. */
const OVERHEAD_BYTES = 500;
const GLYPHS_PER_RANGE = 256;

const index = z
  .string()
  .regex(/^\d{1,5}$/, 'Expected a whole number')
  .transform(Number);
const tileParams = z
  .object({ regionId: z.string(), z: index, x: index, y: index })
  .refine(
    (tile) => tile.z <= MAX_TILE_ZOOM && Math.max(tile.x, tile.y) < 2 ** tile.z,
    'There is no such tile',
  );

function isGlyphRange(range: string): boolean {
  const first = Number(/^\d{1,6}/.exec(range)?.[0]);
  return first % GLYPHS_PER_RANGE === 0 && range === `${first}-${first + GLYPHS_PER_RANGE - 1}`;
}
const glyphParams = z.object({ range: z.string().refine(isGlyphRange, 'There is no such range') });

/** Nearly every client takes gzip, so that is the form in which the map's files are kept. */
const encodeFor = (reply: FastifyReply, gzipped: Uint8Array) =>
  agreeOnGzip(reply) ? gzipped : gunzip(gzipped);

type MakeFile = () => string | Promise<string | Uint8Array>;

export function mapRoutes({ app, region, settings }: Setup): void {
  const kept = new LRUCache<string, Uint8Array, () => Promise<Uint8Array>>({
    maxSize: KEPT_BYTES,
    sizeCalculation: (file) => file.length + OVERHEAD_BYTES,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _stale, { context: make }) => make(),
  });

  async function sendFile(reply: FastifyReply, key: string, type: string, make: MakeFile) {
    const gzipped = await kept.forceFetch(key, { context: async () => gzip(await make()) });
    const etag = `W/"${hash('sha1', gzipped)}"`;
    reply.headers({ etag, 'cache-control': 'public, max-age=3600' });
    if (reply.request.headers['if-none-match'] === etag) return reply.code(304).send();
    return encodeFor(reply.type(type), gzipped);
  }

  const fileRoute = (path: string, type: string, make: MakeFile) =>
    app.get(path, { schema: { summary: 'Read a file of the map' } }, (_request, reply) =>
      sendFile(reply, path, type, make),
    );

  for (const theme of MAP_THEMES) {
    fileRoute(MAP_PATHS.style(':regionId', theme), 'application/json', () =>
      JSON.stringify(mapStyle({ baseUrl: settings.PUBLIC_URL, theme, region: region.manifest })),
    );
  }

  for (const pixelRatio of [1, 2]) {
    const stem = MAP_PATHS.sprite(pixelRatio);
    fileRoute(`${stem}.png`, 'image/png', async () => (await mapSprite(pixelRatio)).png);
    fileRoute(`${stem}.json`, 'application/json', async () =>
      JSON.stringify((await mapSprite(pixelRatio)).index),
    );
  }

  // A phone that keeps an area offline asks for all of its tiles, and for every range, at once.
  const config = { rateLimit: { max: scaledLimit(TILES_PER_MINUTE, settings) } };

  app.get<{ Params: z.infer<typeof glyphParams> }>(
    MAP_PATHS.glyphs(MAP_FONT, ':range'),
    { schema: { summary: "Read a range of the map's font", params: glyphParams }, config },
    ({ params: { range } }, reply) =>
      sendFile(reply, range, 'application/x-protobuf', () => glyphRange(range)),
  );

  app.get<{ Params: z.infer<typeof tileParams> }>(
    MAP_PATHS.tile(':regionId', ':z', ':x', ':y'),
    { schema: { summary: 'Read a vector tile', params: tileParams }, config },
    async ({ params: { regionId, z, x, y } }, reply) => {
      const tile = await kept.forceFetch(`${z}/${x}/${y}`, { context: () => region.tile(z, x, y) });
      // A phone that still has the last region's style gets a map too, but is not to keep it.
      reply.header('cache-control', regionId === region.manifest.id ? CACHE_FOR_GOOD : 'no-cache');
      if (tile.length === 0) return reply.code(204).send();
      return encodeFor(reply.type('application/vnd.mapbox-vector-tile'), tile);
    },
  );
}
