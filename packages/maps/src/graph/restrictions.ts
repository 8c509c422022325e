/** Finds the edges that each turn restriction's relation speaks of. */
import type { OsmRelation } from '../osm/elements';
import type { Provenance } from './buildNetwork';
import type { RoadCollector } from './collector';
import { endJunctionOf, isDrivable, type RoadNetwork } from './network';
import type { Timed } from './tags/conditional';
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

/** The ways to go on from the end of `path` through all the ways, which may come in any order. */
function chain(network: RoadNetwork, path: number[], ways: Passes[]): number[][] {
  let partials = [{ path, left: ways }];
  for (let step = 0; step < ways.length; step++) {
    partials = partials
      .slice(0, MAX_PATHS)
      .flatMap(({ path, left }) =>
        left.flatMap((way, index) =>
          way
            .filter(
              (pass) => network.startJunction[pass[0]!] === endJunctionOf(network, path.at(-1)!),
            )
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
  const edgesByWay = new Map<number, number[]>();
  for (const { members } of relations) {
    for (const { type, id } of members) if (type === 'way') edgesByWay.set(id, []);
  }
  wayIds.forEach((id, segment) => edgesByWay.get(id)?.push(2 * segment));

  function passesOf(wayId: number): Passes {
    const along = edgesByWay.get(wayId)!;
    const against = along.map((edge) => edge ^ 1).reverse();
    return [along, against].filter(([edge]) => edge !== undefined && isDrivable(network, edge));
  }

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

  const resolved = relations.map(({ kind, members }) =>
    pathsOf(members).map((edges): Restriction => ({ kind, edges })),
  );
  return {
    restrictions: resolved.flat(),
    skippedCount: resolved.filter((paths) => paths.length === 0).length,
  };
}
