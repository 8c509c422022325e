/** Items for sale beside the road: told by voice at once, and shown when it is safe to look. */
import { distanceBetweenM, type LatLng } from '../geo';
import { speakPrice } from '../market';
import { DAY_MS, KPH_PER_MPS, SECOND_MS } from '../units';
import { indexBoxes, type BoxIndex } from './boxIndex';
import type { Car } from './car';
import type { Moment } from './events';
import { isWaiting } from './speech';
import type { DriveState } from './state';

const DRIVE_BY_M = 300;
const DRIVE_BY_REPEAT_MS = DAY_MS;
const SPOKEN_ONLY_ABOVE_MPS = 10 / KPH_PER_MPS;
const STOPPED_MPS = 1;
const MOST_TITLES_SPOKEN = 2;
/** From one sentence to the next. At 50 km/h, an item beside the road is still in reach after it. */
const QUIET_MS = 40 * SECOND_MS;
/** Older ones are in the inbox. */
const MOST_CARDS = 5;
const LINE_ID = 'items';

/** What the drive tells and shows of an item as the server sends it. */
export interface DriveItem extends LatLng {
  id: string;
  sellerId: string;
  title: string;
  priceCents: number;
  currency: string;
  photoUrls: readonly string[];
  state: string;
}

export interface DriveBy {
  near: BoxIndex<DriveItem>;
  noticedAtMs: ReadonlyMap<string, number>;
  /** The items of the last sentence. While that waits for the voice, new ones join it. */
  told: readonly DriveItem[];
  /** Whether the voice has yet to be given that sentence. */
  isOwed: boolean;
  quietUntilMs: number;
  /** The items whose cards are not yet dismissed, newest first. */
  cardIds: readonly string[];
  areCardsShown: boolean;
}

export const indexItems = (items: readonly DriveItem[]): BoxIndex<DriveItem> =>
  indexBoxes(
    items.filter(({ state }) => state === 'active'),
    (item) => [item],
  );

export const NO_DRIVE_BY: DriveBy = {
  near: indexItems([]),
  noticedAtMs: new Map(),
  told: [],
  isOwed: false,
  quietUntilMs: 0,
  cardIds: [],
  areCardsShown: false,
};

function describeItems(items: readonly DriveItem[]): string {
  if (items.length === 1) {
    const { title, priceCents, currency } = items[0]!;
    return `For sale nearby: ${title}, ${speakPrice(priceCents, currency)}.`;
  }
  const names = items.slice(0, MOST_TITLES_SPOKEN).map(({ title }) => title);
  if (items.length > names.length) names.push(`${items.length - names.length} more`);
  const last = names.pop()!;
  return `${items.length} items for sale nearby: ${names.join(', ')} and ${last}.`;
}

function findNew({ near, noticedAtMs }: DriveBy, car: Car, { nowMs, prefs }: Moment): DriveItem[] {
  return near(car, DRIVE_BY_M).filter(
    (item) =>
      item.sellerId !== prefs.userId &&
      nowMs - (noticedAtMs.get(item.id) ?? -Infinity) >= DRIVE_BY_REPEAT_MS &&
      distanceBetweenM(car, item) <= DRIVE_BY_M,
  );
}

function notice(driveBy: DriveBy, found: DriveItem[], isInLine: boolean, moment: Moment): DriveBy {
  const noticedAtMs = new Map(
    [...driveBy.noticedAtMs].filter(([, atMs]) => moment.nowMs - atMs < DRIVE_BY_REPEAT_MS),
  );
  const ids = found.map(({ id }) => id);
  for (const id of ids) {
    noticedAtMs.set(id, moment.nowMs);
    moment.emit({ kind: 'itemAlert', id });
  }
  const told = driveBy.isOwed || isInLine ? [...driveBy.told, ...found] : found;
  const cardIds = [...new Set([...ids, ...driveBy.cardIds])].slice(0, MOST_CARDS);
  return { ...driveBy, noticedAtMs, told, isOwed: true, cardIds };
}

export function passItems(state: DriveState, car: Car, moment: Moment): DriveBy {
  let { driveBy } = state;
  const isOn = state.trip && state.prefs.driveByAlerts;
  const isInLine = isWaiting(state.speech, LINE_ID);
  const found = isOn ? findNew(driveBy, car, moment) : [];
  if (found.length > 0) driveBy = notice(driveBy, found, isInLine, moment);

  if (driveBy.isOwed && (isInLine || moment.nowMs >= driveBy.quietUntilMs)) {
    if (isOn) moment.say({ id: LINE_ID, channel: 'item', text: describeItems(driveBy.told) });
    driveBy = { ...driveBy, isOwed: false, quietUntilMs: moment.nowMs + QUIET_MS };
  }

  const areCardsShown =
    car.speedMps <= SPOKEN_ONLY_ABOVE_MPS &&
    (driveBy.areCardsShown || found.length > 0 || car.speedMps < STOPPED_MPS);
  return areCardsShown === driveBy.areCardsShown ? driveBy : { ...driveBy, areCardsShown };
}
