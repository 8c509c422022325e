/**
 * Alternatives through via vertices (Abraham, Delling, Goldberg and Werneck, 2013). The vertices
 * that a search has visited are the separators between and around its ends, so every other way
 * there crosses some of them (Bacherle, Bläsius and Zündorf, 2025). The best path through each is a
 * candidate, and is kept if it is little slower, mostly new, and the best way over any short stretch.
 */
import { endJunctionOf, lengthOfM } from '../graph/network';
import { Search, Side } from './cch/search';
import { COST_PER_S } from './costs';
import { IndexTable } from './indexTable';
import { countBeforeSource, type Path, type Trip } from './path';
import type { Roads } from './store';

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
  /** At least this much of its cost is spent on the best path. */
  sharedCost: number;
  /**
   * The farthest vertex that gives this same path, and the cost to it. Such a *plateau* is the best
   * way between its ends, and a long one marks a route that drivers would think of.
   */
  plateauEnd: number;
  plateauCost: number;
}

const demerit = ({ cost, sharedCost, plateauCost }: Candidate) =>
  2 * cost + sharedCost - plateauCost;

function isWorthTrying({ cost, sharedCost }: Candidate, best: Path): boolean {
  const detourCost = cost - sharedCost;
  return (
    detourCost >= (1 - MAX_SHARED) * best.durationS * COST_PER_S &&
    detourCost <= MAX_DETOUR_FACTOR * (best.cost - sharedCost)
  );
}

export class AlternativeFinder {
  private readonly probe: Search;
  /** The best path's vertices, from its source to its target. */
  private readonly onBest: IndexTable;
  private readonly scratch: IndexTable;

  constructor(
    private readonly roads: Roads,
    private readonly search: Search,
  ) {
    this.probe = new Search(roads.hierarchy);
    this.onBest = new IndexTable(roads.graph.edgeOf.length);
    this.scratch = new IndexTable(roads.network.traits.length);
  }

  /** The search must still hold the run that found `best`. Gives up to `count` paths, fastest first. */
  find(trip: Trip, best: Path, count: number): Path[] {
    const paths = [best];
    if (count === 1 || best.distanceM === 0) return paths;
    const searched = best.vertices.slice(countBeforeSource(best.legs[0]!.fromM));
    this.onBest.load(searched);
    const slackS = Math.max(MAX_SLOWER_S, best.durationS * MAX_SLOWER_SHARE);
    const loops = this.countLoops(best);

    for (const candidate of this.findCandidates(best, slackS)) {
      const { via, cost, sharedCost, plateauEnd, plateauCost } = candidate;
      // Penalties are no part of a detour's size.
      const detourCost = Math.min(cost - sharedCost, (best.durationS + slackS) * COST_PER_S);
      const reachCost = detourCost * LOCALLY_BEST_SHARE;
      // No stretch that is shorter than a plateau can reach beyond both of its ends.
      const proven = plateauCost >= reachCost ? this.unpack(via, searched) : null;
      if (!proven?.includes(plateauEnd) && !this.isLocallyBest(trip, via, reachCost)) continue;
      const path = trip.pathThrough(proven ?? this.unpack(via, searched), cost);
      const isFit =
        path.durationS <= best.durationS + slackS &&
        path.turnsRound === best.turnsRound &&
        this.isDistinct(path, paths) &&
        this.countLoops(path) <= loops;
      if (isFit && paths.push(path) === count) break;
    }
    return paths.sort((a, b) => a.durationS - b.durationS);
  }

  /** From the most promising. Vertices with the same cost are taken to lie on the same path. */
  private findCandidates(best: Path, slackS: number): Candidate[] {
    const { search } = this;
    const { edgeOf, firstVertex } = this.roads.graph;
    const byCost = new Map<number, Candidate>();
    for (const via of search.settleWithin(best.cost + slackS * COST_PER_S)) {
      const cost = search.costVia(via);
      // A road that is better driven the other way lies on no sensible path in this direction.
      const reverse = firstVertex[edgeOf[via]! ^ 1]!;
      if (this.onBest.has(via) || (reverse >= 0 && search.costVia(reverse) < cost)) continue;
      const known = byCost.get(cost);
      if (known) {
        const apart = search.costOf(Side.source, via) - search.costOf(Side.source, known.via);
        if (Math.abs(apart) <= known.plateauCost) continue;
        known.plateauEnd = via;
        known.plateauCost = Math.abs(apart);
      } else {
        const sharedCost =
          this.sharedCostOf(Side.source, via) + this.sharedCostOf(Side.target, via);
        byCost.set(cost, { via, cost, sharedCost, plateauEnd: via, plateauCost: 0 });
      }
    }
    return [...byCost.values()]
      .filter((candidate) => isWorthTrying(candidate, best))
      .sort((a, b) => demerit(a) - demerit(b))
      .slice(0, MAX_TRIES);
  }

  /** Where a side's path to a vertex is last seen on the best one, without unpacking any arc. */
  private sharedCostOf(side: Side, via: number): number {
    let vertex = via;
    while (vertex >= 0 && !this.onBest.has(vertex)) vertex = this.search.previousOf(side, vertex);
    return vertex < 0 ? 0 : this.search.costOf(side, vertex);
  }

  /** Each half of a candidate is a best path, so only the stretch around its via can be pointless. */
  private isLocallyBest(trip: Trip, via: number, reachCost: number): boolean {
    const { network, graph } = this.roads;
    const edge = graph.edgeOf[via]!;
    const halfCost = trip.metric.costs.ofStretch(edge, 0, lengthOfM(network, edge)) / 2;
    if (halfCost >= reachCost) return true;
    const first = this.search.labelAway(Side.source, via, reachCost - halfCost);
    const last = this.search.labelAway(Side.target, via, reachCost + halfCost);
    const sources = first ? [{ vertex: first.vertex, cost: 0 }] : trip.sources;
    const targets = last ? [{ vertex: last.vertex, cost: 0 }] : trip.targets;
    const cost = this.search.costVia(via) - (first?.cost ?? 0) - (last?.cost ?? 0);
    return this.probe.run(trip.metric.weights, sources, targets, cost) === null;
  }

  /** Once a best path from or to an end meets the trip's own, it may as well follow that. */
  private unpack(via: number, best: number[]): number[] {
    const back = this.search.trace(Side.source, via, this.onBest).reverse();
    const detour = back.concat(via, this.search.trace(Side.target, via, this.onBest));
    const leaves = this.onBest.indexOf(detour[0]!);
    const rejoins = this.onBest.indexOf(detour.at(-1)!);
    const head = leaves < 0 ? [] : best.slice(0, leaves);
    return head.concat(detour, rejoins < 0 ? [] : best.slice(rejoins + 1));
  }

  private isDistinct(path: Path, others: Path[]): boolean {
    const edges = this.scratch.load(path.legs.map(({ edge }) => edge));
    return others.every(({ legs, distanceM }) => {
      let sharedM = 0;
      for (const { edge, fromM, toM } of legs) if (edges.has(edge)) sharedM += toM - fromM;
      return sharedM <= MAX_SHARED * Math.min(path.distanceM, distanceM);
    });
  }

  /** How often a path comes back to a junction. A turn ban can make even the best path do so. */
  private countLoops({ legs }: Path): number {
    const junctions = legs.slice(0, -1).map(({ edge }) => endJunctionOf(this.roads.network, edge));
    const visits = this.scratch.load(junctions);
    return junctions.filter((junction, index) => visits.indexOf(junction) !== index).length;
  }
}
