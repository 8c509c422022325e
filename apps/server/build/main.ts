/** Bundles the server into a folder, and compresses the web app that was exported into it. */
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { build } from 'esbuild';
import { BUNDLE_OPTIONS } from './options';

const serverDir = join(import.meta.dirname, '..');
const outdir = process.argv[2] ?? join(serverDir, 'dist');

await build({
  ...BUNDLE_OPTIONS,
  absWorkingDir: serverDir,
  entryPoints: { main: 'main.ts', worker: 'region/worker.ts' },
  outdir,
});

const COMPRESSORS = {
  gz: (bytes: Buffer) => promisify(gzip)(bytes, { level: 9 }),
  br: (bytes: Buffer) =>
    promisify(brotliCompress)(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 10 } }),
};

const webDir = join(outdir, 'web');
const names = await readdir(webDir, { recursive: true });
const compressible = names.filter((name) => /\.(html|css|m?js|json|svg|ttf)$/.test(name));
await Promise.all(
  compressible.map(async (name) => {
    const bytes = await readFile(join(webDir, name));
    for (const [extension, compress] of Object.entries(COMPRESSORS)) {
      await writeFile(join(webDir, `${name}.${extension}`), await compress(bytes));
    }
  }),
);
