/**
 * The part of a network that has to be dissected. No route passes through a tree of dead ends, and
 * a chain of segments with no junction of three is best cut at its narrowest. What is taken out
 * ranks lowest, and leaves half of the junctions.
 */
import { isDrivable, type RoadNetwork } from '../../graph/network';

export interface Skeleton extends Pick<RoadNetwork, 'firstArm' | 'arms' | 'startJunction'> {
  /** By segment: to cut it costs a vertex for each direction. 0 once it is taken out or cut. */
  capacity: Uint8Array;
}

export function findSkeleton(network: RoadNetwork) {
  const { firstArm } = network;
  const [arms, startJunction] = [network.arms.slice(), network.startJunction.slice()];
  const capacity = new Uint8Array(network.lengthM.length).map(
    (_, segment) =>
      Number(isDrivable(network, 2 * segment)) + Number(isDrivable(network, 2 * segment + 1)),
  );
  const degree = firstArm.subarray(1).map((end, junction) => end - firstArm[junction]!);
  const takenOut: number[] = [];

  function takeOut(edge: number): void {
    takenOut.push(edge, edge ^ 1);
    capacity[edge >> 1] = degree[startJunction[edge]!] = 0;
  }

  function nextLiveArm(arm: number): number {
    while (capacity[arms[arm]! >> 1] === 0) arm++;
    return arm;
  }

  for (let start = 0; start < degree.length; start++) {
    for (let leaf = start; degree[leaf] === 1; degree[leaf]!--) {
      const edge = arms[nextLiveArm(firstArm[leaf]!)]!;
      takeOut(edge);
      leaf = startJunction[edge ^ 1]!;
    }
  }

  for (let junction = 0; junction < degree.length; junction++) {
    if (degree[junction] !== 2) continue;
    const arm = nextLiveArm(firstArm[junction]!);
    const [a, b] = [arms[arm]!, arms[nextLiveArm(arm + 1)]!];
    if (a === (b ^ 1)) continue;
    // The narrower segment stretches over the other.
    const [kept, dropped] = capacity[a >> 1]! <= capacity[b >> 1]! ? [a, b] : [b, a];
    const beyond = startJunction[dropped ^ 1]!;
    takeOut(dropped);
    arms[arms.indexOf(dropped ^ 1, firstArm[beyond])] = kept;
    startJunction[kept] = beyond;
  }

  const skeleton: Skeleton = { firstArm, arms, startJunction, capacity };
  const junctions = degree
    .map((_, junction) => junction)
    .filter((junction) => degree[junction]! > 0);
  return { skeleton, junctions, takenOut };
}
