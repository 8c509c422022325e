/** The first index in [from, to) whose value is at least `wanted`, or else `to`. */
export function lowerBound(
  values: Int32Array | Float32Array | Float64Array,
  wanted: number,
  from: number,
  to: number,
): number {
  while (from < to) {
    const middle = (from + to) >>> 1;
    if (values[middle]! < wanted) from = middle + 1;
    else to = middle;
  }
  return from;
}

/** A counting sort. The indices with key k are `members[first[k]]` up to `members[first[k + 1]]`. */
export function groupByKey(keys: Int32Array, keyCount: number) {
  const first = new Int32Array(keyCount + 1);
  for (let index = 0; index < keys.length; index++) first[keys[index]! + 1]!++;
  for (let key = 0; key < keyCount; key++) first[key + 1]! += first[key]!;
  const next = first.slice();
  const members = new Int32Array(keys.length);
  for (let index = 0; index < keys.length; index++) members[next[keys[index]!]!++] = index;
  return { first, members };
}
