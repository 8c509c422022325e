import type { OsmRelation, OsmWay, Tags } from './elements';

/** Takes the elements of one pass over an extract. Kinds that it leaves out are not decoded. */
export interface OsmVisitor {
  /** Nine nodes in ten are bare positions, so no object is made for them: their `tags` are null. */
  node?: (id: number, lat: number, lng: number, tags: Tags | null) => void;
  way?: (way: OsmWay) => void;
  relation?: (relation: OsmRelation) => void;
  /** How much of the pass is done, from 0 to 1. */
  progress: (share: number) => void;
}

/** OpenStreetMap data that can be streamed past a visitor, any number of times. */
export type Extract = (visitor: OsmVisitor) => Promise<void>;
