import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { readManifest } from '@driver-alert/maps';
import { expect, onTestFinished, test } from 'vitest';
import { drawMap, scratchFolder } from '../../packages/maps/test/support/drawMap';
import { sketchToOsm } from '../../packages/maps/test/support/sketch';

const STREET = { drawing: 'A-B', ways: { AB: { highway: 'residential' } } };

function region(args, env = {}) {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', 'apps/server/commands/region.ts', ...args],
    {
      env: { ...process.env, ...env },
    },
  );
  const ended = Promise.all([text(child.stdout), text(child.stderr), once(child, 'exit')]);
  return { child, ended: ended.then(([stdout, stderr, [status]]) => ({ stdout, stderr, status })) };
}

test('it imports into REGION_DIR, shows its steps and ends with a summary', async () => {
  const [source, dir] = [join(scratchFolder(), 'hof.osm'), join(scratchFolder(), 'region')];
  writeFileSync(source, sketchToOsm(STREET).xml);
  const { stdout, stderr, status } = await region([source, '--name', 'Old Hof'], {
    REGION_DIR: dir,
  }).ended;
  expect({ stderr, status }).toEqual({ stderr: '', status: 0 });
  expect(stdout).toMatch(
    /^Reading nodes…\nReading ways…\n.*Imported Old Hof.*DE, Europe\/Berlin, EUR/s,
  );
  expect(readManifest(dir).name).toBe('Old Hof');
});

test('a wrong file gets one line, and the last region stays', async () => {
  const { dir, manifest } = await drawMap(STREET);
  expect(await region(['package.json', '--out', dir]).ended).toMatchObject({
    stderr: 'package.json is not an OpenStreetMap extract (.osm.pbf, or .osm in UTF-8).\n',
    status: 1,
  });
  expect(readManifest(dir)).toEqual(manifest);
});

test('an unknown option gets the usage', async () => {
  expect(await region(['town.osm', '--output', 'x']).ended).toMatchObject({
    stderr: expect.stringMatching(/^Usage: npm run region/),
    status: 1,
  });
});

test('Ctrl-C leaves nothing behind', async () => {
  const silent = createServer().listen(0, '127.0.0.1');
  await once(silent, 'listening');
  onTestFinished(() => silent.close().closeAllConnections());
  const folder = scratchFolder();
  const { child, ended } = region([
    `http://127.0.0.1:${silent.address().port}/town.osm`,
    '--out',
    join(folder, 'region'),
  ]);
  await once(silent, 'request');
  child.kill('SIGINT');
  expect(await ended).toMatchObject({
    stderr: expect.stringMatching(/^Stopped\..*\n$/),
    status: 1,
  });
  expect(readdirSync(folder)).toEqual([]);
});
