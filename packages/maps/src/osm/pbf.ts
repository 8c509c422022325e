/** Streams an .osm.pbf file: a run of compressed blobs, each after a header that gives its size. */
import { open, type FileHandle } from 'node:fs/promises';
import { inflateSync } from 'node:zlib';
import { PbfReader } from 'pbf';
import { damaged, notAnExtract, RegionError } from './errors';
import type { Extract } from './extract';
import { visitBlock, type ElementKind } from './pbfBlock';

// The format's own limits.
const MAX_HEADER_BYTES = 64 * 1024;
const MAX_BLOB_BYTES = 32 * 1024 * 1024;
const KNOWN_FEATURES = ['OsmSchema-V0.6', 'DenseNodes'];

interface BlobEntry {
  offset: number;
  length: number;
  /** Known once it has been read, so that a later pass can skip it. */
  kinds?: ElementKind[];
}

const readAt = async (file: FileHandle, offset: number, length: number) =>
  (await file.read(Buffer.alloc(length), 0, length, offset)).buffer;

async function readBlobHeader(file: FileHandle, offset: number) {
  const headerBytes = (await readAt(file, offset, 4)).readUInt32BE();
  if (headerBytes > MAX_HEADER_BYTES) return null;
  const pbf = new PbfReader(await readAt(file, offset + 4, headerBytes));
  const blob = { type: '', offset: offset + 4 + headerBytes, length: 0 };
  for (let field; (field = pbf.nextField());) {
    if (field === 1) blob.type = pbf.readString();
    else if (field === 3) blob.length = pbf.readVarint();
  }
  return blob.length > 0 && blob.length <= MAX_BLOB_BYTES ? blob : null;
}

/** Walks the headers alone, which finds a cut-off file at once. */
async function listBlobs(file: FileHandle, label: string, sizeBytes: number) {
  const blobs: BlobEntry[] = [];
  for (let offset = 0; offset < sizeBytes;) {
    const isFirst = offset === 0;
    const blob = await readBlobHeader(file, offset).catch(() => null);
    if (blob?.type !== (isFirst ? 'OSMHeader' : 'OSMData'))
      throw isFirst ? notAnExtract(label) : damaged(label);
    blobs.push(blob);
    offset = blob.offset + blob.length;
    if (offset > sizeBytes) throw damaged(label);
  }
  return blobs;
}

function unpack(blob: Uint8Array, label: string): Uint8Array {
  const pbf = new PbfReader(blob);
  try {
    for (let field; (field = pbf.nextField());) {
      if (field === 1) return pbf.readBytes();
      if (field === 3) return inflateSync(pbf.readBytes(), { maxOutputLength: MAX_BLOB_BYTES });
    }
  } catch {
    throw damaged(label);
  }
  throw new RegionError(`${label} is not compressed with zlib. Rewrite it with "osmium cat".`);
}

function checkFeatures(headerBlock: Uint8Array, label: string): void {
  const pbf = new PbfReader(headerBlock);
  for (let field; (field = pbf.nextField());) {
    const feature = field === 4 && pbf.readString();
    if (feature && !KNOWN_FEATURES.includes(feature)) {
      throw new RegionError(`${label} is not a plain extract: it holds ${feature}.`);
    }
  }
}

export function pbfExtract(path: string, label: string, sizeBytes: number): Extract {
  let blobs: BlobEntry[] | undefined;
  return async (visitor) => {
    const file = await open(path);
    try {
      blobs ??= await listBlobs(file, label, sizeBytes);
      for (const blob of blobs) {
        if (blob.kinds?.some((kind) => visitor[kind]) ?? true) {
          const bytes = unpack(await readAt(file, blob.offset, blob.length), label);
          if (blob === blobs[0]) checkFeatures(bytes, label);
          else blob.kinds = visitBlock(bytes, visitor);
        }
        visitor.progress((blob.offset + blob.length) / sizeBytes);
      }
    } finally {
      await file.close();
    }
  };
}
