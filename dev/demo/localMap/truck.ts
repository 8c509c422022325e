import { SECOND_MS } from '@driver-alert/core';
import { travel } from '../../path';
import type { Demo } from '../content';
import { placeBusiness } from './businesses';
import { foodTruck } from './businessPictures';

const ROUND_M = 300;
const STEP_MS = 5 * SECOND_MS;
const STEP_M = 30;

/** Sends a food truck round the streets ahead of the car. */
export async function startTruck(demo: Demo): Promise<void> {
  const { start, drive, clock, routeBetween } = demo;
  const { call, id } = await placeBusiness(demo, {
    owner: 'Valentina',
    name: 'Chivito Express',
    category: 'food_truck',
    daily: ['00:00', '24:00'],
    picture: foodTruck('#3FB1A5'),
    at: [0, 0],
    servingNow: true,
  });
  const params = { id };
  const turn = travel(start, drive, ROUND_M).at;
  const legs = await Promise.all([routeBetween(turn, start), routeBetween(start, turn)]);
  const round = legs.flatMap((leg) => leg ?? []);

  let truck = travel(turn, round, 0);
  async function step() {
    truck = travel(truck.at, truck.ahead.length > 0 ? truck.ahead : round, STEP_M);
    // Moving the clock on may have ended its tracking.
    const { business } = await call('getBusiness', { params });
    if (!business.trackingOn) await call('updateBusiness', { params, body: { trackingOn: true } });
    await call('moveBusiness', { params, body: truck.at });
  }
  await step();
  // A step that fails, because a moderator has removed the truck, leaves it standing.
  clock.every(STEP_MS, () => void step().catch(() => undefined));
}
