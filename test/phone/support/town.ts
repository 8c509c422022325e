/** A real server with something on it for each screen, and one moderator for each platform. */
import { randomUUID } from 'node:crypto';
import { movePoint } from '@driver-alert/core';
import { createMovableClock } from '../../../dev/clock';
import { emailOf } from '../../../dev/demo/people';
import { openGateway } from '../../../dev/gateway';
import { openDevTown } from '../../../dev/town';
import { createMapShelf, SMALL_TOWN } from '../../browser/support/maps';
import { askAbout, flag, listBusiness, say, sell } from '../../server/support/market';

const PLATFORMS = ['ios', 'android'];

const maps = createMapShelf();
process.on('disconnect', () => void maps.close().finally(() => process.exit()));

const { region, at } = await maps.open(SMALL_TOWN);
const gateway = await openGateway('127.0.0.1', 0);
const town = await openDevTown({
  url: `http://127.0.0.1:${gateway.port}`,
  region,
  clock: createMovableClock(),
  databaseFile: ':memory:',
  settings: { MODERATOR_EMAILS: PLATFORMS.map(emailOf).join() },
});
gateway.route(() => town.app);

const report = ({ call }, type, point) =>
  call('reportHazard', { body: { id: randomUUID(), type, ...point, headingDeg: 0 } });

const carla = await town.signIn('Carla');
const item = await sell(carla, at('F'));
await report(carla, 'crash', movePoint(at('A'), 600, 0));

async function settleIn(name: string) {
  const user = await town.signIn(name);
  const thread = await askAbout(user, item);
  await say(user, thread);
  await say(carla, thread, 'It is.');
  await flag(user, 'item', item);
  await sell(user, { ...at('E'), title: 'Bicycle' });
  await listBusiness(user, at('D'));
  await report(user, 'pothole', at('D'));
  const ids = { market: item.id, chats: thread.id };
  return [name, { url: town.url, start: at('A'), ids, mailed: await town.requestCode(name) }];
}

process.send(JSON.stringify(Object.fromEntries(await Promise.all(PLATFORMS.map(settleIn)))));
