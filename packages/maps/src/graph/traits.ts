import {
  armsAfter,
  carriagewayOf,
  endJunctionOf,
  roadOf,
  Trait,
  type RoadNetwork,
} from './network';

/** Whether a car on this link comes to a highway whichever way it goes on. */
function leadsOnlyToHighway(network: RoadNetwork, ramp: number): boolean {
  const links = new Set([ramp]);
  let reachesHighway = false;
  for (const link of links) {
    const exits = armsAfter(network, link).filter((edge) => carriagewayOf(network, edge));
    const others = exits.filter((edge) => !carriagewayOf(network, edge)!.isHighway);
    if (others.some((edge) => !roadOf(network, edge).isLink)) return false;
    reachesHighway ||= others.length < exits.length;
    // Where a highway runs through, the car has joined it, even if a ramp leaves at that very node.
    const hasJoined = armsAfter(network, link).some(
      (edge) => carriagewayOf(network, edge ^ 1)?.isHighway,
    );
    if (!hasJoined) for (const edge of others) links.add(edge);
  }
  return reachesHighway;
}

export function markTraits(network: RoadNetwork): void {
  for (let edge = 0; edge < network.traits.length; edge++) {
    const carriageway = carriagewayOf(network, edge);
    if (!carriageway) continue;
    const { isLink, level } = roadOf(network, edge);
    const isHighway = isLink ? leadsOnlyToHighway(network, edge) : carriageway.isHighway;
    network.traits[edge] =
      Trait.drivable |
      (carriageway.isTolled ? Trait.toll : 0) |
      (isHighway ? Trait.highway : 0) |
      (level === 'ferry' ? Trait.ferry : 0) |
      (network.landmarks[endJunctionOf(network, edge)] ? Trait.endsAtLandmark : 0);
  }
}
