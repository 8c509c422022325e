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
const MAX_SAVED_THINGS = 1000;
/** A save holds up the screen, so while changes are being pushed, not each of them gets one. */
const SAVE_INTERVAL_MS = 2 * MINUTE_MS;

export interface NearbyKind<Thing extends Placed> {
  /** In the order in which their cells are asked for. */
  interests: Interest[];
  load: (
    query: MapLayerQuery,
  ) => Promise<{ things: Thing[]; nextCursor: string | null; unchanged?: true }>;
  pollIntervalMs?: number;
  revisionOf?: (thing: Thing) => number;
  /** When it leaves the map, by the server's clock. One that has ended is held but not shown. */
  endsAtMs?: (thing: Thing) => number;
  /** The name under which the things are kept for a start with no network. */
  savedAs?: string;
}

export type NearbyContext = Scope & { events: Events; area: Area };

export function createNearby<Thing extends Placed>(
  { device, clock, events, area, stored, onTick }: NearbyContext,
  kind: NearbyKind<Thing>,
) {
  const { pollIntervalMs = POLL_INTERVAL_MS, endsAtMs = () => Infinity } = kind;
  const saved = kind.savedAs ? stored<{ things: Thing[] }>(kind.savedAs, 1, { things: [] }) : null;
  const holdings = createHoldings(saved?.getState().things ?? [], kind.revisionOf);
  const store = createStore(() => ({
    things: [] as Thing[],
    /** The last request failed or timed out. */
    isStale: false,
    /** Each wanted cell has been answered for, so that having no things means there are none. */
    isLoaded: false,
  }));

  /** One entry for each wanted cell. */
  let polls = new Map<number, { dueAtMs: number; isAsking: boolean; isAnswered: boolean }>();
  let nextEndMs = Infinity;
  let isSaved = true;
  let saveAtMs = 0;

  function publish(isStale = store.getState().isStale) {
    const nowMs = clock.nowMs();
    const shown = holdings.all().filter((thing) => endsAtMs(thing) > nowMs);
    nextEndMs = shown.reduce((soonest, thing) => Math.min(soonest, endsAtMs(thing)), Infinity);
    const before = store.getState();
    const things = shallow(shown, before.things) ? before.things : shown;
    const isLoaded = polls.size > 0 && [...polls.values()].every((poll) => poll.isAnswered);
    if (things !== before.things) isSaved = false;
    const after = { things, isStale, isLoaded };
    if (!shallow(before, after)) store.setState(after);
  }

  async function load(cells: number[], interest: Interest) {
    const [bbox, asked] = [boxOfCells(cells), new Set(cells)];
    const digits = cellsIn(bbox).map((cell) => Number(asked.has(cell)));
    const query = { bbox, cells: digits.join('') };
    const held = store.getState().things.filter((thing) => asked.has(cellOf(thing)));
    const checksum = held.reduce((sum, thing) => sum + checksumOf(thing), 0);
    let page = await kind.load({ ...query, checksum });
    const things = page.unchanged ? held : page.things;
    // A zoomed-out map can do with a sample. A drive needs everything on its way.
    while (page.nextCursor !== null && interest !== 'view') {
      page = await kind.load({ ...query, cursor: page.nextCursor });
      things.push(...page.things);
    }
    return { things };
  }

  async function ask(cells: number[], interest: Interest) {
    const asked = cells.flatMap((cell) => polls.get(cell) ?? []);
    for (const poll of asked) {
      poll.isAsking = true;
      poll.dueAtMs = clock.steadyMs() + pollIntervalMs;
    }
    const isAnswered = await holdings
      .refill(cells, () => load(cells, interest))
      .then(
        () => true,
        () => false,
      );
    for (const poll of asked) {
      poll.isAsking = false;
      if (isAnswered) poll.isAnswered = true;
      else poll.dueAtMs = Math.min(poll.dueAtMs, clock.steadyMs() + RETRY_INTERVAL_MS);
    }
    publish(!isAnswered);
  }

  function askForDue() {
    if (!device.network.online.get()) return;
    const nowMs = clock.steadyMs();
    for (const interest of kind.interests) {
      const due = area.store.getState()[interest].filter((cell) => {
        const poll = polls.get(cell);
        return poll && !poll.isAsking && poll.dueAtMs <= nowMs;
      });
      for (const cells of compactGroups(due)) void ask(cells, interest);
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
    const pollOf = (cell: number) =>
      polls.get(cell) ?? { dueAtMs: 0, isAsking: false, isAnswered: false };
    polls = new Map([...wanted].map((cell) => [cell, pollOf(cell)]));
    holdings.keepOnly(wanted);
    publish();
    // With a socket, new cells are asked for once it watches them, so no change falls in between.
    if (!events.isLive()) askForDue();
  });
  events.on('ready', () => polls.forEach((poll) => (poll.dueAtMs = 0)));
  events.on('watching', askForDue);
  events.on('pong', () => publish());
  onTick(() => {
    askForDue();
    if (clock.nowMs() >= nextEndMs) publish();
    if (!isSaved && (clock.steadyMs() >= saveAtMs || !events.isLive())) save();
  });
  publish();

  return {
    store,
    /** After a change to what `endsAtMs` goes by. */
    review: () => publish(),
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
