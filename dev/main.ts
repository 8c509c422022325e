/** `npm run dev`: the real server and app, with stand-ins for the world around them. */
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import type { IncomingMessage } from 'node:http';
import { networkInterfaces } from 'node:os';
import { join, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { readManifest, RegionError } from '@driver-alert/maps';
import { SetupError } from '@driver-alert/server/settings';
import type { HTTPMethods } from 'fastify';
import { createMovableClock } from './clock';
import { placeDemo } from './demo/content';
import { DEMO_REGION_DIR, DEMO_START, prepareDemoRegion } from './demo/region';
import { openGateway } from './gateway';
import { PHONE_METRO_PORT, startPhoneMetro, startWebMetro } from './metro';
import { openRegionFromSource } from './openRegion';
import { createPanelServer, isForPanel } from './panelServer';
import { openDevTown } from './town';

const USAGE = `Usage: npm run dev -- [--port 4000] [--lan] [--fresh]
  --lan    let phones on this network in
  --fresh  forget what was stored, and set the clock back to now
Set REGION_DIR to use an imported region in place of Montevideo.`;

function readOptions() {
  try {
    const { values } = parseArgs({
      options: {
        port: { type: 'string', default: process.env.PORT || '4000' },
        lan: { type: 'boolean', default: false },
        fresh: { type: 'boolean', default: false },
      },
    });
    const port = Number(values.port);
    if (!/^\d+$/.test(values.port) || port > 65_535) throw new Error(`${values.port} is no port.`);
    return { ...values, port };
  } catch (error) {
    throw new SetupError(`${(error as Error).message}\n${USAGE}`);
  }
}

function lanAddress(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((address) => address?.family === 'IPv4' && !address.internal);
  if (!found) throw new SetupError('--lan needs a network, and this computer is on none.');
  return found.address;
}

const takePort = (host: string, port: number, advice: string) =>
  openGateway(host, port).catch((error: unknown) => {
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    throw new SetupError(`Port ${port} is taken. ${advice}`);
  });

async function findRegion(): Promise<string> {
  const { REGION_DIR, INIT_CWD = '' } = process.env;
  if (REGION_DIR) return resolve(INIT_CWD, REGION_DIR);
  let shownStep: string | undefined;
  await prepareDemoRegion(DEMO_REGION_DIR, ({ step }) => {
    if (step !== shownStep) console.log(`Preparing Montevideo: ${(shownStep = step)}`);
  });
  return DEMO_REGION_DIR;
}

/** What users make is kept from start to start, and with it how far the clock has been moved. */
function openDataFolder(regionName: string, isFresh: boolean) {
  const dir = join(import.meta.dirname, '../.cache/dev-data', encodeURIComponent(regionName));
  if (isFresh) rmSync(dir, { recursive: true, force: true });
  mkdirSync(dir, { recursive: true });
  const offsetFile = join(dir, 'clock-offset-ms');
  const clock = createMovableClock();
  if (existsSync(offsetFile)) clock.setOffsetMs(Number(readFileSync(offsetFile, 'utf8')));
  const saveClock = () => writeFileSync(offsetFile, String(clock.offsetMs()));
  return { databaseFile: join(dir, 'town.sqlite'), clock, saveClock };
}

function fail(error: unknown): never {
  const isPlain = error instanceof SetupError || error instanceof RegionError;
  console.error(isPlain ? error.message : error);
  process.exit(1);
}

async function main(): Promise<void> {
  const { port, lan, fresh } = readOptions();
  const [host, hostName] = lan ? ['0.0.0.0', lanAddress()] : ['127.0.0.1', '127.0.0.1'];
  const otherPort = `npm run dev -- --port ${port + 1}`;
  const gateway = await takePort(host, port, `Stop what uses it, or run: ${otherPort}`);
  const url = `http://${hostName}:${gateway.port}`;

  const metro = await startWebMetro();
  metro.ended.catch(fail);
  if (lan) {
    const advice = 'A development build loads its code from there, so stop what uses it.';
    await (await takePort(host, PHONE_METRO_PORT, advice)).close();
    startPhoneMetro(url).catch(fail);
  }

  const regionDir = await findRegion();
  const { name, locality } = readManifest(regionDir);
  console.log(`Starting the server for ${name}`);
  const { databaseFile, clock, saveClock } = openDataFolder(name, fresh);
  const region = await openRegionFromSource(regionDir);
  const town = await openDevTown({ url, databaseFile, clock, region });
  const isForServer = ({ method, url = '' }: IncomingMessage) =>
    Boolean(town.app.findRoute({ method: method as HTTPMethods, url }));
  gateway.route((request) => (isForServer(request) ? town.app : undefined));

  const demo = await placeDemo(town, regionDir === DEMO_REGION_DIR ? DEMO_START : undefined);
  const { timeZone } = locality;
  const panel = await createPanelServer({ town, demo, timeZone, onClockMoved: saveClock });
  gateway.route((request) => {
    if (isForPanel(request)) return panel;
    return isForServer(request) ? town.app : metro.url;
  });

  console.log('Bundling the app');
  await metro.bundled;
  console.log(`\nOpen http://127.0.0.1:${gateway.port}\n`);
  if (lan) console.log(`Phones reach it at ${url}, as can anyone else on this network.\n`);
}

// Leaving through `exit` ends Metro too. What the server has acknowledged is already on the disk.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit(0));
await main().catch(fail);
