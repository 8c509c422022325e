import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { BUNDLE_OPTIONS } from '@driver-alert/server/build/options';
import { build } from 'esbuild';
import { onTestFinished } from 'vitest';
import { createSchema, ON_POSTGRES } from './databases';

/** Removed when the test ends. */
export function tempDir(parent = tmpdir()): string {
  mkdirSync(parent, { recursive: true });
  const dir = mkdtempSync(resolve(parent, 'driver-alert-'));
  onTestFinished(() => rmSync(dir, { recursive: true, force: true }));
  return dir;
}

/** Runs Node with only these settings, in a folder with no `.env`, until the test ends. */
export function runNode(args: string[], env: Record<string, string | undefined>) {
  const child = spawn(process.execPath, args, { env, cwd: tempDir() });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const ended = once(child, 'close').then(([status]) => ({ status, output }));
  const stop = (signal: NodeJS.Signals) => (child.kill(signal), ended);
  onTestFinished(async () => void (await stop('SIGKILL')));

  /** The address of the server, once it listens. */
  async function listening(): Promise<string> {
    for (;;) {
      const url = /listening at (http:[^"]+)"/.exec(output)?.[1];
      if (url) return url;
      if ('status' in (await Promise.race([once(child.stdout, 'data'), ended]))) {
        throw new Error(`The server ended: ${output}`);
      }
    }
  }
  return { pid: child.pid, ended, listening, stop };
}

/** The settings of an empty database of the kind under test, which lasts until the test ends. */
export async function newStorage() {
  if (!ON_POSTGRES) return { DATA_DIR: join(tempDir(), 'data') };
  const schema = await createSchema();
  onTestFinished(schema.drop);
  return { DATABASE_URL: schema.url };
}

/** A program as one file, which starts in a fraction of the time that its source would. */
export async function bundle(entryPoint: string, options = {}): Promise<string> {
  const outdir = tempDir('.cache');
  await build({
    ...BUNDLE_OPTIONS,
    entryPoints: { main: entryPoint },
    outdir,
    minify: true,
    ...options,
  });
  return join(outdir, 'main.js');
}

/** Node's arguments for a server with no map. */
export async function maplessServer(): Promise<string[]> {
  const entryPoint = join(import.meta.dirname, 'maplessServer.ts');
  const define = { 'import.meta': JSON.stringify({ url: pathToFileURL(entryPoint) }) };
  const program = await bundle(entryPoint, { format: 'cjs', banner: {}, define });
  return [join(import.meta.dirname, 'fromCodeCache.cjs'), program];
}
