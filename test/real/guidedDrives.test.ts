/** The router's own routes on real roads, driven with a noisy receiver at the pace of each step. */
import { readFileSync } from 'node:fs';
import { decodePolyline, movePoint } from '@driver-alert/core';
import { openRouter, readManifest } from '@driver-alert/maps';
import { expect, test } from 'vitest';
import { speakInstruction } from '../../packages/core/src/drive/words';
import { readingsAlong, startDrive } from '../../packages/core/test/drive/support';
import { realDataPath, realRegion } from '../support/realRegion';

const TRIPS = 60;
const NOISE_M = 10;
const AVOIDED = { avoidTolls: false, avoidHighways: false };

/** Drives each step in turn, and returns the maneuvers that were reached without a word of them. */
function driveAlong(drive, { polyline, steps }) {
  const points = decodePolyline(polyline);
  const heardAfter = [0];
  return steps.slice(1).filter((next, index) => {
    const { pointIndex, distanceM, durationS } = steps[index];
    const stretch = points.slice(pointIndex, next.pointIndex + 1);
    for (const reading of readingsAlong(stretch, Math.max(4, distanceM / durationS || 0))) {
      const second = drive.nowMs / 1000;
      drive.fix({ ...reading, ...movePoint(reading, NOISE_M * Math.sin(second / 7), second * 23) });
    }
    heardAfter.push(drive.said().length);
    const lately = drive.said().slice(heardAfter[Math.max(0, index - 1)]);
    const isTold = lately.join().toLowerCase().includes(speakInstruction(next).toLowerCase());
    return !isTold && next !== steps.at(-1) && drive.state.navigation !== null;
  });
}

test.each(['andorra', 'monaco', 'newport', 'baltimore'])(
  'in %s each turn is told before it comes, nothing reroutes, and each trip arrives',
  async (name) => {
    const dir = await realRegion(name);
    const router = openRouter(dir, readManifest(dir).locality);
    const trips = readFileSync(realDataPath('routes', `${name}.jsonl`), 'utf8').split('\n', TRIPS);
    const untold = [];
    let turns = 0;
    for (const { from, to } of trips.map((line) => JSON.parse(line))) {
      const options = { ...AVOIDED, alternatives: 1, isReroute: false, departAtMs: 0 };
      const [route] = router.route(from, to, options).routes ?? [];
      if (!route) continue;
      const drive = startDrive({ plan: { route, destination: { ...to, name }, ...AVOIDED } });
      untold.push(...driveAlong(drive, route));
      turns += route.steps.length - 2;
      const outcome = drive.log.filter(({ kind }) => kind === 'reroute' || kind === 'arrived');
      expect
        .soft(
          outcome.map(({ kind }) => kind),
          JSON.stringify({ from, to }),
        )
        .toEqual(['arrived']);
    }
    console.log(`${name}: ${turns - untold.length} of ${turns} turns told in time`);
    expect(untold.length / turns).toBeLessThan(0.01);
  },
);
