import { HAZARD_TYPES, HOUR_MS, MINUTE_MS, ROAD_WARNING_TYPES } from '@driver-alert/core';
import { createJobs } from '@driver-alert/server/jobs';
import { expect, test, vi } from 'vitest';
import { hazardsNear, north, report, vote } from './support/hazards';
import { CENTRE, fixedRegion } from './support/standIns';
import { outcomeOf, startTown } from './support/town';

const trip = (to = north(1000)) => ({ body: { from: CENTRE, to } });

test('a type that the host turns off is not offered, taken or shown', async () => {
  const town = await startTown({ settings: { DISABLED_HAZARD_TYPES: 'Police, mobile_camera' } });
  const { call } = await town.signIn();
  const { hazardTypes } = (await call('getTown', {})).town;
  expect(HAZARD_TYPES.filter((type) => !hazardTypes.includes(type))).toEqual([
    'police',
    'mobile_camera',
  ]);
  expect(await outcomeOf(report(call, { type: 'police' }))).toBe('type_disabled');

  await report(call, { type: 'crash' });
  await town.db.updateTable('hazards').set({ type: 'police' }).execute();
  expect(await hazardsNear(call)).toEqual([]);
});

test("a host can turn off the map's fixed cameras too", async () => {
  const warnings = ROAD_WARNING_TYPES.map((type) => ({ id: type, type, ...CENTRE }));
  const region = { ...fixedRegion, places: { warningsIn: async () => warnings } };
  const settings = { DISABLED_HAZARD_TYPES: 'speed_camera' };
  const { call } = await (await startTown({ settings, parts: { region } })).signIn();
  const reply = await call('listRoadWarnings', { query: { bbox: fixedRegion.town.bounds } });
  expect(reply.warnings).toMatchObject([{ type: 'level_crossing' }]);
});

test('a trip that leaves the region is refused with its name', async () => {
  const { call } = await (await startTown()).signIn();
  expect((await call('findRoutes', trip())).routes).toMatchObject([{ distanceM: 1000 }]);
  await expect(call('findRoutes', trip(north(100_000)))).rejects.toMatchObject({
    status: 422,
    code: 'outside_region',
    message: expect.stringContaining('Testville'),
  });
});

test("every server's router reckons with a crash from its confirm to its end", async () => {
  const setCrashes = vi.fn();
  const town = await startTown({ servers: 2, parts: { region: { ...fixedRegion, setCrashes } } });
  const [ana, ben] = [await town.signIn(), await town.signIn()];
  const socket = await ana.listen([CENTRE], 1);
  const heard = async (write) => (await Promise.all([write, socket.next('hazardChanged')]))[0];
  const crashes = async () => {
    await ana.via(1)('findRoutes', trip());
    return setCrashes.mock.lastCall[0];
  };

  await heard(vote(ben.call, (await heard(report(ana.call))).hazard, 'still_there'));
  const { hazard } = await heard(report(ana.call, { type: 'crash' }));
  expect(await crashes()).toEqual([]);

  const sighting = { ...north(20), headingDeg: 180 };
  await heard(report(ben.call, { type: 'crash', ...sighting }));
  const sightings = [{ ...CENTRE, headingDeg: 0 }, sighting];
  expect(await crashes()).toEqual([{ id: hazard.id, sightings }]);

  town.clock.advance(3 * HOUR_MS);
  expect(await crashes()).toEqual([]);
});

test("a server's kept hazards follow a write on another", async () => {
  const town = await startTown({ servers: 2 });
  const ana = await town.signIn();
  const socket = await ana.listen([CENTRE], 1);
  expect(await hazardsNear(ana.via(1))).toEqual([]);
  const { hazard } = await report(ana.call);
  await socket.next('hazardChanged');
  expect(await hazardsNear(ana.via(1))).toEqual([hazard]);
});

test('a timed job runs once a turn among servers, after a failure and a clock set back', async () => {
  const { servers, clock } = await startTown({ servers: 2 });
  const run = vi.fn().mockRejectedValueOnce(new Error('No'));
  const log = { error: vi.fn() };
  const schedulers = Array.from({ length: 10 }, (_, index) => {
    const jobs = createJobs(servers[index % servers.length].database.db, clock, log);
    jobs.schedule({ name: 'count', everyMs: MINUTE_MS, run });
    return jobs;
  });

  const runs = [];
  for (const stepMs of [0, MINUTE_MS - 1, 1, -HOUR_MS]) {
    clock.advance(stepMs);
    await Promise.all(schedulers.map((jobs) => jobs.runDue()));
    runs.push(run.mock.calls.length);
  }
  expect(runs).toEqual([1, 1, 2, 3]);
  expect(log.error).toHaveBeenCalledOnce();
});
