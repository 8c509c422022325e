import type { LocatedWay, OsmWay } from './elements';

/** OpenStreetMap's own precision. */
const UNITS_PER_DEGREE = 1e7;
const FIRST_CAPACITY = 1024;
const GOLDEN_RATIO_32 = 0x9e3779b1;

/**
 * Every node's position by its id, in flat arrays under an open-addressing hash table: ids may
 * come in any order, and a `Map` holds no more than 2^24 keys. Add all nodes, then locate ways.
 */
export class NodeStore {
  size = 0;
  private ids = new Float64Array(FIRST_CAPACITY);
  private positions = new Int32Array(2 * FIRST_CAPACITY);
  private slots: Int32Array | null = null;

  add(id: number, lat: number, lng: number): void {
    if (this.size === this.ids.length) this.grow();
    this.ids[this.size] = id;
    this.positions[2 * this.size] = Math.round(lat * UNITS_PER_DEGREE);
    this.positions[2 * this.size + 1] = Math.round(lng * UNITS_PER_DEGREE);
    this.size++;
  }

  locate({ id, nodeIds, tags }: OsmWay): LocatedWay {
    const slots = (this.slots ??= this.index());
    const lats: number[] = [];
    const lngs: number[] = [];
    let at = -1;
    for (const nodeId of nodeIds) {
      // Nodes that were drawn together lie together, which saves most probes.
      at =
        at + 1 < this.size && this.ids[at + 1] === nodeId
          ? at + 1
          : slots[this.slotOf(slots, nodeId)]!;
      lats.push(at < 0 ? NaN : this.positions[2 * at]! / UNITS_PER_DEGREE);
      lngs.push(at < 0 ? NaN : this.positions[2 * at + 1]! / UNITS_PER_DEGREE);
    }
    return { id, nodeIds, tags, lats, lngs };
  }

  private grow(): void {
    const { ids, positions } = this;
    (this.ids = new Float64Array(2 * ids.length)).set(ids);
    (this.positions = new Int32Array(2 * positions.length)).set(positions);
  }

  private index(): Int32Array {
    const slots = new Int32Array(2 * this.ids.length).fill(-1);
    for (let at = 0; at < this.size; at++) slots[this.slotOf(slots, this.ids[at]!)] = at;
    return slots;
  }

  /** The slot that holds the id, or else the empty one where it belongs. */
  private slotOf(slots: Int32Array, id: number): number {
    const mask = slots.length - 1;
    let slot = Math.imul(id ^ (id / 2 ** 32), GOLDEN_RATIO_32) >>> Math.clz32(mask);
    while (slots[slot]! >= 0 && this.ids[slots[slot]!] !== id) slot = (slot + 1) & mask;
    return slot;
  }
}
