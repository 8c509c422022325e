/**
 * A feature as it is stored: its length, its box, its properties as JSON, and its lines as steps
 * from point to point. All numbers are varints. The box comes first so that a reader can skip on.
 */
import { PbfReader, type PbfWriter } from 'pbf';
import { overlaps, type Box, type Line } from './plane';
import type { Geometry } from './schema';

export interface StoredFeature {
  box: Box;
  propertiesJson: string;
  geometry: Geometry;
}

function writeBody({ box, propertiesJson, geometry }: StoredFeature, pbf: PbfWriter): void {
  let x = box[0];
  let y = box[1];
  pbf.writeVarint(x);
  pbf.writeVarint(y);
  pbf.writeVarint(box[2] - x);
  pbf.writeVarint(box[3] - y);
  pbf.writeString(propertiesJson);
  for (const line of geometry) {
    pbf.writeVarint(line.length);
    for (const point of line) {
      pbf.writeSVarint(point[0] - x);
      pbf.writeSVarint(point[1] - y);
      x = point[0];
      y = point[1];
    }
  }
}

export function writeRecord(pbf: PbfWriter, feature: StoredFeature): void {
  pbf.writeRawMessage(writeBody, feature);
}

/** The features in `bytes` that reach into `area`. */
export function readRecords(bytes: Uint8Array, area: Box): StoredFeature[] {
  const pbf = new PbfReader(bytes);
  const features: StoredFeature[] = [];
  for (let end = 0; end < bytes.length; pbf.pos = end) {
    end = pbf.readVarint() + pbf.pos;
    let x = pbf.readVarint();
    let y = pbf.readVarint();
    const box: Box = [x, y, x + pbf.readVarint(), y + pbf.readVarint()];
    if (!overlaps(box, area)) continue;
    const propertiesJson = pbf.readString();
    const geometry: Geometry = [];
    while (pbf.pos < end) {
      const line: Line = [];
      for (let left = pbf.readVarint(); left > 0; left--) {
        line.push([(x += pbf.readSVarint()), (y += pbf.readSVarint())]);
      }
      geometry.push(line);
    }
    features.push({ box, propertiesJson, geometry });
  }
  return features;
}
