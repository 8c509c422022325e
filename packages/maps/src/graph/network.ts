/**
 * The roads as they lie on the ground, in flat arrays. A *segment* is a piece of one way between
 * two *junctions*. An *edge* is a segment in one direction: 2s runs along segment s as it was
 * drawn and 2s + 1 against it, so `edge >> 1` is an edge's segment and `edge ^ 1` its reverse.
 */
import { POLYLINE_PRECISION, turnAngleDeg } from '@driver-alert/core';
import type { Carriageway, Road } from './road';
import type { Landmark } from './roadNode';
import { Rank } from './tags/roadClass';

/** Positions are whole numbers, in the units of a route's polyline. */
export const UNITS_PER_DEGREE = 10 ** POLYLINE_PRECISION;

/** The bits of `traits`. Those that can be avoided come first, so that a set of them is 0 to 3. */
export const Trait = { toll: 1, highway: 2, drivable: 4, ferry: 8, endsAtLandmark: 16 } as const;

export interface RoadNetwork {
  roads: Road[];
  names: string[];

  /** By segment. Its points are those from `firstPoint[s]` up to `firstPoint[s + 1]`. */
  roadIndex: Int32Array;
  nameIndex: Int32Array;
  firstPoint: Int32Array;
  lengthM: Float32Array;

  /** By point. `alongM` counts from the start of the point's segment. */
  lats: Int32Array;
  lngs: Int32Array;
  alongM: Float32Array;

  /** By edge: the junction that it leaves, its bearing there, and its signals and gates in all. */
  startJunction: Int32Array;
  bearingDeg: Float32Array;
  waitS: Uint16Array;
  traits: Uint8Array;

  /** By junction. Its arms are all the edges that leave it, drivable or not. */
  firstArm: Int32Array;
  arms: Int32Array;
  landmarks: Record<number, Landmark | undefined>;
}

export const roadOf = (network: RoadNetwork, edge: number): Road =>
  network.roads[network.roadIndex[edge >> 1]!]!;

export const nameOf = (network: RoadNetwork, edge: number): string =>
  network.names[network.nameIndex[edge >> 1]!]!;

/** Null where the edge is not drivable. */
export function carriagewayOf(network: RoadNetwork, edge: number): Carriageway | null {
  const road = roadOf(network, edge);
  return edge & 1 ? road.backward : road.forward;
}

export const isDrivable = (network: RoadNetwork, edge: number): boolean =>
  (network.traits[edge]! & Trait.drivable) !== 0;

export const lengthOfM = (network: RoadNetwork, edge: number): number =>
  network.lengthM[edge >> 1]!;

export const startPointOf = ({ firstPoint }: RoadNetwork, edge: number): number =>
  edge & 1 ? firstPoint[(edge >> 1) + 1]! - 1 : firstPoint[edge >> 1]!;

export const endJunctionOf = (network: RoadNetwork, edge: number): number =>
  network.startJunction[edge ^ 1]!;

export const landmarkAfter = (network: RoadNetwork, edge: number): Landmark | undefined =>
  network.traits[edge]! & Trait.endsAtLandmark
    ? network.landmarks[endJunctionOf(network, edge)]
    : undefined;

/** A booth charges even where no way says so. One on a driveway is a car park's, and no toll. */
export const endsAtTollPoint = (network: RoadNetwork, edge: number): boolean =>
  landmarkAfter(network, edge)?.isTollPoint === true && roadOf(network, edge).rank < Rank.driveway;

/** The arms of the junction that an edge leads to, but for the way back. */
export function armsAfter(network: RoadNetwork, edge: number): number[] {
  const { firstArm, arms } = network;
  const junction = endJunctionOf(network, edge);
  const others = [];
  for (let arm = firstArm[junction]!; arm < firstArm[junction + 1]!; arm++) {
    if (arms[arm] !== (edge ^ 1)) others.push(arms[arm]!);
  }
  return others;
}

/** From the end of one edge to the start of another: positive is to the right. */
export const turnBetweenDeg = ({ bearingDeg }: RoadNetwork, from: number, to: number): number =>
  turnAngleDeg(bearingDeg[from ^ 1]! + 180, bearingDeg[to]!);
