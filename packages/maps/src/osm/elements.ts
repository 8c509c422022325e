import type { LatLng } from '@driver-alert/core';

export type Tags = Readonly<Record<string, string | undefined>>;

/** Ids may be negative and come in any order. */
export interface OsmNode extends LatLng {
  id: number;
  tags: Tags;
}

export interface OsmWay {
  id: number;
  nodeIds: readonly number[];
  tags: Tags;
}

export interface OsmRelation {
  id: number;
  members: readonly { type: 'node' | 'way' | 'relation'; id: number; role: string }[];
  tags: Tags;
}

/** A way with its nodes' positions, in step with `nodeIds`. A node that was cut off has NaN. */
export interface LocatedWay extends OsmWay {
  lats: readonly number[];
  lngs: readonly number[];
}
