/**
 * Alternatives through via vertices (Abraham, Delling, Goldberg and Werneck, 2013). The vertices
 * that a search has visited are the separators between and around its ends, so every other way
 * there crosses some of them (Bacherle, Bläsius and Zündorf, 2025). The best path through each is a
 * candidate, and is kept if it is little slower, mostly new, and the best way over any short stretch.
 */
import { endJunctionOf, lengthOfM } from '../graph/network';
import { findTurn } from '../graph/turnGraph';
import { Side, type Label, type Search } from './cch/search';
import { COST_PER_S } from './costs';
import type { Path, Trip } from './path';

/** An alternative may be slower by the greater of these. */
const MAX_SLOWER_SHARE = 0.3;
const MAX_SLOWER_S = 180;
const MAX_SHARED = 0.8;
/** Any stretch of this share of a detour must be the best way between its own ends. */
const LOCALLY_BEST_SHARE = 0.25;
/** Bounds the time spent on a trip that has no alternative. */
const MAX_TRIES = 60;

/** A candidate as vertices from a source to a target. Those in [from, to) leave the best path. */
interface Detour {
  vertices: number[];
  from: number;
  via: number;
  to: number;
}

function sharedM(a: Path, b: Path): number {
  const edges = new Set(a.legs.map(({ edge }) => edge));
  return b.legs.reduce((sum, leg) => sum + (edges.has(leg.edge) ? leg.toM - leg.fromM : 0), 0);
}

const isDistinct = (a: Path, b: Path) =>
  sharedM(a, b) <= MAX_SHARED * Math.min(a.distanceM, b.distanceM);

function hasLoop({ roads: { network, graph } }: Trip, { vertices, via }: Detour): boolean {
  const passed = new Set<number>();
  for (let i = 0; i <= via; i++) passed.add(network.startJunction[graph.edgeOf[vertices[i]!]!]!);
  for (let i = via; i < vertices.length - 1; i++) {
    if (passed.has(endJunctionOf(network, graph.edgeOf[vertices[i]!]!))) return true;
  }
  return false;
}

/** Each half of a candidate is a best path, so only the stretch around its via can be pointless. */
function isLocallyBest(trip: Trip, probe: Search, { vertices, from, via, to }: Detour): boolean {
  const { network, graph } = trip.roads;
  const { costs, weights } = trip.metric;
  const lengthAtM = (i: number) => lengthOfM(network, graph.edgeOf[vertices[i]!]!);
  let reachM = 0;
  for (let i = from; i < to; i++) reachM += lengthAtM(i) * LOCALLY_BEST_SHARE;

  let [first, last] = [via, via];
  for (let leftM = reachM; leftM > 0 && first > 0;) leftM -= lengthAtM(--first);
  for (let leftM = reachM; leftM > 0 && last < vertices.length - 1;) leftM -= lengthAtM(last++);

  const endsAt = (i: number, tripEnds: Label[] | null) => {
    const own = tripEnds?.find(({ vertex }) => vertex === vertices[i]);
    return { labels: tripEnds ?? [{ vertex: vertices[i]!, cost: 0 }], cost: own?.cost ?? 0 };
  };
  const sources = endsAt(first, first === 0 ? trip.sources : null);
  const targets = endsAt(last, last === vertices.length - 1 ? trip.targets : null);
  let cost = sources.cost + targets.cost;
  for (let i = first; i < last; i++) {
    cost += costs.weightOf(vertices[i]!, findTurn(graph, vertices[i]!, vertices[i + 1]!));
  }
  return probe.run(weights, sources.labels, targets.labels, cost) === null;
}

/** `search` must still hold the run that found `best`. The paths come fastest first. */
export function withAlternatives(
  trip: Trip,
  best: Path,
  count: number,
  search: Search,
  probe: Search,
): Path[] {
  const paths = [best];
  if (count === 1 || best.legs.length === 1) return paths;
  const slackS = Math.max(MAX_SLOWER_S, best.durationS * MAX_SLOWER_SHARE);
  const main = best.vertices.slice(1);
  const indexOnMain = new Map(main.map((vertex, index) => [vertex, index]));
  const isOnMain = (vertex: number) => indexOnMain.has(vertex);
  let drivenM = 0;
  const mainAlongM = best.legs.map(({ fromM, toM }) => (drivenM += toM - fromM));

  /** What a side surely shares with the best path, as seen without unpacking any arc. */
  function leastSharedM(side: Side, via: number): number {
    let vertex = via;
    while (vertex >= 0 && !isOnMain(vertex)) vertex = search.previousOf(side, vertex);
    if (vertex < 0) return 0;
    const alongM = mainAlongM[indexOnMain.get(vertex)!]!;
    return side === Side.source ? alongM : best.distanceM - alongM;
  }

  /** Once a best path to or from an end meets the main one, it may as well follow it. */
  function detourThrough(via: number): Detour {
    const half = (side: Side) => search.trace(side, via, isOnMain).map(({ vertex }) => vertex);
    const [back, onward] = [half(Side.source).reverse(), half(Side.target)];
    const head = main.slice(0, indexOnMain.get(back[0]!) ?? 0);
    const tail = main.slice((indexOnMain.get(onward.at(-1)!) ?? main.length) + 1);
    const vertices = head.concat(back, via, onward, tail);
    const [from, to] = [head.length, vertices.length - tail.length];
    return { vertices, from, via: from + back.length, to };
  }

  const candidates = search
    .settleWithin(best.cost + slackS * COST_PER_S)
    .map((via) => ({
      via,
      cost: search.costVia(via),
      shared: (leastSharedM(Side.source, via) + leastSharedM(Side.target, via)) / best.distanceM,
    }))
    .filter(({ shared }) => shared <= MAX_SHARED)
    .sort((a, b) => a.cost - b.cost);

  const triedAtCost = new Map<number, number>();
  let tries = 0;
  for (const { via, cost } of candidates) {
    if (triedAtCost.get(via) === cost) continue;
    if (paths.length === count || tries++ === MAX_TRIES) break;
    const detour = detourThrough(via);
    for (let i = detour.from; i < detour.to; i++) triedAtCost.set(detour.vertices[i]!, cost);
    if (hasLoop(trip, detour) || !isLocallyBest(trip, probe, detour)) continue;
    const path = trip.pathThrough(detour.vertices, cost);
    const slowerS = path.durationS - best.durationS;
    if (slowerS > slackS || path.turnsRound !== best.turnsRound) continue;
    if (paths.every((other) => isDistinct(other, path))) paths.push(path);
  }
  return paths.sort((a, b) => a.durationS - b.durationS);
}
