/**
 * `node exportWeb.mjs PROJECT_DIR OUT_DIR [EXPO_OPTION...]` builds the web app, which then opens
 * with no network.
 */
import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { copyFileSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join, relative, resolve, sep } from 'node:path';
import { build } from 'esbuild';

const [projectDir, outDir] = process.argv.slice(2, 4).map((path) => resolve(path));
const options = ['--platform', 'web', '--output-dir', outDir, ...process.argv.slice(4)];
const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');
const webDir = join(import.meta.dirname, '../web');

const bundle = (name, define) =>
  build({
    entryPoints: [join(webDir, name)],
    outdir: outDir,
    bundle: true,
    minify: true,
    define,
  });

execFileSync(process.execPath, [expoCli, 'export', ...options], {
  cwd: projectDir,
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
  stdio: 'inherit',
});

// Only a build has the service worker: under Metro's own server it would hide each edit.
await bundle('page.ts');
copyFileSync(join(webDir, 'elsewhere.html'), join(outDir, 'elsewhere.html'));
const page = join(outDir, 'index.html');
const script = '<script src="/page.js" defer></script>';
writeFileSync(page, readFileSync(page, 'utf8').replace('</body>', `${script}</body>`));

const files = readdirSync(outDir, { recursive: true, withFileTypes: true })
  .filter((entry) => entry.isFile())
  .map((entry) => join(entry.parentPath, entry.name))
  .map((path) => ({
    url: `/${relative(outDir, path).replaceAll(sep, '/')}`,
    revision: createHash('sha256').update(readFileSync(path)).digest('hex'),
  }));
await bundle('serviceWorker.ts', { APP_FILES: JSON.stringify(files) });
