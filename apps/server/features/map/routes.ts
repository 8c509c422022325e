import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { MAP_PATHS, MAP_THEMES, MAX_TILE_ZOOM } from '@driver-alert/contract';
import { mapStyle } from '@driver-alert/maps';
import type { FastifyReply } from 'fastify';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import type { Setup } from '../../context';
import { CACHE_FOR_GOOD } from '../../http/headers';
import { agreeOnGzip } from '../../http/serialized';
import { scaledLimit, TILES_PER_MINUTE } from '../../limits';

const [gzip, gunzip] = [promisify(zlib.gzip), promisify(zlib.gunzip)];

const KEPT_TILE_BYTES = 128 * 1024 * 1024;
/** What keeping a tile takes besides its bytes, of which an empty one has none. */
const TILE_OVERHEAD_BYTES = 500;

const index = z
  .string()
  .regex(/^\d{1,5}$/, 'Expected a whole number')
  .transform(Number);
const tileSchema = z
  .object({ regionId: z.string(), z: index, x: index, y: index })
  .refine(
    (tile) => tile.z <= MAX_TILE_ZOOM && Math.max(tile.x, tile.y) < 2 ** tile.z,
    'There is no such tile',
  );
type Tile = z.infer<typeof tileSchema>;

/** Nearly every client takes gzip, so that is the form in which the map's files are kept. */
const encodeFor = (reply: FastifyReply, gzipped: Uint8Array) =>
  agreeOnGzip(reply) ? gzipped : gunzip(gzipped);

function tileRoute({ app, region, settings }: Setup): void {
  const tiles = new LRUCache<string, Uint8Array, Tile>({
    maxSize: KEPT_TILE_BYTES,
    sizeCalculation: (tile) => tile.length + TILE_OVERHEAD_BYTES,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _stale, { context: tile }) => region.tile(tile.z, tile.x, tile.y),
  });

  app.get<{ Params: Tile }>(
    MAP_PATHS.tile(':regionId', ':z', ':x', ':y'),
    {
      schema: { summary: 'Read a vector tile', params: tileSchema },
      config: { rateLimit: { max: scaledLimit(TILES_PER_MINUTE, settings) } },
    },
    async ({ params }, reply) => {
      const tile = await tiles.forceFetch(`${params.z}/${params.x}/${params.y}`, {
        context: params,
      });
      // A phone that still has the last region's style gets a map too, but is not to keep it.
      const isCurrent = params.regionId === region.manifest.id;
      reply.header('cache-control', isCurrent ? CACHE_FOR_GOOD : 'no-cache');
      if (tile.length === 0) return reply.code(204).send();
      return encodeFor(reply.type('application/vnd.mapbox-vector-tile'), tile);
    },
  );
}

export function mapRoutes(setup: Setup): void {
  const { app, region, settings } = setup;
  const styles = MAP_THEMES.map((theme) => ({
    path: MAP_PATHS.style(theme),
    contentType: 'application/json',
    body: JSON.stringify(
      mapStyle({ baseUrl: settings.PUBLIC_URL, theme, region: region.manifest }),
    ),
  }));

  for (const { path, contentType, body } of [...styles, ...region.mapFiles]) {
    const etag = `W/"${hash('sha1', body)}"`;
    let gzipped: Promise<Buffer> | undefined;
    app.get(path, { schema: { summary: 'Read a file of the map' } }, async (request, reply) => {
      reply.headers({ etag, 'cache-control': 'public, max-age=3600' });
      if (request.headers['if-none-match'] === etag) return reply.code(304).send();
      return encodeFor(reply.type(contentType), await (gzipped ??= gzip(body)));
    });
  }
  tileRoute(setup);
}
