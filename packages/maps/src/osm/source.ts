import { open, stat, writeFile } from 'node:fs/promises';
import { MAX_PBF_BYTES, MAX_XML_BYTES, RegionError, tooLarge } from './errors';
import type { Extract } from './extract';
import { pbfExtract } from './pbf';
import { xmlExtract } from './xml';

export const isUrl = (source: string): boolean => /^https?:\/\//i.test(source);

/** An address need not tell the format. An .osm.pbf starts with a zero byte, and XML never does. */
const formatOf = (firstBytes: Uint8Array) =>
  firstBytes[0] === 0
    ? { extract: pbfExtract, maxBytes: MAX_PBF_BYTES }
    : { extract: xmlExtract, maxBytes: MAX_XML_BYTES };

/** `label` is what messages call the file. */
export async function openExtract(path: string, label = path): Promise<Extract> {
  const stats = await stat(path).catch(() => null);
  if (!stats?.isFile()) throw new RegionError(`There is no file ${label}.`);
  if (stats.size === 0) throw new RegionError(`${label} is empty.`);
  if (/\.(bz2|gz|zip)$/i.test(label))
    throw new RegionError(`${label} is an archive. Unpack it first.`);
  const file = await open(path);
  const { buffer } = await file.read(Buffer.alloc(1), 0, 1, 0).finally(() => file.close());
  const { extract, maxBytes } = formatOf(buffer);
  if (stats.size > maxBytes) throw tooLarge(label);
  return extract(path, label, stats.size);
}

export async function downloadExtract(
  url: string,
  path: string,
  onProgress: (share: number) => void,
  signal?: AbortSignal,
): Promise<Extract> {
  async function* watch(chunks: AsyncIterable<Uint8Array>, statedBytes: number) {
    let receivedBytes = 0;
    let maxBytes;
    for await (const chunk of chunks) {
      maxBytes ??= formatOf(chunk).maxBytes;
      receivedBytes += chunk.length;
      if (Math.max(statedBytes, receivedBytes) > maxBytes) throw tooLarge(url);
      onProgress(statedBytes && Math.min(1, receivedBytes / statedBytes));
      yield chunk;
    }
  }

  try {
    const { ok, status, headers, body } = await fetch(url, { signal });
    if (!ok || !body) throw new Error(`the server answered ${status}`);
    await writeFile(path, watch(body, Number(headers.get('content-length'))));
  } catch (error) {
    if (error instanceof RegionError || !(error instanceof Error)) throw error;
    const reason = (error.cause instanceof Error && error.cause.message) || error.message;
    throw new RegionError(`${url} could not be downloaded: ${reason}.`);
  }
  return openExtract(path, url);
}
