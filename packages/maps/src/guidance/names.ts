import { nameOf, roadOf, Trait, type RoadNetwork } from '../graph/network';
import type { Leg } from './leg';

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

/** A stretch that another route drives too says little about this one. */
const SHARED_WEIGHT = 0.2;

/** The main road of each route, no two alike where that can be helped. */
export function nameRoutes(network: RoadNetwork, routes: readonly (readonly Leg[])[]): string[] {
  const users = new Map<number, number>();
  for (const legs of routes)
    for (const { edge } of legs) users.set(edge, (users.get(edge) ?? 0) + 1);

  const names: string[] = [];
  for (const legs of routes) {
    const weights = new Map<string, number>();
    for (const { edge, fromM, toM } of legs) {
      const label = labelOf(network, edge);
      const weight = (toM - fromM) * (users.get(edge)! > 1 ? SHARED_WEIGHT : 1);
      if (label) weights.set(label, (weights.get(label) ?? 0) + weight);
    }
    const ranked = [...weights.keys()].sort((a, b) => weights.get(b)! - weights.get(a)!);
    names.push(ranked.find((label) => !names.includes(label)) ?? ranked[0] ?? '');
  }
  return names;
}
