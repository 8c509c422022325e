/** Streams an .osm.pbf file: a run of compressed blobs, each after a header that gives its size. */
import { open, type FileHandle } from 'node:fs/promises';
import { inflateSync } from 'node:zlib';
import { PbfReader } from 'pbf';
import { RegionError, type Extract, type OsmVisitor } from './extract';
import { NANODEGREES, visitBlock, type ElementKind } from './pbfBlock';

// The format's own limits.
const MAX_HEADER_BYTES = 64 * 1024;
const MAX_BLOB_BYTES = 32 * 1024 * 1024;
const KNOWN_FEATURES = ['OsmSchema-V0.6', 'DenseNodes'];

export function pbfExtract(path: string, label: string, sizeBytes: number): Extract {
  // Lets a later pass skip the blobs that hold nothing for it.
  const kindsByOffset = new Map<number, Set<ElementKind>>();
  const notPbf = () => new RegionError(`${label} is not an OpenStreetMap extract.`);
  const damaged = () => new RegionError(`${label} is cut off or damaged. Download it again.`);

  async function readAt(file: FileHandle, offset: number, length: number) {
    if (offset + length > sizeBytes) throw damaged();
    return (await file.read(Buffer.allocUnsafe(length), 0, length, offset)).buffer;
  }

  async function readFrame(file: FileHandle, offset: number) {
    const headerBytes = (await readAt(file, offset, 4)).readUInt32BE();
    if (headerBytes > MAX_HEADER_BYTES) throw damaged();
    const header = new PbfReader(await readAt(file, offset + 4, headerBytes));
    const frame = { type: '', blobOffset: offset + 4 + headerBytes, blobBytes: 0 };
    try {
      header.readFields((field) => {
        if (field === 1) frame.type = header.readString();
        else if (field === 3) frame.blobBytes = header.readVarint();
      }, null);
    } catch {
      frame.blobBytes = 0;
    }
    if (offset === 0 && frame.type !== 'OSMHeader') throw notPbf();
    if (frame.blobBytes <= 0 || frame.blobBytes > MAX_BLOB_BYTES) throw damaged();
    return frame;
  }

  function unpack(blob: Uint8Array): Uint8Array {
    const pbf = new PbfReader(blob);
    try {
      for (let field; (field = pbf.nextField());) {
        if (field === 1) return pbf.readBytes();
        if (field === 3) return inflateSync(pbf.readBytes(), { maxOutputLength: MAX_BLOB_BYTES });
      }
    } catch {
      throw damaged();
    }
    throw new RegionError(`${label} is not compressed with zlib. Rewrite it with "osmium cat".`);
  }

  function visitHeader(bytes: Uint8Array, visitor: OsmVisitor) {
    const pbf = new PbfReader(bytes);
    for (let field; (field = pbf.nextField());) {
      if (field === 1) {
        const sides: number[] = [];
        pbf.readMessage((side) => (sides[side] = pbf.readSVarint() / NANODEGREES), null);
        visitor.bounds?.({ west: sides[1]!, east: sides[2]!, north: sides[3]!, south: sides[4]! });
      } else if (field === 4) {
        const feature = pbf.readString();
        if (!KNOWN_FEATURES.includes(feature)) {
          throw new RegionError(`${label} is not a plain extract: it holds ${feature}.`);
        }
      }
    }
  }

  return async (visitor) => {
    const file = await open(path);
    try {
      for (let offset = 0; offset < sizeBytes;) {
        const { type, blobOffset, blobBytes } = await readFrame(file, offset);
        const kinds = kindsByOffset.get(offset);
        if (!kinds || [...kinds].some((kind) => visitor[kind])) {
          const bytes = unpack(await readAt(file, blobOffset, blobBytes));
          if (type === 'OSMHeader') visitHeader(bytes, visitor);
          else if (type === 'OSMData') kindsByOffset.set(offset, visitBlock(bytes, visitor));
        }
        offset = blobOffset + blobBytes;
        visitor.progress(offset / sizeBytes);
      }
    } finally {
      await file.close();
    }
  };
}
