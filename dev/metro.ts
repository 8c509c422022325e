import { availableParallelism } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';
import { DEV_APP_DIR, PHONE_APP_DIR, runExpo } from './expo';
import { openGateway } from './gateway';

/** Where a development build looks for its code. */
export const PHONE_METRO_PORT = 8081;

async function freePort(): Promise<number> {
  const { port, close } = await openGateway('127.0.0.1', 0);
  await close();
  return port;
}

/** Asks for the bundle as a browser would, so that it is made before one does. */
async function bundle(url: string): Promise<void> {
  let page: Response | null;
  while (!(page = await fetch(url).catch(() => null))) await sleep(100);
  const script = /<script src="([^"]+)"/.exec(await page.text())?.[1] ?? '';
  await (await fetch(url + script)).arrayBuffer();
}

/** Serves the app on the simulated phone, with Fast Refresh. `ended` rejects if Metro dies. */
export async function startWebMetro() {
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const workers = `--max-workers=${availableParallelism()}`;
  const args = ['start', '--localhost', `--port=${port}`, workers];
  return { url, ended: runExpo(DEV_APP_DIR, args, { showsErrors: true }), bundled: bundle(url) };
}

/** Serves the app with its real adapters to a development build, which then talks to `serverUrl`. */
export const startPhoneMetro = (serverUrl: string): Promise<void> =>
  runExpo(PHONE_APP_DIR, ['start', '--dev-client', '--lan', `--port=${PHONE_METRO_PORT}`], {
    env: { EXPO_PUBLIC_SERVER_URL: serverUrl },
    showsErrors: true,
  });
