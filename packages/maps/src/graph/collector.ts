/** Keeps what the road graph needs of an extract as it streams past. */
import { LRUCache } from 'lru-cache';
import type { LocatedWay, OsmNode, OsmRelation } from '../osm/elements';
import { flatDistanceM } from './geometry';
import { UNITS_PER_DEGREE } from './network';
import { readRoad, type Road } from './road';
import { readHalt, readLandmark, type Halt, type Landmark } from './roadNode';
import type { Timed } from './tags/conditional';
import { readRestriction, type RestrictionKind } from './tags/restriction';

interface CollectedWay {
  id: number;
  roadIndex: number;
  nameIndex: number;
  /** Its range in `nodeIds`, `lats` and `lngs`. */
  from: number;
  to: number;
}

const KEPT_TAGGINGS = 10_000;

/** Holds each distinct value once. */
class Distinct<Value> {
  readonly values: Value[] = [];
  private readonly indices = new Map<string, number>();

  indexOf(value: Value): number {
    const key = JSON.stringify(value);
    let index = this.indices.get(key);
    if (index === undefined) this.indices.set(key, (index = this.values.push(value) - 1));
    return index;
  }
}

const toUnits = (degrees: number) => Math.round(degrees * UNITS_PER_DEGREE);

/** NaN where a node was cut off. */
function measureM(way: LocatedWay): number {
  const [lats, lngs] = [way.lats.map(toUnits), way.lngs.map(toUnits)];
  let lengthM = 0;
  for (let i = 1; i < lats.length; i++) {
    lengthM += flatDistanceM(lats[i]!, lats[i]! - lats[i - 1]!, lngs[i]! - lngs[i - 1]!);
  }
  return lengthM;
}

export class RoadCollector {
  readonly landmarks = new Map<number, Landmark>();
  readonly halts = new Map<number, Halt>();
  readonly restrictions: { kind: Timed<RestrictionKind>; members: OsmRelation['members'] }[] = [];
  readonly roads = new Distinct<Road>();
  readonly names = new Distinct<string>();
  /** A way that the extract's border cuts into pieces has one entry for each. */
  readonly ways: CollectedWay[] = [];
  readonly nodeIds: number[] = [];
  readonly lats: number[] = [];
  readonly lngs: number[] = [];
  /** Most ways are tagged like many others but for their name, and need not be read again. */
  private readonly roadByTagging = new LRUCache<string, number>({ max: KEPT_TAGGINGS });

  node({ id, tags }: OsmNode): void {
    if ((tags.highway ?? tags.barrier) === undefined) return;
    const [landmark, halt] = [readLandmark(tags), readHalt(tags)];
    if (landmark) this.landmarks.set(id, landmark);
    if (halt) this.halts.set(id, halt);
  }

  relation({ tags, members }: OsmRelation): void {
    const kind = readRestriction(tags);
    if (kind) this.restrictions.push({ kind, members });
  }

  way(way: LocatedWay): void {
    const roadIndex = this.roadIndexOf(way);
    if (roadIndex < 0) return;
    const { nodeIds, lats, lngs } = this;
    const nameIndex = this.names.indexOf(way.tags.name?.trim() ?? '');

    let from = nodeIds.length;
    for (let i = 0; i <= way.nodeIds.length; i++) {
      if (i === way.nodeIds.length || Number.isNaN(way.lats[i])) {
        const to = nodeIds.length;
        if (to - from > 1) this.ways.push({ id: way.id, roadIndex, nameIndex, from, to });
        else nodeIds.length = lats.length = lngs.length = from;
        from = nodeIds.length;
      } else if (i === 0 || way.nodeIds[i] !== way.nodeIds[i - 1]) {
        nodeIds.push(way.nodeIds[i]!);
        lats.push(toUnits(way.lats[i]!));
        lngs.push(toUnits(way.lngs[i]!));
      }
    }
  }

  /** -1 for a way that is no road. */
  private roadIndexOf(way: LocatedWay): number {
    const { tags } = way;
    if ((tags.highway ?? tags.route) === undefined) return -1;
    // A ferry's speed comes from its own length.
    let tagging = tags.route ? String(way.id) : '';
    for (const key in tags) if (!key.startsWith('name')) tagging += `\n${key}=${tags[key]!}`;
    let index = this.roadByTagging.get(tagging);
    if (index === undefined) {
      const road = readRoad(tags, measureM(way));
      this.roadByTagging.set(tagging, (index = road ? this.roads.indexOf(road) : -1));
    }
    return index;
  }
}
