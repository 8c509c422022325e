import { randomInt } from 'node:crypto';
import { drawPin, findReusablePin, type LatLng } from '@driver-alert/core';
import type { Tx } from '../../db/writes';
import { PER_USER } from '../../limits';

/** From a seller's own pins, the next numbers of `Math.random` could be worked out. */
const secureRandom = () => randomInt(2 ** 47) / 2 ** 47;

export async function pinFor({ db, nowMs }: Tx, sellerId: string, pickup: LatLng): Promise<LatLng> {
  const drawn = await db
    .selectFrom('pins')
    .selectAll()
    .where('sellerId', '=', sellerId)
    .orderBy('usedAtMs', 'desc')
    .execute();
  const reusable = findReusablePin(pickup, drawn);
  const pin = reusable?.pin ?? drawPin(pickup, secureRandom);

  const replaced = reusable ?? drawn[PER_USER.pins - 1];
  if (replaced) {
    const key = { sellerId, lat: replaced.lat, lng: replaced.lng };
    await db
      .deleteFrom('pins')
      .where((eb) => eb.and(key))
      .execute();
  }
  const { lat, lng } = reusable ?? pickup;
  await db
    .insertInto('pins')
    .values({ sellerId, lat, lng, pin: JSON.stringify(pin), usedAtMs: nowMs })
    .execute();
  return pin;
}
