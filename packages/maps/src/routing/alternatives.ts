/**
 * Alternatives through via vertices (Abraham, Delling, Goldberg and Werneck, 2013). The vertices
 * that a search has visited are the separators between and around its ends, so every other way
 * there crosses some of them (Bacherle, Bläsius and Zündorf, 2025). The best path through each is a
 * candidate, and is kept if it is little slower, mostly new, and the best way over any short stretch.
 */
import { endJunctionOf, lengthOfM, type RoadNetwork } from '../graph/network';
import { Side, type Search } from './cch/search';
import { COST_PER_S } from './costs';
import { countBeforeSource, type Path, type Trip } from './path';

/** An alternative may be slower by the greater of these. */
const MAX_SLOWER_SHARE = 0.3;
const MAX_SLOWER_S = 180;
const MAX_SHARED = 0.8;
/** A detour takes at most this many times as long as the stretch that it replaces. */
const MAX_DETOUR_FACTOR = 3;
/** Any stretch of this share of a detour must be the best way between its own ends. */
const LOCALLY_BEST_SHARE = 0.2;
/** Bounds the time spent on a trip that has no alternative. */
const MAX_TRIES = 16;

interface Candidate {
  via: number;
  cost: number;
  /** At least this much of its cost is spent on the main path. */
  sharedCost: number;
  /**
   * The cost between the first and last vertex that give this same path. Such a *plateau* is the
   * best way between its ends, and a long one marks a route that drivers would think of.
   */
  plateauCost: number;
}

const demerit = ({ cost, sharedCost, plateauCost }: Candidate) =>
  2 * cost + sharedCost - plateauCost;

/** Where a side's path to a vertex is last seen on the main one, without unpacking any arc. */
function sharedCostOf(search: Search, side: Side, via: number, main: Map<number, number>): number {
  let vertex = via;
  while (vertex >= 0 && !main.has(vertex)) vertex = search.previousOf(side, vertex);
  return vertex < 0 ? 0 : search.costOf(side, vertex);
}

/** From the most promising. Vertices with the same cost are taken to lie on the same path. */
function findCandidates(trip: Trip, search: Search, main: Map<number, number>, maxCost: number) {
  const { edgeOf, firstVertex } = trip.roads.graph;
  const byCost = new Map<number, Candidate>();
  for (const via of search.settleWithin(maxCost)) {
    const cost = search.costVia(via);
    // A road that is better driven the other way lies on no sensible path in this direction.
    const reverse = firstVertex[edgeOf[via]! ^ 1]!;
    if (main.has(via) || (reverse >= 0 && search.costVia(reverse) < cost)) continue;
    const known = byCost.get(cost);
    if (known) {
      const apart = search.costOf(Side.source, via) - search.costOf(Side.source, known.via);
      known.plateauCost = Math.max(known.plateauCost, Math.abs(apart));
    } else {
      const sharedCost =
        sharedCostOf(search, Side.source, via, main) + sharedCostOf(search, Side.target, via, main);
      byCost.set(cost, { via, cost, sharedCost, plateauCost: 0 });
    }
  }
  return [...byCost.values()].sort((a, b) => demerit(a) - demerit(b));
}

/** Each half of a candidate is a best path, so only the stretch around its via can be pointless. */
function isLocallyBest(trip: Trip, search: Search, probe: Search, via: number, reachCost: number) {
  const edge = trip.roads.graph.edgeOf[via]!;
  const halfCost = trip.metric.costs.ofStretch(edge, 0, lengthOfM(trip.roads.network, edge)) / 2;
  if (halfCost >= reachCost) return true;
  const first = search.labelAway(Side.source, via, reachCost - halfCost);
  const last = search.labelAway(Side.target, via, reachCost + halfCost);
  const sources = first ? [{ vertex: first.vertex, cost: 0 }] : trip.sources;
  const targets = last ? [{ vertex: last.vertex, cost: 0 }] : trip.targets;
  const cost = search.costVia(via) - (first?.cost ?? 0) - (last?.cost ?? 0);
  return probe.run(trip.metric.weights, sources, targets, cost) === null;
}

/** Once a best path from or to an end meets the main one, it may as well follow it. */
function unpack(search: Search, via: number, best: number[], main: Map<number, number>): number[] {
  const back = search.trace(Side.source, via, main).reverse();
  const onward = search.trace(Side.target, via, main);
  const head = best.slice(0, main.get(back[0]!) ?? 0);
  const tail = best.slice((main.get(onward.at(-1)!) ?? Infinity) + 1);
  return head.concat(back, via, onward, tail);
}

/** How often a path comes back to a junction. A turn ban can make even the best path do so. */
const countLoops = (network: RoadNetwork, { legs }: Path): number =>
  legs.length - 1 - new Set(legs.slice(0, -1).map(({ edge }) => endJunctionOf(network, edge))).size;

function areDistinct(a: Path, b: Path): boolean {
  const edges = new Set(a.legs.map(({ edge }) => edge));
  let sharedM = 0;
  for (const { edge, fromM, toM } of b.legs) if (edges.has(edge)) sharedM += toM - fromM;
  return sharedM <= MAX_SHARED * Math.min(a.distanceM, b.distanceM);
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
  if (count === 1) return paths;
  const { network } = trip.roads;
  const slackS = Math.max(MAX_SLOWER_S, best.durationS * MAX_SLOWER_SHARE);
  const main = new Map<number, number>();
  const searched = best.vertices.slice(countBeforeSource(best.legs[0]!.fromM));
  searched.forEach((vertex, index) => main.set(vertex, index));

  const loops = countLoops(network, best);
  const leastDetourCost = (1 - MAX_SHARED) * best.durationS * COST_PER_S;
  const candidates = findCandidates(trip, search, main, best.cost + slackS * COST_PER_S)
    .filter(({ cost, sharedCost }) => cost - sharedCost >= leastDetourCost)
    .filter(
      ({ cost, sharedCost }) => cost - sharedCost <= MAX_DETOUR_FACTOR * (best.cost - sharedCost),
    )
    .slice(0, MAX_TRIES);

  for (const { via, cost, sharedCost } of candidates) {
    // Penalties are no part of a detour's size.
    const detourCost = Math.min(cost - sharedCost, (best.durationS + slackS) * COST_PER_S);
    if (!isLocallyBest(trip, search, probe, via, detourCost * LOCALLY_BEST_SHARE)) continue;
    const path = trip.pathThrough(unpack(search, via, searched, main), cost);
    const isFit =
      path.durationS <= best.durationS + slackS &&
      path.turnsRound === best.turnsRound &&
      paths.every((other) => areDistinct(other, path)) &&
      countLoops(network, path) <= loops;
    if (isFit && paths.push(path) === count) break;
  }
  return paths.sort((a, b) => a.durationS - b.durationS);
}
