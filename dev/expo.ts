import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { promisify } from 'node:util';

export const DEV_APP_DIR = join(import.meta.dirname, 'app');
export const PHONE_APP_DIR = join(import.meta.dirname, '../apps/mobile');

/** Hermes's compiler refuses syntax that a phone could not run. On Linux it exists for x64 alone. */
export const HERMES_OPTIONS =
  process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

/** No account, version check, telemetry, debugger window, Bonjour or rewritten tsconfig. */
const QUIET = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
};

/** Warnings about those settings, and about a QR code that is never shown. */
const NO_NEWS = /Skipping \w+ setup|default URI scheme/;

const running = new Set<ChildProcess>();
process.on('exit', () => {
  for (const child of running) child.kill();
});

/** Runs Expo's command line to its end or this process's. If it fails, the error holds its output. */
export async function runExpo(
  projectDir: string,
  args: string[],
  { env, showsErrors }: { env?: NodeJS.ProcessEnv; showsErrors?: boolean } = {},
): Promise<void> {
  const child = spawn(process.execPath, [EXPO_CLI, ...args], {
    cwd: projectDir,
    env: { ...process.env, ...QUIET, NODE_ENV: undefined, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  running.add(child);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream
      .setEncoding('utf8')
      .on('data', (text: string) => (output = (output + text).slice(-8000)));
  }
  child.stderr.on('data', (text: string) => {
    if (showsErrors && !NO_NEWS.test(text)) process.stderr.write(text);
  });
  await once(child, 'close');
  running.delete(child);
  if (child.exitCode !== 0) throw new Error(`expo ${args.join(' ')} failed:\n${output}`);
}

/** Builds a project's web app as `npm run build` does. */
export async function exportWeb(projectDir: string, outDir: string, options: string[] = []) {
  const script = join(PHONE_APP_DIR, 'scripts/exportWeb.mjs');
  const env = { ...process.env, NODE_ENV: undefined };
  await promisify(execFile)(process.execPath, [script, projectDir, outDir, ...options], { env });
}
