/** Finds the edges that each turn restriction's relation speaks of. */
import type { OsmRelation } from '../osm/elements';
import type { Provenance } from './buildNetwork';
import type { RoadCollector } from './collector';
import { endJunctionOf, isDrivable, type RoadNetwork } from './network';
import { anyTime, possibleValues, type Timed } from './tags/conditional';
import type { RestrictionKind } from './tags/restriction';

export interface Restriction {
  kind: Timed<RestrictionKind>;
  /** The last edge of `from`, every edge of the `via` ways, and the first edge of `to`. */
  edges: number[];
}

/** A way's edges from end to end, in each direction that can be driven. */
type Passes = number[][];

/** Real relations have a handful. The cap bounds the search for their order. */
const MAX_PATHS = 64;

const meet = (network: RoadNetwork, edge: number, next: number) =>
  endJunctionOf(network, edge) === network.startJunction[next];

/** The ways to go on from the end of `path` through all the ways, which may come in any order. */
function chain(network: RoadNetwork, path: number[], ways: Passes[]): number[][] {
  let partials = [{ path, left: ways }];
  for (let step = 0; step < ways.length; step++) {
    partials = partials
      .slice(0, MAX_PATHS)
      .flatMap(({ path, left }) =>
        left.flatMap((way, index) =>
          way
            .filter((pass) => meet(network, path.at(-1)!, pass[0]!))
            .map((pass) => ({ path: [...path, ...pass], left: left.toSpliced(index, 1) })),
        ),
      );
  }
  return partials.map((partial) => partial.path);
}

export function resolveRestrictions(
  network: RoadNetwork,
  { nodeIds, wayIds }: Provenance,
  relations: RoadCollector['restrictions'],
) {
  // The extract's border can cut a way into several runs of edges.
  const runsByWay = new Map<number, number[][]>();
  for (const { members } of relations) {
    for (const { type, id } of members) if (type === 'way') runsByWay.set(id, []);
  }
  wayIds.forEach((id, segment) => {
    const runs = runsByWay.get(id);
    if (!runs) return;
    const goesOn = wayIds[segment - 1] === id && meet(network, 2 * segment - 2, 2 * segment);
    if (goesOn) runs.at(-1)!.push(2 * segment);
    else runs.push([2 * segment]);
  });

  const passesOf = (wayId: number): Passes =>
    runsByWay
      .get(wayId)!
      .flatMap((run) => [run, run.map((edge) => edge ^ 1).reverse()])
      .filter((pass) => isDrivable(network, pass[0]!));

  function pathsOf(members: OsmRelation['members']): number[][] {
    const idsOf = (type: string, role: string) =>
      members.filter((member) => member.type === type && member.role === role).map(({ id }) => id);
    const [viaNodes, viaWays] = [idsOf('node', 'via'), idsOf('way', 'via')];
    if (viaNodes.length !== (viaWays.length > 0 ? 0 : 1)) return [];

    const exits = idsOf('way', 'to')
      .flatMap(passesOf)
      .map((pass) => pass.slice(0, 1));
    return idsOf('way', 'from')
      .flatMap(passesOf)
      .map((pass) => pass.at(-1)!)
      .filter((edge) => viaNodes.every((id) => id === nodeIds[endJunctionOf(network, edge)]))
      .flatMap((edge) => chain(network, [edge], viaWays.map(passesOf)))
      .flatMap((path) => chain(network, path, [exits]));
  }

  const resolved = relations.map(({ kind, members }): Restriction[] => {
    const paths = pathsOf(members);
    // Two only ways on from one edge would leave none.
    const isForked = new Set(paths.map(([first]) => first)).size < paths.length;
    if (isForked && possibleValues(kind, anyTime).includes('only')) return [];
    return paths.map((edges) => ({ kind, edges }));
  });
  return {
    restrictions: resolved.flat(),
    skippedCount: resolved.filter((paths) => paths.length === 0).length,
  };
}
