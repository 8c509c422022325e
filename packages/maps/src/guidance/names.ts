import { nameOf, roadOf, Trait, type RoadNetwork } from '../graph/network';
import { spanM, type Leg } from './leg';

/** What drivers call a road: a highway goes by its number, and a street by its name. */
export function labelOf(network: RoadNetwork, edge: number): string {
  const { ref } = roadOf(network, edge);
  const name = nameOf(network, edge);
  return network.traits[edge]! & Trait.highway ? ref || name : name || ref;
}

export function isSameRoad(network: RoadNetwork, a: number, b: number): boolean {
  const name = nameOf(network, a);
  const { ref } = roadOf(network, a);
  return (
    (name !== '' && name === nameOf(network, b)) || (ref !== '' && ref === roadOf(network, b).ref)
  );
}

/** A road that another route drives too says little about this one. */
const SHARED_DISCOUNT = 0.8;
/** A number is the better name of a route only where it runs on through several streets. */
const NUMBER_WEIGHT = 0.7;

/** How far a route runs under each name and number. */
function lengthsByLabelM(network: RoadNetwork, legs: readonly Leg[]): Map<string, number> {
  const lengthsM = new Map<string, number>();
  for (let from = 0, to = 1; from < legs.length; from = to++) {
    const label = labelOf(network, legs[from]!.edge);
    while (to < legs.length && labelOf(network, legs[to]!.edge) === label) to++;
    const { ref } = roadOf(network, legs[(from + to) >> 1]!.edge);
    const runM = spanM(legs, from, to);
    if (label) lengthsM.set(label, (lengthsM.get(label) ?? 0) + runM);
    if (ref && ref !== label) lengthsM.set(ref, (lengthsM.get(ref) ?? 0) + runM * NUMBER_WEIGHT);
  }
  return lengthsM;
}

/** The main road of each route, no two alike where that can be helped. */
export function nameRoutes(network: RoadNetwork, routes: readonly (readonly Leg[])[]): string[] {
  const all = routes.map((legs) => lengthsByLabelM(network, legs));
  const names: string[] = [];
  for (const own of all) {
    let best = { label: '', scoreM: -1 };
    own.forEach((lengthM, label) => {
      let sharedM = 0;
      for (const other of all)
        if (other !== own) sharedM = Math.max(sharedM, other.get(label) ?? 0);
      const scoreM = names.includes(label)
        ? 0
        : lengthM - SHARED_DISCOUNT * Math.min(lengthM, sharedM);
      if (scoreM > best.scoreM) best = { label, scoreM };
    });
    names.push(best.label);
  }
  return names;
}
