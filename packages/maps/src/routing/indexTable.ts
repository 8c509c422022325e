/** Finds where a vertex, edge or junction stands in a list, with no hashing and nothing to allocate. */
export class IndexTable {
  private readonly indices: Int32Array;
  private list: readonly number[] = [];

  constructor(idCount: number) {
    this.indices = new Int32Array(idCount);
  }

  /** Forgets the last list. Nothing is cleared: an old index fails to match the new list. */
  load(list: readonly number[]): this {
    this.list = list;
    for (let index = 0; index < list.length; index++) this.indices[list[index]!] = index;
    return this;
  }

  /** Its last place in the list, or -1. */
  indexOf(id: number): number {
    const index = this.indices[id]!;
    return index < this.list.length && this.list[index] === id ? index : -1;
  }

  has(id: number): boolean {
    return this.indexOf(id) >= 0;
  }
}
