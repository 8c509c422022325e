import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { damaged, MAX_NODES, tooLarge } from '../osm/errors';
import type { Extract } from '../osm/extract';
import { NodeStore } from '../osm/nodeStore';
import { downloadExtract, isUrl, openExtract } from '../osm/source';
import { replaceRegionFolder } from './folder';
import { REGION_FORMAT, writeManifest, type Manifest } from './manifest';
import type { Counts, PartBuilder } from './part';
import { PARTS } from './parts';
import { createSurvey } from './survey';

export interface ImportProgress {
  /** Such as "Reading ways". */
  step: string;
  /** Of this step, from 0 to 1. */
  share: number;
}

interface ImportOptions {
  /** By default, that of the extract's country or chief town, or else of its file. */
  name?: string;
  onProgress?: (progress: ImportProgress) => void;
  signal?: AbortSignal;
}

type Reader = Partial<Omit<PartBuilder, 'finish'>>;
type ProgressOf = (step: string) => (share: number) => void;

/** "new-york-latest.osm.pbf" gives "New York". */
const nameOfFile = (path: string) =>
  basename(path)
    .replace(/(-latest|-\d+)?[.?].*/, '')
    .split(/[-_ ]+/)
    .map((word) => word.charAt(0).toUpperCase() + word.slice(1))
    .join(' ');

/** Two passes, so that the order of the file does not matter and only positions are held. */
async function stream(extract: Extract, label: string, readers: Reader[], progressOf: ProgressOf) {
  const nodes = new NodeStore();
  await extract({
    progress: progressOf('Reading nodes'),
    node(id, lat, lng, tags) {
      if (!(Math.abs(lat) <= 90 && Math.abs(lng) <= 180)) {
        throw damaged(label, `node ${id}, which has no valid position`);
      }
      if (nodes.size === MAX_NODES) throw tooLarge(label);
      nodes.add(id, lat, lng);
      if (!tags) return;
      const node = { id, lat, lng, tags };
      for (const reader of readers) reader.node?.(node);
    },
    relation(relation) {
      for (const reader of readers) reader.relation?.(relation);
    },
  });
  await extract({
    progress: progressOf('Reading ways'),
    way(way) {
      const located = nodes.locate(way);
      for (const reader of readers) reader.way?.(located);
    },
  });
}

/**
 * Turns an extract (a path, a URL or a reader) into the region in `outDir`. Whatever goes wrong,
 * the region that was there stays.
 */
export function importRegion(
  source: string | Extract,
  outDir: string,
  { name, onProgress, signal }: ImportOptions = {},
): Promise<Manifest> {
  const label = typeof source === 'string' ? source : 'The extract';
  const progressOf: ProgressOf = (step) => (share) => {
    signal?.throwIfAborted();
    onProgress?.({ step, share });
  };

  function open(scratchDir: string) {
    if (typeof source !== 'string') return source;
    if (!isUrl(source)) return openExtract(source);
    return downloadExtract(source, join(scratchDir, 'download'), progressOf('Downloading'), signal);
  }

  return replaceRegionFolder(outDir, async (dir, scratchDir) => {
    const extract = await open(scratchDir);
    const survey = createSurvey(label);
    const builders = new Map(Object.entries(PARTS).map(([step, create]) => [step, create(dir)]));
    await stream(extract, label, [survey, ...builders.values()], progressOf);
    const surveyed = survey.finish();

    const counts: Counts = {};
    for (const [step, builder] of builders) {
      progressOf(step)(0);
      Object.assign(counts, builder.finish(surveyed.locality));
      // Frees the part's memory for the next, and lets a signal in.
      builders.delete(step);
      await setImmediate();
      progressOf(step)(1);
    }

    const manifest = {
      format: REGION_FORMAT,
      id: randomUUID(),
      ...surveyed,
      name: name ?? surveyed.name ?? nameOfFile(label),
      counts,
      files: readdirSync(dir),
    };
    writeManifest(dir, manifest);
    return manifest;
  });
}
