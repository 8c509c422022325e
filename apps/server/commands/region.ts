/** `npm run region`: imports an OpenStreetMap extract as the region that the server covers. */
import { parseArgs } from 'node:util';
import { importRegion, RegionError, type ImportProgress, type Manifest } from '@driver-alert/maps';
import { runProgram } from '../program';
import { readRegionSettings, SetupError } from '../settings';

const USAGE = `Usage: npm run region -- SOURCE [--out DIR] [--name NAME]
  SOURCE  an .osm.pbf or .osm file, or its URL
  --out   the region's folder; REGION_DIR by default
  --name  what the app calls the area; its chief town by default`;

const CLEAR_LINE = '\r\x1b[K';

function readArguments() {
  try {
    const { positionals, values } = parseArgs({
      allowPositionals: true,
      options: { out: { type: 'string' }, name: { type: 'string' } },
    });
    const [source, ...rest] = positionals;
    return source && rest.length === 0 ? { source, ...values } : null;
  } catch {
    return null;
  }
}

/** A terminal gets one line that counts up, and a log gets a line for each step. */
function createProgressLine() {
  let lastStep = '';
  return ({ step, share }: ImportProgress) => {
    const percent = share > 0 ? ` ${Math.floor(share * 100)}%` : '';
    if (process.stdout.isTTY) process.stdout.write(`${CLEAR_LINE}${step}…${percent}`);
    else if (step !== lastStep) console.log(`${step}…`);
    lastStep = step;
  };
}

function printSummary({ name, locality, currency, counts }: Manifest, dir: string) {
  const { countryCode, timeZone, drivingSide, units } = locality;
  console.log(`Imported ${name} into ${dir} in ${process.uptime().toFixed(1)} s.`);
  console.log(
    `${countryCode ?? 'No country'}, ${timeZone}, ${currency}, ${units} units, traffic keeps ${drivingSide}.`,
  );
  for (const [what, count] of Object.entries(counts)) {
    console.log(`${count.toLocaleString('en').padStart(11)} ${what}`);
  }
  console.log('A running server takes it up at its next start.');
}

await runProgram(async () => {
  const given = readArguments();
  if (!given) throw new SetupError(USAGE);
  const dir = given.out ?? readRegionSettings(process.env).REGION_DIR;

  // The first signal lets the import clear up after itself; a second ends it at once.
  const stop = new AbortController();
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => stop.abort(new RegionError(`Stopped. ${dir} is as it was.`)));
  }

  const options = {
    name: given.name?.trim() || undefined,
    onProgress: createProgressLine(),
    signal: stop.signal,
  };
  const manifest = await importRegion(given.source, dir, options)
    .catch((error: unknown) => {
      // An error with a code is the system's, such as a full disk or a folder that is not writable.
      const isHosts = error instanceof RegionError || (error instanceof Error && 'code' in error);
      throw isHosts ? new SetupError(error.message) : error;
    })
    .finally(() => process.stdout.isTTY && process.stdout.write(CLEAR_LINE));
  printSummary(manifest, dir);
});
