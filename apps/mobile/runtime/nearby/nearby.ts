/** Keeps one kind of thing current in the wanted cells: by pushes, and by a poll behind them. */
import { checksumOf, type MapLayerQuery } from '@driver-alert/contract';
import { boxOfCells, cellOf, cellsIn, MINUTE_MS, SECOND_MS } from '@driver-alert/core';
import { createStore } from 'zustand';
import { shallow } from 'zustand/shallow';
import type { Events } from '../events';
import type { Scope } from '../scope';
import type { Area, Interest } from './area';
import { compactGroups } from './boxes';
import { createHoldings, type Placed } from './holdings';

const POLL_INTERVAL_MS = 30 * SECOND_MS;
const RETRY_INTERVAL_MS = 10 * SECOND_MS;
/** A map that shows more cells than this can do with one reply's worth of what is in them. */
const CLOSE_VIEW_CELLS = 9;
const MAX_SAVED_THINGS = 1000;
/** A save holds up the screen, so while changes are being pushed, not each of them gets one. */
const SAVE_INTERVAL_MS = 2 * MINUTE_MS;

interface NearbyKind<Thing extends Placed> {
  /** In the order in which their cells are asked for. */
  interests: Interest[];
  load: (
    query: MapLayerQuery,
  ) => Promise<{ things: Thing[]; nextCursor: string | null; unchanged?: true }>;
  pollIntervalMs?: number;
  revisionOf?: (thing: Thing) => number;
  /** When it leaves the map, by the server's clock. One that has ended is held but not shown. */
  endsAtMs?: (thing: Thing) => number;
  /** One that the user does not want to see still counts towards the checksum. */
  isShown?: (thing: Thing) => boolean;
  /** The name under which the things are kept for a start with no network. */
  savedAs?: string;
}

/** How things stand with one wanted cell. */
interface Poll {
  dueAtMs: number;
  isAsking?: boolean;
  isAnswered?: boolean;
  /** The last answer may have left things out. */
  isSample?: boolean;
  hasFailed?: boolean;
}

export type NearbyContext = Scope & { events: Events; area: Area };

export function createNearby<Thing extends Placed>(
  { device, clock, events, area, stored, onTick }: NearbyContext,
  kind: NearbyKind<Thing>,
) {
  const {
    pollIntervalMs = POLL_INTERVAL_MS,
    endsAtMs = () => Infinity,
    isShown = () => true,
  } = kind;
  const saved = kind.savedAs ? stored<{ things: Thing[] }>(kind.savedAs, 1, { things: [] }) : null;
  const holdings = createHoldings(saved?.getState().things ?? [], kind.revisionOf);
  const store = createStore(() => ({
    things: [] as Thing[],
    /** The last request for some wanted cell failed or timed out. */
    isStale: false,
    /** Each wanted cell has been answered for, so that having no things means there are none. */
    isLoaded: false,
  }));

  let polls = new Map<number, Poll>();
  let nextEndMs = Infinity;
  let isSaved = true;
  let saveAtMs = 0;

  const current = (nowMs: number) => holdings.all().filter((thing) => endsAtMs(thing) > nowMs);

  function publish() {
    const shown = current(clock.nowMs()).filter(isShown);
    nextEndMs = shown.reduce((soonest, thing) => Math.min(soonest, endsAtMs(thing)), Infinity);
    const before = store.getState();
    const things = shallow(shown, before.things) ? before.things : shown;
    if (things !== before.things) isSaved = false;
    const wanted = [...polls.values()];
    const after = {
      things,
      isStale: wanted.some((poll) => poll.hasFailed),
      isLoaded: wanted.length > 0 && wanted.every((poll) => poll.isAnswered),
    };
    if (!shallow(before, after)) store.setState(after);
  }

  async function load(cells: number[], needsAll: boolean) {
    const [bbox, asked] = [boxOfCells(cells), new Set(cells)];
    const digits = cellsIn(bbox).map((cell) => Number(asked.has(cell)));
    const query = { bbox, cells: digits.join('') };
    const held = current(clock.nowMs()).filter((thing) => asked.has(cellOf(thing)));
    const checksum = held.reduce((sum, thing) => sum + checksumOf(thing), 0);
    let page = await kind.load({ ...query, checksum });
    const things = page.unchanged ? held : page.things;
    while (page.nextCursor !== null && needsAll) {
      page = await kind.load({ ...query, cursor: page.nextCursor });
      things.push(...page.things);
    }
    return { things, isSample: page.nextCursor !== null };
  }

  async function ask(cells: number[], needsAll: boolean) {
    const asked = cells.flatMap((cell) => polls.get(cell) ?? []);
    const note = (news: Partial<Poll>) => asked.forEach((poll) => Object.assign(poll, news));
    note({ isAsking: true, isSample: false, dueAtMs: clock.steadyMs() + pollIntervalMs });
    try {
      const { isSample } = await holdings.refill(cells, () => load(cells, needsAll));
      note({ isAsking: false, isAnswered: true, hasFailed: false, isSample });
    } catch {
      note({ isAsking: false, hasFailed: true });
      const retryAtMs = clock.steadyMs() + RETRY_INTERVAL_MS;
      for (const poll of asked) poll.dueAtMs = Math.min(poll.dueAtMs, retryAtMs);
    }
    publish();
  }

  function askForDue() {
    if (!device.network.online.get()) return;
    const nowMs = clock.steadyMs();
    for (const interest of kind.interests) {
      const wanted = area.store.getState()[interest];
      const needsAll = interest !== 'view' || wanted.length <= CLOSE_VIEW_CELLS;
      const due = wanted.filter((cell) => {
        const poll = polls.get(cell);
        return poll && !poll.isAsking && (poll.dueAtMs <= nowMs || (needsAll && poll.isSample));
      });
      for (const cells of compactGroups(due)) void ask(cells, needsAll);
    }
  }

  /** What lies on the driver's way comes first. */
  function save() {
    isSaved = true;
    saveAtMs = clock.steadyMs() + SAVE_INTERVAL_MS;
    if (!saved) return;
    const { car, route } = area.store.getState();
    const onTheWay = new Set([...car, ...route]);
    const rank = (thing: Thing) => (onTheWay.has(cellOf(thing)) ? 0 : 1);
    const things = [...store.getState().things].sort((a, b) => rank(a) - rank(b));
    saved.setState({ things: things.slice(0, MAX_SAVED_THINGS) });
  }

  area.store.subscribe((cellsFor) => {
    const wanted = new Set(kind.interests.flatMap((interest) => cellsFor[interest]));
    polls = new Map([...wanted].map((cell) => [cell, polls.get(cell) ?? { dueAtMs: 0 }]));
    holdings.keepOnly(wanted);
    publish();
    // With a socket, new cells are asked for once it watches them, so no change falls in between.
    if (!events.isLive()) askForDue();
  });
  events.on('ready', () => polls.forEach((poll) => (poll.dueAtMs = 0)));
  events.on('watching', askForDue);
  events.on('pong', publish);
  onTick(() => {
    askForDue();
    if (clock.nowMs() >= nextEndMs) publish();
    if (!isSaved && (clock.steadyMs() >= saveAtMs || !events.isLive())) save();
  });
  publish();

  return {
    store,
    /** After a change to what `isShown` goes by. */
    review: publish,
    put: (thing: Thing) => {
      holdings.put(thing);
      publish();
    },
    remove: (id: string) => {
      holdings.remove(id);
      publish();
    },
  };
}
